import type { Order } from '@oddjobs/core/api/payments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClaimNotice } from './claim-notice';
import { useOpenTransfer } from './data';
import { PaymentSheet } from './payment-sheet';

/** Tells a customer who comes back that their transfer is being checked, or was not found. Otherwise nothing. */
export function TransferNotice({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const transfer = useOpenTransfer(requestId);
  const [viewing, setViewing] = useState<Order>();
  const close = () => setViewing(undefined);
  return (
    <>
      {transfer && (
        <ClaimNotice
          {...transfer}
          action={{ label: t('money.claim.view'), onPress: () => setViewing(transfer.order) }}
        />
      )}
      {viewing && <PaymentSheet order={viewing} onClose={close} onPaid={close} />}
    </>
  );
}
