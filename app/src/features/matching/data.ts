import { getThread, listNearbyJobs, listRequestMatches, volunteer } from '@oddjobs/core/api/matching';
import type { CategoryId } from '@oddjobs/core/categories';
import { useRead } from '../../api/use-read';
import { useWrite, type WriteOptions } from '../../api/use-write';

export const useRequestMatches = (requestId: string | null) =>
  useRead(listRequestMatches, requestId ? { params: { requestId } } : null);

export const useThread = (matchId: string | null | undefined) =>
  useRead(getThread, matchId ? { params: { matchId } } : null);

export const useNearbyJobs = (categoryId?: CategoryId) => useRead(listNearbyJobs, { query: { categoryId } });

export const useVolunteer = (requestId: string, options: WriteOptions) =>
  useWrite(async ({ call, refresh, key }) => {
    const thread = await call(volunteer, { params: { requestId }, body: { key } });
    await refresh.put(getThread, thread, { params: { matchId: thread.id } });
    void refresh.request(requestId);
  }, options);
