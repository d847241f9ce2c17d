import type * as api from '@oddjobs/core/api/reviews';
import type { Body } from '@oddjobs/core/endpoint';
import { refuse } from '@oddjobs/core/errors';
import { after } from '@oddjobs/core/time';
import type { Context, Tx } from '../../context';
import { transact } from '../../platform/transaction';
import { lockOwnJob, tellPair } from '../jobs/booking';
import { requireStep } from '../requests/status';
import { recalculateRating } from './rating';

async function lockForReview(tx: Tx, authorId: string, requestId: string) {
  const job = await lockOwnJob(tx, requestId, authorId);
  requireStep(job.role, 'review', job.status);
  const review = await tx.db
    .selectFrom('reviews')
    .selectAll()
    .where('requestId', '=', requestId)
    .executeTakeFirst();
  return { job, review };
}

export const writeReview = (
  context: Context,
  authorId: string,
  requestId: string,
  body: Body<typeof api.writeReview>,
) =>
  transact(context, async (tx) => {
    const { job, review: earlier } = await lockForReview(tx, authorId, requestId);
    if (earlier) return earlier.key === body.key ? earlier : refuse('alreadyReviewed');

    const helperId = job.bookedHelperId ?? refuse('wrongState');
    const review = await tx.db
      .insertInto('reviews')
      .values({
        ...body,
        requestId,
        authorId,
        helperId,
        createdAt: tx.now,
        editableUntil: after('reviewEdit', tx.now),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await recalculateRating(tx, helperId);
    await tellPair(tx, job, { helper: 'reviewed' });
    return review;
  });

export const editReview = (
  context: Context,
  authorId: string,
  requestId: string,
  body: Body<typeof api.editReview>,
) =>
  transact(context, async (tx) => {
    const { review } = await lockForReview(tx, authorId, requestId);
    if (!review || review.removedAt) refuse('notFound');
    if (review.editableUntil <= tx.now) refuse('reviewLocked');

    await tx.db.updateTable('reviews').set(body).where('id', '=', review.id).execute();
    await recalculateRating(tx, review.helperId);
    return { ...review, ...body };
  });
