import type { Thread } from '@oddjobs/core/api/matching';
import { can } from '@oddjobs/core/job-flow';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { AgreePriceArt } from '../../ui/art/scenes';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { useThread } from '../matching/data';
import { ClaimNotice } from '../money/claim-notice';
import { useOpenTransfer } from '../money/data';
import { PaymentSheet } from '../money/payment-sheet';
import { useMarkRequestRead } from '../notifications/data';
import { CustomerAnswers } from './customer-answers';
import { useAcceptOffer, useAwaitsTransfer, type Acceptance } from './data';
import { OfferCard } from './offer-card';
import { OfferToBook } from './offer-to-book';
import { activeOffer, stands } from './terms';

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
  const transfer = useOpenTransfer(thread?.requestId);
  const beingChecked = useAwaitsTransfer(thread?.requestId, offer?.id);
  useMarkRequestRead(thread?.requestId);

  const [paying, setPaying] = useState<Acceptance>();
  const lapsed = thread?.offers.some((each) => each.id === paying?.offerId && !stands(each));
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
    ? {
        label: t(beingChecked ? 'money.claim.view' : 'offers.review.accept'),
        ...accept.state,
        onPress: () => accept.run(offer.id),
      }
    : thread && {
        label: t('matching.viewRequest'),
        onPress: () => navigation.popTo('Job', { requestId: thread.requestId }),
      };

  return (
    <>
      <Screen
        gap="lg"
        header={<Header title={t('offers.review.title')} subtitle={thread?.request.title} oneLine />}
        footer={mainAction && <Button {...mainAction} />}
        onRefresh={query.refresh}
      >
        {transfer && <ClaimNotice {...transfer} />}
        <Loaded query={query}>
          {(loaded) =>
            offer ? <OfferToBook thread={loaded} offer={offer} /> : <NothingToBook {...loaded} />
          }
        </Loaded>
        {thread && offer && <CustomerAnswers key={offer.id} offer={offer} requestId={thread.requestId} />}
      </Screen>
      {paying && (
        <PaymentSheet order={paying.order} lapsed={lapsed} onClose={closeSheet} onPaid={closeSheet} />
      )}
    </>
  );
}
