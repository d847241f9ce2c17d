import { createTranslator } from '@oddjobs/core/texts/translator';
import { expect, test } from 'vitest';
import { createFormat } from './format';

// Times without a zone are local, so these hold wherever they run.
const now = new Date('2027-03-10T12:00');
const [en, hi] = ['en', 'hi'].map((language) =>
  createFormat(language, createTranslator(language).t, () => now),
);

test.each([
  ['2027-03-10T00:00', 'Today', 'आज'],
  ['2027-03-09T23:59', 'Yesterday', 'बीता कल'],
  ['2027-03-11T00:00', 'Tomorrow', 'कल (11 मार्च)'],
  ['2027-03-15T09:00', 'Mon, 15 Mar', 'सोम, 15 मार्च'],
  ['2026-12-31', '31 Dec 2026', '31 दिसंबर 2026'],
])('the day of %s is %s', (when, english, hindi) => {
  expect([en.day(when), hi.day(when)]).toEqual([english, hindi]);
});

test.each([
  ['00:05', '12:05 am', 'रात 12:05'],
  ['09:30', '9:30 am', 'सुबह 9:30'],
  ['12:00', '12:00 pm', 'दोपहर 12:00'],
  ['16:00', '4:00 pm', 'शाम 4:00'],
  ['20:00', '8:00 pm', 'रात 8:00'],
])('%s reads %s', (clock, english, hindi) => {
  const when = `2027-03-10T${clock}`;
  expect([en.time(when), hi.time(when)]).toEqual([english, hindi]);
});

test('a window names its second day only if it has one', () => {
  expect(en.timeWindow('2027-03-10T14:00', '2027-03-10T16:00')).toBe('Today, 2:00 pm – 4:00 pm');
  expect(en.timeWindow('2027-03-10T22:00', '2027-03-11T01:00')).toBe('Today, 10:00 pm – Tomorrow, 1:00 am');
});

test.each([
  ['2027-03-10T12:03', 'Just now'],
  ['2027-03-10T11:59:01', 'Just now'],
  ['2027-03-10T11:01', '59 min ago'],
  ['2027-03-10T11:00', '1 hour ago'],
  ['2027-03-09T12:01', '23 hours ago'],
  ['2027-03-09T12:00', 'Yesterday'],
])('at noon, %s was %s', (when, words) => expect(en.ago(when)).toBe(words));

test('distances claim no more precision than they have', () => {
  expect([0, 0.5, 1, 2.5, 12.04].map(en.distance)).toEqual([
    'Under 1 km',
    'Under 1 km',
    '1 km',
    '2.5 km',
    '12 km',
  ]);
});
