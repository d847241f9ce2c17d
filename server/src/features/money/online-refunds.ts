import { addMinutes } from 'date-fns';
import type { Context, Sweep } from '../../context';
import {
  bouncePayout,
  resolvePayout,
  startPayouts,
  type OnlineRefund,
  type PayoutOutcome,
} from '../../payments/payouts';
import { transact } from '../../platform/transaction';
import { askProviderAbout } from './ask-provider';
import { sendableRefunds } from './due';
import { tellPayee } from './tell-payee';

const MOST_IN_A_SWEEP = 200;
const MINUTES_BETWEEN_ASKS = 15;

/** Commits before the provider hears of a refund, so that each has one id through any number of tries. */
const startRefunds = (context: Context) =>
  transact(context, async (tx) => {
    const due = await sendableRefunds(tx.db)
      .where('source', '<>', 'transfer')
      .where('payerEncrypted', 'is', null)
      .limit(MOST_IN_A_SWEEP)
      .forUpdate(['ledgerBalances', 'receipts'])
      .skipLocked()
      .execute();
    if (due.length > 0)
      await startPayouts(
        tx,
        due.map((refund) => ({ ...refund, checkAt: tx.now })),
      );
  });

/** Of several servers that sweep at once, this is true for one. */
async function takeTurn({ db, clock }: Context, { id }: OnlineRefund) {
  const { numUpdatedRows } = await db
    .updateTable('payouts')
    .set({ checkAt: addMinutes(clock.now(), MINUTES_BETWEEN_ASKS) })
    .where('id', '=', id)
    .where('checkAt', '<=', clock.now())
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** A provider can report a failure even after it has reported success. */
export const settleOnlineRefund = (context: Context, payoutId: string, outcome: PayoutOutcome) =>
  transact(context, async (tx) => {
    const payout =
      (await resolvePayout(tx, payoutId, outcome)) ??
      (outcome.state === 'Failed' && (await bouncePayout(tx, payoutId, outcome.note)));
    if (payout) await tellPayee(tx, payout);
  });

export const sendOnlineRefunds: Sweep = async (context) => {
  const { sendRefund } = context.gateway;
  if (!sendRefund) return;
  await startRefunds(context);

  const refunds = await context.db
    .selectFrom('payouts')
    .innerJoin('receipts', 'receipts.id', 'receiptId')
    .select(['payouts.id', 'payouts.amountPaise', 'receipts.reference as paymentReference'])
    .where('state', '=', 'Sending')
    .where('checkAt', '<=', context.clock.now())
    .orderBy('checkAt')
    .limit(MOST_IN_A_SWEEP)
    .execute();
  await askProviderAbout(context, refunds, async (refund) => {
    if (!(await takeTurn(context, refund))) return;
    const outcome = await sendRefund(refund);
    if (outcome.state !== 'Sending') await settleOnlineRefund(context, refund.id, outcome);
  });
};
