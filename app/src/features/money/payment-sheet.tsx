import type { Order } from '@oddjobs/core/api/payments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Skeleton } from '../../ui/skeleton';
import { useIsPaid, useWaysToPay } from './data';
import { PayByTransfer } from './pay-by-transfer';
import { PayOnline } from './pay-online';

interface PaymentProps {
  order: Order;
  /** Its offer has ended. */
  lapsed?: boolean;
  onClose: () => void;
}

function WaysToPay({ order, lapsed, onClose }: PaymentProps) {
  const { t } = useTranslation();
  const ways = useWaysToPay(order.id);
  const [choseTransfer, setChoseTransfer] = useState<boolean>();

  return (
    <Loaded query={ways} skeleton={<Skeleton rows={3} />}>
      {({ online, transfer, claim }) => {
        if (!online && !transfer) {
          return (
            <Notice
              tone="warn"
              title={t('errors.paymentsUnavailable')}
              message={t('money.sheet.unavailable')}
            />
          );
        }
        const byTransfer = transfer && (!online || (choseTransfer ?? claim !== null));
        if (lapsed) {
          return (
            <>
              <Notice announce tone="warn" title={t('errors.offerGone')} message={t('money.sheet.lapsed')} />
              {transfer && <PayByTransfer order={order} account={null} claim={claim} onDone={onClose} />}
            </>
          );
        }
        return (
          <>
            {byTransfer ? (
              <PayByTransfer order={order} account={transfer} claim={claim} onDone={onClose} />
            ) : (
              <PayOnline order={order} />
            )}
            {online && transfer && claim?.state !== 'Checking' && (
              <Button
                variant="quiet"
                label={t(byTransfer ? 'money.sheet.onlineInstead' : 'money.sheet.transferInstead')}
                onPress={() => setChoseTransfer(!byTransfer)}
              />
            )}
          </>
        );
      }}
    </Loaded>
  );
}

/** Takes the money for a booking or a tip. It is open for as long as it is rendered. */
export function PaymentSheet({ order, lapsed, onClose, onPaid }: PaymentProps & { onPaid: () => void }) {
  const { t } = useTranslation();
  const paid = useIsPaid(order, onPaid);
  return (
    <Sheet
      visible
      title={t(`money.sheet.title.${lapsed ? 'lapsed' : order.kind}`)}
      onClose={paid ? onPaid : onClose}
    >
      {paid ? (
        <Notice announce tone="good" message={t('money.sheet.paid')} />
      ) : (
        <WaysToPay order={order} lapsed={lapsed} onClose={onClose} />
      )}
    </Sheet>
  );
}
