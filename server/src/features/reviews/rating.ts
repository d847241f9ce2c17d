import { sql } from 'kysely';
import type { Tx } from '../../context';

/** Works a helper's rating out afresh from their reviews. */
export async function recalculateRating({ db }: Tx, helperId: string) {
  // The lock comes first so that the count sees the review of whoever held it before.
  await db
    .selectFrom('helperProfiles')
    .select('userId')
    .where('userId', '=', helperId)
    .forNoKeyUpdate()
    .execute();
  const rating = await db
    .selectFrom('reviews')
    .select([sql<number>`coalesce(avg(stars), 0)`.as('ratingAvg'), sql<number>`count(*)`.as('ratingCount')])
    .where('helperId', '=', helperId)
    .where('removedAt', 'is', null)
    .executeTakeFirstOrThrow();
  await db.updateTable('helperProfiles').set(rating).where('userId', '=', helperId).execute();
}
