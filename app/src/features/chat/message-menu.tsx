import type { Message } from '@oddjobs/core/api/chat';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useSession } from '../../session/session';
import { ActionMenu } from '../../ui/action-menu';

interface MessageMenuProps {
  message: Message;
  visible: boolean;
  onClose: () => void;
}

export function MessageMenu({ message: { id, matchId, senderId, text }, ...menu }: MessageMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useSession((session) => session.userId);
  return (
    <ActionMenu
      {...menu}
      title={t('chat.message')}
      actions={[
        text !== null && { icon: Copy, label: t('chat.copy'), onPress: () => setStringAsync(text) },
        senderId !== userId && {
          icon: Flag,
          label: t('chat.report'),
          danger: true,
          onPress: () => navigation.navigate('Report', { subject: { kind: 'message', id, matchId } }),
        },
      ]}
    />
  );
}
