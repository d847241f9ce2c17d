import type { Tx } from '../../context';
import type { Payout } from '../../payments/payouts';
import { findUser } from '../accounts/users';
import { notify, type Notice } from '../notifications/notify';

/** Money outlives an account, whose list of notifications must stay empty. */
export async function tell(tx: Tx, notice: Notice) {
  if (!(await findUser(tx.db, notice.userId)).deletedAt) await notify(tx, notice);
}

const news = {
  earnings: { paid: 'payoutSent', failed: 'payoutFailed' },
  refund: { paid: 'refundSent', failed: 'refundFailed' },
} as const;

export const tellPayee = (tx: Tx, { kind, state, batchId, userId, requestId, amountPaise, note }: Payout) =>
  tell(tx, {
    userId,
    kind: news[kind][state === 'Paid' ? 'paid' : 'failed'],
    requestId: requestId ?? undefined,
    amountPaise,
    // An operator writes a note for the payee, but a provider writes it for the operator.
    note: (batchId && note) ?? undefined,
  });
