import { uploadPhoto } from '@oddjobs/core/api/photos';
import { refuse } from '@oddjobs/core/errors';
import { limits } from '@oddjobs/core/limits';
import type { Feature } from '../../context';
import { sweepSpool } from '../../platform/media/spool';
import { receivePhoto, sweepPhotos } from './files';
import { photoUrlOf } from './uploads';

const BYTES = 'application/octet-stream';

export const photos: Feature = {
  routes(route, context, http) {
    // The route streams the bytes itself, so that a large upload is never whole in memory.
    http.addContentTypeParser(BYTES, (_request, _bytes, done) => done(null));
    // Decoding decides what is a photo. The type that a file picker gives may be wrong or missing.
    http.addHook('onRoute', (options) => {
      if (options.url !== uploadPhoto.path) return;
      options.preParsing = (request, _reply, _bytes, done) => {
        request.raw.headers['content-type'] = BYTES;
        done();
      };
    });
    route(uploadPhoto, ({ userId, params, request }) => {
      if (Number(request.headers['content-length']) > limits.photoBytes) refuse('photoTooLarge');
      return receivePhoto(context, userId, photoUrlOf(params), request.raw);
    });
  },
  sweeps: [sweepPhotos, sweepSpool],
};
