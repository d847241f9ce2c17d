import { expect, test } from 'vitest';
import { repriced, startingTerms, termsForm } from './terms';

const now = new Date('2027-01-05T10:00:00.000Z');

test("accepting the customer's price keeps the note, and the time unless it has passed", () => {
  const offer = { amountPaise: 600_00, note: 'Tools included', startsAt: '2027-01-05T10:00:01.000Z' };
  expect(repriced(offer, 450_00, now)).toEqual({ ...offer, amountPaise: 450_00 });
  expect(repriced(offer, 450_00, new Date(offer.startsAt)).startsAt).toBeNull();
});

test.each([100_00, 100_05, 1024_10, 99_999_99])(
  'an untouched form offers a budget of %i paise',
  (budgetPaise) => {
    const values = startingTerms({ offer: null, request: { budgetPaise } }, now);
    expect(termsForm(() => now).parse(values)).toEqual({
      amountPaise: budgetPaise,
      note: null,
      startsAt: null,
    });
  },
);
