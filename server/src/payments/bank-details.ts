import type { BankDetails } from '@oddjobs/core/fields/bank';
import type { Cipher } from '../platform/cipher';
import type { InTransaction } from '../platform/transaction';

export const UPI_LIMIT_PAISE = 1_00_000_00;

/** A transaction that can also seal bank details. */
export type SealingTx = InTransaction & { cipher: Cipher };

export const sealBankDetails = (cipher: Cipher, details: BankDetails) => cipher.seal(JSON.stringify(details));

export const openBankDetails = (cipher: Cipher, sealed: Buffer) =>
  JSON.parse(cipher.open(sealed)) as BankDetails;

/** Enough for the owner to recognise the account, and too little to use it. */
export const mask = (details: BankDetails) =>
  details.method === 'upi'
    ? details.upiId.replace(/(?<=^.{1,2})[^@]+@/, '••••@')
    : `${details.ifsc.slice(0, 4)} ••••${details.accountNumber.slice(-4)}`;

export interface NewPayoutAccount {
  userId: string;
  key: string;
  details: BankDetails;
}

export const createPayoutAccount = (
  { db, cipher, now }: SealingTx,
  { details, ...owner }: NewPayoutAccount,
) =>
  db
    .insertInto('payoutAccounts')
    .values({
      ...owner,
      detailsEncrypted: sealBankDetails(cipher, details),
      masked: mask(details),
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
