import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';

/** As the API takes it, and as a draft stores it. */
export interface TimeWindow {
  preferredStart: string;
  preferredEnd: string;
}

const partsOfDays = [
  { name: 'thisAfternoon', daysAhead: 0, from: 12, until: 16 },
  { name: 'thisEvening', daysAhead: 0, from: 16, until: 20 },
  { name: 'tomorrowMorning', daysAhead: 1, from: 9, until: 12 },
  { name: 'tomorrowAfternoon', daysAhead: 1, from: 12, until: 16 },
  { name: 'tomorrowEvening', daysAhead: 1, from: 16, until: 20 },
] as const;

const QUICK_CHOICES = 3;

const windowOf = (start: Date, end: Date): TimeWindow => ({
  preferredStart: start.toISOString(),
  preferredEnd: end.toISOString(),
});

/** The next few parts of a day, in the phone's zone, that leave an hour to post and to find someone. */
export function quickWindows(now: Date) {
  const at = (daysAhead: number, hour: number) => startOfHour(setHours(addDays(now, daysAhead), hour));
  return partsOfDays
    .filter(({ daysAhead, from }) => at(daysAhead, from) >= addHours(now, 1))
    .slice(0, QUICK_CHOICES)
    .map(({ name, daysAhead, from, until }) => ({
      name,
      window: windowOf(at(daysAhead, from), at(daysAhead, until)),
    }));
}

export function firstCustomWindow(now: Date) {
  const start = startOfHour(setHours(addDays(now, 1), 10));
  return windowOf(start, addHours(start, 2));
}

/** The end moves with the start, so that another day takes one choice and not two. */
export function startingAt(start: Date, { preferredStart, preferredEnd }: TimeWindow) {
  const lengthMs = Date.parse(preferredEnd) - Date.parse(preferredStart);
  return windowOf(start, new Date(start.getTime() + lengthMs));
}
