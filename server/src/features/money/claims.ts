import type * as api from '@oddjobs/core/api/money';
import type { Body } from '@oddjobs/core/endpoint';
import { refuse, refuseField } from '@oddjobs/core/errors';
import type { Context } from '../../context';
import { findOrder, findOwnOrder } from '../../payments/orders';
import type { Database } from '../../platform/database/database';
import { transact } from '../../platform/transaction';
import { whyUnpayable } from '../jobs/receive-money';
import { lockRequest } from '../requests/request';

/** Room for slips of the thumb, but not for burying the operator. */
const MOST_UNCHECKED_CLAIMS = 5;

export const claimsOf = (db: Database, orderId: string) =>
  db
    .selectFrom('transferClaims')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('createdAt', 'desc')
    .execute();

/** Works for an order that is paid or whose offer is gone too: money already sent must be found to go back. */
export const claimTransfer = (
  context: Context,
  customerId: string,
  orderId: string,
  { key, reference }: Body<typeof api.claimTransfer>,
) =>
  transact(context, async (tx) => {
    await lockRequest(tx, (await findOwnOrder(tx.db, customerId, orderId)).requestId);
    const claims = await claimsOf(tx.db, orderId);
    const repeated =
      claims.find((claim) => claim.key === key) ??
      claims.find((claim) => claim.reference === reference && claim.state !== 'Rejected');
    if (repeated) return repeated.reference === reference ? repeated : refuse('keyReused');

    if (!tx.gateway.transferAccount) refuse('paymentsUnavailable');
    if (claims.filter(({ state }) => state === 'Checking').length >= MOST_UNCHECKED_CLAIMS)
      refuse('tooManyTries');
    const recorded = await tx.db
      .selectFrom('receipts')
      .select('id')
      .where((eb) => eb.and({ source: 'transfer', reference }))
      .executeTakeFirst();
    if (recorded) refuseField('reference', 'transferReferenceUsed');

    return tx.db
      .insertInto('transferClaims')
      .values({ orderId, key, reference, createdAt: tx.now })
      .returningAll()
      .executeTakeFirstOrThrow();
  });

/** A transfer that is being checked comes before a rejected one, which matters only while it can be put right. */
export async function findOpenTransfer({ db, clock }: Context, customerId: string, requestId: string) {
  const claim = await db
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

  const order = await findOrder(db, claim.orderId);
  if (claim.state === 'Rejected' && (await whyUnpayable({ db, now: clock.now() }, order))) return null;
  return { order, offerId: order.offerId, claim };
}

/** A customer may have sent the money for one of these, and left before giving its reference. */
export async function listLapsedOrders(
  { db, clock, gateway }: Context,
  customerId: string,
  requestId: string,
) {
  if (!gateway.transferAccount) return [];
  return db
    .selectFrom('orders')
    .innerJoin('offers', 'offers.id', 'offerId')
    .leftJoin('receipts', 'receipts.orderId', 'orders.id')
    .leftJoin('transferClaims as claim', (join) =>
      join.onRef('claim.orderId', '=', 'orders.id').on('claim.state', '<>', 'Rejected'),
    )
    .selectAll('orders')
    .where((eb) => eb.and({ requestId, customerId, 'receipts.id': null, 'claim.id': null }))
    .where((eb) => eb('offers.state', '<>', 'Active').or('expiresAt', '<=', clock.now()))
    .orderBy('orders.createdAt', 'desc')
    .execute();
}
