import type { Job } from '@oddjobs/core/api/jobs';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Header } from '../../ui/header';
import { SafetyMenu } from '../safety/safety-menu';
import type { NextStep } from './next-step';
import { otherPerson } from './other-person';
import { useSafetyActions } from './use-safety-actions';

export function JobHeader({ job, step }: { job: Job; step: NextStep }) {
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
      actions={person && <SafetyMenu person={person} requestId={othersRequestId} actions={safetyActions} />}
    />
  );
}
