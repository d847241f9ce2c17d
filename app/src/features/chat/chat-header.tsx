import type { Thread } from '@oddjobs/core/api/matching';
import { otherRole } from '@oddjobs/core/job-flow';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Header } from '../../ui/header';
import { Face } from '../photos/face';
import { SafetyMenu } from '../safety/safety-menu';

export function ChatHeader({ thread, otherName }: { thread: Thread; otherName: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: matchId, role, helperId, requestId } = thread;
  const other = thread[otherRole(role)];

  const hasProfile = role === 'customer' && other.name !== '';
  const openProfile = () => navigation.navigate('HelperProfile', { helperId, matchId }, { pop: true });
  const openJob = () => navigation.navigate('Job', { requestId }, { pop: true });
  const links = [
    hasProfile && { icon: UserRound, label: t('chat.viewProfile'), onPress: openProfile },
    { icon: ClipboardList, label: t('chat.viewJob'), onPress: openJob },
  ];

  return (
    <Header
      oneLine
      title={otherName}
      leading={<Face person={other} size="sm" />}
      onPress={hasProfile ? openProfile : openJob}
      actions={<SafetyMenu person={other} actions={links} />}
    />
  );
}
