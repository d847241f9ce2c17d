import { addMinutes } from 'date-fns';
import type { Selectable } from 'kysely';
import type { PaymentLinks } from '../platform/database/tables';
import type { Order } from './orders';
import type { Confirmation, PaymentGateway, Surroundings } from './payment-gateway';
import { RazorpayRefusal, type Razorpay } from './razorpay';

export type LinkRecord = Selectable<PaymentLinks>;

/** Razorpay wants over 15 minutes. A short life bounds how long an abandoned link is asked about. */
export const linkExpiry = (madeAt: Date) => addMinutes(madeAt, 30);

/** The link as Razorpay has it now, if Razorpay ever made it. */
export async function findLink(razorpay: Razorpay, record: LinkRecord) {
  const id = record.razorpayId ?? (await razorpay.findLinkId(record.id));
  return id ? razorpay.readLink(id) : undefined;
}

export const closeLink = ({ db, clock }: Surroundings, id: string) =>
  db.updateTable('paymentLinks').set({ closedAt: clock.now() }).where('id', '=', id).execute();

const openRecord = ({ db, clock }: Surroundings, orderId: string) =>
  db
    .insertInto('paymentLinks')
    .values({ orderId, askedAt: clock.now() })
    .onConflict((conflict) =>
      conflict.column('orderId').where('closedAt', 'is', null).doUpdateSet({ askedAt: clock.now() }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

/** A reference can be used once, so Razorpay refuses this if an earlier or simultaneous try made the link. */
async function makeLink(razorpay: Razorpay, record: LinkRecord, order: Order) {
  try {
    return await razorpay.createLink(
      record.id,
      order.totalPaise,
      `Odd Jobs ${order.kind}`,
      linkExpiry(record.askedAt),
    );
  } catch (error) {
    const made = error instanceof RazorpayRefusal && (await findLink(razorpay, record));
    if (!made) throw error;
    return made;
  }
}

async function confirmByLink(context: Surroundings, razorpay: Razorpay, order: Order): Promise<Confirmation> {
  const record = await openRecord(context, order.id);
  const link = await (record.razorpayId
    ? razorpay.readLink(record.razorpayId)
    : makeLink(razorpay, record, order));
  await context.db
    .updateTable('paymentLinks')
    .set({ razorpayId: link.id })
    .where('id', '=', record.id)
    .execute();

  if (link.receipt) return { outcome: 'received', receipt: link.receipt };
  if (!link.isDead) return { outcome: 'pending', checkoutUrl: link.url };
  await closeLink(context, record.id);
  return confirmByLink(context, razorpay, order);
}

/** The same books, with money that comes in by Payment Links and goes back through Razorpay. */
export const withRazorpay = (ledger: PaymentGateway, razorpay: Razorpay): PaymentGateway => ({
  ...ledger,
  razorpay,
  takesOnlinePayments: true,
  sendRefund: razorpay.sendRefund,
  confirmPayment: (context, order) =>
    confirmByLink(context, razorpay, order).catch((err: unknown) => {
      context.log.error({ err, orderId: order.id }, 'Razorpay gave no payment link');
      return { outcome: err instanceof RazorpayRefusal ? 'refused' : 'timedOut' };
    }),
});
