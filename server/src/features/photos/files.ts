import type { Readable } from 'node:stream';
import { refuse } from '@oddjobs/core/errors';
import type { Context } from '../../context';
import { cleanPhoto } from '../../platform/media/clean-photo';
import type { MediaStore } from '../../platform/media/media-store';
import { transact } from '../../platform/transaction';

const sizes = ['full', 'thumbnail'] as const;
const SWEEP_BATCH = 500;

type Size = (typeof sizes)[number];

const pathOf = (url: string, size: Size) =>
  url.slice('/media/'.length).replace('.jpg', size === 'full' ? '.jpg' : '.thumbnail.jpg');

export const readPhoto = (media: MediaStore, url: string, size: Size) => media.read(pathOf(url, size));

/** The first upload to finish stays: others may have agreed to what it shows before a slower one ends. */
const store = (context: Context, url: string, files: Record<Size, Buffer>) =>
  transact(context, async ({ db, media, now }) => {
    const claimed = await db
      .updateTable('uploads')
      .set({ storedAt: now })
      .where('url', '=', url)
      .where('storedAt', 'is', null)
      .where('sweepAt', '>', now)
      .returning('url')
      .executeTakeFirst();
    if (claimed) await Promise.all(sizes.map((size) => media.write(pathOf(url, size), files[size])));
  });

export async function receivePhoto(context: Context, userId: string, url: string, bytes: Readable) {
  const upload = await context.db
    .selectFrom('uploads')
    .select('storedAt')
    .where('url', '=', url)
    .where('ownerId', '=', userId)
    .executeTakeFirst();
  if (!upload) refuse('notFound');
  if (upload.storedAt) return;
  await context.rates.countDecode(userId);
  await store(context, url, await cleanPhoto(bytes));
}

export async function copyPhoto(context: Context, fromUrl: string, toUrl: string) {
  const read = (size: Size) => readPhoto(context.media, fromUrl, size);
  await store(context, toUrl, { full: await read('full'), thumbnail: await read('thumbnail') });
}

/** Erases photos that were never used or were discarded, but for those in an open report. */
export async function sweepPhotos({ db, media, clock }: Context) {
  const reported = db
    .selectFrom('reports')
    .select((eb) => eb.fn<string>('unnest', ['photoUrls']).as('url'))
    .where('closedAt', 'is', null);
  const due = db
    .selectFrom('uploads')
    .select('url')
    .where('sweepAt', '<=', clock.now())
    .where('url', 'not in', reported);

  for (;;) {
    const urls = (await due.limit(SWEEP_BATCH).execute()).map(({ url }) => url);
    if (urls.length === 0) return;
    await Promise.all(urls.flatMap((url) => sizes.map((size) => media.remove(pathOf(url, size)))));
    await db.deleteFrom('uploads').where('url', 'in', urls).execute();
  }
}
