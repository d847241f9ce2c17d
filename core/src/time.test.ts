import { expect, test } from 'vitest';
import { birthdayProblem, windowProblem } from './time';

test.each([
  ['2009-03-15', '2027-03-14T18:29:59.999Z', 'tooYoung'],
  ['2009-03-15', '2027-03-14T18:30:00.000Z', undefined],
  ['2008-02-29', '2026-02-28T23:59:59+05:30', 'tooYoung'],
  ['2008-02-29', '2026-03-01T00:00:00+05:30', undefined],
  ['2027-03-15', '2027-03-14T18:30:00.000Z', 'tooYoung'],
  ['2027-03-16', '2027-03-14T18:30:00.000Z', 'birthdayInFuture'],
])("born on %s, at %s by India's calendar: %s", (birthday, now, problem) => {
  expect(birthdayProblem(birthday, new Date(now))).toBe(problem);
});

const now = new Date('2027-01-01T00:00:00Z');
const YEAR = 365 * 24 * 3_600_000;
const fromNow = (ms) => (ms === null ? null : new Date(now.getTime() + ms));

test.each([
  [null, null, undefined],
  [1, 2, undefined],
  [1, YEAR, undefined],
  [0, 2, { field: 'preferredStart', problem: 'timeInPast' }],
  [null, 2, { field: 'preferredStart', problem: 'windowIncomplete' }],
  [1, null, { field: 'preferredEnd', problem: 'windowIncomplete' }],
  [2, 2, { field: 'preferredEnd', problem: 'windowOrder' }],
  [2, -1, { field: 'preferredEnd', problem: 'windowOrder' }],
  [1, YEAR + 1, { field: 'preferredEnd', problem: 'timeTooFar' }],
])('a window from %j to %j ms ahead: %j', (start, end, problem) => {
  expect(windowProblem({ preferredStart: fromNow(start), preferredEnd: fromNow(end) }, now)).toEqual(problem);
});
