import type { Booking, Job } from '@oddjobs/core/api/jobs';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { useOtherName } from './other-person';

export function DisputeNotice({ job, dispute }: { job: Job; dispute: NonNullable<Booking['dispute']> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useOtherName(job);
  const opened = dispute.by === job.role ? t('jobs.dispute.byYou') : t('jobs.dispute.byOther', { name });
  return (
    <Notice
      icon={Scale}
      tone={dispute.closedAt ? 'info' : 'warn'}
      title={dispute.closedAt ? t('jobs.dispute.settled', { date: format.date(dispute.closedAt) }) : opened}
      message={dispute.reason || opened}
    />
  );
}
