import { zodResolver } from '@hookform/resolvers/zod';
import { billFor, formatRupees } from '@oddjobs/core/money';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { showOnForm } from '../../api/show-on-form';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useAwaitsTransfer, useCounterOffer, type OfferOnRequest } from './data';
import { EndOfferButton } from './end-offer-button';
import { typedPrice } from './terms';

const counterForm = z.object({ amountPaise: typedPrice });

function SuggestPriceButton(subject: OfferOnRequest) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const form = useForm({ resolver: zodResolver(counterForm), defaultValues: { amountPaise: '' } });
  const counter = useCounterOffer(subject, { onDone: close, onError: showOnForm(form) });
  const submit = form.handleSubmit(({ amountPaise }) => counter.run(amountPaise));
  const price = typedPrice.safeParse(useWatch({ control: form.control, name: 'amountPaise' }));
  const total = price.success ? formatRupees(billFor(price.data).totalPaise) : undefined;

  return (
    <>
      <Button
        grow
        variant="quiet"
        label={t('offers.counter.title')}
        disabled={counter.state.disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('offers.counter.title')}
        onClose={close}
        footer={<Button label={t('offers.counter.send')} {...counter.state} onPress={submit} />}
      >
        <Text tone="inkSoft">
          {t('offers.counter.intro', { amount: formatRupees(subject.offer.amountPaise) })}
        </Text>
        <TextField
          control={form.control}
          name="amountPaise"
          kind="rupees"
          label={t('offers.yourPrice')}
          hint={total && t('offers.counter.withFee', { total })}
          onDone={submit}
        />
      </Sheet>
    </>
  );
}

/** What a customer can say to an open offer, short of accepting it. */
export function CustomerAnswers(subject: OfferOnRequest) {
  if (useAwaitsTransfer(subject.requestId, subject.offer.id)) return null;
  return (
    <Row wrap gap="none">
      <SuggestPriceButton {...subject} />
      <EndOfferButton {...subject} ending="decline" />
    </Row>
  );
}
