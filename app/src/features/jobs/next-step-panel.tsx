import type { Job } from '@oddjobs/core/api/jobs';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pointer from 'lucide-react-native/icons/pointer';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { Divider, Stack } from '../../ui/layout';
import { Panel } from '../../ui/panel';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { Fact } from '../../ui/fact';
import type { NextStep } from './next-step';
import { useOtherName } from './other-person';
import { PaymentStatus } from './payment-status';

export function Turn({ job, turn }: { job: Job; turn: NonNullable<NextStep['turn']> }) {
  const { t } = useTranslation();
  const name = useOtherName(job);
  if (turn === job.role) return <Tag tone="warn" icon={Pointer} label={t('jobs.turn.you')} />;
  if (turn === 'operator') return <Tag tone="info" icon={Scale} label={t('jobs.turn.team')} />;
  const isAnyHelpers = turn === 'helper' && !job.booking;
  return (
    <Tag icon={Hourglass} label={isAnyHelpers ? t('jobs.turn.helpers') : t('jobs.turn.other', { name })} />
  );
}

export function useNextStepWords(job: Job, situation: NextStep['situation']) {
  const { t } = useTranslation();
  const format = useFormat();
  const proposal = job.booking?.proposal;
  const facts = {
    name: useOtherName(job),
    when: proposal ? format.dayAndTime(proposal.startsAt) : '',
    code: job.booking?.doorCode ?? '',
  };
  return { title: t(`jobs.next.${situation}.title`, facts), body: t(`jobs.next.${situation}.body`, facts) };
}

/** What happens next, who must act, and where the money is. */
export function NextStepPanel({ job, step: { situation, turn } }: { job: Job; step: NextStep }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { booking } = job;
  const isUnpaid = !booking && turn !== null && situation !== 'transferSent';
  const { title, body } = useNextStepWords(job, situation);
  return (
    <Panel accent={turn === job.role} gap="sm">
      {turn && <Turn job={job} turn={turn} />}
      <Stack aria-live="polite">
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        <Text>{body}</Text>
      </Stack>
      {booking?.autoCompleteAt && (
        <Fact icon={Timer}>
          {t('jobs.autoCompletes', { when: format.dayAndTime(booking.autoCompleteAt) })}
        </Fact>
      )}
      {booking && (
        <Stack gap="xs">
          <Divider />
          <PaymentStatus job={job} payment={booking.payment} />
        </Stack>
      )}
      {isUnpaid && <Fact icon={ShieldCheck}>{t(`jobs.money.${job.role}.unpaid`)}</Fact>}
    </Panel>
  );
}
