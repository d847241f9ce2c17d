import fc from 'fast-check';
import { expect, test } from 'vitest';
import { billFor, decimalRupees, formatRupees, percentOf } from './money';

test.each([
  [500_00, 50_00, 550_00],
  [100_04, 10_00, 110_04],
  [100_05, 10_01, 110_06],
  [1_00_000_00, 10_000_00, 1_10_000_00],
])('an offer of %i paise has a fee of %i and a total of %i', (amountPaise, feePaise, totalPaise) => {
  expect(billFor(amountPaise)).toEqual({ amountPaise, feePaise, totalPaise });
});

test('a percentage is the nearest whole paisa, and a half goes up', () => {
  expect([500_00, 100_03, 100_10].map((paise) => percentOf(paise, 15))).toEqual([75_00, 15_00, 15_02]);
  fc.assert(
    fc.property(fc.nat(1_00_000_00), fc.nat(100), (paise, percent) => {
      const excess = BigInt(percentOf(paise, percent)) * 100n - BigInt(paise) * BigInt(percent);
      expect(excess).toBeGreaterThan(-50n);
      expect(excess).toBeLessThanOrEqual(50n);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [0, '₹0'],
  [5, '₹0.05'],
  [999_00, '₹999'],
  [1_000_50, '₹1,000.50'],
  [1_10_000_00, '₹1,10,000'],
  [12_34_56_789_00, '₹12,34,56,789'],
  [-1_500_00, '−₹1,500'],
])('%i paise reads %s', (paise, written) => expect(formatRupees(paise)).toBe(written));

test('banks get two decimals and no commas', () => {
  expect([5, 550_00, 1_10_000_50].map(decimalRupees)).toEqual(['0.05', '550.00', '110000.50']);
});
