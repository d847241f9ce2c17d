import type { JobListQuery } from '@oddjobs/core/api/requests';
import { endedStatuses, liveStatuses, type Status } from '@oddjobs/core/job-flow';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { pagedQuery } from '../../platform/database/page';
import type { Slots } from '../../platform/database/prepared';
import { statusIn } from './status';

export const outlineColumns = [
  'title',
  'categoryId',
  'locality',
  'budgetPaise',
  'preferredStart',
  'preferredEnd',
] as const;

/** What a list shows of a job, to its customer or its helper. */
export const selectJobRows = (db: Database) =>
  db
    .selectFrom('requests')
    .leftJoin('bookings', 'bookings.requestId', 'requests.id')
    .select([...outlineColumns, 'status', 'pricePaise', 'scheduledAt', 'workDoneAt'])
    .select(sql<string | null>`photo_urls[1]`.as('photoUrl'));

const requestsWith = (statuses: readonly Status[]) =>
  pagedQuery((db, $: Slots<{ customerId: string }>) =>
    selectJobRows(db)
      .leftJoin('users', 'users.id', 'bookedHelperId')
      .crossJoinLateral((eb) =>
        eb
          .selectFrom('matches')
          .select(sql<number>`count(*)::int`.as('matchCount'))
          .select(sql<number>`count(*) filter (where state = 'Offered')::int`.as('offerCount'))
          .whereRef('matches.requestId', '=', 'requests.id')
          .where('closedAt', 'is', null)
          // An ended job's matches are all closed, and need not be read to find that out.
          .where((eb) => eb.not(statusIn(endedStatuses)))
          .as('interest'),
      )
      .select(['requests.id', 'requests.createdAt', 'users.name as helperName', 'matchCount', 'offerCount'])
      .where('customerId', '=', $.customerId)
      .where(statusIn(statuses)),
  );

const lists = {
  open: requestsWith(['Open']),
  live: requestsWith(liveStatuses),
  past: requestsWith(endedStatuses),
};

export const listRequests = (db: Database, customerId: string, query: JobListQuery) =>
  lists[query.show](db, { customerId }, query);
