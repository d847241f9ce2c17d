import type { Person } from '@oddjobs/core/api/accounts';
import type { Job } from '@oddjobs/core/api/jobs';
import { firstName } from '@oddjobs/core/names';
import { useTranslation } from 'react-i18next';

/** A customer has nobody on the other side until a helper is booked. */
export const otherPerson = (job: Job): Person | undefined =>
  job.role === 'helper' ? job.customer : job.booking?.helper;

/** What a sentence calls the other person. */
export function useOtherName(job: Job) {
  const { t } = useTranslation();
  return firstName(otherPerson(job)?.name ?? '') || t('common.formerNeighbour');
}
