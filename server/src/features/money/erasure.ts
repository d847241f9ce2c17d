import { subDays, subMinutes } from 'date-fns';
import { sql, type Expression } from 'kysely';
import type { Context, Sweep } from '../../context';
import { openBalances } from '../../payments/ledger';

/** A bank returns a transfer that it cannot credit within a working day or two. It must then be sent again. */
const DAYS_TO_BOUNCE = 3;

/** Whether a helper or a receipt has no money that is due, on its way, or could yet come back. */
function isSettled({ db, clock }: Context, account: 'owed' | 'refundable', ownerId: Expression<string>) {
  const due = openBalances(db, account).select('ownerId').where('ownerId', '=', ownerId);
  const unsure = db
    .selectFrom('payouts')
    .select('id')
    .where(account === 'owed' ? 'payouts.userId' : 'payouts.receiptId', '=', ownerId)
    .where((eb) => eb('state', '=', 'Sending').or('resolvedAt', '>', subDays(clock.now(), DAYS_TO_BOUNCE)));
  return sql<boolean>`not exists ${due} and not exists ${unsure}`;
}

/** The account that paid a transfer is kept only while some of that money could go back to it. */
const erasePayers: Sweep = (context) =>
  context.db
    .updateTable('receipts')
    .set({ payerEncrypted: null })
    .where('payerEncrypted', 'is not', null)
    .where((eb) =>
      eb(eb.selectFrom('orders').select('status').whereRef('orders.id', '=', 'orderId'), '<>', 'Held'),
    )
    .where((eb) => isSettled(context, 'refundable', eb.ref('receipts.id')))
    .execute();

/** The wait of a minute outlasts a tip that was being recorded as the account was deleted. */
const erasePayoutAccounts: Sweep = (context) =>
  context.db
    .deleteFrom('payoutAccounts')
    .using('users')
    .whereRef('users.id', '=', 'userId')
    .where('deletedAt', '<=', subMinutes(context.clock.now(), 1))
    .where((eb) => isSettled(context, 'owed', eb.ref('users.id')))
    .execute();

/** A payout's own copy is never used again once it has an outcome: a retry takes a fresh one. */
const eraseDestinations: Sweep = ({ db }) =>
  db
    .updateTable('payouts')
    .set({ destinationEncrypted: null })
    .where('destinationEncrypted', 'is not', null)
    .where('state', '<>', 'Sending')
    .where('userId', 'in', db.selectFrom('users').select('id').where('deletedAt', 'is not', null))
    .execute();

export const bankDetailErasures = [erasePayers, erasePayoutAccounts, eraseDestinations];
