import { onboardingSteps, type HelperSettings } from '@oddjobs/core/api/helpers';
import Eye from 'lucide-react-native/icons/eye';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Header } from '../../ui/header';
import { Divided } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { SwitchRow } from '../../ui/toggles';
import { useHelperSettings, useSetHelperActive } from './data';

const icons = { about: UserRound, categories: Wrench, area: MapPin, payout: Landmark };

function SettingRows({ settings }: { settings: HelperSettings }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const setActive = useSetHelperActive();
  const summaries = {
    about: t('helpers.about.summary'),
    categories: settings.categories.map((id) => t(`categories.${id}`)).join(', '),
    area: t('helpers.area.summary', { km: settings.radiusKm, area: settings.homeArea ?? '' }),
    payout: settings.payoutMasked ?? undefined,
  };

  return (
    <Divided>
      {onboardingSteps.map((step) => (
        <ListRow
          key={step}
          icon={icons[step]}
          title={t(`helpers.${step}.name`)}
          subtitle={summaries[step]}
          onPress={() => navigation.navigate('EditHelperStep', { step })}
        />
      ))}
      <ListRow
        icon={Eye}
        title={t('profile.publicProfile')}
        onPress={() => navigation.navigate('HelperProfile', { helperId: settings.userId })}
      />
      <SwitchRow
        label={t('helpers.settings.pause')}
        hint={t('helpers.settings.pauseHint')}
        value={!settings.active}
        disabled={setActive.state.disabled || setActive.state.loading}
        onChange={(paused) => void setActive.run(!paused)}
      />
    </Divided>
  );
}

export function HelperSettingsScreen() {
  const { t } = useTranslation();
  const saved = useHelperSettings();
  return (
    <Screen header={<Header title={t('helpers.settings.title')} />} onRefresh={saved.refresh}>
      <Loaded query={saved}>{(settings) => <SettingRows settings={settings} />}</Loaded>
    </Screen>
  );
}
