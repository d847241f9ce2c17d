import { refuseField } from '@oddjobs/core/errors';
import { plannedTimeProblem } from '@oddjobs/core/time';

export function requirePlannable(startsAt: Date, now: Date) {
  const problem = plannedTimeProblem(startsAt, now);
  if (problem) refuseField('startsAt', problem);
}
