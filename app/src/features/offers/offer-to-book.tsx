import type { Thread } from '@oddjobs/core/api/matching';
import type { Offer } from '@oddjobs/core/api/offers';
import { formatRupees } from '@oddjobs/core/money';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Panel } from '../../ui/panel';
import { HelperCard } from '../helpers/helper-card';
import { OrderBill } from '../money/order-bill';
import { CounterNotice } from './counter-notice';
import { OfferFacts } from './offer-facts';

export function OfferToBook({ thread: { id, helper, distanceKm }, offer }: { thread: Thread; offer: Offer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openProfile = () =>
    navigation.navigate('HelperProfile', { helperId: helper.id, matchId: id }, { pop: true });
  return (
    <>
      <Stack>
        <HelperCard helper={helper} distanceKm={distanceKm} onPress={openProfile} />
        <OfferFacts offer={offer} />
      </Stack>
      <CounterNotice offer={offer} role="customer" />
      <Panel>
        <OrderBill kind="booking" {...offer} />
      </Panel>
      <Notice
        tone="good"
        icon={ShieldCheck}
        title={t('offers.review.heldTitle')}
        message={t('offers.review.held', { total: formatRupees(offer.totalPaise) })}
      />
    </>
  );
}
