import { refuse, refuseField } from '@oddjobs/core/errors';
import type { BankDetails } from '@oddjobs/core/fields/bank';
import type { Context, Tx } from '../../context';
import { findOrder } from '../../payments/orders';
import { receiveMoney } from '../jobs/receive-money';
import { tell } from './tell';
import { transferRemark } from './ways-to-pay';

/** Oldest first. `rivals` counts other orders that claim the same reference: the remark tells them apart. */
export async function listClaimsToCheck({ db }: Pick<Context, 'db'>, limit = 100) {
  const claims = await db
    .with('waiting', (db) =>
      db
        .selectFrom('transferClaims')
        .select(['id', 'orderId', 'reference', 'createdAt'])
        .select((eb) => [
          eb.fn.countAll<number>().over().as('count'),
          eb(
            eb.fn.countAll<number>().over((all) => all.partitionBy('reference')),
            '-',
            1,
          ).as('rivals'),
        ])
        .where('state', '=', 'Checking')
        .orderBy('createdAt')
        .limit(limit),
    )
    .selectFrom('waiting')
    .innerJoin('orders', 'orders.id', 'orderId')
    .innerJoin('requests', 'requests.id', 'requestId')
    .innerJoin('users', 'users.id', 'orders.customerId')
    .selectAll('waiting')
    .select(['requestId', 'title', 'kind', 'totalPaise', 'orders.customerId', 'name as customerName'])
    .orderBy('waiting.createdAt')
    .execute();
  const rows = claims.map((claim) => ({ ...claim, remark: transferRemark(claim.orderId) }));
  return { count: claims[0]?.count ?? 0, rows };
}

/** The customer is told, and can give another reference or the same one again. */
export async function rejectClaim(tx: Tx, claimId: string, note?: string) {
  const claim = await tx.db
    .updateTable('transferClaims')
    .set({ state: 'Rejected', reason: note })
    .where((eb) => eb.and({ id: claimId, state: 'Checking' }))
    .returning(['orderId', 'reference'])
    .executeTakeFirst();
  if (!claim) refuse('wrongState');
  const { customerId, requestId } = await findOrder(tx.db, claim.orderId);
  await tell(tx, { userId: customerId, kind: 'transferRejected', requestId, note });
  return { reference: claim.reference, customerId, requestId };
}

interface StatementLine {
  reference: string;
  amountPaise: number;
  payer: BankDetails;
}

/** Enters a transfer as the bank statement has it, claimed or not, and rejects other orders' claims to it. */
export async function recordStatementLine(
  tx: Tx,
  orderId: string,
  { reference, amountPaise, payer }: StatementLine,
) {
  // Locked in one order, so that two operators who record rival claims take turns.
  const claims = await tx.db
    .selectFrom('transferClaims')
    .select(['id', 'orderId'])
    .where((eb) => eb.and({ reference, state: 'Checking' }))
    .orderBy('id')
    .forUpdate()
    .execute();
  const outcome = await receiveMoney(tx, orderId, { source: 'transfer', reference, amountPaise, payer });
  if (outcome === 'repeated') refuseField('reference', 'transferReferenceUsed');

  for (const { id, orderId: claimant } of claims) {
    if (claimant !== orderId) await rejectClaim(tx, id);
    else await tx.db.updateTable('transferClaims').set({ state: 'Recorded' }).where('id', '=', id).execute();
  }
  const { customerId, requestId } = await findOrder(tx.db, orderId);
  return { outcome, reference, customerId, requestId };
}

export async function recordTransfer(
  tx: Tx,
  claimId: string,
  { amountPaise, payer }: Omit<StatementLine, 'reference'>,
) {
  const claim = await tx.db
    .selectFrom('transferClaims')
    .select(['orderId', 'reference'])
    .where((eb) => eb.and({ id: claimId, state: 'Checking' }))
    .executeTakeFirst();
  if (!claim) refuse('wrongState');
  return recordStatementLine(tx, claim.orderId, { reference: claim.reference, amountPaise, payer });
}
