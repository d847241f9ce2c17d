import type { Clock } from '../platform/clock';
import type { Database } from '../platform/database/database';
import type { Books, NewPayoutAccount } from './bank-details';
import type { NewOrder, Order } from './orders';
import type { Receipt } from './receipts';

export type Confirmation =
  | { outcome: 'received'; receipt: Receipt }
  | { outcome: 'pending'; checkoutUrl?: string }
  | { outcome: 'refused' }
  | { outcome: 'timedOut' };

/** Callers that pass a transaction hold the lock on the order's request. */
export interface PaymentGateway {
  /** Whether confirming an order can bring its money in. */
  takesOnlinePayments: boolean;
  createOrder(tx: Books, order: NewOrder): Promise<Order>;
  /** Asks the outside world for an order's money. It alone may be slow, so it runs outside any transaction. */
  confirmPayment(context: { db: Database; clock: Clock }, order: Order): Promise<Confirmation>;
  hold(tx: Books, order: Order): Promise<Order>;
  /** Pays the helper the order's amount, or after a split a share of it. */
  release(tx: Books, order: Order, sharePaise?: number): Promise<Order>;
  refund(tx: Books, order: Order): Promise<Order>;
  createPayoutAccount(tx: Books, account: NewPayoutAccount): Promise<{ id: string }>;
}
