import * as z from 'zod';
import { name } from './person';
import { problem } from './problems';
import { plain, typedCode } from './text';

const upiId = z
  .string(problem('upiIdInvalid'))
  .overwrite((typed) => plain(typed).replace(/\s/g, '').toLowerCase())
  .refine((id) => /^[a-z\d][\w.-]{1,99}@[a-z][a-z\d.]{1,63}$/.test(id), problem('upiIdInvalid'));

/** Where money can be sent: a helper's payouts, or a refund to the account that paid. */
export const bankDetails = z.discriminatedUnion('method', [
  z.object({ method: z.literal('upi'), holderName: name, upiId }),
  z.object({
    method: z.literal('bank'),
    holderName: name,
    accountNumber: typedCode(/^\d{9,18}$/, 'accountNumberInvalid'),
    ifsc: typedCode(/^[A-Z]{4}0[A-Z\d]{6}$/, 'ifscInvalid'),
  }),
]);

export type BankDetails = z.output<typeof bankDetails>;

/** 12 digits for UPI and IMPS; 16 letters and digits for NEFT, or 22 in its newer form and for RTGS. */
export const transferReference = typedCode(/^(\d{12}|[A-Z][A-Z\d]{15,21})$/, 'transferReferenceInvalid');
