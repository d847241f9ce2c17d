import type { Context } from '../../context';
import { findOrder } from '../../payments/orders';
import { transact } from '../../platform/transaction';
import { whyUnpayable } from '../jobs/receive-money';

/** A transfer that is being checked comes before a rejected one, which matters only while it can be put right. */
export async function findOpenTransfer(context: Context, customerId: string, requestId: string) {
  const claim = await context.db
    .selectFrom('transferClaims')
    .innerJoin('orders', 'orders.id', 'orderId')
    .selectAll('transferClaims')
    .where((eb) => eb.and({ requestId, customerId }))
    .where('receiptId', 'is', null)
    .orderBy((eb) => eb('state', '=', 'Checking'), 'desc')
    .orderBy('transferClaims.createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!claim || claim.state === 'Recorded') return null;

  const order = await findOrder(context.db, claim.orderId);
  if (claim.state === 'Rejected' && (await transact(context, (tx) => whyUnpayable(tx, order)))) return null;
  return { order, offerId: order.offerId, claim };
}
