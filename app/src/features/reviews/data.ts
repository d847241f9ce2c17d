import { getHelperProfile } from '@oddjobs/core/api/helpers';
import { createTipOrder, type Order } from '@oddjobs/core/api/payments';
import { editReview, listHelperReviews, writeReview, type Review } from '@oddjobs/core/api/reviews';
import { usePagedRead } from '../../api/use-read';
import { useWrite, type WriteOptions } from '../../api/use-write';
import { isSameReview, type ReviewAndTip } from './review-form';

export const useHelperReviews = (helperId: string) =>
  usePagedRead(listHelperReviews, { params: { helperId }, query: {} });

/** Saves the review first, so that it stands whatever becomes of the tip. Gives the tip's order, if any. */
export const useReviewAndTip = (
  requestId: string,
  earlier: Review | null,
  options: WriteOptions<Order | null>,
) =>
  useWrite(async ({ call, refresh, keyFor }, { review, tip: amountPaise }: ReviewAndTip) => {
    const params = { requestId };
    if (review) {
      const saved =
        earlier ?? (await call(writeReview, { params, body: { ...review, key: keyFor(params) } }));
      // After a lost answer, the repeat brings back the first wording.
      if (!isSameReview(review, saved)) await call(editReview, { params, body: review });
      await Promise.all([refresh.request(requestId), refresh.reads(getHelperProfile, listHelperReviews)]);
    }
    if (amountPaise === 0) return null;
    return (await call(createTipOrder, { params, body: { amountPaise, key: keyFor(amountPaise) } })).order;
  }, options);
