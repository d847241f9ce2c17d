import type { Database } from '../platform/database/database';

/** A job's money: the order that booked it and its paid tip, if it has them. */
export async function findPayment(db: Database, requestId: string) {
  const paid = await db
    .selectFrom('orders')
    .selectAll()
    .where('requestId', '=', requestId)
    .where('receiptId', 'is not', null)
    .execute();
  const booking = paid.find(({ kind }) => kind === 'booking');
  const tip = paid.find(({ kind }) => kind === 'tip');
  return (
    booking && {
      ...booking,
      orderId: booking.id,
      paymentId: booking.receiptId,
      tipAmountPaise: tip?.amountPaise ?? 0,
      tipPaymentId: tip?.receiptId ?? null,
    }
  );
}
