import { zodResolver } from '@hookform/resolvers/zod';
import { report, reportReasons } from '@oddjobs/core/api/safety';
import { lengths } from '@oddjobs/core/limits';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showOnForm } from '../../api/show-on-form';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { DiscardGuard } from '../../ui/discard-guard';
import { FormField } from '../../ui/field';
import { Header } from '../../ui/header';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { RadioList } from '../../ui/toggles';
import { EMERGENCY_NUMBER, usePhoneApps } from '../../ui/use-phone-apps';
import { useReport } from './data';
import { ReportSent } from './report-sent';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const { dial } = usePhoneApps();
  const { subject, person } = route.params;
  const [sent, setSent] = useState(false);
  const form = useForm({
    resolver: zodResolver(report.body.pick({ reason: true, details: true })),
    defaultValues: { details: '' },
  });
  const send = useReport({ onDone: () => setSent(true), onError: showOnForm(form) });
  const submit = form.handleSubmit((typed) => send.run({ ...typed, subject }));
  const leave = () => navigation.goBack();
  const header = <Header title={t(`safety.report.titles.${subject.kind}`)} />;
  const reasons = reportReasons.map((value) => ({ value, label: t(`safety.report.reasons.${value}`) }));

  if (sent) {
    return (
      <Screen key="sent" header={header} footer={<Button label={t('common.done')} onPress={leave} />}>
        <ReportSent author={person} />
      </Screen>
    );
  }
  return (
    <Screen
      gap="lg"
      header={header}
      footer={<Button label={t('safety.report.send')} {...send.state} onPress={submit} />}
    >
      <Notice
        tone="warn"
        icon={Siren}
        message={t('safety.report.emergency')}
        action={{ label: t('jobs.safety.emergency'), onPress: () => dial(EMERGENCY_NUMBER) }}
      />
      <Text tone="inkSoft">{t('safety.report.private')}</Text>
      <FormField control={form.control} name="reason" label={t('safety.report.reason')}>
        {(input) => <RadioList label={t('safety.report.reason')} options={reasons} {...input} />}
      </FormField>
      <TextField
        control={form.control}
        name="details"
        optional
        multiline
        limit={lengths.comment.max}
        label={t('safety.report.details')}
        hint={t('safety.report.detailsHint')}
      />
      <DiscardGuard unsaved={Boolean(form.formState.dirtyFields.details)} />
    </Screen>
  );
}
