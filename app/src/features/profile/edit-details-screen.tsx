import { zodResolver } from '@hookform/resolvers/zod';
import type { User } from '@oddjobs/core/api/accounts';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showOnForm } from '../../api/show-on-form';
import { useDevice } from '../../device/device';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { DiscardGuard, useGoBackSaved } from '../../ui/discard-guard';
import { FormField } from '../../ui/field';
import { Header } from '../../ui/header';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useMe } from '../accounts/data';
import { BirthdayField, PhoneField } from '../accounts/fields';
import { AvatarPicker } from '../photos/avatar-picker';
import { useUpdateDetails } from './data';
import { detailsSchema, isNewEmail, typedDetails } from './details-form';

function DetailsForm({ me, header }: { me: User; header: ReactNode }) {
  const { t } = useTranslation();
  const { now } = useDevice();
  const [uploading, setUploading] = useState(false);
  const form = useForm({ resolver: zodResolver(detailsSchema(me, now)), defaultValues: typedDetails(me) });
  const { control, setFocus } = form;
  const needsPassword = isNewEmail(me, useWatch({ control, name: 'email' }));
  const save = useUpdateDetails({
    onDone: () => showToast.success(t('common.saved')),
    goOn: useGoBackSaved(),
    onError: showOnForm(form),
  });
  const submit = form.handleSubmit((details) => save.run(details));
  const disabled = save.state.disabled || uploading;

  return (
    <Screen
      gap="lg"
      header={header}
      footer={<Button label={t('common.save')} {...save.state} disabled={disabled} onPress={submit} />}
    >
      <FormField control={control} name="photoUrl">
        {(input) => <AvatarPicker name={me.name} onPendingChange={setUploading} {...input} />}
      </FormField>
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('accounts.fields.name')}
        onNext={() => setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('accounts.fields.email')}
        onNext={() => setFocus(needsPassword ? 'password' : 'phone')}
      />
      {needsPassword && (
        <TextField
          control={control}
          name="password"
          kind="password"
          label={t('accounts.fields.password')}
          hint={t('profile.details.passwordHint')}
          onNext={() => setFocus('phone')}
        />
      )}
      <PhoneField control={control} name="phone" onNext={() => setFocus('birthday')} />
      <BirthdayField control={control} name="birthday" onDone={disabled ? undefined : submit} />
      <DiscardGuard unsaved={form.formState.isDirty || uploading} />
    </Screen>
  );
}

export function EditDetailsScreen({ navigation }: ScreenProps<'EditDetails'>) {
  const { t } = useTranslation();
  const header = <Header title={t('profile.details.title')} onBack={() => navigation.goBack()} />;
  return (
    <Loaded query={useMe()} header={header}>
      {(me) => <DetailsForm me={me} header={header} />}
    </Loaded>
  );
}
