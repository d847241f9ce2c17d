import type { Job } from '@oddjobs/core/api/jobs';
import { isLive, liveStatuses, type Status } from '@oddjobs/core/job-flow';

export interface Milestone {
  status: Status;
  /** Null while it is still to come. */
  at: string | null;
}

const usualPath: Status[] = [...liveStatuses, 'Completed'];

/** What has happened since booking and, while the job is live, what is left. */
export function milestonesOf({ timeline }: Pick<Job, 'timeline'>): Milestone[] {
  // The server reads the timeline after the job's status, so it can be a step ahead of that.
  const status = timeline.at(-1)?.status ?? 'Open';
  const toCome = isLive(status) ? usualPath.slice(usualPath.indexOf(status) + 1) : [];
  return [
    ...timeline.filter((event) => event.status !== 'Open'),
    ...toCome.map((later) => ({ status: later, at: null })),
  ];
}
