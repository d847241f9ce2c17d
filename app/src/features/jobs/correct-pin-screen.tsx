import { zodResolver } from '@hookform/resolvers/zod';
import { correctPin, type Job } from '@oddjobs/core/api/jobs';
import { point } from '@oddjobs/core/fields/common';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showOnForm } from '../../api/show-on-form';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { DiscardGuard, useGoBackSaved } from '../../ui/discard-guard';
import { FormField } from '../../ui/field';
import { Header } from '../../ui/header';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { LocationPicker } from '../places/location-picker';
import { useCorrectPin, useJob } from './data';

const addressForm = correctPin.body.pick({ addressText: true }).extend({ pin: point });

function AddressForm({
  job: { id: requestId, lat, lng, addressText },
  header,
}: {
  job: Job;
  header: ReactNode;
}) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(addressForm),
    defaultValues: { pin: { lat, lng }, addressText: addressText ?? '' },
  });
  const correct = useCorrectPin(requestId, {
    onDone: () => showToast.success(t('jobs.pin.saved')),
    goOn: useGoBackSaved(),
    onError: showOnForm(form),
  });
  const submit = form.handleSubmit(({ pin, ...line }) => correct.run({ ...pin, ...line }));

  return (
    <Screen
      gap="lg"
      header={header}
      footer={<Button label={t('common.save')} {...correct.state} onPress={submit} />}
    >
      <Text tone="inkSoft">{t('jobs.pin.hint')}</Text>
      <TextField control={form.control} name="addressText" kind="address" label={t('requests.address')} />
      <FormField control={form.control} name="pin">
        {(input) => <LocationPicker {...input} />}
      </FormField>
      <DiscardGuard unsaved={form.formState.isDirty} />
    </Screen>
  );
}

export function CorrectPinScreen({ route }: ScreenProps<'CorrectPin'>) {
  const { t } = useTranslation();
  const header = <Header title={t('jobs.pin.title')} />;
  return (
    <Loaded query={useJob(route.params.requestId)} header={header}>
      {(job) => <AddressForm job={job} header={header} />}
    </Loaded>
  );
}
