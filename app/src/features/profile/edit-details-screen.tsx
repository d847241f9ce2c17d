import { zodResolver } from '@hookform/resolvers/zod';
import type { User } from '@oddjobs/core/api/accounts';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showOnForm } from '../../api/show-on-form';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { DiscardGuard, useGoBackSaved } from '../../ui/discard-guard';
import { FormField } from '../../ui/field';
import { Header } from '../../ui/header';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { useMe } from '../accounts/data';
import { BirthdayField, EmailField, NameField, PasswordField, PhoneField } from '../accounts/fields';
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
      <NameField control={control} name="name" onNext={() => setFocus('email')} />
      <EmailField
        control={control}
        name="email"
        onNext={() => setFocus(needsPassword ? 'password' : 'phone')}
      />
      {needsPassword && (
        <PasswordField
          control={control}
          name="password"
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

export function EditDetailsScreen() {
  const { t } = useTranslation();
  const header = <Header title={t('profile.details.title')} />;
  return (
    <Loaded query={useMe()} header={header}>
      {(me) => <DetailsForm me={me} header={header} />}
    </Loaded>
  );
}
