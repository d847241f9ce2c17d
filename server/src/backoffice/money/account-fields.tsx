import { bankDetails } from '@oddjobs/core/fields/bank';
import { read, type Typed } from '../action';
import { fieldRefusal } from '../refusal';
import { Field } from '../ui/form';

export const AccountFields = ({ legend }: { legend: string }) => (
  <fieldset>
    <legend>{legend}</legend>
    <Field name="holderName" label="Name on the account" />
    <Field name="upiId" label="UPI ID" optional />
    <div class="pair">
      <Field name="accountNumber" label="Or account number" optional />
      <Field name="ifsc" label="IFSC" optional />
    </div>
  </fieldset>
);

export function readAccount(typed: Typed) {
  const isBank = Boolean(typed.accountNumber?.trim() || typed.ifsc?.trim());
  if (isBank && typed.upiId?.trim())
    throw fieldRefusal({ upiId: 'Give a UPI ID or an account number, not both' });
  return read(bankDetails, { ...typed, method: isBank ? 'bank' : 'upi' });
}
