import type { Context } from '../../context';
import { openBalances } from '../../payments/ledger';
import type { Database } from '../../platform/database/database';
import type { LedgerAccount, LedgerKind } from '../../platform/database/tables';
import { total } from '../../platform/database/total';

/** Sums of the ledger's daily totals: of all time as it stands, or of each day if grouped by it. */
const selectTotals = (db: Database) =>
  db.selectFrom('ledgerTotals').select((eb) => {
    const into = (account: LedgerAccount, ...kinds: LedgerKind[]) =>
      total(eb.ref('amountPaise'), eb('account', '=', account).and('kind', 'in', kinds));
    return [
      into('received', 'receipt').as('receivedPaise'),
      into('owed', 'release').as('releasedPaise'),
      into('refundable', 'return', 'release', 'refund').as('refundedPaise'),
      into('fees', 'release').as('feesPaise'),
      into('outside', 'paid', 'bounced').as('paidOutPaise'),
    ];
  });

/**
 * Where the money is, read in one statement so that all figures are of one moment. The books balance when what
 * came in and has not left is all accounted for, and each account agrees with the records kept beside it.
 */
export async function readBooks({ db }: Pick<Context, 'db'>) {
  const owners = (account: LedgerAccount) =>
    openBalances(db, account).select((eb) => total(eb.ref('balancePaise')).as('paise'));
  const { byOrders, byHelpers, byReceipts, byPayouts, ...books } = await selectTotals(db)
    .select((eb) => {
      const balance = (account: LedgerAccount) => total(eb.ref('amountPaise'), eb('account', '=', account));
      return [
        balance('held').as('heldPaise'),
        balance('owed').as('owedPaise'),
        balance('refundable').as('refundablePaise'),
        balance('sending').as('sendingPaise'),
      ];
    })
    .select([
      db
        .selectFrom('orders')
        .select((eb) => total(eb.ref('totalPaise')).as('paise'))
        .where('status', '=', 'Held')
        .as('byOrders'),
      owners('owed').as('byHelpers'),
      owners('refundable').as('byReceipts'),
      db
        .selectFrom('payouts')
        .select((eb) => total(eb.ref('amountPaise')).as('paise'))
        .where('state', '=', 'Sending')
        .as('byPayouts'),
    ])
    .executeTakeFirstOrThrow();

  const { heldPaise, owedPaise, refundablePaise, sendingPaise, feesPaise } = books;
  const inHandPaise = books.receivedPaise - books.paidOutPaise;
  const balanced =
    inHandPaise === heldPaise + owedPaise + refundablePaise + sendingPaise + feesPaise &&
    heldPaise === byOrders &&
    owedPaise === byHelpers &&
    refundablePaise === byReceipts &&
    sendingPaise === byPayouts;
  return { ...books, inHandPaise, balanced };
}

/** The days in India, from `firstDay` (YYYY-MM-DD) on, when money moved. */
export const listMoneyByDay = ({ db }: Pick<Context, 'db'>, firstDay: string) =>
  selectTotals(db).select('day').where('day', '>=', firstDay).groupBy('day').orderBy('day').execute();
