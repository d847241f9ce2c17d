import { zodResolver } from '@hookform/resolvers/zod';
import { openDispute } from '@oddjobs/core/api/jobs';
import { lengths } from '@oddjobs/core/limits';
import Scale from 'lucide-react-native/icons/scale';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showOnForm } from '../../api/show-on-form';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { DiscardGuard, useGoBackSaved } from '../../ui/discard-guard';
import { Header } from '../../ui/header';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useOpenDispute } from './data';

export function DisputeScreen({ route: { params } }: ScreenProps<'Dispute'>) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(openDispute.body.omit({ key: true })),
    defaultValues: { reason: '' },
  });
  const dispute = useOpenDispute(params.requestId, {
    onDone: () => showToast.success(t('jobs.dispute.sent')),
    goOn: useGoBackSaved(),
    onError: showOnForm(form),
  });
  const submit = form.handleSubmit(({ reason }) => dispute.run(reason));

  return (
    <Screen
      header={<Header title={t('jobs.dispute.title')} />}
      footer={<Button label={t('jobs.dispute.send')} {...dispute.state} onPress={submit} />}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('jobs.dispute.reason')}
        hint={t('jobs.dispute.reasonHint')}
        limit={lengths.reason.max}
        multiline
      />
      <Notice icon={Scale} message={t('jobs.dispute.explain')} />
      <DiscardGuard unsaved={form.formState.isDirty} />
    </Screen>
  );
}
