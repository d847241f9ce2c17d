import { refuse } from '@oddjobs/core/errors';
import type { BankDetails } from '@oddjobs/core/fields/bank';
import { subDays } from 'date-fns';
import { sql } from 'kysely';
import type { Context, Tx } from '../../context';
import { sealBankDetails } from '../../payments/bank-details';
import { dueRefunds } from './due';

const DAYS_FOR_A_REFUND = 10;

/** Due refunds whose last try failed, or that have neither an account nor a provider to go back to. */
export function stuckRefunds({ db, gateway }: Pick<Context, 'db' | 'gateway'>) {
  const hasProvider = sql.lit(gateway.sendRefund !== undefined);
  const hasWayBack = sql<boolean>`(payer_encrypted is not null or (${hasProvider} and source <> 'transfer'))`;
  return dueRefunds(db)
    .select(hasWayBack.as('hasWayBack'))
    .where((eb) => eb('refundFailure', 'is not', null).or(eb.not(hasWayBack)));
}

/** Refunds that the provider has neither sent nor failed in good time. A person must look them up there. */
export const overdueRefunds = ({ db, clock }: Pick<Context, 'db' | 'clock'>) =>
  db
    .selectFrom('payouts')
    .where('state', '=', sql.lit('Sending'))
    .where('batchId', 'is', null)
    .where('payouts.createdAt', '<', subDays(clock.now(), DAYS_FOR_A_REFUND));

/** Lets a stuck refund be tried again the way it came or, given the customer's account, in the next batch. */
export async function retryRefund(tx: Tx, receiptId: string, account?: BankDetails) {
  const refund = await stuckRefunds(tx)
    .where('receipts.id', '=', receiptId)
    .forUpdate('ledgerBalances')
    .executeTakeFirst();
  if (!refund || !(account ?? refund.hasWayBack)) refuse('wrongState');
  await tx.db
    .updateTable('receipts')
    .set({ refundFailure: null, payerEncrypted: account && sealBankDetails(tx.cipher, account) })
    .where('id', '=', receiptId)
    .execute();
  return refund;
}
