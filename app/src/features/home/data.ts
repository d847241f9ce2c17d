import { listMyMatches } from '@oddjobs/core/api/matching';
import { listMyRequests, type JobListQuery } from '@oddjobs/core/api/requests';
import type { Role } from '@oddjobs/core/job-flow';
import { usePagedRead } from '../../api/use-read';
import { useSession } from '../../session/session';
import { useMe } from '../accounts/data';

/** The role that the user has chosen, if they have two. */
export function useRole(): Role {
  const role = useSession((session) => session.role);
  return useMe().data?.isHelper === false ? 'customer' : role;
}

/** The user's jobs at one stage, in a list for each role. */
export function useJobLists(show: JobListQuery['show']) {
  const me = useMe();
  const input = { query: { show } };
  const customer = usePagedRead(listMyRequests, input);
  const helper = usePagedRead(listMyMatches, me.data?.isHelper ? input : null);
  const lists = me.data?.isHelper === false ? [customer] : [customer, helper];
  const missing = lists.filter(({ items }) => !items);
  return {
    customer,
    helper,
    loaded: missing.length === 0,
    error: me.error ?? missing.find(({ error }) => error)?.error,
    hasAny: lists.some(({ items }) => items?.length),
  };
}

export type JobLists = ReturnType<typeof useJobLists>;
