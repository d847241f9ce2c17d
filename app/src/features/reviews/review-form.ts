import { reviewFields } from '@oddjobs/core/api/reviews';
import { tipPaise, typedRupees } from '@oddjobs/core/fields/amount';
import { limits } from '@oddjobs/core/limits';
import { percentOf } from '@oddjobs/core/money';
import * as z from 'zod';

/** A percentage of the job's price, or a typed amount, as paise. */
export const chosenTip = (pricePaise: number) =>
  z
    .discriminatedUnion('choice', [
      z.object({ choice: z.literal([0, ...limits.tipPresetPercents]), amount: z.string() }),
      z.object({ choice: z.literal('custom'), amount: typedRupees.pipe(tipPaise(pricePaise)) }),
    ])
    .transform((tip) => (tip.choice === 'custom' ? tip.amount : percentOf(pricePaise, tip.choice)));

/** `review` is null on a form that takes a tip alone. */
export const reviewForm = (pricePaise: number) =>
  z.object({ review: reviewFields.nullable(), tip: chosenTip(pricePaise) });

export type ReviewValues = z.input<ReturnType<typeof reviewForm>>;
export type ReviewAndTip = z.output<ReturnType<typeof reviewForm>>;

type Verdict = z.input<typeof reviewFields>;

export const isSameReview = (typed: Verdict, saved: Verdict | null) =>
  typed.stars === (saved?.stars ?? 0) && (typed.comment ?? '').trim() === (saved?.comment ?? '');

/** No tip is chosen for anyone who did not come to give one. */
export const startingValues = (saved: Verdict | null, tipOnly: boolean): ReviewValues => ({
  review: tipOnly ? null : { stars: saved?.stars ?? 0, comment: saved?.comment ?? '' },
  tip: { choice: tipOnly ? limits.tipPresetPercents[0] : 0, amount: '' },
});
