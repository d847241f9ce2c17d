import type { Thread } from '@oddjobs/core/api/matching';

/** A pass and a block are worded alike, so that nobody learns that they were blocked. */
export function closedReason({ state, request: { status } }: Thread) {
  if (state === 'Withdrawn') return 'parted';
  if (status === 'Cancelled' || status === 'Expired') return status;
  if (state !== 'Accepted') return 'anotherBooked';
  return status === 'Completed' ? status : 'stillLive';
}
