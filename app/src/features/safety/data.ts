import { blockUser, listBlocks, report, unblockUser } from '@oddjobs/core/api/safety';
import type { Body } from '@oddjobs/core/endpoint';
import { usePagedRead } from '../../api/use-read';
import { useWrite, type WriteOptions } from '../../api/use-write';

export const useReport = (options: WriteOptions) =>
  useWrite(
    ({ call, key }, complaint: Omit<Body<typeof report>, 'key'>) =>
      call(report, { body: { ...complaint, key } }),
    options,
  );

export const useBlockedPeople = () => usePagedRead(listBlocks, { query: {} });

export const useBlock = (userId: string, options: WriteOptions) =>
  useWrite(async ({ call, refresh }) => {
    await call(blockUser, { params: { userId } });
    // A block can end any job or chat that the two share.
    void refresh.everything();
  }, options);

export const useUnblock = (userId: string, options: WriteOptions) =>
  useWrite(async ({ call, refresh }) => {
    await call(unblockUser, { params: { userId } });
    await refresh.reads(listBlocks);
  }, options);
