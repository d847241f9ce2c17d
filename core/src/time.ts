import { durationsMs, limits } from './limits';

const INDIA_OFFSET_MS = 5.5 * 60 * 60_000;

type Duration = keyof typeof durationsMs;

export const after = (duration: Duration, start: Date) => new Date(start.getTime() + durationsMs[duration]);

export const before = (duration: Duration, end: Date) => new Date(end.getTime() - durationsMs[duration]);

/** The calendar date in India, as YYYY-MM-DD. India has one zone and no summer time. */
export const dateInIndia = (instant: Date) =>
  new Date(instant.getTime() + INDIA_OFFSET_MS).toISOString().slice(0, 10);

export function birthdayProblem(birthday: string, now: Date) {
  const today = dateInIndia(now);
  const comesOfAge = `${Number(birthday.slice(0, 4)) + limits.adultYears}${birthday.slice(4)}`;
  if (birthday > today) return 'birthdayInFuture';
  if (comesOfAge > today) return 'tooYoung';
}

export function plannedTimeProblem(time: Date, now: Date) {
  if (time <= now) return 'timeInPast';
  if (time > after('furthestPlan', now)) return 'timeTooFar';
}

export interface PreferredWindow {
  preferredStart: Date | null;
  preferredEnd: Date | null;
}

/** A window is optional, but has both its ends, lies in the future and ends after it starts. */
export function windowProblem({ preferredStart, preferredEnd }: PreferredWindow, now: Date) {
  if (!preferredStart && !preferredEnd) return undefined;
  const atStart = preferredStart ? plannedTimeProblem(preferredStart, now) : 'windowIncomplete';
  if (atStart) return { field: 'preferredStart', problem: atStart } as const;
  if (preferredStart && preferredEnd && preferredEnd <= preferredStart) {
    return { field: 'preferredEnd', problem: 'windowOrder' } as const;
  }
  const atEnd = preferredEnd ? plannedTimeProblem(preferredEnd, now) : 'windowIncomplete';
  return atEnd && ({ field: 'preferredEnd', problem: atEnd } as const);
}
