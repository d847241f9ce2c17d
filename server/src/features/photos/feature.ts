import { uploadPhoto } from '@oddjobs/core/api/photos';
import type { Feature } from '../../context';
import { receivePhoto, sweepPhotos } from './files';
import { photoUrlOf } from './uploads';

export const photos: Feature = {
  routes(route, context, http) {
    // The route streams the bytes itself, so that a large upload is never whole in memory.
    http.addContentTypeParser(/^(image\/|application\/octet-stream)/, (_request, _bytes, done) => done(null));
    route(uploadPhoto, ({ userId, params, request }) =>
      receivePhoto(context, userId, photoUrlOf(params), request.raw),
    );
  },
  sweeps: [sweepPhotos],
};
