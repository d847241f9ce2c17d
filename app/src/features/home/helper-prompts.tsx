import { onboardingSteps } from '@oddjobs/core/api/helpers';
import { formatRupees } from '@oddjobs/core/money';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Divided } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Stamp } from '../../ui/stamp';
import { useHelperSettings, useSetHelperActive } from '../helpers/data';
import { useNearbyJobs } from '../matching/data';
import { useEarnings } from '../money/data';

export function PausedNotice() {
  const { t } = useTranslation();
  const setActive = useSetHelperActive();
  if (useHelperSettings().data?.active !== false) return null;
  return (
    <Notice
      tone="warn"
      icon={CirclePause}
      message={t('home.paused.message')}
      action={{ label: t('home.paused.resume'), ...setActive.state, onPress: () => setActive.run(true) }}
    />
  );
}

export function HelperShortcuts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useNearbyJobs().data?.length;
  const owedPaise = useEarnings().data?.owedPaise;
  return (
    <Divided>
      <ListRow
        leading={<Stamp icon={MapPinned} />}
        title={t('matching.nearby.title')}
        subtitle={count ? t('home.nearby', { count }) : t('home.nearbyHint')}
        onPress={() => navigation.navigate('NearbyJobs')}
      />
      {owedPaise ? (
        <ListRow
          leading={<Stamp icon={Wallet} tone="good" />}
          title={t('home.owed', { amount: formatRupees(owedPaise) })}
          subtitle={t('money.earnings.meanings.owed')}
          onPress={() => navigation.navigate('Earnings')}
        />
      ) : null}
    </Divided>
  );
}

/** Leads into the wizard, or back to where it was left. */
export function HelperInvitation() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const done = useHelperSettings().data?.onboardingStep ?? 0;
  const wording =
    done > 0
      ? {
          title: t('home.invitation.resume'),
          subtitle: t('home.invitation.progress', { done, total: onboardingSteps.length }),
        }
      : { title: t('helpers.wizard.title'), subtitle: t('home.invitation.hint') };
  return (
    <ListRow
      leading={<Stamp icon={HandHelping} />}
      {...wording}
      onPress={() => navigation.navigate('HelperWizard')}
    />
  );
}
