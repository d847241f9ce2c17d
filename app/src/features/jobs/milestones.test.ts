import { expect, test } from 'vitest';
import { milestonesOf } from './milestones';

test('a timeline that is a step ahead of the status shows each step once', () => {
  const timeline = ['Open', 'Booked', 'Arrived'].map((status) => ({ status, at: 'then' }));

  expect(milestonesOf({ status: 'Booked', timeline })).toEqual([
    { status: 'Booked', at: 'then' },
    { status: 'Arrived', at: 'then' },
    { status: 'InProgress', at: null },
    { status: 'Completed', at: null },
  ]);
});
