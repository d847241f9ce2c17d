import type { Context } from '../../context';
import { mask, openBankDetails } from '../../payments/bank-details';
import { accountRecords, jobRecords, moneyRecords } from './records';

/** A sealed column holds bank details, which are only ever shown masked. */
const unseal = ({ cipher }: Context, row: object) =>
  'account' in row && Buffer.isBuffer(row.account)
    ? { ...row, account: mask(openBankDetails(cipher, row.account)) }
    : row;

export async function gatherData(context: Context, userId: string) {
  await context.rates.count('downloadsByAccount', userId);
  const { db } = context;
  const queries = { ...accountRecords(db, userId), ...jobRecords(db, userId), ...moneyRecords(db, userId) };
  const data: Record<string, object[]> = {};
  // One query at a time, so that a download takes one connection.
  for (const [subject, query] of Object.entries(queries))
    data[subject] = (await query.execute()).map((row) => unseal(context, row));
  return data;
}
