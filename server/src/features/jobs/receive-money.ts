import { refuse } from '@oddjobs/core/errors';
import { limits } from '@oddjobs/core/limits';
import type { Tx } from '../../context';
import { findOrder, type Order } from '../../payments/orders';
import { recordReceipt, returnReceipt, type Receipt } from '../../payments/receipts';
import { randomDigits } from '../../platform/random-digits';
import { findUser } from '../accounts/users';
import { notify, signalChange } from '../notifications/notify';
import { endOffer, findOffer } from '../offers/offer';
import { lockRequest, type JobRequest } from '../requests/request';
import { advance } from './advance';
import { scheduleFor, tellPair } from './booking';

type Purpose = Pick<Order, 'requestId' | 'offerId' | 'helperId'>;

/** Why money for this offer or tip is no longer wanted. An offer is Active only while its request is Open. */
export async function whyUnpayable(tx: Pick<Tx, 'db' | 'now'>, { requestId, offerId, helperId }: Purpose) {
  if (offerId) return (await findOffer(tx, offerId)).state === 'Active' ? undefined : 'offerGone';
  if ((await findUser(tx.db, helperId)).deletedAt) return 'wrongState';
  const paidTip = await tx.db
    .selectFrom('orders')
    .select('id')
    .where((eb) => eb.and({ requestId, kind: 'tip', status: 'Released' }))
    .executeTakeFirst();
  return paidTip && 'alreadyTipped';
}

export async function requirePayable(tx: Tx, purpose: Purpose) {
  const reason = await whyUnpayable(tx, purpose);
  if (reason) refuse(reason);
}

/** The time that the offer names, or else the customer's window, if that has not passed. */
function agreedTime(startsAt: Date | null, { preferredStart, preferredEnd }: JobRequest, now: Date) {
  if (startsAt && startsAt > now) return scheduleFor(startsAt, startsAt, now);
  return preferredEnd && preferredEnd > now
    ? scheduleFor(preferredStart, preferredEnd, now)
    : scheduleFor(null, null, now);
}

async function book(tx: Tx, request: JobRequest, order: Order, offerId: string) {
  const offer = await findOffer(tx, offerId);
  await endOffer(tx, offer, 'Accepted');
  await tx.db
    .insertInto('bookings')
    .values({
      requestId: request.id,
      matchId: offer.matchId,
      orderId: order.id,
      pricePaise: order.amountPaise,
      doorCode: randomDigits(limits.doorCodeDigits),
      createdAt: tx.now,
      ...agreedTime(offer.startsAt, request, tx.now),
    })
    .execute();
  const booked = { bookedHelperId: order.helperId };
  await tx.db.updateTable('requests').set(booked).where('id', '=', request.id).execute();
  await advance(tx, { ...request, ...booked }, { actor: 'customer', action: 'book' });
}

async function passOnTip(tx: Tx, request: JobRequest, order: Order) {
  await tx.gateway.release(tx, await tx.gateway.hold(tx, order));
  await tellPair(tx, request, { helper: 'tipped' }, { amountPaise: order.amountPaise });
  signalChange(tx, request.id, [order.customerId]);
}

/**
 * The one way that money comes in, whoever reports it. It is recorded once for its outside reference, and
 * then books the job, reaches the helper as a tip, or goes back because it is late, twice or the wrong amount.
 */
export async function receiveMoney(tx: Tx, orderId: string, receipt: Receipt) {
  const order = await findOrder(tx.db, orderId);
  const request = await lockRequest(tx, order.requestId);
  const recorded = await recordReceipt(tx, order, receipt);
  if (!recorded) return 'repeated';

  const { amountPaise } = recorded;
  if (amountPaise !== order.totalPaise || (await whyUnpayable(tx, order))) {
    await returnReceipt(tx, order, recorded);
    await notify(tx, { userId: order.customerId, kind: 'moneyReturned', requestId: request.id, amountPaise });
    return 'returned';
  }
  await (order.offerId ? book(tx, request, order, order.offerId) : passOnTip(tx, request, order));
  return 'used';
}
