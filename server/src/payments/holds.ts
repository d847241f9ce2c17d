import { billFor } from '@oddjobs/core/money';
import type { InTransaction } from '../platform/transaction';
import { post } from './ledger';
import type { Order } from './orders';

/** Holds an order's money. With none received for it, there is nothing to hold and this throws. */
export async function hold(tx: InTransaction, order: Order) {
  const receipt = await tx.db
    .selectFrom('receipts')
    .innerJoin('ledgerBalances', 'ownerId', 'receipts.id')
    .select('receipts.id')
    .where('orderId', '=', order.id)
    .where('account', '=', 'received')
    .where('balancePaise', '=', order.totalPaise)
    .executeTakeFirstOrThrow();

  await post(tx, {
    kind: 'hold',
    subjectId: order.id,
    requestId: order.requestId,
    from: { account: 'received', ownerId: receipt.id },
    to: [{ account: 'held', ownerId: order.id, amountPaise: order.totalPaise }],
  });
  return updateOrder(tx, order, { status: 'Held', receiptId: receipt.id });
}

/** Ends a hold: the helper gets their share, we get the fee on that share, and the rest goes back. */
export async function resolveHold(tx: InTransaction, order: Order, releasedPaise: number) {
  const feePaise = order.kind === 'tip' ? 0 : billFor(releasedPaise).feePaise;
  const refundedPaise = order.totalPaise - releasedPaise - feePaise;

  await post(tx, {
    kind: releasedPaise > 0 ? 'release' : 'refund',
    subjectId: order.id,
    requestId: order.requestId,
    from: { account: 'held', ownerId: order.id },
    to: [
      { account: 'owed', ownerId: order.helperId, amountPaise: releasedPaise },
      { account: 'fees', amountPaise: feePaise },
      { account: 'refundable', ownerId: order.receiptId ?? undefined, amountPaise: refundedPaise },
    ],
  });
  const status = releasedPaise > 0 ? 'Released' : 'Refunded';
  return updateOrder(tx, order, { status, releasedPaise, refundedPaise, resolvedAt: tx.now });
}

const updateOrder = ({ db }: InTransaction, { id }: Order, changes: Partial<Order>) =>
  db.updateTable('orders').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
