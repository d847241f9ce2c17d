import type { PageQuery } from '@oddjobs/core/fields/page';
import { firstName } from '@oddjobs/core/names';
import type { Database } from '../../platform/database/database';
import { pagedQuery } from '../../platform/database/page';
import type { Slots } from '../../platform/database/prepared';
import { notBlocked } from '../accounts/blocks';

const pageOfReviews = pagedQuery((db, $: Slots<{ viewerId: string; helperId: string }>) =>
  db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'authorId')
    .innerJoin('requests', 'requests.id', 'requestId')
    .select(['reviews.id', 'reviews.createdAt', 'stars', 'comment', 'categoryId', 'users.name as authorName'])
    .where('helperId', '=', $.helperId)
    .where('removedAt', 'is', null)
    .where(notBlocked($.viewerId, $.helperId)),
);

export async function listReviews(db: Database, viewerId: string, helperId: string, query: PageQuery) {
  const page = await pageOfReviews(db, { viewerId, helperId }, query);
  return {
    ...page,
    items: page.items.map((review) => ({ ...review, authorName: firstName(review.authorName) })),
  };
}
