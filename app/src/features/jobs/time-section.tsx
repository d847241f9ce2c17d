import { zodResolver } from '@hookform/resolvers/zod';
import type { Booking, Job } from '@oddjobs/core/api/jobs';
import { addHours } from 'date-fns/addHours';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { showOnForm } from '../../api/show-on-form';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { DayAndTimeInput } from '../../ui/day-and-time-input';
import { FormField } from '../../ui/field';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { plannedTime, suggestedTime } from '../offers/terms';
import { useProposeTime } from './data';
import { useOtherName } from './other-person';
import { useAgreedTime } from './use-agreed-time';

function ProposeTimeSheet({ job, title, onClose }: { job: Job; title: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { now } = useDevice();
  const name = useOtherName(job);
  const anHourLater = addHours(suggestedTime(job.booking?.scheduledAt ?? null, now()), 1);
  const form = useForm({
    resolver: zodResolver(z.object({ startsAt: plannedTime(now) })),
    defaultValues: { startsAt: anHourLater },
  });
  const propose = useProposeTime(job.id, { onDone: onClose, onError: showOnForm(form) });
  const submit = form.handleSubmit(({ startsAt }) => propose.run(startsAt));
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={t('jobs.time.send')} {...propose.state} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="startsAt"
        label={t('jobs.time.field')}
        hint={t('jobs.time.hint', { name })}
      >
        {(input) => <DayAndTimeInput {...input} />}
      </FormField>
    </Sheet>
  );
}

/** For a job whose time can still change. */
export function TimeSection({ job, booking: { proposal, scheduledAt } }: { job: Job; booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const agreed = useAgreedTime(job);
  const name = useOtherName(job);
  const [proposing, setProposing] = useState(false);
  const label = t(scheduledAt || proposal ? 'jobs.time.proposeAnother' : 'jobs.time.propose');
  return (
    <Section title={t('jobs.time.title')}>
      <Text>{agreed ?? t('jobs.time.none')}</Text>
      {proposal?.by === job.role && (
        <Notice
          announce
          icon={Hourglass}
          message={t('jobs.time.waiting', { name, when: format.dayAndTime(proposal.startsAt) })}
        />
      )}
      <Button variant="secondary" icon={CalendarClock} label={label} onPress={() => setProposing(true)} />
      {proposing && <ProposeTimeSheet job={job} title={label} onClose={() => setProposing(false)} />}
    </Section>
  );
}
