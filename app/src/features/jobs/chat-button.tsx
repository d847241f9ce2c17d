import type { Match } from '@oddjobs/core/api/matching';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';

interface ChatProps {
  match: Pick<Match, 'id' | 'unreadCount'>;
}

export function ChatButton({ match: { id, unreadCount } }: ChatProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      grow
      variant="secondary"
      icon={MessageCircle}
      label={unreadCount > 0 ? t('jobs.chatUnread', { count: unreadCount }) : t('jobs.chat')}
      onPress={() => navigation.navigate('Chat', { matchId: id })}
    />
  );
}

export function ChatIcon({ match: { id, unreadCount }, name }: ChatProps & { name: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      variant="soft"
      icon={MessageCircle}
      label={t('jobs.chatWith', { name })}
      count={unreadCount}
      onPress={() => navigation.navigate('Chat', { matchId: id })}
    />
  );
}
