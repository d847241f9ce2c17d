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
import { useRequestResetCode } from './data';
import { EmailField } from './fields';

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
      header={<Header title={t('accounts.reset.title')} />}
      footer={<Button label={t('accounts.reset.sendCode')} {...send.state} onPress={submit} />}
    >
      <Text>{t('accounts.reset.explanation')}</Text>
      <EmailField control={form.control} name="email" onDone={submit} />
    </Screen>
  );
}
