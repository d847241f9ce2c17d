import { expect, test } from 'vitest';
import { isLive, jobFlow } from './job-flow';

const steps = jobFlow.flatMap((step) =>
  step.from.flatMap((from) => step.by.map((by) => ({ ...step, from, by }))),
);

const movesBy = (actor) =>
  steps.filter(({ by, to }) => by === actor && to).map(({ from, to }) => `${from} > ${to}`);

test.each([
  ['customer', ['Open > Booked', 'InProgress > Completed', 'Open > Cancelled', 'Booked > Cancelled']],
  ['helper', ['Booked > Arrived', 'Arrived > InProgress', 'Booked > Cancelled']],
  ['timer', ['InProgress > Completed', 'Open > Expired']],
])('the %s makes these moves and no others', (actor, moves) => {
  expect(movesBy(actor).sort()).toEqual(moves.sort());
});

test.each(['Booked', 'Arrived', 'InProgress'])(
  'the operator can end a job that is %s either way',
  (status) => {
    expect(movesBy('operator')).toEqual(
      expect.arrayContaining([`${status} > Completed`, `${status} > Cancelled`]),
    );
  },
);

test('money is held exactly while a job is live, and is released only by completing it', () => {
  for (const { from, to = from, money } of steps) {
    const crossing = isLive(to) ? 'hold' : to === 'Completed' ? 'release' : 'refund';
    expect(money, `${from} > ${to}`).toBe(isLive(from) === isLive(to) ? undefined : crossing);
  }
});

test('no two rows answer the same question', () => {
  expect(new Set(steps.map(({ by, action, from }) => `${by} ${action} ${from}`)).size).toBe(steps.length);
});
