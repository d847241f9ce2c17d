import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useMe, useSignOut } from '../accounts/data';

export function ProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const signOut = useSignOut();
  return (
    <Screen header={<Header title={t('shell.tabs.Profile')} />}>
      <Text variant="title">{me.data?.name}</Text>
      <Button variant="secondary" label={t('accounts.signOut')} onPress={signOut} />
    </Screen>
  );
}
