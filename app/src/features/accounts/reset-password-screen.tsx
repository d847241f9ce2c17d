import { zodResolver } from '@hookform/resolvers/zod';
import { resetPassword } from '@oddjobs/core/api/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showOnForm } from '../../api/show-on-form';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useRequestResetCode, useResetPassword } from './data';
import { NewPasswordField } from './fields';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const form = useForm({
    resolver: zodResolver(resetPassword.body.omit({ email: true })),
    defaultValues: { code: '', newPassword: '' },
  });
  const sendAgain = useRequestResetCode({ onDone: () => showToast.success(t('accounts.reset.sentAgain')) });
  const reset = useResetPassword({
    onDone: () => showToast.success(t('accounts.reset.done')),
    onError: showOnForm(form),
  });
  const submit = form.handleSubmit((typed) => reset.run({ ...typed, email }));

  return (
    <Screen
      header={<Header title={t('accounts.reset.title')} />}
      footer={<Button label={t('accounts.reset.setPassword')} {...reset.state} onPress={submit} />}
    >
      <Notice message={t('accounts.reset.codeSent', { email })} />
      <TextField
        control={form.control}
        name="code"
        kind="oneTimeCode"
        label={t('accounts.fields.code')}
        onNext={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" onDone={submit} />
      <Button
        variant="quiet"
        label={t('accounts.reset.sendAgain')}
        {...sendAgain.state}
        onPress={() => sendAgain.run({ email })}
      />
    </Screen>
  );
}
