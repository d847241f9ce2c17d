import type { Job } from '@oddjobs/core/api/jobs';
import type { Match } from '@oddjobs/core/api/matching';
import { isLive } from '@oddjobs/core/job-flow';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { SafetyMenu } from '../safety/safety-menu';
import type { NextStep } from './next-step';
import { otherPerson, useOtherName } from './other-person';
import { useSafetyActions } from './use-safety-actions';

/** Keeps a live job's chat, and any unread messages, in sight however far the screen is scrolled. */
function ChatShortcut({ job, matches }: { job: Job; matches: Match[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useOtherName(job);
  const { matchId } = job;
  if (!matchId || !job.booking || !isLive(job.status)) return null;
  return (
    <IconButton
      icon={MessageCircle}
      label={t('jobs.writeTo', { name })}
      count={matches.find(({ id }) => id === matchId)?.unreadCount}
      onPress={() => navigation.navigate('Chat', { matchId })}
    />
  );
}

export function JobHeader({ job, matches, step }: { job: Job; matches: Match[]; step: NextStep }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const person = otherPerson(job);
  const safetyActions = useSafetyActions(job);
  const othersRequestId = job.role === 'helper' ? job.id : undefined;
  // "Booked" would mislead a helper who is not the one booked.
  const isLeftOut = step.situation === 'passed' || step.situation === 'notChosen';
  return (
    <Header
      title={t(job.booking ? 'jobs.titles.job' : 'jobs.titles.request')}
      subtitle={isLeftOut ? t('jobs.closed') : t(`statuses.${job.status}`)}
      onBack={() => navigation.goBack()}
      actions={
        <>
          <ChatShortcut job={job} matches={matches} />
          {person && <SafetyMenu person={person} requestId={othersRequestId} actions={safetyActions} />}
        </>
      }
    />
  );
}
