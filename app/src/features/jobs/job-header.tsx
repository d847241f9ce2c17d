import type { Job } from '@oddjobs/core/api/jobs';
import type { Match } from '@oddjobs/core/api/matching';
import { isLive } from '@oddjobs/core/job-flow';
import { useTranslation } from 'react-i18next';
import { Header } from '../../ui/header';
import { SafetyMenu } from '../safety/safety-menu';
import { ChatIcon } from './chat-button';
import type { NextStep } from './next-step';
import { otherPerson, useOtherName } from './other-person';
import { useSafetyActions } from './use-safety-actions';

export function JobHeader({ job, matches, step }: { job: Job; matches: Match[]; step: NextStep }) {
  const { t } = useTranslation();
  const person = otherPerson(job);
  const name = useOtherName(job);
  const liveMatch = job.booking && isLive(job.status) && matches.find(({ id }) => id === job.matchId);
  const safetyActions = useSafetyActions(job);
  const othersRequestId = job.role === 'helper' ? job.id : undefined;
  // "Booked" would mislead a helper who is not the one booked.
  const isLeftOut = step.situation === 'passed' || step.situation === 'notChosen';
  return (
    <Header
      title={t(job.booking ? 'jobs.titles.job' : 'jobs.titles.request')}
      subtitle={isLeftOut ? t('jobs.closed') : t(`statuses.${job.status}`)}
      actions={
        <>
          {liveMatch && <ChatIcon match={liveMatch} name={name} />}
          {person && <SafetyMenu person={person} requestId={othersRequestId} actions={safetyActions} />}
        </>
      }
    />
  );
}
