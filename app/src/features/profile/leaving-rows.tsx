import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Divider, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useSignOut } from '../accounts/data';

export function LeavingRows() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  const [asking, setAsking] = useState(false);
  return (
    <Stack>
      <ListRow icon={LogOut} title={t('accounts.signOut')} chevron={false} onPress={() => setAsking(true)} />
      <Divider />
      <ListRow
        danger
        icon={UserRoundX}
        title={t('profile.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <ConfirmDialog
        visible={asking}
        title={t('profile.signOut.title')}
        message={t(signOut.state.disabled ? 'profile.signOut.offline' : 'profile.signOut.message')}
        confirm={{ label: t('accounts.signOut'), ...signOut.state, onPress: signOut.run }}
        onClose={() => setAsking(false)}
      />
    </Stack>
  );
}
