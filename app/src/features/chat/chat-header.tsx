import type { Thread } from '@oddjobs/core/api/matching';
import { otherRole } from '@oddjobs/core/job-flow';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoSource } from '../../api/use-photo-source';
import { useAppNavigation } from '../../navigation/routes';
import { ActionMenu } from '../../ui/action-menu';
import { Avatar } from '../../ui/avatar';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';

export function ChatHeader({ thread, otherName }: { thread: Thread; otherName: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: matchId, role, helperId, requestId } = thread;
  const other = thread[otherRole(role)];
  const face = usePhotoSource(other.photoUrl, 'thumbnail');
  const [menuOpen, setMenuOpen] = useState(false);

  const hasProfile = role === 'customer' && other.name !== '';
  const openProfile = () => navigation.navigate('HelperProfile', { helperId, matchId }, { pop: true });
  const openJob = () => navigation.navigate('Job', { requestId }, { pop: true });

  return (
    <>
      <Header
        oneLine
        title={otherName}
        leading={<Avatar name={other.name} source={face} size="sm" />}
        onBack={() => navigation.goBack()}
        onPress={hasProfile ? openProfile : openJob}
        actions={
          <IconButton icon={EllipsisVertical} label={t('common.more')} onPress={() => setMenuOpen(true)} />
        }
      />
      <ActionMenu
        visible={menuOpen}
        title={otherName}
        onClose={() => setMenuOpen(false)}
        actions={[
          hasProfile && { icon: UserRound, label: t('chat.viewProfile'), onPress: openProfile },
          { icon: ClipboardList, label: t('chat.viewJob'), onPress: openJob },
        ]}
      />
    </>
  );
}
