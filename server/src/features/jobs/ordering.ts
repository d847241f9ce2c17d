import type * as api from '@oddjobs/core/api/payments';
import { isPaid } from '@oddjobs/core/api/payments';
import type { Body } from '@oddjobs/core/endpoint';
import { refuse, refuseField } from '@oddjobs/core/errors';
import { tipPaise } from '@oddjobs/core/fields/amount';
import type { Context } from '../../context';
import { findOwnOrder, findRepeatedOrder, markUnpaid } from '../../payments/orders';
import { transact } from '../../platform/transaction';
import { lockOwnOffer } from '../offers/offer';
import { requireStep } from '../requests/status';
import { lockOwnJob } from './booking';
import { receiveMoney, requirePayable } from './receive-money';

export const orderBooking = (context: Context, customerId: string, offerId: string, key: string) =>
  transact(context, async (tx) => {
    const { request, match, offer } = await lockOwnOffer(tx, offerId, customerId);
    const wanted = { customerId, key, requestId: request.id, offerId, helperId: match.helperId };
    const repeated = await findRepeatedOrder(tx.db, wanted);
    if (repeated) return repeated;

    // An offer has one order, so a try under a later key is a repeat too, even once that order is paid.
    if (match.role !== 'customer' || offer.state !== 'Accepted') {
      requireStep(match.role, 'book', request.status);
      await requirePayable(tx, wanted);
    }
    return tx.gateway.createOrder(tx, {
      ...wanted,
      kind: 'booking',
      amountPaise: offer.amountPaise,
      feePaise: offer.feePaise,
    });
  });

export const orderTip = (
  context: Context,
  customerId: string,
  requestId: string,
  { key, amountPaise }: Body<typeof api.createTipOrder>,
) =>
  transact(context, async (tx) => {
    const job = await lockOwnJob(tx, requestId, customerId);
    requireStep(job.role, 'tip', job.status);
    const { helperId, amountPaise: pricePaise } = await tx.db
      .selectFrom('bookings')
      .innerJoin('orders', 'orders.id', 'orderId')
      .select(['helperId', 'amountPaise'])
      .where('bookings.requestId', '=', requestId)
      .executeTakeFirstOrThrow();
    const wanted = { customerId, key, requestId, offerId: null, helperId };
    const repeated = await findRepeatedOrder(tx.db, wanted);
    if (repeated) return { order: repeated };

    if (!tipPaise(pricePaise).safeParse(amountPaise).success) refuseField('amountPaise', 'tipRange');
    if (amountPaise === 0) return { order: null };
    await requirePayable(tx, wanted);
    return { order: await tx.gateway.createOrder(tx, { ...wanted, kind: 'tip', amountPaise, feePaise: 0 }) };
  });

/** Refuses an order that is unpaid and can no longer be paid. */
const findLiveOrder = (context: Context, customerId: string, orderId: string) =>
  transact(context, async (tx) => {
    await lockOwnJob(tx, (await findOwnOrder(tx.db, customerId, orderId)).requestId, customerId);
    const order = await findOwnOrder(tx.db, customerId, orderId);
    if (!isPaid(order)) await requirePayable(tx, order);
    return order;
  });

/** Asks the gateway for an order's money with no lock held, then acts on the answer. */
export async function confirmOrder(context: Context, customerId: string, orderId: string) {
  const { db, gateway } = context;
  const order = await findLiveOrder(context, customerId, orderId);
  if (isPaid(order)) return { ...order, checkoutUrl: null };

  const answer = await gateway.confirmPayment(context, order);
  if (answer.outcome === 'received')
    await transact(context, (tx) => receiveMoney(tx, orderId, answer.receipt));
  else await markUnpaid(db, orderId, answer.outcome === 'refused' ? 'Failed' : 'Pending');

  if (answer.outcome === 'refused') refuse('paymentRefused');
  if (answer.outcome === 'timedOut') refuse('paymentTimedOut');
  const checkoutUrl = answer.outcome === 'pending' ? answer.checkoutUrl : undefined;
  return { ...(await findLiveOrder(context, customerId, orderId)), checkoutUrl: checkoutUrl ?? null };
}
