import type { Job } from '@oddjobs/core/api/jobs';
import { formatRupees } from '@oddjobs/core/money';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { Panel } from '../../ui/panel';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useJob } from '../jobs/data';
import { moneyWhereabouts } from '../jobs/money-whereabouts';
import { nextStep, type NextStep } from '../jobs/next-step';
import { Turn, useNextStepWords } from '../jobs/next-step-panel';
import { requestIdOf, wordCounterpart, type JobEntry } from './job-entry';
import { JobRow } from './job-row';

function WhatNext({ job, step }: { job: Job; step: NextStep }) {
  const { t } = useTranslation();
  return <Text variant="small">{t('home.whatNext', useNextStepWords(job, step.situation))}</Text>;
}

function HeldTag({ job: { booking, role } }: { job: Job }) {
  const { t } = useTranslation();
  const money = booking && moneyWhereabouts(booking.payment, role);
  if (money?.place !== 'held') return null;
  return (
    <Tag tone="good" icon={ShieldCheck} label={t('home.held', { amount: formatRupees(money.ownPaise) })} />
  );
}

export function LiveJobCard({ entry, unreadMessages }: { entry: JobEntry; unreadMessages: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const requestId = requestIdOf(entry);
  // Reading the whole job also stores it, so that its address opens with no signal.
  const { data: job } = useJob(requestId);
  const step = job && nextStep(job, []);
  const tags =
    job && step?.turn ? (
      <>
        <Turn job={job} turn={step.turn} />
        <HeldTag job={job} />
      </>
    ) : (
      <Tag label={t(`statuses.${entry.status}`)} />
    );

  return (
    <Panel accent={job && step?.turn === job.role} padding="md" style={{ paddingVertical: space.xs }}>
      <JobRow
        job={entry}
        facts={[wordCounterpart(t, entry), entry.scheduledAt && format.dayAndTime(entry.scheduledAt)]}
        tags={tags}
        unreadMessages={unreadMessages}
      >
        {job && step && <WhatNext job={job} step={step} />}
      </JobRow>
    </Panel>
  );
}
