import type { Notification } from '@oddjobs/core/api/notifications';
import { wordNotification } from '@oddjobs/core/texts/word-notification';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Stamp } from '../../ui/stamp';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { kinds } from './kinds';
import { useOpenNotification } from './use-open-notification';

export function NotificationRow({ notification }: { notification: Notification }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const open = useOpenNotification();
  const { title, body } = wordNotification(t, notification);
  const { icon, tone, opens } = kinds[notification.kind];
  const unread = notification.readAt === null;
  return (
    <ListRow
      title={title}
      subtitle={body}
      leading={<Stamp icon={icon} tone={unread ? tone : 'neutral'} size={44} />}
      chevron={opens !== null}
      // The second half of a double tap lands while the first one's screen is still sliding in.
      onPress={() => navigation.isFocused() && open(notification)}
    >
      <Row wrap>
        {unread && <Tag tone="info" label={t('notifications.unread')} />}
        <Text variant="small" tone="inkSoft">
          {format.ago(notification.createdAt)}
        </Text>
      </Row>
    </ListRow>
  );
}
