import { refuse } from '@oddjobs/core/errors';
import type { PageQuery } from '@oddjobs/core/fields/page';
import type { Context, Tx } from '../../context';
import { assignOrders, bouncePayout, resolvePayout, startPayouts, type Payout } from '../../payments/payouts';
import type { Database } from '../../platform/database/database';
import { pagedQuery } from '../../platform/database/page';
import { lockDue, withMaskedDestination } from './due';
import { overdueRefunds } from './stuck-refunds';
import { total } from './sums';
import { tellPayee } from './tell';

/** What does not fit stays due for the next batch. */
const MOST_ROWS = 1000;

/** Fixes the amount and destination of what is due. Gives the key's batch, or nothing if nothing is due. */
export async function startBatch(tx: Tx, key: string) {
  const { db, now } = tx;
  const batch = await db
    .insertInto('payoutBatches')
    .values({ key, createdAt: now })
    .onConflict((conflict) => conflict.column('key').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (batch) await fillBatch(tx, batch.id);
  return selectBatches(db).where('key', '=', key).executeTakeFirst();
}

async function fillBatch(tx: Tx, batchId: string) {
  const due = await lockDue(tx.db, MOST_ROWS);
  if (due.length === 0) return tx.db.deleteFrom('payoutBatches').where('id', '=', batchId).execute();
  await startPayouts(
    tx,
    due.map((payout) => ({ ...payout, batchId })),
  );
  return assignOrders(tx, batchId);
}

const selectBatches = (db: Database) =>
  db
    .selectFrom('payoutBatches')
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('payouts')
        .select((eb) => [
          eb.fn.countAll<number>().as('count'),
          eb.fn.countAll<number>().filterWhere('state', '=', 'Sending').as('sendingCount'),
          eb.fn.countAll<number>().filterWhere('state', '=', 'Failed').as('failedCount'),
          total(eb.ref('amountPaise')).as('amountPaise'),
        ])
        .whereRef('batchId', '=', 'payoutBatches.id')
        .as('sums'),
    )
    .select(['id', 'createdAt'])
    .selectAll('sums');

const batchPage = pagedQuery(selectBatches);

export const listBatches = ({ db }: Pick<Context, 'db'>, page: PageQuery) => batchPage(db, {}, page);

export async function readBatch({ db, cipher }: Pick<Context, 'db' | 'cipher'>, batchId: string) {
  const batch = (await selectBatches(db).where('id', '=', batchId).executeTakeFirst()) ?? refuse('notFound');
  const rows = await db
    .selectFrom('payouts')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('payouts')
    .select(['name', 'suspendedAt'])
    .where('batchId', '=', batchId)
    .orderBy('payouts.id')
    .execute();
  return { ...batch, rows: rows.map(withMaskedDestination(cipher)) };
}

/** How a refund through the provider ended is for the provider to say, until that is overdue. */
async function markRow(tx: Tx, payoutId: string, change: () => Promise<Payout | undefined>) {
  const markable = await tx.db
    .selectFrom('payouts')
    .select('id')
    .where('id', '=', payoutId)
    .where((eb) => eb('batchId', 'is not', null).or('id', 'in', overdueRefunds(tx).select('id')))
    .executeTakeFirst();
  if (!markable) refuse('notFound');
  const payout = (await change()) ?? refuse('wrongState');
  await tellPayee(tx, payout);
  return { userId: payout.userId, requestId: payout.requestId, amountPaise: payout.amountPaise };
}

export const markPaid = (tx: Tx, payoutId: string, reference: string, note?: string) =>
  markRow(tx, payoutId, () => resolvePayout(tx, payoutId, { state: 'Paid', reference, note }));

export const markFailed = (tx: Tx, payoutId: string, note: string) =>
  markRow(tx, payoutId, () => resolvePayout(tx, payoutId, { state: 'Failed', note }));

/** For a row marked paid whose money the bank has since returned. */
export const markBounced = (tx: Tx, payoutId: string, note: string) =>
  markRow(tx, payoutId, () => bouncePayout(tx, payoutId, note));
