import type { Logger } from 'pino';
import type { Clock } from '../platform/clock';
import type { Database } from '../platform/database/database';
import type { SealingTx, NewPayoutAccount } from './bank-details';
import type { NewOrder, Order } from './orders';
import type { OnlineRefund, PayoutOutcome } from './payouts';
import type { Razorpay } from './razorpay';
import type { Receipt } from './receipts';

export type Confirmation =
  | { outcome: 'received'; receipt: Receipt }
  | { outcome: 'pending'; checkoutUrl?: string }
  | { outcome: 'refused' }
  | { outcome: 'timedOut' };

/** The operator's account, which customers can pay by transfer. */
export interface TransferAccount {
  payeeName: string;
  upiId: string;
  accountNumber: string;
  ifsc: string;
}

export interface Surroundings {
  db: Database;
  clock: Clock;
  log: Logger;
}

/** Callers that pass a transaction hold the lock on the order's request. */
export interface PaymentGateway {
  /** Whether confirming an order can bring its money in. */
  takesOnlinePayments: boolean;
  transferAccount?: TransferAccount;
  /** Present where online payments go by Payment Links, which must then be followed. */
  razorpay?: Razorpay;
  createOrder(tx: SealingTx, order: NewOrder): Promise<Order>;
  /** Asks the outside world for an order's money. It may be slow, so it runs outside any transaction. */
  confirmPayment(context: Surroundings, order: Order): Promise<Confirmation>;
  hold(tx: SealingTx, order: Order): Promise<Order>;
  /** Pays the helper the order's amount, or after a split a share of it. */
  release(tx: SealingTx, order: Order, sharePaise?: number): Promise<Order>;
  refund(tx: SealingTx, order: Order): Promise<Order>;
  /** Sends money back through the provider, outside any transaction. A repeat only asks how that is going. */
  sendRefund?: (refund: OnlineRefund) => Promise<PayoutOutcome | { state: 'Sending' }>;
  createPayoutAccount(tx: SealingTx, account: NewPayoutAccount): Promise<{ id: string }>;
}
