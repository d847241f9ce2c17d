import { expect, test } from 'vitest';
import { quickWindows, startingAt } from './time-windows';

const at = (day: number, hour: number, minute = 0) => new Date(2027, 0, day, hour, minute);
const between = (start: Date, end: Date) => ({
  preferredStart: start.toISOString(),
  preferredEnd: end.toISOString(),
});

test.each([
  [at(7, 11), ['thisAfternoon', 'thisEvening', 'tomorrowMorning']],
  [at(7, 11, 1), ['thisEvening', 'tomorrowMorning', 'tomorrowAfternoon']],
  [at(7, 23, 59), ['tomorrowMorning', 'tomorrowAfternoon', 'tomorrowEvening']],
])('quick choices at %s start an hour ahead or more', (now, names) => {
  expect(quickWindows(now).map(({ name }) => name)).toEqual(names);
});

test('tomorrow morning is nine to noon, also across the end of a month', () => {
  expect(quickWindows(at(31, 21, 17))[0]?.window).toEqual(between(at(32, 9), at(32, 12)));
});

test('a window keeps its length when its start moves', () => {
  expect(startingAt(at(12, 23), between(at(8, 10), at(8, 12, 30)))).toEqual(
    between(at(12, 23), at(13, 1, 30)),
  );
});
