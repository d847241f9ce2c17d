import type { Booking, Job } from '@oddjobs/core/api/jobs';
import type { Order } from '@oddjobs/core/api/payments';
import { formatRupees } from '@oddjobs/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { DiscardGuard } from '../../ui/discard-guard';
import { Header } from '../../ui/header';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { FooterNote } from '../../ui/footer-note';
import { showToast } from '../../ui/toast';
import { useJob } from '../jobs/data';
import { useOtherName } from '../jobs/other-person';
import { PaymentSheet } from '../money/payment-sheet';
import { TransferNotice } from '../money/transfer-notice';
import { BlockDialog } from '../safety/block-dialog';
import { useReviewAndTip } from './data';
import { ReviewFields, TipFields } from './review-fields';
import { ReviewIntro } from './review-intro';
import { useReviewDraft } from './use-review-draft';

interface FormProps {
  job: Job;
  booking: Booking;
  tipOnly?: boolean;
}

function ReviewAndTipForm({ job, booking, tipOnly = false }: FormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useOtherName(job);
  const pricePaise = booking.payment.amountPaise;
  const { form, unsaved, unhappy, takesTip, tipIsOnItsWay, tipPaise } = useReviewDraft(job, booking, tipOnly);
  const onlyTipIsLeft = tipOnly || (tipPaise > 0 && booking.review !== null && !unsaved);
  const [order, setOrder] = useState<Order | null>(null);
  const [offeringBlock, setOfferingBlock] = useState(false);

  const goHome = () => navigation.popTo('Tabs', { screen: 'Home' });

  function finish(thanks: string) {
    showToast.success(thanks);
    setOrder(null);
    if (unhappy) setOfferingBlock(true);
    else goHome();
  }

  const send = useReviewAndTip(job, booking, {
    goOn: (tipOrder) => (tipOrder ? setOrder(tipOrder) : finish(t('reviews.thanks'))),
  });
  const submit = form.handleSubmit(({ review }) => send.run({ review, tip: tipPaise }));
  const saveLabel = booking.review ? t('reviews.save') : t('reviews.submit');
  const tipWasPutOff = onlyTipIsLeft && !tipOnly && !send.state.loading;
  const footer = (
    <>
      {tipPaise > 0 && (
        <FooterNote>
          {tipWasPutOff ? t('reviews.tip.unpaid') : t('reviews.tip.next', { amount: formatRupees(tipPaise) })}
        </FooterNote>
      )}
      <Button label={onlyTipIsLeft ? t('reviews.tip.send') : saveLabel} {...send.state} onPress={submit} />
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={t(tipOnly ? 'jobs.review.tip' : 'reviews.title')}
          actions={!unsaved && <Button variant="quiet" label={t('common.skip')} onPress={goHome} />}
        />
      }
      footer={(takesTip || !tipOnly) && footer}
    >
      <ReviewIntro job={job} booking={booking} />
      {!tipOnly && <ReviewFields control={form.control} name={name} />}
      <TransferNotice requestId={job.id} />
      {takesTip && (
        <TipFields control={form.control} name={name} pricePaise={pricePaise} optional={!tipOnly} />
      )}
      {order && (
        <PaymentSheet
          order={order}
          onClose={() => (tipIsOnItsWay ? finish(t('reviews.tip.onItsWay', { name })) : setOrder(null))}
          onPaid={() => finish(t('reviews.tip.sent', { amount: formatRupees(order.amountPaise), name }))}
        />
      )}
      {offeringBlock && <BlockDialog person={booking.helper} onClose={goHome} />}
      <DiscardGuard unsaved={unsaved} />
    </Screen>
  );
}

export function ReviewScreen({ route: { params } }: ScreenProps<'Review'>) {
  const { t } = useTranslation();
  const header = <Header title={t('reviews.title')} />;
  return (
    <Loaded query={useJob(params.requestId)} header={header}>
      {(job) => job.booking && <ReviewAndTipForm job={job} booking={job.booking} tipOnly={params.tipOnly} />}
    </Loaded>
  );
}
