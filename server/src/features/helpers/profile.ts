import type { HelperCard } from '@oddjobs/core/api/helpers';
import { refuse } from '@oddjobs/core/errors';
import { limits } from '@oddjobs/core/limits';
import { expressionBuilder, sql, type Expression } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/database';
import type { DB } from '../../platform/database/tables';
import { notBlocked } from '../accounts/blocks';
import { asStranger, isStrangerTo } from '../accounts/strangers';

/** A helper's card, as one column of another query. */
export const helperCard = (helperId: Expression<string>) =>
  jsonObjectFrom(
    expressionBuilder<DB>()
      .selectFrom('users as helper')
      .innerJoin('helperProfiles as card', 'card.userId', 'helper.id')
      .select(['helper.id', 'helper.name', 'helper.photoUrl'])
      .select(['card.ratingAvg', 'card.ratingCount', 'card.jobsCompleted', 'card.idChecked'])
      .where('helper.id', '=', helperId),
  ).$notNull() satisfies Expression<HelperCard>;

export async function readProfile(db: Database, viewerId: string, helperId: string) {
  const profile = await db
    .selectFrom('helperProfiles')
    .innerJoin('users', 'users.id', 'userId')
    .select((eb) => [
      'bio',
      'categories',
      'createdAt as memberSince',
      helperCard(eb.ref('users.id')).as('card'),
      isStrangerTo(viewerId),
    ])
    .where('userId', '=', helperId)
    .where('isHelper', '=', true)
    .where(notBlocked(viewerId, helperId))
    .executeTakeFirst();
  if (!profile) refuse('notFound');

  const counts = await db
    .selectFrom('reviews')
    .select(['stars', sql<number>`count(*)`.as('reviews')])
    .where('helperId', '=', helperId)
    .where('removedAt', 'is', null)
    .groupBy('stars')
    .execute();
  const starCounts = Array.from(
    { length: limits.stars.max },
    (_, index) => counts.find(({ stars }) => stars === index + 1)?.reviews ?? 0,
  );
  // A customer may be a helper too, and their profile must not give away what their request keeps back.
  return { ...profile, ...(profile.isStranger ? asStranger(profile.card) : profile.card), starCounts };
}
