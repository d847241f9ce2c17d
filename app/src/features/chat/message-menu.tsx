import type { Person } from '@oddjobs/core/api/accounts';
import type { Message } from '@oddjobs/core/api/chat';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ActionMenu } from '../../ui/action-menu';

interface MessageMenuProps {
  message: Message;
  other: Person;
  visible: boolean;
  onClose: () => void;
}

export function MessageMenu({ message: { id, matchId, senderId, text }, other, ...menu }: MessageMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionMenu
      {...menu}
      title={t('chat.message')}
      actions={[
        text !== null && { icon: Copy, label: t('chat.copy'), onPress: () => setStringAsync(text) },
        senderId === other.id && {
          icon: Flag,
          label: t('chat.report'),
          danger: true,
          onPress: () =>
            navigation.navigate('Report', { subject: { kind: 'message', id, matchId }, person: other }),
        },
      ]}
    />
  );
}
