import type { Job } from '@oddjobs/core/api/jobs';
import { formatRupees } from '@oddjobs/core/money';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '../../ui/layout';
import { useReveal } from '../../ui/scroller';
import { CategoryStamp } from '../../ui/stamp';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import type { NextStep } from './next-step';
import { NextStepPanel } from './next-step-panel';
import { Timeline } from './timeline';
import { useAgreedTime } from './use-agreed-time';

function JobHeading({ job }: { job: Job }) {
  const { t } = useTranslation();
  const time = useAgreedTime(job) ?? (job.status === 'Booked' && t('jobs.time.none'));
  const gist = job.booking ? time : `${t('jobs.about.budget')} ${formatRupees(job.budgetPaise)}`;
  return (
    <Row gap="md">
      <CategoryStamp category={job.categoryId} />
      <Stack grow>
        <Text variant="heading" heading={2}>
          {job.title || t('common.removedRequest')}
        </Text>
        <Text variant="small" tone="inkSoft">
          {[t(`categories.${job.categoryId}`), gist].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Row>
  );
}

/** The top of the screen, which comes back into view whenever the job moves on. */
export function JobSummary({ job, step }: { job: Job; step: NextStep }) {
  const [top, reveal] = useReveal();
  useEffect(reveal, [step.situation, reveal]);

  return (
    <View ref={top} collapsable={false} style={{ gap: space.lg }}>
      <JobHeading job={job} />
      {job.booking && <Timeline job={job} />}
      <NextStepPanel job={job} step={step} />
    </View>
  );
}
