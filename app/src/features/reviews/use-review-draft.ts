import { zodResolver } from '@hookform/resolvers/zod';
import type { Booking, Job } from '@oddjobs/core/api/jobs';
import { useForm, useWatch } from 'react-hook-form';
import { canTip } from '../jobs/afterwards';
import { useTransferSent } from '../jobs/data';
import { chosenTip, isSameReview, reviewForm, startingValues } from './review-form';

/** A rating of this or less offers to block the helper. */
const UNHAPPY_STARS = 2;

/** The form, and how what it holds stands against what is saved and paid. */
export function useReviewDraft(job: Job, { review: saved, payment }: Booking, tipOnly: boolean) {
  const form = useForm({
    resolver: zodResolver(reviewForm(payment.amountPaise)),
    defaultValues: startingValues(saved, tipOnly),
  });
  const [review, tip] = useWatch({ control: form.control, name: ['review', 'tip'] });
  const tipIsOnItsWay = useTransferSent(job);
  const takesTip = canTip(job) && !tipIsOnItsWay;
  return {
    form,
    unsaved: review !== null && !isSameReview(review, saved),
    unhappy: review !== null && review.stars <= UNHAPPY_STARS,
    takesTip,
    tipIsOnItsWay,
    tipPaise: takesTip ? (chosenTip(payment.amountPaise).safeParse(tip).data ?? 0) : 0,
  };
}
