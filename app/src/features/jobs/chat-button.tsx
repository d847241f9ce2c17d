import type { Match } from '@oddjobs/core/api/matching';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';

export function ChatButton({ match: { id, unreadCount } }: { match: Pick<Match, 'id' | 'unreadCount'> }) {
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
