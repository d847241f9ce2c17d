import { photoUrl } from '@oddjobs/core/api/photos';
import { refuse } from '@oddjobs/core/errors';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { readPhoto } from '../features/photos/files';
import { typedIn } from './page';
import { paths } from './paths';

/** An operator sees the photos that are in use, and those that an open report keeps. */
export function servePhotos(http: FastifyInstance, { db, media }: Context) {
  http.get(paths.photo('/media/*'), async ({ params, query }, reply) => {
    const url = photoUrl.safeParse(`/media/${typedIn(params)['*'] ?? ''}`).data ?? refuse('notFound');
    const reports = db
      .selectFrom('reports')
      .select('id')
      .where('closedAt', 'is', null)
      .where((eb) => eb(eb.val(url), '=', eb.fn.any('photoUrls')));
    const photo = await db
      .selectFrom('uploads')
      .select('url')
      .where('url', '=', url)
      .where((eb) => eb('sweepAt', 'is', null).or(eb.exists(reports)))
      .executeTakeFirst();
    if (!photo) refuse('notFound');

    const bytes = await readPhoto(media, url, typedIn(query).size === 'thumbnail' ? 'thumbnail' : 'full');
    return reply.type('image/jpeg').send(bytes);
  });
}
