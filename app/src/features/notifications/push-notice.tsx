import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { useSession } from '../../session/session';
import { Notice } from '../../ui/notice';
import { usePushPermission } from './use-push';

/** A phone lets an app ask only once or twice, so it asks only after a tap on this. */
export function PushInvitation() {
  const { t } = useTranslation();
  const role = useSession((session) => session.role);
  const { permission, ask } = usePushPermission();
  if (permission !== 'askable') return null;
  return (
    <Notice
      icon={BellRing}
      message={t(`notifications.push.invitation.${role}`)}
      action={{ label: t('notifications.push.turnOn'), onPress: ask }}
    />
  );
}

export function PushRefusedNotice() {
  const { t } = useTranslation();
  const { push } = useDevice();
  return (
    <Notice
      icon={BellOff}
      message={t('notifications.push.refused')}
      action={{ label: t('notifications.push.openSettings'), onPress: () => push?.openSettings() }}
    />
  );
}
