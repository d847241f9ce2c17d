import type { Job } from '@oddjobs/core/api/jobs';
import { useDevice } from '../../device/device';
import { useFormat } from '../../ui/format';

/** Words a job's times as they stand from today. */
export function useWhen() {
  const { now } = useDevice();
  const format = useFormat();

  const at = (instant: string) => format.dayAndTime(instant, now());

  const preferred = ({ preferredStart, preferredEnd }: Job) =>
    preferredStart && preferredEnd && format.timeWindow(preferredStart, preferredEnd, now());

  /** An offer that names no time agrees to the customer's whole window. */
  function agreed(job: Job) {
    const start = job.booking?.scheduledAt;
    return start && (start === job.preferredStart ? preferred(job) : at(start));
  }

  return { at, preferred, agreed };
}
