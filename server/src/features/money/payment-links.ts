import { sql } from 'kysely';
import type { Context, Sweep } from '../../context';
import { findOrder } from '../../payments/orders';
import type { Razorpay } from '../../payments/razorpay';
import { closeLink, findLink, linkExpiry, type LinkRecord } from '../../payments/razorpay-gateway';
import type { Receipt } from '../../payments/receipts';
import { transact } from '../../platform/transaction';
import { receiveMoney, whyUnpayable } from '../jobs/receive-money';
import { askProviderAbout } from './ask-provider';

/** Takes a link that we have closed too, since its money must then go back. */
export const receiveByLink = (context: Context, linkId: string, receipt: Receipt) =>
  transact(context, async (tx) => {
    const link = await tx.db
      .selectFrom('paymentLinks')
      .select('orderId')
      .where('id', '=', linkId)
      .executeTakeFirst();
    if (!link) return;
    await receiveMoney(tx, link.orderId, receipt);
    await closeLink(tx, linkId);
  });

async function followLink(context: Context, razorpay: Razorpay, record: LinkRecord) {
  const { db, clock } = context;
  const link = await findLink(razorpay, record);
  if (link?.receipt) return receiveByLink(context, record.id, link.receipt);

  const now = clock.now();
  // A link that Razorpay does not know of may be in the making.
  if (link ? link.isDead : linkExpiry(record.askedAt) <= now) return closeLink(context, record.id);

  if (!link || !(await whyUnpayable({ db, now }, await findOrder(db, record.orderId)))) return undefined;
  // If it was paid just now this is refused, and the next sweep finds the money.
  await razorpay.cancelLink(link.id);
  return closeLink(context, record.id);
}

/** Finds payments whose webhook is late, and cancels links whose money would only have to go back. */
export const followPaymentLinks: Sweep = async (context) => {
  const { razorpay } = context.gateway;
  if (!razorpay) return;
  const open = await context.db
    .selectFrom('paymentLinks')
    .selectAll()
    .where('closedAt', 'is', null)
    // If time runs out, it is not the same links that wait each time.
    .orderBy(sql`random()`)
    .execute();
  await askProviderAbout(context, open, (record) => followLink(context, razorpay, record));
};
