import type { Tx } from '../../context';
import type { Payout } from '../../payments/payouts';
import { notify } from '../notifications/notify';

const news = {
  earnings: { paid: 'payoutSent', failed: 'payoutFailed' },
  refund: { paid: 'refundSent', failed: 'refundFailed' },
} as const;

export const tellPayee = (tx: Tx, { kind, state, batchId, userId, requestId, amountPaise, note }: Payout) =>
  notify(tx, {
    userId,
    kind: news[kind][state === 'Paid' ? 'paid' : 'failed'],
    requestId: requestId ?? undefined,
    amountPaise,
    // An operator writes a note for the payee, but a provider writes it for the operator.
    note: (batchId && note) ?? undefined,
  });
