import { createPayoutAccount } from './bank-details';
import { hold, resolveHold } from './holds';
import { createOrder } from './orders';
import type { PaymentGateway } from './payment-gateway';

/** The production gateway: our own books. */
export const ledgerGateway: PaymentGateway = {
  takesOnlinePayments: false,
  createOrder,
  // Books cannot fetch money. An order stays Pending until a receipt is recorded for it.
  confirmPayment: () => Promise.resolve({ outcome: 'pending' }),
  hold,
  release: (tx, order, sharePaise = order.amountPaise) => resolveHold(tx, order, sharePaise),
  refund: (tx, order) => resolveHold(tx, order, 0),
  createPayoutAccount,
};
