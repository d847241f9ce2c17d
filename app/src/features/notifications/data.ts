import { listNotifications, markNotificationsRead } from '@oddjobs/core/api/notifications';
import type { Body } from '@oddjobs/core/endpoint';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useApi } from '../../api/connection';
import { usePagedRead } from '../../api/use-read';
import { useRefresh } from '../../api/use-refresh';
import { useWrite } from '../../api/use-write';
import { useOnline } from '../../device/online';

export const useNotifications = () => usePagedRead(listNotifications, { query: {} });

export const useMarkAllRead = () =>
  useWrite(async ({ call, refresh }) => {
    await call(markNotificationsRead, { body: {} });
    await refresh.reads(listNotifications);
  });

/** For marks that the user did not ask for. A failure only leaves them unread, so it is not shown. */
export function useMarkRead() {
  const { call } = useApi();
  const refresh = useRefresh();
  const online = useOnline();
  return useCallback(
    (body: Body<typeof markNotificationsRead>) => {
      if (!online) return;
      call(markNotificationsRead, { body }).then(
        () => refresh.reads(listNotifications),
        () => undefined,
      );
    },
    [call, refresh, online],
  );
}

/** While the caller's screen shows, a request's notifications count as read, but for its messages. */
export function useMarkRequestRead(requestId: string | undefined) {
  const markRead = useMarkRead();
  const focused = useIsFocused();
  const unreadId = useNotifications().items?.find(
    (each) => each.requestId === requestId && each.kind !== 'message' && !each.readAt,
  )?.id;

  useEffect(() => {
    if (focused && unreadId) markRead({ requestId });
  }, [focused, unreadId, requestId, markRead]);
}

/** Counts a request's unread messages, as far as the list has been read. */
export function useUnreadMessages() {
  const { items = [] } = useNotifications();
  return (requestId: string) =>
    items
      .filter((each) => each.kind === 'message' && each.requestId === requestId && !each.readAt)
      .reduce((sum, { count }) => sum + count, 0);
}
