import type * as api from '@oddjobs/core/api/money';
import type { Body } from '@oddjobs/core/endpoint';
import { refuse, refuseField } from '@oddjobs/core/errors';
import { decimalRupees } from '@oddjobs/core/money';
import type { Context } from '../../context';
import { findOwnOrder, type Order } from '../../payments/orders';
import type { TransferAccount } from '../../payments/payment-gateway';
import type { Database } from '../../platform/database/database';
import { transact } from '../../platform/transaction';
import { lockRequest } from '../requests/request';

const UPI_LIMIT_PAISE = 1_00_000_00;
/** Room for slips of the thumb, but not for burying the operator. */
const MOST_UNCHECKED_CLAIMS = 5;

/** Travels with a payment made from the UPI link, and shows on the bank statement. */
export const transferRemark = (orderId: string) => `OddJobs${orderId.slice(0, 8).toUpperCase()}`;

function transferDetails({ payeeName, upiId, accountNumber, ifsc }: TransferAccount, order: Order) {
  const remark = transferRemark(order.id);
  // Not URLSearchParams: some UPI apps read neither its + for a space nor an escaped @.
  const link = `upi://pay?pa=${upiId}&pn=${encodeURIComponent(payeeName)}&am=${decimalRupees(order.totalPaise)}&cu=INR&tn=${remark}&tr=${remark}`;
  const upi = order.totalPaise <= UPI_LIMIT_PAISE ? { id: upiId, link } : null;
  return { payeeName, upi, bank: { accountNumber, ifsc } };
}

const claimsOf = (db: Database, orderId: string) =>
  db
    .selectFrom('transferClaims')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('createdAt', 'desc')
    .execute();

export async function readWaysToPay({ db, gateway }: Context, customerId: string, orderId: string) {
  const order = await findOwnOrder(db, customerId, orderId);
  const claims = await claimsOf(db, orderId);
  const claim = claims.find(({ state }) => state === 'Checking') ?? claims[0] ?? null;
  const transfer = gateway.transferAccount ? transferDetails(gateway.transferAccount, order) : null;
  return { online: gateway.takesOnlinePayments, transfer, claim };
}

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
