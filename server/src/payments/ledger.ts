import { sumBy } from 'es-toolkit';
import { sql, type Expression } from 'kysely';
import type { Database } from '../platform/database/database';
import type { LedgerAccount, LedgerKind } from '../platform/database/tables';
import type { InTransaction } from '../platform/transaction';

interface Entry {
  account: LedgerAccount;
  ownerId?: string;
  amountPaise: number;
}

interface Posting {
  kind: LedgerKind;
  subjectId: string;
  requestId: string | null;
  /** Pays for all that `to` receives, which is what makes the entries sum to zero. */
  from: Omit<Entry, 'amountPaise'>;
  to: Entry[];
}

function entriesOf({ from, to }: Posting) {
  const totalPaise = sumBy(to, (entry) => entry.amountPaise);
  return [{ ...from, amountPaise: -totalPaise }, ...to].filter((entry) => entry.amountPaise !== 0);
}

/**
 * The one way to write in the books, for one subject or several different ones.
 * The database refuses a repeat, an imbalance or an overdraft.
 */
export async function post({ db, now }: InTransaction, ...postings: Posting[]) {
  const transactions = await db
    .insertInto('ledgerTransactions')
    .values(
      postings.map(({ kind, subjectId, requestId }) => ({ kind, subjectId, requestId, createdAt: now })),
    )
    .returning(['id', 'subjectId'])
    .execute();

  const bySubject = new Map(postings.map((posting) => [posting.subjectId, entriesOf(posting)]));
  const entries = transactions.flatMap(({ id, subjectId }) =>
    (bySubject.get(subjectId) ?? []).map((entry) => ({ ...entry, transactionId: id })),
  );
  await db.insertInto('ledgerEntries').values(entries).execute();
}

/** The owners who have money in an account. Literals let a prepared statement use the index of these rows. */
export const openBalances = (db: Database, account: LedgerAccount) =>
  db
    .selectFrom('ledgerBalances')
    .where('account', '=', sql.lit(account))
    .where('balancePaise', '>', sql.lit(0));

/** Selects what a helper is owed and is in no batch yet, if there is any. */
export const owedTo = (db: Database, helperId: string | Expression<string>) =>
  openBalances(db, 'owed').select('balancePaise').where('ownerId', '=', helperId);
