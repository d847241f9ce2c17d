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

/** The one way to write in the books. The database refuses a repeat, an imbalance or an overdraft. */
export async function post({ db, now }: InTransaction, { from, to, ...transaction }: Posting) {
  const { id } = await db
    .insertInto('ledgerTransactions')
    .values({ ...transaction, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();

  const totalPaise = to.reduce((sum, entry) => sum + entry.amountPaise, 0);
  const entries = [{ ...from, amountPaise: -totalPaise }, ...to].filter((entry) => entry.amountPaise !== 0);
  await db
    .insertInto('ledgerEntries')
    .values(entries.map((entry) => ({ ...entry, transactionId: id })))
    .execute();
}
