import { useTranslation } from 'react-i18next';
import { Header } from '../../ui/header';

export function HomeScreen() {
  const { t } = useTranslation();
  return <Header title={t('shell.tabs.Home')} />;
}
