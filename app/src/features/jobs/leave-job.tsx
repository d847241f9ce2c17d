import type { Job } from '@oddjobs/core/api/jobs';
import { formatRupees } from '@oddjobs/core/money';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import type { Action } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Divider, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { showToast } from '../../ui/toast';
import { useCancel, usePass } from './data';
import { moneyWhereabouts } from './money-whereabouts';
import { useOtherName } from './other-person';

interface WayOutProps {
  label: string;
  title: string;
  message: string;
  confirm: Action;
}

/** A row that asks before it acts. */
function WayOut({ label, ...question }: WayOutProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <Stack>
      <Divider />
      <ListRow
        danger
        icon={CircleX}
        title={label}
        chevron={false}
        disabled={question.confirm.disabled}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        {...question}
        danger
        visible={asking}
        cancelLabel={t('jobs.cancel.keep')}
        onClose={() => setAsking(false)}
      />
    </Stack>
  );
}

export function CancelRow({ job }: { job: Job }) {
  const { t } = useTranslation();
  const name = useOtherName(job);
  const cancel = useCancel(job.id);
  const payment = job.booking?.payment;
  const total = payment && formatRupees(moneyWhereabouts(payment, 'customer').ownPaise);
  const subject = payment ? 'job' : 'request';
  return (
    <WayOut
      label={t(`jobs.cancel.${subject}`)}
      title={t(`jobs.cancel.${subject}Title`)}
      message={total ? t(`jobs.cancel.${job.role}`, { name, total }) : t('jobs.cancel.free')}
      confirm={{ label: t('jobs.cancel.confirm'), ...cancel.state, onPress: cancel.run }}
    />
  );
}

export function PassRow({ requestId, matchId }: { requestId: string; matchId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pass = usePass(requestId, {
    onDone: () => showToast.success(t('jobs.pass.done')),
    goOn: () => navigation.popTo('Tabs', { screen: 'Home' }),
  });
  return (
    <WayOut
      label={t('jobs.pass.action')}
      title={t('jobs.pass.title')}
      message={t('jobs.pass.message')}
      confirm={{ label: t('jobs.pass.confirm'), ...pass.state, onPress: () => pass.run(matchId) }}
    />
  );
}
