import type { Job } from '@oddjobs/core/api/jobs';
import { isLive, liveStatuses, type Status } from '@oddjobs/core/job-flow';

export interface Milestone {
  status: Status;
  /** Null while it is still to come. */
  at: string | null;
}

const usualPath: Status[] = [...liveStatuses, 'Completed'];

/** What has happened since booking and, while the job is live, what is left. */
export function milestonesOf({ status, timeline }: Pick<Job, 'status' | 'timeline'>): Milestone[] {
  const toCome = isLive(status) ? usualPath.slice(usualPath.indexOf(status) + 1) : [];
  return [
    ...timeline.filter((event) => event.status !== 'Open'),
    ...toCome.map((later) => ({ status: later, at: null })),
  ];
}
