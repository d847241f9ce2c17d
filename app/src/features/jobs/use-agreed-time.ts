import type { Job } from '@oddjobs/core/api/jobs';
import { useFormat } from '../../ui/format';

/** An offer that names no time agrees to the customer's whole window. */
export function useAgreedTime({ booking, preferredStart, preferredEnd }: Job) {
  const format = useFormat();
  const start = booking?.scheduledAt;
  return (
    start && (start === preferredStart ? format.timeWindow(start, preferredEnd) : format.dayAndTime(start))
  );
}
