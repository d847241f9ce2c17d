import { zodResolver } from '@hookform/resolvers/zod';
import type { Booking, Job } from '@oddjobs/core/api/jobs';
import type { Order } from '@oddjobs/core/api/payments';
import { formatRupees } from '@oddjobs/core/money';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { DiscardGuard } from '../../ui/discard-guard';
import { Header } from '../../ui/header';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { FooterNote } from '../../ui/footer-note';
import { showToast } from '../../ui/toast';
import { canTip } from '../jobs/afterwards';
import { useJob } from '../jobs/data';
import { useOtherName } from '../jobs/other-person';
import { useOpenTransfer } from '../money/data';
import { PaymentSheet } from '../money/payment-sheet';
import { TransferNotice } from '../money/transfer-notice';
import { BlockDialog } from '../safety/block-dialog';
import { useReviewAndTip } from './data';
import { ReviewFields, TipFields } from './review-fields';
import { chosenTip, isSameReview, reviewForm, startingValues } from './review-form';
import { ReviewIntro } from './review-intro';

/** A rating of this or less offers to block the helper. */
const UNHAPPY_STARS = 2;

function ReviewAndTipForm({
  job,
  booking,
  tipOnly = false,
}: {
  job: Job;
  booking: Booking;
  tipOnly?: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useOtherName(job);
  const pricePaise = booking.payment.amountPaise;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reviewForm(pricePaise)),
    defaultValues: startingValues(booking.review, tipOnly),
  });
  const [review, tip] = useWatch({ control, name: ['review', 'tip'] });
  const unsaved = review !== null && !isSameReview(review, booking.review);
  const tipIsOnItsWay = useOpenTransfer(job.id)?.claim.state === 'Checking';
  const tipPaise = chosenTip(pricePaise).safeParse(tip).data ?? 0;
  const onlyTipIsLeft = tipOnly || (tipPaise > 0 && booking.review !== null && !unsaved);
  const [order, setOrder] = useState<Order | null>(null);
  const [offeringBlock, setOfferingBlock] = useState(false);

  const goHome = () => navigation.popTo('Tabs', { screen: 'Home' });

  function finish(thanks: string) {
    showToast.success(thanks);
    setOrder(null);
    if (review && review.stars <= UNHAPPY_STARS) setOfferingBlock(true);
    else goHome();
  }

  const send = useReviewAndTip(job.id, booking.review, {
    onDone: (tipOrder) => (tipOrder ? setOrder(tipOrder) : finish(t('reviews.thanks'))),
  });
  const amount = formatRupees(tipPaise);
  const saveLabel = booking.review ? t('reviews.save') : t('reviews.submit');

  return (
    <Screen
      header={
        <Header
          title={t(tipOnly ? 'jobs.review.tip' : 'reviews.title')}
          onBack={() => navigation.goBack()}
          actions={!unsaved && <Button variant="quiet" label={t('common.skip')} onPress={goHome} />}
        />
      }
      footer={
        <>
          {tipPaise > 0 && (
            <FooterNote>
              {t(onlyTipIsLeft && !tipOnly ? 'reviews.tip.unpaid' : 'reviews.tip.next', { amount })}
            </FooterNote>
          )}
          <Button
            label={onlyTipIsLeft ? t('reviews.tip.send') : saveLabel}
            {...send.state}
            onPress={handleSubmit((values) => send.run(values))}
          />
        </>
      }
    >
      <ReviewIntro job={job} booking={booking} />
      {!tipOnly && <ReviewFields control={control} name={name} />}
      <TransferNotice requestId={job.id} />
      {canTip(job) && !tipIsOnItsWay && (
        <TipFields control={control} name={name} pricePaise={pricePaise} optional={!tipOnly} />
      )}
      {order && (
        <PaymentSheet
          order={order}
          onClose={() => (tipIsOnItsWay ? finish(t('reviews.tip.onItsWay', { name })) : setOrder(null))}
          onPaid={() => finish(t('reviews.tip.sent', { amount, name }))}
        />
      )}
      {offeringBlock && <BlockDialog person={booking.helper} onClose={goHome} />}
      <DiscardGuard unsaved={unsaved} />
    </Screen>
  );
}

export function ReviewScreen({ navigation, route: { params } }: ScreenProps<'Review'>) {
  const { t } = useTranslation();
  const header = <Header title={t('reviews.title')} onBack={() => navigation.goBack()} />;
  return (
    <Loaded query={useJob(params.requestId)} header={header}>
      {(job) => job.booking && <ReviewAndTipForm job={job} booking={job.booking} tipOnly={params.tipOnly} />}
    </Loaded>
  );
}
