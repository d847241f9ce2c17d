import { refuse, refuseField } from '@oddjobs/core/errors';
import type { BankDetails } from '@oddjobs/core/fields/bank';
import type { Tx } from '../../context';
import { findOrder } from '../../payments/orders';
import { receiveMoney } from '../jobs/receive-money';
import { notify } from '../notifications/notify';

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
  await notify(tx, { userId: customerId, kind: 'transferRejected', requestId, note });
  return { reference: claim.reference, customerId, requestId };
}

interface StatementLine {
  reference: string;
  amountPaise: number;
  payer: BankDetails;
}

/** Enters a transfer as the bank statement has it, claimed or not, and rejects other jobs' claims to it. */
export async function recordStatementLine(
  tx: Tx,
  orderId: string,
  { reference, amountPaise, payer }: StatementLine,
) {
  // Locked in one order, so that two operators who record rival claims take turns.
  const claims = await tx.db
    .selectFrom('transferClaims')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select(['transferClaims.id', 'requestId'])
    .where((eb) => eb.and({ reference, state: 'Checking' }))
    .orderBy('transferClaims.id')
    .forUpdate('transferClaims')
    .execute();
  const outcome = await receiveMoney(tx, orderId, { source: 'transfer', reference, amountPaise, payer });
  if (outcome === 'repeated') refuseField('reference', 'transferReferenceUsed');

  const { requestId } = await findOrder(tx.db, orderId);
  for (const claim of claims) {
    // Within one job it is the same customer, who gave the reference again when an offer was renewed.
    if (claim.requestId !== requestId) await rejectClaim(tx, claim.id);
    else
      await tx.db
        .updateTable('transferClaims')
        .set({ state: 'Recorded' })
        .where('id', '=', claim.id)
        .execute();
  }
  return { outcome };
}
