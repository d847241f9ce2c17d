import { sql, type Expression } from 'kysely';
import type { Tx } from '../../context';
import { openBankDetails, UPI_LIMIT_PAISE } from '../../payments/bank-details';
import { startPayouts } from '../../payments/payouts';
import type { Database } from '../../platform/database/database';
import { lockDue, type Due } from './due';

const MOST_ROWS = 1000;

/** The jobs and tips that make up what a helper is owed, each with the sum of itself and all older ones. */
const unpaidOrders = (db: Database, helperId: string | Expression<string>) =>
  db
    .selectFrom('orders')
    .select(['id', sql<number>`sum(released_paise) over (order by resolved_at, id)`.as('soFarPaise')])
    .where((eb) => eb.and({ helperId, status: 'Released' }))
    .where('payoutId', 'is', null)
    .as('unpaid');

/** Earnings are cut between orders, so that each has one payout. No order is itself over UPI's limit. */
async function sendablePaise({ db, cipher }: Tx, { kind, userId, amountPaise, destinationEncrypted }: Due) {
  if (amountPaise <= UPI_LIMIT_PAISE) return amountPaise;
  if (destinationEncrypted && openBankDetails(cipher, destinationEncrypted).method === 'bank')
    return amountPaise;
  if (kind === 'refund') return UPI_LIMIT_PAISE;

  const { paise } = await db
    .selectFrom(unpaidOrders(db, userId))
    .select((eb) => eb.fn.max('soFarPaise').as('paise'))
    .where('soFarPaise', '<=', UPI_LIMIT_PAISE)
    .executeTakeFirstOrThrow();
  return paise;
}

/** Notes which jobs and tips a batch pays for. The lock on a helper's balance keeps later ones out. */
function assignOrders(db: Database, batchId: string) {
  const covered = db
    .selectFrom('payouts')
    .crossJoinLateral((eb) => unpaidOrders(db, eb.ref('payouts.userId')))
    .select(['unpaid.id as orderId', 'payouts.id as payoutId'])
    .where((eb) => eb.and({ batchId, kind: 'earnings' }))
    .whereRef('soFarPaise', '<=', 'amountPaise');
  return db
    .updateTable('orders')
    .from(covered.as('covered'))
    .set((eb) => ({ payoutId: eb.ref('covered.payoutId') }))
    .whereRef('id', '=', 'orderId')
    .execute();
}

/** Gives the number of rows. What fits neither the batch nor a UPI payment stays due for the next one. */
export async function fillBatch(tx: Tx, batchId: string) {
  const rows = [];
  for (const due of await lockDue(tx.db, MOST_ROWS))
    rows.push({ ...due, batchId, amountPaise: await sendablePaise(tx, due) });
  if (rows.length === 0) return 0;

  await startPayouts(tx, rows);
  await assignOrders(tx.db, batchId);
  return rows.length;
}
