import { getPhotoIn, type PhotoFolder } from '@oddjobs/core/api/photos';
import { refuse } from '@oddjobs/core/errors';
import type { Context } from '../../context';
import type { Database } from '../../platform/database/database';
import { prepared, type Slots } from '../../platform/database/prepared';
import type { Route } from '../../platform/http/api';
import { readPhoto } from './files';
import { photoUrlOf } from './uploads';

/** A photo that is in use, or the viewer's own that is still waiting to be. */
const findShownPhoto = prepared((db, $: Slots<{ url: string; userId: string; now: Date }>) =>
  db
    .selectFrom('uploads')
    .select(['url', 'ownerId'])
    .where('url', '=', $.url)
    .where('storedAt', 'is not', null)
    .where((eb) => eb('sweepAt', 'is', null).or(eb('ownerId', '=', $.userId).and('sweepAt', '>', $.now))),
);

/** Refuses a viewer who has no part in the folder's subject. */
type Admit = (db: Database, subjectId: string, userId: string) => Promise<unknown>;

/** Each folder is served by the feature that knows who may see it. Without `admit`, any user may. */
export function servePhotos(route: Route, { db, media, clock }: Context, folder: PhotoFolder, admit?: Admit) {
  route(getPhotoIn[folder], async ({ userId, params, query, reply }) => {
    const [photo] = await findShownPhoto(db, {
      url: photoUrlOf({ ...params, folder }),
      userId,
      now: clock.now(),
    });
    if (!photo) refuse('notFound');
    if (photo.ownerId !== userId) await admit?.(db, params.subjectId, userId);

    const bytes = await readPhoto(media, photo.url, query.size);
    void reply.type('image/jpeg').headers({
      'cache-control': 'private, max-age=604800, immutable',
      vary: 'authorization, origin',
    });
    return bytes;
  });
}
