import { decimalRupees } from '@oddjobs/core/money';
import { stringify } from 'csv-stringify/sync';
import type { NotNull } from 'kysely';
import type { Context } from '../../context';
import { openBankDetails } from '../../payments/bank-details';

const columns = {
  id: 'Payout ID',
  holderName: 'Beneficiary name',
  accountNumber: 'Account number',
  ifsc: 'IFSC',
  upiId: 'UPI ID',
  amount: 'Amount (INR)',
  narration: 'Narration',
};

/**
 * The rows of a batch that have no outcome yet, so that a second download repeats no row marked paid.
 * A spreadsheet reads bare digits as a number, dropping leading zeros and all past the fifteenth, so its copy
 * marks account numbers as text with an apostrophe. A bank's upload wants them bare.
 */
export async function batchCsv(
  { db, cipher }: Pick<Context, 'db' | 'cipher'>,
  batchId: string,
  reader: 'bank' | 'spreadsheet',
) {
  const payouts = await db
    .selectFrom('payouts')
    .select(['id', 'kind', 'amountPaise', 'destinationEncrypted'])
    .where((eb) => eb.and({ batchId, state: 'Sending' }))
    .orderBy('id')
    .$narrowType<{ destinationEncrypted: NotNull }>()
    .execute();

  const forSpreadsheet = reader === 'spreadsheet';
  const rows = payouts.map(({ id, kind, amountPaise, destinationEncrypted }) => {
    const details = openBankDetails(cipher, destinationEncrypted);
    return {
      id,
      ...details,
      ...(forSpreadsheet && details.method === 'bank' && { accountNumber: `'${details.accountNumber}` }),
      amount: decimalRupees(amountPaise),
      narration: `Odd Jobs ${kind}`,
    };
  });
  return stringify(rows, {
    columns,
    header: true,
    bom: forSpreadsheet,
    quoted_string: true,
    escape_formulas: true,
    record_delimiter: 'windows',
  });
}
