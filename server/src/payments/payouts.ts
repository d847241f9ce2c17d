import type { Insertable, Selectable } from 'kysely';
import type { Payouts } from '../platform/database/tables';
import type { InTransaction } from '../platform/transaction';
import { post } from './ledger';

export type Payout = Selectable<Payouts>;

export type PayoutOutcome =
  { state: 'Paid'; reference: string; note?: string } | { state: 'Failed'; note: string };

export interface OnlineRefund {
  id: string;
  /** The provider's name for the payment that goes back. */
  paymentReference: string;
  amountPaise: number;
}

function posting(kind: 'payout' | 'paid' | 'failed' | 'bounced', payout: Payout) {
  const { id, receiptId, userId, requestId, amountPaise } = payout;
  const due = { account: receiptId ? 'refundable' : 'owed', ownerId: receiptId ?? userId } as const;
  const sending = { account: 'sending', ownerId: id } as const;
  const outside = { account: 'outside' } as const;
  const { from, to } = {
    payout: { from: due, to: sending },
    paid: { from: sending, to: outside },
    failed: { from: sending, to: due },
    bounced: { from: outside, to: due },
  }[kind];
  return { kind, subjectId: id, requestId, from, to: [{ ...to, amountPaise }] };
}

/** Takes money out of what is due. The caller has locked each balance. */
export async function startPayouts(tx: InTransaction, due: Omit<Insertable<Payouts>, 'createdAt'>[]) {
  const payouts = await tx.db
    .insertInto('payouts')
    .values(due.map((payout) => ({ ...payout, createdAt: tx.now })))
    .returningAll()
    .execute();
  await post(tx, ...payouts.map((payout) => posting('payout', payout)));
}

function noteFailure({ db }: InTransaction, { id, userId, receiptId, note }: Payout) {
  if (receiptId)
    return db.updateTable('receipts').set({ refundFailure: note }).where('id', '=', receiptId).execute();
  return db
    .updateTable('orders')
    .set({ payoutId: null })
    .where((eb) => eb.and({ helperId: userId, payoutId: id, status: 'Released' }))
    .execute();
}

const changeState = (
  { db, now }: InTransaction,
  from: Pick<Payout, 'id' | 'state'>,
  outcome: PayoutOutcome,
) =>
  db
    .updateTable('payouts')
    .set({ ...outcome, checkAt: null, resolvedAt: now })
    .where((eb) => eb.and(from))
    .returningAll()
    .executeTakeFirst();

/** The money has left the books, or is due again. Gives nothing if the payout has had its outcome. */
export async function resolvePayout(tx: InTransaction, id: string, outcome: PayoutOutcome) {
  const payout = await changeState(tx, { id, state: 'Sending' }, outcome);
  if (!payout) return undefined;
  await post(tx, posting(outcome.state === 'Paid' ? 'paid' : 'failed', payout));
  if (outcome.state === 'Failed') await noteFailure(tx, payout);
  return payout;
}

/** Money that was reported as paid has come back, and is due again. Gives nothing unless the payout was Paid. */
export async function bouncePayout(tx: InTransaction, id: string, note: string) {
  const payout = await changeState(tx, { id, state: 'Paid' }, { state: 'Failed', note });
  if (!payout) return undefined;
  await post(tx, posting('bounced', payout));
  await noteFailure(tx, payout);
  return payout;
}
