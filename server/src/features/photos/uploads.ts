import { randomUUID } from 'node:crypto';
import type { PhotoFolder } from '@oddjobs/core/api/photos';
import { refuse, refuseField } from '@oddjobs/core/errors';
import { after } from '@oddjobs/core/time';
import type { Context, Tx } from '../../context';

/** Whose photos, and for which user, request or thread. */
interface Album {
  ownerId: string;
  folder: PhotoFolder;
  subjectId: string;
}

export const photoUrlOf = (photo: { folder: PhotoFolder; subjectId: string; file: string }) =>
  `/media/${photo.folder}/${photo.subjectId}/${photo.file}`;

/** The caller has checked that the owner may add photos to the album. */
export async function issueUpload({ db, clock, rates }: Context, album: Album, key: string) {
  await rates.count('uploadsByAccount', album.ownerId);
  const url = photoUrlOf({ ...album, file: `${randomUUID()}.jpg` });
  const upload = await db
    .insertInto('uploads')
    .values({ ...album, key, url, sweepAt: after('unusedUpload', clock.now()) })
    .onConflict((conflict) => conflict.columns(['ownerId', 'key']).doUpdateSet({ key }))
    .returning(['url as uploadUrl', 'folder', 'subjectId'])
    .executeTakeFirstOrThrow();
  return upload.folder === album.folder ? upload : refuse('keyReused');
}

/** Keeps photos from the sweep. Each must have been uploaded to this album, or `field` is refused. */
export async function keepPhotos({ db, now }: Tx, album: Album, urls: string[], field: string) {
  const kept = await db
    .updateTable('uploads')
    .set({ sweepAt: null })
    .where('url', 'in', urls)
    .where((eb) => eb.and(album))
    .where('storedAt', 'is not', null)
    .where((eb) => eb('sweepAt', 'is', null).or('sweepAt', '>', now))
    .returning('url')
    .execute();
  if (kept.length < urls.length) refuseField(field, 'photoNotUploaded');
}

/** From now on nobody can open these photos, and the next sweep erases them. */
export async function discardPhotos(
  { db, now }: Tx,
  which: { url: string } | { subjectId: string } | { ownerId: string },
) {
  await db
    .updateTable('uploads')
    .set({ sweepAt: now })
    .where((eb) => eb.and(which))
    .execute();
}
