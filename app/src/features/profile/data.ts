import { changePassword, getMe, updateMe } from '@oddjobs/core/api/accounts';
import { deleteAccount, downloadMyData } from '@oddjobs/core/api/personal-data';
import type { Body } from '@oddjobs/core/endpoint';
import { useWrite, type WriteOptions } from '../../api/use-write';
import { useDevice } from '../../device/device';
import { useSession } from '../../session/session';

export const useUpdateDetails = (options: WriteOptions) =>
  useWrite(async ({ call, refresh }, body: Body<typeof updateMe>) => {
    await refresh.put(getMe, await call(updateMe, { body }));
  }, options);

export const useChangePassword = (options: WriteOptions) =>
  useWrite(({ call }, body: Body<typeof changePassword>) => call(changePassword, { body }), options);

export function useDownloadMyData() {
  const { shareFile } = useDevice();
  return useWrite(async ({ call }) => {
    const text = JSON.stringify(await call(downloadMyData), null, 2);
    await shareFile({ name: 'odd-jobs-data.json', mimeType: 'application/json', text });
  });
}

export function useDeleteAccount(options: WriteOptions) {
  const leave = useSession((session) => session.leave);
  return useWrite(
    ({ call }, body: Body<typeof deleteAccount>) => leave(() => call(deleteAccount, { body })),
    options,
  );
}
