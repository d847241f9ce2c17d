import { formatRupees } from '@oddjobs/core/money';
import { statuses } from '@oddjobs/core/texts/en/statuses';
import { overdueRefunds, stuckRefunds } from '../../features/money/stuck-refunds';
import { paths } from '../paths';
import { jobTitle, reportReasons, userName } from '../ui/words';
import { queue, type Queue } from './queue';

const describeRefund = (refund: { receiptId: string; name: string; amountPaise: number }) => ({
  href: paths.refund(refund.receiptId),
  name: userName(refund.name),
  detail: `${formatRupees(refund.amountPaise)} is due back`,
});

export const queues: Queue[] = [
  {
    path: paths.queue('disputes'),
    title: 'Disputes',
    advice: 'The money stays held until you release, split or refund it.',
    ...queue({
      waiting: ({ db }) => db.selectFrom('disputes').select('requestId as id').where('closedAt', 'is', null),
      detailed: (waiting) =>
        waiting
          .innerJoin('requests', 'requests.id', 'requestId')
          .select(['title', 'openedBy', 'reason', 'disputes.createdAt']),
      describe: ({ id, title, openedBy, reason }) => ({
        href: paths.job(id),
        name: jobTitle(title),
        detail: `The ${openedBy} says: ${reason}`,
      }),
    }),
  },
  {
    path: paths.queue('transfers'),
    title: 'Transfers to confirm',
    advice: 'Find each on the bank statement. Its job is not booked until you do.',
    ...queue({
      waiting: ({ db }) =>
        db.selectFrom('transferClaims').select('transferClaims.id').where('state', '=', 'Checking'),
      detailed: (waiting) =>
        waiting
          .innerJoin('orders', 'orders.id', 'orderId')
          .innerJoin('users', 'users.id', 'customerId')
          .select(['orderId', 'reference', 'totalPaise', 'name', 'transferClaims.createdAt']),
      describe: ({ orderId, reference, totalPaise, name }) => ({
        href: paths.order(orderId),
        name: reference,
        detail: `${formatRupees(totalPaise)} from ${userName(name)}`,
      }),
    }),
  },
  {
    path: paths.queue('stuck-jobs'),
    title: 'Stuck jobs',
    advice: 'These are well past their time and have not started. Ring both people.',
    ...queue({
      waiting: ({ db, clock }) =>
        db.selectFrom('bookings').select('requestId as id').where('stuckAt', '<=', clock.now()),
      detailed: (waiting) =>
        waiting
          .innerJoin('requests', 'requests.id', 'requestId')
          .select((eb) => ['title', 'status', 'pricePaise', eb.ref('stuckAt').$notNull().as('createdAt')]),
      describe: ({ id, title, status, pricePaise }) => ({
        href: paths.job(id),
        name: jobTitle(title),
        detail: `Still ${statuses[status]}, for ${formatRupees(pricePaise)}`,
      }),
    }),
  },
  {
    path: paths.queue('reports'),
    title: 'Reports',
    advice: 'Take down what breaks the terms, then close the report.',
    ...queue({
      waiting: ({ db }) => db.selectFrom('reports').select('reports.id').where('closedAt', 'is', null),
      detailed: (waiting) =>
        waiting
          .innerJoin('users', 'users.id', 'authorId')
          .select(['kind', 'reason', 'name', 'reports.createdAt']),
      describe: ({ id, kind, reason, name }) => ({
        href: paths.report(id),
        name: kind === 'person' ? userName(name) : `A ${kind} by ${userName(name)}`,
        detail: reportReasons[reason],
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
];
