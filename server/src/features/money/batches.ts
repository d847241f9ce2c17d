import { refuse } from '@oddjobs/core/errors';
import type { PageQuery } from '@oddjobs/core/fields/page';
import type { Context, Tx } from '../../context';
import { bouncePayout, resolvePayout, type Payout } from '../../payments/payouts';
import type { Database } from '../../platform/database/database';
import { pagedQuery } from '../../platform/database/page';
import { total } from '../../platform/database/total';
import { withMaskedDestination } from './due';
import { fillBatch } from './fill-batch';
import { overdueRefunds } from './stuck-refunds';
import { tellPayee } from './tell-payee';

/** Fixes the amount and destination of what is due. Gives the key's batch, or nothing if nothing is due. */
export async function startBatch(tx: Tx, key: string) {
  const { db, now } = tx;
  const batch = await db
    .insertInto('payoutBatches')
    .values({ key, createdAt: now })
    .onConflict((conflict) => conflict.column('key').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (batch && (await fillBatch(tx, batch.id)) === 0)
    await db.deleteFrom('payoutBatches').where('id', '=', batch.id).execute();
  return selectBatches(db).where('key', '=', key).executeTakeFirst();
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

/** Batches with a row that has no outcome yet. */
export const unmarkedBatches = ({ db }: Pick<Context, 'db'>) =>
  selectBatches(db).where(
    'id',
    'in',
    db.selectFrom('payouts').select('batchId').where('state', '=', 'Sending'),
  );

export const findBatch = async (db: Database, batchId: string) =>
  (await selectBatches(db).where('id', '=', batchId).executeTakeFirst()) ?? refuse('notFound');

export async function readBatch({ db, cipher }: Pick<Context, 'db' | 'cipher'>, batchId: string) {
  const batch = await findBatch(db, batchId);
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
  return payout;
}

export const markPaid = (tx: Tx, payoutId: string, reference: string, note?: string) =>
  markRow(tx, payoutId, () => resolvePayout(tx, payoutId, { state: 'Paid', reference, note }));

export const markFailed = (tx: Tx, payoutId: string, note: string) =>
  markRow(tx, payoutId, () => resolvePayout(tx, payoutId, { state: 'Failed', note }));

/** For a row marked paid whose money the bank has since returned. */
export const markBounced = (tx: Tx, payoutId: string, note: string) =>
  markRow(tx, payoutId, () => bouncePayout(tx, payoutId, note));
