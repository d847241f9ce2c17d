import { zodResolver } from '@hookform/resolvers/zod';
import { changePassword } from '@oddjobs/core/api/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showOnForm } from '../../api/show-on-form';
import { Button } from '../../ui/button';
import { useGoBackSaved } from '../../ui/discard-guard';
import { FooterNote } from '../../ui/footer-note';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { NewPasswordField } from '../accounts/fields';
import { useChangePassword } from './data';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(changePassword.body),
    defaultValues: { password: '', newPassword: '' },
  });
  const change = useChangePassword({
    onDone: () => showToast.success(t('accounts.reset.done')),
    goOn: useGoBackSaved(),
    onError: showOnForm(form),
  });
  const submit = form.handleSubmit((passwords) => change.run(passwords));
  const footer = (
    <>
      <FooterNote>{t('profile.password.consequence')}</FooterNote>
      <Button label={t('accounts.reset.setPassword')} {...change.state} onPress={submit} />
    </>
  );

  return (
    <Screen gap="lg" header={<Header title={t('profile.password.title')} />} footer={footer}>
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('profile.password.current')}
        onNext={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" onDone={submit} />
    </Screen>
  );
}
