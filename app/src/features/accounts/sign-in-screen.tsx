import { zodResolver } from '@hookform/resolvers/zod';
import { signIn as signInEndpoint } from '@oddjobs/core/api/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showOnForm } from '../../api/show-on-form';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Link } from '../../ui/link';
import { Screen } from '../../ui/screen';
import { useSignIn } from './data';
import { EmailField, PasswordField } from './fields';
import { WelcomeHeader, WelcomeTitle } from './welcome';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(signInEndpoint.body),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useSignIn({ onError: showOnForm(form) });
  const submit = form.handleSubmit((credentials) => signIn.run(credentials));

  return (
    <Screen
      gap="lg"
      header={<WelcomeHeader />}
      footer={<Button label={t('accounts.signIn.title')} {...signIn.state} onPress={submit} />}
    >
      <WelcomeTitle
        title={t('accounts.signIn.title')}
        question={t('accounts.signIn.newHere')}
        link={{
          label: t('accounts.create.title'),
          onPress: () => navigation.navigate('CreateAccount', undefined, { pop: true }),
        }}
      />
      <EmailField control={form.control} name="email" onNext={() => form.setFocus('password')} />
      <PasswordField control={form.control} name="password" onDone={submit} />
      <Row wrap justify="space-between">
        <Link
          label={t('accounts.signIn.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
        <Link
          label={t('legal.contact.title')}
          onPress={() => navigation.navigate('Legal', { page: 'contact' })}
        />
      </Row>
    </Screen>
  );
}
