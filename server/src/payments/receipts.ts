import type { BankDetails } from '@oddjobs/core/fields/bank';
import { sealBankDetails, type SealingTx } from './bank-details';
import { post } from './ledger';
import type { Order } from './orders';

/** Money that has reached us. */
export interface Receipt {
  source: string;
  /** The source's own name for this payment. */
  reference: string;
  amountPaise: number;
  /** The account that sent a transfer. */
  payer?: BankDetails;
}

/** Enters money in the books, and gives nothing if its reference is there already. */
export async function recordReceipt(tx: SealingTx, order: Order, { payer, ...receipt }: Receipt) {
  const payerEncrypted = payer && sealBankDetails(tx.cipher, payer);
  const recorded = await tx.db
    .insertInto('receipts')
    .values({ ...receipt, orderId: order.id, payerEncrypted, receivedAt: tx.now })
    .onConflict((conflict) => conflict.columns(['source', 'reference']).doNothing())
    .returning(['id', 'amountPaise'])
    .executeTakeFirst();
  if (!recorded) return undefined;

  await post(tx, {
    kind: 'receipt',
    subjectId: recorded.id,
    requestId: order.requestId,
    from: { account: 'outside' },
    to: [{ account: 'received', ownerId: recorded.id, amountPaise: recorded.amountPaise }],
  });
  return recorded;
}

/** Marks money that its order cannot use as due back the way it came. */
export const returnReceipt = (tx: SealingTx, order: Order, receipt: { id: string; amountPaise: number }) =>
  post(tx, {
    kind: 'return',
    subjectId: receipt.id,
    requestId: order.requestId,
    from: { account: 'received', ownerId: receipt.id },
    to: [{ account: 'refundable', ownerId: receipt.id, amountPaise: receipt.amountPaise }],
  });
