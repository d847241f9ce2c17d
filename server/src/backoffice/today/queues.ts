import { formatRupees } from '@oddjobs/core/money';
import { statuses } from '@oddjobs/core/texts/en/statuses';
import { paths } from '../paths';
import { jobTitle, reportReasons, userName } from '../ui/words';
import { moneyHeldUp, transfersToConfirm } from './money-queues';
import { queue, type Queue } from './queue';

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
  transfersToConfirm,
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
  ...moneyHeldUp,
];
