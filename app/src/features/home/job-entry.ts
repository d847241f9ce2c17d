import type { MyMatch } from '@oddjobs/core/api/matching';
import type { MyRequest } from '@oddjobs/core/api/requests';
import { firstName } from '@oddjobs/core/names';
import type { TFunction } from 'i18next';

/** A job as the customer's list or the helper's gives it. */
export type JobEntry = MyRequest | MyMatch;

export const requestIdOf = (entry: JobEntry) => ('requestId' in entry ? entry.requestId : entry.id);

/** "With Ravi" for a customer who has booked him, and "For Asha" for her helper. */
export function wordCounterpart(t: TFunction, entry: JobEntry) {
  const [role, name] =
    'customerName' in entry
      ? (['helper', entry.customerName] as const)
      : (['customer', entry.helperName] as const);
  return (
    name !== null && t(`home.counterpart.${role}`, { name: firstName(name) || t('common.formerNeighbour') })
  );
}
