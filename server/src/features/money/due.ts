import { sql } from 'kysely';
import type { Context } from '../../context';
import { mask, openBankDetails } from '../../payments/bank-details';
import { openBalances } from '../../payments/ledger';
import type { Cipher } from '../../platform/cipher';
import type { Database } from '../../platform/database/database';
import type { PayoutKind } from '../../platform/database/tables';
import { total } from '../../platform/database/total';

export interface Due {
  kind: PayoutKind;
  userId: string;
  receiptId: string | null;
  requestId: string | null;
  amountPaise: number;
  destinationEncrypted: Buffer | null;
}

const dueEarnings = (db: Database) =>
  openBalances(db, 'owed')
    .innerJoin('helperProfiles', 'helperProfiles.userId', 'ownerId')
    .where('payoutAccountId', 'is not', null)
    .select((eb) => [
      sql.lit<PayoutKind>('earnings').as('kind'),
      'ownerId as userId',
      sql<null>`null::uuid`.as('receiptId'),
      sql<null>`null::uuid`.as('requestId'),
      'balancePaise as amountPaise',
      eb
        .selectFrom('payoutAccounts')
        .select('detailsEncrypted')
        .whereRef('id', '=', 'payoutAccountId')
        .as('destinationEncrypted'),
    ]);

export const dueRefunds = (db: Database) =>
  openBalances(db, 'refundable')
    .innerJoin('receipts', 'receipts.id', 'ownerId')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select([
      sql.lit<PayoutKind>('refund').as('kind'),
      'orders.customerId as userId',
      'receipts.id as receiptId',
      'requestId',
      'balancePaise as amountPaise',
      'payerEncrypted as destinationEncrypted',
    ]);

/** One whose last try failed waits for a person, since the same way would fail again. */
export const sendableRefunds = (db: Database) => dueRefunds(db).where('refundFailure', 'is', null);

const dueByTransfer = (db: Database) => sendableRefunds(db).where('payerEncrypted', 'is not', null);

/** Up to `limit` of the sums that the bank should send, refunds first, with their balances locked. */
export async function lockDue(db: Database, limit: number): Promise<Due[]> {
  const refunds = await dueByTransfer(db)
    .orderBy('ownerId')
    .limit(limit)
    .forUpdate('ledgerBalances')
    .execute();
  const earnings = await dueEarnings(db)
    .orderBy('ownerId')
    .limit(limit - refunds.length)
    .forUpdate('ledgerBalances')
    .execute();
  return [...refunds, ...earnings];
}

const allDue = (db: Database) =>
  db.selectFrom(sql<Due>`(${dueByTransfer(db)} union all ${dueEarnings(db)})`.as('due'));

/** What waits for a batch. */
export const sumDue = ({ db }: Pick<Context, 'db'>) =>
  allDue(db)
    .select((eb) => [eb.fn.countAll<number>().as('count'), total(eb.ref('amountPaise')).as('amountPaise')])
    .executeTakeFirstOrThrow();

/** Pages show where money goes only masked. */
export const withMaskedDestination =
  (cipher: Cipher) =>
  <Row extends Pick<Due, 'destinationEncrypted'>>({ destinationEncrypted, ...row }: Row) => {
    const details = destinationEncrypted && openBankDetails(cipher, destinationEncrypted);
    return {
      ...row,
      holderName: details ? details.holderName : null,
      destination: details ? mask(details) : null,
    };
  };

export async function listDue({ db, cipher }: Pick<Context, 'db' | 'cipher'>, limit = 100) {
  const rows = await db
    .selectFrom(allDue(db).selectAll().limit(limit).as('due'))
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('due')
    .select(['name', 'suspendedAt'])
    .orderBy('amountPaise', 'desc')
    .execute();
  return rows.map(withMaskedDestination(cipher));
}
