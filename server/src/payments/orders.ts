import { refuse } from '@oddjobs/core/errors';
import type { Selectable } from 'kysely';
import type { Database } from '../platform/database/database';
import type { Orders } from '../platform/database/tables';
import type { InTransaction } from '../platform/transaction';

export type Order = Selectable<Orders>;

export type NewOrder = Pick<
  Order,
  'kind' | 'key' | 'requestId' | 'offerId' | 'customerId' | 'helperId' | 'amountPaise' | 'feePaise'
>;

export async function findOrder(db: Database, orderId: string) {
  const order = await db.selectFrom('orders').selectAll().where('id', '=', orderId).executeTakeFirst();
  return order ?? refuse('notFound');
}

export async function findOwnOrder(db: Database, customerId: string, orderId: string) {
  const order = await findOrder(db, orderId);
  return order.customerId === customerId ? order : refuse('notFound');
}

/** The order that an earlier try with this key made. */
export async function findRepeatedOrder(
  db: Database,
  wanted: Pick<Order, 'customerId' | 'key' | 'requestId' | 'offerId'>,
) {
  const order = await db
    .selectFrom('orders')
    .selectAll()
    .where('customerId', '=', wanted.customerId)
    .where('key', '=', wanted.key)
    .executeTakeFirst();
  const isAnother = order && (order.requestId !== wanted.requestId || order.offerId !== wanted.offerId);
  return isAnother ? refuse('keyReused') : order;
}

/** Reuses the order for the same offer or tip, so that a retry cannot be paid as well as the first try. */
export async function createOrder({ db, now }: InTransaction, order: NewOrder) {
  const existing = await db
    .selectFrom('orders')
    .selectAll()
    .where('requestId', '=', order.requestId)
    .where('offerId', 'is not distinct from', order.offerId)
    .where('amountPaise', '=', order.amountPaise)
    .executeTakeFirst();
  if (existing) return existing;
  return db
    .insertInto('orders')
    .values({ ...order, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Records how the last try ended, unless the order has been paid meanwhile. */
export const markUnpaid = (db: Database, orderId: string, status: 'Pending' | 'Failed') =>
  db.updateTable('orders').set({ status }).where('id', '=', orderId).where('receiptId', 'is', null).execute();
