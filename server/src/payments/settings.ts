import { bankDetails } from '@oddjobs/core/fields/bank';
import * as z from 'zod';

const [upi, bank] = bankDetails.options;

/** A form's field, with a message for the operator in place of the app's problem code. */
const like = (field: z.ZodType<string, string>, message: string) =>
  z
    .string()
    .refine((value) => field.safeParse(value).success, message)
    .pipe(field);

const transfers = z.object({
  TRANSFER_PAYEE_NAME: z.string(),
  TRANSFER_UPI_ID: like(upi.shape.upiId, 'Set it to a merchant UPI id, like name@bank'),
  TRANSFER_ACCOUNT_NUMBER: like(bank.shape.accountNumber, 'Set it to 9 to 18 digits'),
  TRANSFER_IFSC: like(bank.shape.ifsc, 'Set it to an IFSC, like HDFC0001234'),
});

const razorpay = z.object({
  RAZORPAY_KEY_ID: z.string(),
  RAZORPAY_KEY_SECRET: z.string(),
  RAZORPAY_WEBHOOK_SECRET: z.string(),
});

const namesByWay = [transfers, razorpay].map((way) => Object.keys(way.shape));

export const paymentSettings = { ...transfers.partial().shape, ...razorpay.partial().shape };

export const NO_WAY_TO_PAY = `Nothing can be booked until payments are set up. Set ${namesByWay
  .map((names) => names.join(', '))
  .join('; or ')}`;

/** A way to pay has all of its settings or none. */
export function requireWholeWays(settings: Record<string, unknown>, context: z.RefinementCtx) {
  for (const names of namesByWay) {
    const given = names.find((name) => settings[name]);
    if (!given) continue;
    for (const missing of names.filter((name) => !settings[name])) {
      context.addIssue({ code: 'custom', path: [missing], message: `Set it too, since ${given} is set` });
    }
  }
}

export function waysToPay(settings: object) {
  const account = transfers.safeParse(settings).data;
  const keys = razorpay.safeParse(settings).data;
  return {
    transferAccount: account && {
      payeeName: account.TRANSFER_PAYEE_NAME,
      upiId: account.TRANSFER_UPI_ID,
      accountNumber: account.TRANSFER_ACCOUNT_NUMBER,
      ifsc: account.TRANSFER_IFSC,
    },
    razorpayKeys: keys && {
      keyId: keys.RAZORPAY_KEY_ID,
      keySecret: keys.RAZORPAY_KEY_SECRET,
      webhookSecret: keys.RAZORPAY_WEBHOOK_SECRET,
    },
  };
}
