import { listRequestMatches, postRequest } from '@oddjobs/core/api/matching';
import { listMyRequests } from '@oddjobs/core/api/requests';
import type { Input } from '@oddjobs/core/endpoint';
import { useWrite, type WriteOptions } from '../../api/use-write';

/** Gives the request's id. Its matches come in the same answer, so Matching opens with them. */
export const usePostRequest = (options: WriteOptions<string>) =>
  useWrite(async ({ call, refresh }, body: Input<typeof postRequest>['body']) => {
    const { id, matches } = await call(postRequest, { body });
    await refresh.put(listRequestMatches, matches, { params: { requestId: id } });
    void refresh.reads(listMyRequests);
    return id;
  }, options);
