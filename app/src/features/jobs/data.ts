import * as api from '@oddjobs/core/api/jobs';
import { listRequestMatches, passMatch, repostRequest } from '@oddjobs/core/api/matching';
import type { Answer, Input } from '@oddjobs/core/endpoint';
import type { Point } from '@oddjobs/core/geo';
import { useRead } from '../../api/use-read';
import { useRefresh } from '../../api/use-refresh';
import { useWrite, type Tools, type WriteOptions } from '../../api/use-write';
import { useRequestMatches, useThread } from '../matching/data';
import { useOpenTransfer } from '../money/data';

export const useJob = (requestId: string | null) =>
  useRead(api.getJob, requestId ? { params: { requestId } } : null);

/** A job with its matches: all of them for its customer, and their own for a helper. */
export function useJobWithMatches(requestId: string, likelyMatchId?: string | null) {
  const refresh = useRefresh();
  const { data: job, error } = useJob(requestId);
  const all = useRequestMatches(job?.role === 'customer' ? requestId : null);
  const own = useThread(job?.role === 'customer' ? null : (job?.matchId ?? likelyMatchId));
  // A booked job doesn't wait for them, so that its address opens offline.
  const matches = all.data ?? (own.data && [own.data]) ?? (job?.booking ? [] : undefined);
  return {
    data: job && matches && { job, matches },
    error: error ?? all.error ?? own.error,
    refresh: () => refresh.request(requestId),
  };
}

/** Whether the customer has paid for a booking or a tip by a transfer that is still being checked. */
export const useTransferSent = ({ id, role }: api.Job) =>
  useOpenTransfer(role === 'customer' ? id : undefined)?.claim.state === 'Checking';

type JobCall<Arguments extends unknown[]> = (
  tools: Tools & Pick<Input<typeof api.getJob>, 'params'>,
  ...input: Arguments
) => Promise<api.Job>;

/** Makes the hook for an action that answers with the job. That shows at once, and the lists follow. */
const jobAction = <Arguments extends unknown[]>(act: JobCall<Arguments>) =>
  function useJobAction(requestId: string, options?: WriteOptions) {
    const params = { requestId };
    return useWrite(async (tools, ...input: Arguments) => {
      await tools.refresh.put(api.getJob, await act({ ...tools, params }, ...input), { params });
      void tools.refresh.request(requestId);
    }, options);
  };

export const useArrive = jobAction(({ call, params }, body: Point) => call(api.arrive, { params, body }));

export const useStart = jobAction(({ call, params }) => call(api.startJob, { params }));

export const useReportWorkDone = jobAction(({ call, params }) => call(api.reportWorkDone, { params }));

export const useComplete = jobAction(({ call, params }) => call(api.completeJob, { params }));

export const useCancel = jobAction(({ call, params }) => call(api.cancelJob, { params }));

export const useCorrectPin = jobAction(({ call, params }, body: Input<typeof api.correctPin>['body']) =>
  call(api.correctPin, { params, body }),
);

export const useOpenDispute = jobAction(({ call, params, key }, reason: string) =>
  call(api.openDispute, { params, body: { reason, key } }),
);

export const useProposeTime = jobAction(({ call, params, key }, startsAt: string) =>
  call(api.proposeTime, { params, body: { startsAt, key } }),
);

export const useAnswerTime = jobAction(({ call, params }, proposalId: string, accept: boolean) =>
  call(api.answerTimeProposal, { params, body: { proposalId, accept } }),
);

export const usePass = (requestId: string, options: WriteOptions) =>
  useWrite(async ({ call, refresh }, matchId: string) => {
    await call(passMatch, { params: { matchId } });
    await refresh.request(requestId);
  }, options);

export const useRepost = (requestId: string, options: WriteOptions<Answer<typeof repostRequest>>) =>
  useWrite(async ({ call, refresh, key }) => {
    const posted = await call(repostRequest, { params: { requestId }, body: { key } });
    await refresh.put(listRequestMatches, posted.matches, { params: { requestId: posted.id } });
    void refresh.request(requestId);
    return posted;
  }, options);
