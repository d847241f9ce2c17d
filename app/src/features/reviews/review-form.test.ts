import { fieldProblems } from '@oddjobs/core/fields/problems';
import { expect, test } from 'vitest';
import { reviewForm, startingValues } from './review-form';

const form = reviewForm(500_00);

test.each([
  [15, '', 75_00],
  [0, 'left over from Custom', 0],
  ['custom', 'Rs. ५०/-', 50_00],
  ['custom', '500', 500_00],
])('a tip of %s with "%s" typed is %i paise', (choice, amount, paise) => {
  expect(form.parse({ review: null, tip: { choice, amount } }).tip).toBe(paise);
});

test('missing stars and a tip above the price are each named under their field', () => {
  const { error } = form.safeParse({
    ...startingValues(null, false),
    tip: { choice: 'custom', amount: '500.01' },
  });
  expect(fieldProblems(error)).toEqual({ 'review.stars': 'starsRequired', 'tip.amount': 'tipRange' });
});
