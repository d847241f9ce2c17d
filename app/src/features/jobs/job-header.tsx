import type { Job } from '@oddjobs/core/api/jobs';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Header } from '../../ui/header';
import type { NextStep } from './next-step';

export function JobHeader({ job, step }: { job: Job; step: NextStep }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // "Booked" would mislead a helper who is not the one booked.
  const isLeftOut = step.situation === 'passed' || step.situation === 'notChosen';
  return (
    <Header
      title={t(job.booking ? 'jobs.titles.job' : 'jobs.titles.request')}
      subtitle={isLeftOut ? t('jobs.closed') : t(`statuses.${job.status}`)}
      onBack={() => navigation.goBack()}
    />
  );
}
