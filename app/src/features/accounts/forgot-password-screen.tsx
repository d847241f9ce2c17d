import { zodResolver } from '@hookform/resolvers/zod';
import { requestResetCode } from '@oddjobs/core/api/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showOnForm } from '../../api/show-on-form';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useRequestResetCode } from './data';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(requestResetCode.body), defaultValues: route.params });
  const send = useRequestResetCode({
    goOn: ({ email }) => navigation.navigate('ResetPassword', { email }),
    onError: showOnForm(form),
  });
  const submit = form.handleSubmit((body) => send.run(body));

  return (
    <Screen
      header={<Header title={t('accounts.reset.title')} onBack={() => navigation.goBack()} />}
      footer={<Button label={t('accounts.reset.sendCode')} {...send.state} onPress={submit} />}
    >
      <Text>{t('accounts.reset.explanation')}</Text>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('accounts.fields.email')}
        onDone={submit}
      />
    </Screen>
  );
}
