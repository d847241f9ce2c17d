import { zodResolver } from '@hookform/resolvers/zod';
import { register } from '@oddjobs/core/api/accounts';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showOnForm } from '../../api/show-on-form';
import { useDevice } from '../../device/device';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Link } from '../../ui/link';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { adultBirthday } from './adult-birthday';
import { useCreateAccount } from './data';
import { BirthdayField, EmailField, NameField, PhoneField } from './fields';
import { WelcomeHeader, WelcomeTitle } from './welcome';

export function CreateAccountScreen({ navigation }: ScreenProps<'CreateAccount'>) {
  const { t } = useTranslation();
  const { now } = useDevice();
  const form = useForm({
    resolver: zodResolver(register.body.omit({ language: true }).extend({ birthday: adultBirthday(now) })),
    defaultValues: { name: '', email: '', password: '', phone: '', birthday: '' },
  });
  const { control, setFocus } = form;
  const create = useCreateAccount({ onError: showOnForm(form) });
  const submit = form.handleSubmit((details) => create.run(details));

  return (
    <Screen
      gap="lg"
      header={<WelcomeHeader />}
      footer={<Button label={t('accounts.create.title')} {...create.state} onPress={submit} />}
    >
      <WelcomeTitle
        title={t('accounts.create.title')}
        question={t('accounts.create.haveAccount')}
        link={{
          label: t('accounts.signIn.title'),
          onPress: () => navigation.navigate('SignIn', undefined, { pop: true }),
        }}
      />
      <NameField control={control} name="name" onNext={() => setFocus('email')} />
      <EmailField control={control} name="email" onNext={() => setFocus('password')} />
      <TextField
        control={control}
        name="password"
        kind="newPassword"
        label={t('accounts.fields.password')}
        hint={t('accounts.fields.passwordHint')}
        onNext={() => setFocus('phone')}
      />
      <PhoneField control={control} name="phone" onNext={() => setFocus('birthday')} />
      <BirthdayField control={control} name="birthday" onDone={submit} />
      <Stack>
        <Text variant="small" tone="inkSoft">
          {t('accounts.create.agreement')}
        </Text>
        <Row wrap gap="lg" style={{ rowGap: 0 }}>
          {(['terms', 'privacy'] as const).map((page) => (
            <Link
              key={page}
              label={t(`accounts.create.${page}`)}
              onPress={() => navigation.navigate('Legal', { page })}
            />
          ))}
        </Row>
      </Stack>
    </Screen>
  );
}
