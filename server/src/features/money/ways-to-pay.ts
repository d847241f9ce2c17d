import { decimalRupees } from '@oddjobs/core/money';
import type { Context } from '../../context';
import { UPI_LIMIT_PAISE } from '../../payments/bank-details';
import { findOwnOrder, type Order } from '../../payments/orders';
import type { TransferAccount } from '../../payments/payment-gateway';
import { claimsOf } from './claims';

/** Travels with a payment made from the UPI link, and shows on the bank statement. */
export const transferRemark = (orderId: string) => `OddJobs${orderId.slice(0, 8).toUpperCase()}`;

function transferDetails({ payeeName, upiId, accountNumber, ifsc }: TransferAccount, order: Order) {
  const remark = transferRemark(order.id);
  // Not URLSearchParams: some UPI apps read neither its + for a space nor an escaped @.
  const link = `upi://pay?pa=${upiId}&pn=${encodeURIComponent(payeeName)}&am=${decimalRupees(order.totalPaise)}&cu=INR&tn=${remark}&tr=${remark}`;
  const upi = order.totalPaise <= UPI_LIMIT_PAISE ? { id: upiId, link } : null;
  return { payeeName, upi, bank: { accountNumber, ifsc } };
}

export async function readWaysToPay({ db, gateway }: Context, customerId: string, orderId: string) {
  const order = await findOwnOrder(db, customerId, orderId);
  const claims = await claimsOf(db, orderId);
  const claim = claims.find(({ state }) => state === 'Checking') ?? claims[0] ?? null;
  const transfer = gateway.transferAccount ? transferDetails(gateway.transferAccount, order) : null;
  return { online: gateway.takesOnlinePayments, transfer, claim };
}
