import { formatRupees } from '@oddjobs/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { useEndOffer, type Ending, type OfferOnRequest } from './data';

export function EndOfferButton({ ending, ...subject }: OfferOnRequest & { ending: Ending }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const end = useEndOffer(subject, { onDone: close });
  return (
    <>
      <Button
        grow
        variant="quiet"
        label={t(`offers.${ending}.action`)}
        disabled={end.state.disabled}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t(`offers.${ending}.question`, { amount: formatRupees(subject.offer.amountPaise) })}
        message={t(`offers.${ending}.consequence`)}
        confirm={{ label: t(`offers.${ending}.confirm`), ...end.state, onPress: () => end.run(ending) }}
        onClose={close}
      />
    </>
  );
}
