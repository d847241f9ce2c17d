import type { Order } from '@oddjobs/core/api/payments';
import { formatRupees } from '@oddjobs/core/money';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { useLapsedOrders } from './data';
import { PaymentSheet } from './payment-sheet';

/** Leads back to the reference form, for money that was sent for an offer that has since ended. */
export function LapsedOrders({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const orders = useLapsedOrders(requestId);
  const [claiming, setClaiming] = useState<Order>();
  const close = () => setClaiming(undefined);
  return (
    <>
      {orders.map((order) => (
        <ListRow
          key={order.id}
          icon={Undo2}
          title={t('money.lapsed.title', { total: formatRupees(order.totalPaise) })}
          subtitle={t('money.lapsed.hint')}
          onPress={() => setClaiming(order)}
        />
      ))}
      {claiming && <PaymentSheet lapsed order={claiming} onClose={close} onPaid={close} />}
    </>
  );
}
