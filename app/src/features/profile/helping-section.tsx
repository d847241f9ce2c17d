import { roles } from '@oddjobs/core/job-flow';
import IdCard from 'lucide-react-native/icons/id-card';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useSession } from '../../session/session';
import { Divided } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';

export function RoleSection() {
  const { t } = useTranslation();
  const role = useSession((session) => session.role);
  const setRole = useSession((session) => session.setRole);
  const options = roles.map((value) => ({ value, label: t(`profile.role.${value}`) }));
  return (
    <Section title={t('profile.role.label')}>
      <Segmented label={t('profile.role.label')} options={options} value={role} onChange={setRole} />
      <Text variant="small" tone="inkSoft">
        {t(`profile.role.hints.${role}`)}
      </Text>
    </Section>
  );
}

export function HelpingSection({ helperId }: { helperId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('profile.sections.helping')} gap="none">
      <Divided>
        <ListRow
          icon={Wallet}
          title={t('money.earnings.title')}
          onPress={() => navigation.navigate('Earnings')}
        />
        <ListRow
          icon={SlidersHorizontal}
          title={t('helpers.settings.title')}
          subtitle={t('profile.helperSettingsHint')}
          onPress={() => navigation.navigate('HelperSettings')}
        />
        <ListRow
          icon={IdCard}
          title={t('profile.publicProfile')}
          onPress={() => navigation.navigate('HelperProfile', { helperId })}
        />
      </Divided>
    </Section>
  );
}
