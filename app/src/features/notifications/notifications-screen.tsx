import { useTranslation } from 'react-i18next';
import { NoNotificationsArt } from '../../ui/art/vignettes';
import { Button } from '../../ui/button';
import { PlainHeader } from '../../ui/header';
import { PagedList } from '../../ui/paged-list';
import { FixedScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { useMarkAllRead, useNotifications } from './data';
import { NotificationRow } from './notification-row';
import { PushInvitation, PushRefusedNotice } from './push-notice';
import { usePushPermission } from './use-push';

const pushNotices = { granted: undefined, askable: <PushInvitation />, refused: <PushRefusedNotice /> };

export function NotificationsScreen() {
  const { t } = useTranslation();
  const list = useNotifications();
  const markAll = useMarkAllRead();
  const { permission } = usePushPermission();
  const markAllButton = Boolean(list.firstPage?.unreadCount) && (
    <Button variant="quiet" label={t('notifications.markAllRead')} {...markAll.state} onPress={markAll.run} />
  );
  return (
    <FixedScreen header={<PlainHeader title={t('shell.tabs.Notifications')} actions={markAllButton} />}>
      <PagedList
        list={list}
        header={permission && pushNotices[permission]}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            art={NoNotificationsArt}
            title={t('notifications.empty')}
            message={t('notifications.emptyHint')}
          />
        }
      />
    </FixedScreen>
  );
}
