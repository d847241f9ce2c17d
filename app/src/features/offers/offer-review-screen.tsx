import type { Thread } from '@oddjobs/core/api/matching';
import type { Offer } from '@oddjobs/core/api/offers';
import type { Order } from '@oddjobs/core/api/payments';
import { can } from '@oddjobs/core/job-flow';
import { formatRupees } from '@oddjobs/core/money';
import { useIsFocused } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoSource } from '../../api/use-photo-source';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { AgreePriceArt } from '../../ui/art/scenes';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Rating } from '../../ui/stars';
import { EmptyState } from '../../ui/states';
import { OrderBill } from '../money/order-bill';
import { PaymentSheet } from '../money/payment-sheet';
import { CounterNotice } from './counter-notice';
import { CustomerAnswers } from './customer-answers';
import { useAcceptOffer, useThread } from './data';
import { OfferCard } from './offer-card';
import { OfferFacts } from './offer-facts';
import { activeOffer } from './terms';

function OpenOffer({ thread: { id, helper, requestId }, offer }: { thread: Thread; offer: Offer }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const face = usePhotoSource(helper.photoUrl, 'thumbnail');
  return (
    <>
      <Stack>
        <ListRow
          title={helper.name}
          leading={<Avatar name={helper.name} source={face} size="lg" />}
          onPress={() => navigation.navigate('HelperProfile', { helperId: helper.id, matchId: id })}
        >
          <Rating average={helper.ratingAvg} count={helper.ratingCount} />
        </ListRow>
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
      <CustomerAnswers offer={offer} requestId={requestId} />
    </>
  );
}

function NothingToBook({ offer, requestId, role }: Thread) {
  const { t } = useTranslation();
  if (!offer) {
    return (
      <EmptyState art={AgreePriceArt} title={t('offers.review.none')} message={t('offers.review.noneNext')} />
    );
  }
  return (
    <>
      <OfferCard offer={offer} requestId={requestId} role={role} />
      {offer.state !== 'Active' && offer.state !== 'Accepted' && (
        <Notice tone="warn" title={t('errors.offerGone')} message={t('offers.review.goneNext')} />
      )}
    </>
  );
}

export function OfferReviewScreen({ navigation, route }: ScreenProps<'OfferReview'>) {
  const { t } = useTranslation();
  const query = useThread(route.params.matchId);
  const thread = query.data;
  const offer = thread && can(thread.role, 'book', thread.request.status) ? activeOffer(thread) : null;
  const [paying, setPaying] = useState<Order>();
  const accept = useAcceptOffer({ onDone: setPaying });
  const closeSheet = () => setPaying(undefined);

  // The screens that led here were for choosing a helper, so Back from the job goes to Home.
  const bookedId = useIsFocused() && !paying && thread?.state === 'Accepted' ? thread.requestId : undefined;
  useEffect(() => {
    if (!bookedId) return;
    navigation.popTo('Tabs', { screen: 'Home' });
    navigation.navigate('Job', { requestId: bookedId });
  }, [bookedId, navigation]);

  const mainAction = offer
    ? { label: t('offers.review.accept'), ...accept.state, onPress: () => accept.run(offer.id) }
    : thread && {
        label: t('offers.review.seeRequest'),
        onPress: () => navigation.popTo('Job', { requestId: thread.requestId }),
      };

  return (
    <>
      <Screen
        gap="lg"
        header={
          <Header
            title={t('offers.review.title')}
            subtitle={thread?.request.title}
            oneLine
            onBack={() => navigation.goBack()}
          />
        }
        footer={mainAction && <Button {...mainAction} />}
        onRefresh={query.refresh}
      >
        <Loaded query={query}>
          {(loaded) => (offer ? <OpenOffer thread={loaded} offer={offer} /> : <NothingToBook {...loaded} />)}
        </Loaded>
      </Screen>
      {paying && <PaymentSheet order={paying} onClose={closeSheet} onPaid={closeSheet} />}
    </>
  );
}
