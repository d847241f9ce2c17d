import { durationsMs } from '@oddjobs/core/limits';
import { formatRupees } from '@oddjobs/core/money';
import { sql } from 'kysely';
import { unmarkedBatches } from '../../features/money/batches';
import { overdueRefunds, stuckRefunds } from '../../features/money/stuck-refunds';
import { openBalances } from '../../payments/ledger';
import { paths } from '../paths';
import { countOf, userName } from '../ui/words';
import { queue, type Queue } from './queue';

/** When the offer or its request ends. A tip, or money that must go back anyway, gets as long as an offer. */
const confirmBy = sql<Date>`case offers.state
  when 'Active' then least(offers.expires_at, requests.expires_at)
  else transfer_claims.created_at + ${durationsMs.offer} * interval '1 millisecond'
end`;

export const transfersToConfirm: Queue = {
  path: paths.queue('transfers'),
  title: 'Transfers to confirm',
  advice: 'Find each on the bank statement. If its offer ends first, the money goes back and books nothing.',
  timeHeading: 'Confirm by',
  ...queue({
    waiting: ({ db }) =>
      db
        .selectFrom('transferClaims')
        .select('transferClaims.id')
        .where('transferClaims.state', '=', 'Checking'),
    detailed: (waiting) =>
      waiting
        .innerJoin('orders', 'orders.id', 'orderId')
        .innerJoin('users', 'users.id', 'orders.customerId')
        .innerJoin('requests', 'requests.id', 'requestId')
        .leftJoin('offers', 'offers.id', 'offerId')
        .select(['orderId', 'reference', 'totalPaise', 'name', confirmBy.as('createdAt')]),
    describe: ({ orderId, reference, totalPaise, name }) => ({
      href: paths.order(orderId),
      name: reference,
      detail: `${formatRupees(totalPaise)} from ${userName(name)}`,
    }),
  }),
};

const describeRefund = (refund: { receiptId: string; name: string; amountPaise: number }) => ({
  href: paths.refund(refund.receiptId),
  name: userName(refund.name),
  detail: `${formatRupees(refund.amountPaise)} is due back`,
});

/** Every way that money can stop on its way out. */
export const moneyHeldUp: Queue[] = [
  {
    path: paths.queue('unmarked-batches'),
    title: 'Batches to mark',
    advice: 'A row counts as being sent until you mark how it ended.',
    isRare: true,
    ...queue({
      waiting: unmarkedBatches,
      detailed: (waiting) => waiting,
      describe: ({ id, count, sendingCount, amountPaise }) => ({
        href: paths.batch(id),
        name: `${formatRupees(amountPaise)} in ${countOf(count, 'row')}`,
        detail: `${sendingCount} left to mark`,
      }),
    }),
  },
  {
    path: paths.queue('refunds'),
    title: 'Stuck refunds',
    advice: 'These could not go back the way that they came.',
    isRare: true,
    ...queue({
      waiting: stuckRefunds,
      detailed: (waiting) =>
        waiting
          .innerJoin('users', 'users.id', 'customerId')
          .select(['receipts.id', 'name', 'receivedAt as createdAt']),
      describe: (refund) => describeRefund(refund),
    }),
  },
  {
    path: paths.queue('overdue-refunds'),
    title: 'Overdue refunds',
    advice: 'Razorpay has neither sent nor failed these. Look each up there, and mark how it ended.',
    isRare: true,
    ...queue({
      waiting: overdueRefunds,
      detailed: (waiting) =>
        waiting
          .innerJoin('users', 'users.id', 'userId')
          .select(['payouts.id', 'receiptId', 'name', 'amountPaise', 'payouts.createdAt'])
          .$narrowType<{ receiptId: string }>(),
      describe: (refund) => describeRefund(refund),
    }),
  },
  {
    path: paths.queue('unpaid-helpers'),
    title: 'Unpaid helpers',
    advice: 'A payout came back after their details were erased. It waits until they write with an account.',
    isRare: true,
    ...queue({
      waiting: ({ db }) =>
        openBalances(db, 'owed')
          .innerJoin('helperProfiles', 'userId', 'ownerId')
          .select('userId as id')
          .where('payoutAccountId', 'is', null),
      detailed: (waiting) =>
        waiting
          .innerJoin('users', 'users.id', 'userId')
          .select((eb) => ['name', 'balancePaise', eb.fn.coalesce('deletedAt', 'createdAt').as('createdAt')]),
      describe: ({ id, name, balancePaise }) => ({
        href: paths.user(id),
        name: userName(name),
        detail: `${formatRupees(balancePaise)} is owed`,
      }),
    }),
  },
];
