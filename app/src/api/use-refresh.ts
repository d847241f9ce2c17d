import { getThread, listMyMatches, listNearbyJobs } from '@oddjobs/core/api/matching';
import { getEarnings, getWaysToPay, listJobEarnings } from '@oddjobs/core/api/money';
import { listNotifications } from '@oddjobs/core/api/notifications';
import { getOrder } from '@oddjobs/core/api/payments';
import { listMyRequests } from '@oddjobs/core/api/requests';
import type { InputArgument } from '@oddjobs/core/client';
import type { Answer, Endpoint } from '@oddjobs/core/endpoint';
import { useMemo } from 'react';
import { useSWRConfig } from 'swr';
import { isKeyOf, keyOf } from './keys';

/** These show something of a request, though its id is not in their URL. */
const aboutRequests = [
  listMyRequests,
  listMyMatches,
  listNearbyJobs,
  listNotifications,
  getThread,
  getOrder,
  getWaysToPay,
  getEarnings,
  listJobEarnings,
];

/** Brings open screens up to date. Any other screen reads again when it opens. None of these rejects. */
export function useRefresh() {
  const { cache, mutate } = useSWRConfig();

  return useMemo(() => {
    // SWR rejects once its provider has gone, and a write can outlast a session.
    const where = async (isStale: (key: string) => boolean) => {
      await Promise.allSettled([...cache.keys()].filter(isStale).map((key) => mutate(key)));
    };
    return {
      everything: () => where(() => true),
      /** Every read of these endpoints, whatever its input. */
      reads: (...endpoints: Endpoint[]) => where((key) => isKeyOf(endpoints, key)),
      /** One request, with its threads, its orders and the lists. */
      request: (requestId: string) => where((key) => key.includes(requestId) || isKeyOf(aboutRequests, key)),
      /** Shows a write's answer as the answer of a read, with no second call. */
      async put<E extends Endpoint>(endpoint: E, answer: Answer<E>, ...[input]: InputArgument<E>) {
        await mutate(keyOf(endpoint, input), answer, { revalidate: false }).catch(() => undefined);
      },
    };
  }, [cache, mutate]);
}
