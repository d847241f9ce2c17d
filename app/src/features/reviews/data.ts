import { getHelperProfile } from '@oddjobs/core/api/helpers';
import { getJob, type Booking, type Job } from '@oddjobs/core/api/jobs';
import { createTipOrder, type Order } from '@oddjobs/core/api/payments';
import { editReview, listHelperReviews, writeReview } from '@oddjobs/core/api/reviews';
import { useState } from 'react';
import { usePagedRead } from '../../api/use-read';
import { useWrite, type WriteOptions } from '../../api/use-write';
import { isSameReview, type ReviewAndTip } from './review-form';

export const useHelperReviews = (helperId: string) =>
  usePagedRead(listHelperReviews, { params: { helperId }, query: {} });

/** Saves the review first, so that it stands whatever becomes of the tip. Gives the tip's order, if any. */
export function useReviewAndTip(job: Job, booking: Booking, options: WriteOptions<Order | null>) {
  // A job has one review, so its key holds whatever is changed between tries.
  const [reviewKey] = useState(() => crypto.randomUUID());
  return useWrite(async ({ call, refresh, key }, { review: typed, tip: amountPaise }: ReviewAndTip) => {
    const params = { requestId: job.id };
    if (typed) {
      const saved =
        booking.review ?? (await call(writeReview, { params, body: { ...typed, key: reviewKey } }));
      // Even a first review may differ: after a lost answer, the repeat brings back the earlier wording.
      const review = isSameReview(typed, saved) ? saved : await call(editReview, { params, body: typed });
      await refresh.put(getJob, { ...job, booking: { ...booking, review } }, { params });
      void refresh.reads(getJob, getHelperProfile, listHelperReviews);
    }
    if (amountPaise === 0) return null;
    return (await call(createTipOrder, { params, body: { amountPaise, key } })).order;
  }, options);
}
