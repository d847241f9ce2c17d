import type { Payment } from '@oddjobs/core/api/payments';
import type { Role } from '@oddjobs/core/job-flow';

function placeOf({ status, refundedPaise }: Payment) {
  if (status === 'Released') return refundedPaise > 0 ? 'split' : 'released';
  return status === 'Refunded' ? 'refunded' : 'held';
}

/** Where a booked job's money is. `ownPaise` is what the customer paid, or what the helper gets. */
export function moneyWhereabouts(payment: Payment, role: Role) {
  const { status, amountPaise, feePaise, releasedPaise } = payment;
  const helpersPaise = status === 'Released' ? releasedPaise : amountPaise;
  return {
    place: placeOf(payment),
    ownPaise: role === 'customer' ? amountPaise + feePaise : helpersPaise,
  } as const;
}
