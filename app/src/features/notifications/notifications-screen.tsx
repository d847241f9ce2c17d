import { useTranslation } from 'react-i18next';
import { Header } from '../../ui/header';

export function NotificationsScreen() {
  const { t } = useTranslation();
  return <Header title={t('shell.tabs.Notifications')} />;
}
