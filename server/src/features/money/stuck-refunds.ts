import { refuse } from '@oddjobs/core/errors';
import type { BankDetails } from '@oddjobs/core/fields/bank';
import type { Context, Tx } from '../../context';
import { sealBankDetails } from '../../payments/bank-details';
import { dueRefunds, withMaskedDestination } from './due';

/** Due refunds whose last try failed, or that have neither an account nor a provider to go back to. */
const stuckRefunds = ({ db, gateway }: Pick<Context, 'db' | 'gateway'>) =>
  dueRefunds(db).where((eb) => {
    const hasNoProvider = gateway.sendRefund ? eb('source', '=', 'transfer') : eb.lit(true);
    return eb('refundFailure', 'is not', null).or(eb('payerEncrypted', 'is', null).and(hasNoProvider));
  });

export async function listStuckRefunds(context: Pick<Context, 'db' | 'gateway' | 'cipher'>, limit = 100) {
  const oldest = stuckRefunds(context)
    .select(['source', 'reference', 'refundFailure', 'receivedAt'])
    .select((eb) => eb.fn.countAll<number>().over().as('count'))
    .orderBy('receivedAt')
    .limit(limit);
  const rows = await context.db
    .selectFrom(oldest.as('stuck'))
    .innerJoin('requests', 'requests.id', 'requestId')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('stuck')
    .select(['title', 'name'])
    .orderBy('receivedAt')
    .execute();
  return { count: rows[0]?.count ?? 0, rows: rows.map(withMaskedDestination(context.cipher)) };
}

/** Lets a stuck refund be tried again the way it came or, given the customer's account, in the next batch. */
export async function retryRefund(tx: Tx, receiptId: string, account?: BankDetails) {
  const refund = await stuckRefunds(tx)
    .where('receipts.id', '=', receiptId)
    .forUpdate('ledgerBalances')
    .executeTakeFirst();
  if (!refund) refuse('wrongState');
  await tx.db
    .updateTable('receipts')
    .set({ refundFailure: null, payerEncrypted: account && sealBankDetails(tx.cipher, account) })
    .where('id', '=', receiptId)
    .execute();
  return { userId: refund.userId, requestId: refund.requestId, amountPaise: refund.amountPaise };
}
