import type { Job } from '@oddjobs/core/api/jobs';
import { can } from '@oddjobs/core/job-flow';

/** A helper who has deleted their account has no name, and takes neither a review nor a tip. */
const canThank = ({ role, status, booking }: Job, how: 'review' | 'tip') =>
  can(role, how, status) && Boolean(booking?.helper.name);

export const awaitsReview = (job: Job) => canThank(job, 'review') && !job.booking?.review;

export function canEditReview(job: Job, now: Date) {
  const until = job.booking?.review?.editableUntil;
  return canThank(job, 'review') && until !== undefined && new Date(until) > now;
}

export const canTip = (job: Job) => canThank(job, 'tip') && job.booking?.payment.tipAmountPaise === 0;
