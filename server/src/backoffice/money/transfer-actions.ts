import { typedRupees } from '@oddjobs/core/fields/amount';
import { transferReference } from '@oddjobs/core/fields/bank';
import { formatRupees } from '@oddjobs/core/money';
import * as z from 'zod';
import { recordStatementLine, rejectClaim } from '../../features/money/transfers';
import { findOrder } from '../../payments/orders';
import { read, type Action, type Typed } from '../action';
import { fieldRefusal } from '../refusal';
import { readAccount } from './account-fields';

/** A crore. A receipt's column holds about twice that. */
const MOST_PAISE = 1_00_00_000_00;

const statementLine = z.object({ reference: transferReference, amount: typedRupees });

function readStatementLine(typed: Typed, duePaise: number) {
  const { reference, amount } = read(statementLine, typed);
  if (amount === 0 || amount > MOST_PAISE) {
    throw fieldRefusal({ amount: `Enter more than ₹0 and at most ${formatRupees(MOST_PAISE)}` });
  }
  // An unexpected amount is paid back, so a slip of the finger would cost real money.
  if (amount !== duePaise && amount !== typedRupees.safeParse(typed.amountAgain).data) {
    throw fieldRefusal({
      amountAgain: `${formatRupees(amount)} is not the amount due, so all of it would go back. If the statement says so, enter it again`,
    });
  }
  return { reference, amountPaise: amount, payer: readAccount(typed) };
}

export const recordTransfer: Action = {
  name: 'recordTransfer',
  label: 'Record a transfer',
  async run(tx, { subjectId, typed }) {
    const { id, totalPaise, customerId, requestId, kind } = await findOrder(tx.db, subjectId);
    const line = readStatementLine(typed, totalPaise);
    const { outcome } = await recordStatementLine(tx, id, line);
    const use = kind === 'tip' ? 'the helper gets the tip' : 'the job is booked';
    const sequel = outcome === 'returned' ? 'it could not be used and is due back' : use;
    const summary = `Recorded transfer ${line.reference} of ${formatRupees(line.amountPaise)}: ${sequel}`;
    return { summary, userId: customerId, requestId };
  },
};

export const rejectTransfer: Action = {
  name: 'rejectTransfer',
  label: 'Reject the reference',
  isDestructive: true,
  async run(tx, { subjectId, note }) {
    const { reference, customerId, requestId } = await rejectClaim(tx, subjectId, note);
    return { summary: `Rejected transfer ${reference}`, userId: customerId, requestId };
  },
};
