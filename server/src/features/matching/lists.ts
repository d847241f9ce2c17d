import type { JobListQuery } from '@oddjobs/core/api/requests';
import { endedStatuses, liveStatuses } from '@oddjobs/core/job-flow';
import { firstName } from '@oddjobs/core/names';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { pagedQuery } from '../../platform/database/page';
import type { Slots } from '../../platform/database/prepared';
import { selectJobRows } from '../requests/lists';
import { statusIn } from '../requests/status';
import { selectOffers } from './offer-view';
import { distanceKm } from './views';

type Helper = Slots<{ helperId: string }>;

const selectMatchRows = (db: Database, $: Helper) =>
  selectJobRows(db)
    .innerJoin('matches', 'matches.requestId', 'requests.id')
    .innerJoin('helperProfiles', 'userId', 'helperId')
    .innerJoin('users', 'users.id', 'requests.customerId')
    .leftJoinLateral(
      selectOffers(db)
        .where('matchId', '=', sql<string>`matches.id`)
        .where('state', '=', sql.lit('Active'))
        .as('offer'),
      (join) => join.onTrue(),
    )
    .select(['matches.id', 'matches.createdAt', 'matches.requestId', 'matches.state', distanceKm])
    .select(['users.name as customerName', 'offer.amountPaise as offerPaise', 'counterPaise'])
    .where('helperId', '=', $.helperId);

const lists = {
  open: pagedQuery((db, $: Helper) =>
    selectMatchRows(db, $)
      .where('closedAt', 'is', null)
      .where(statusIn(['Open'])),
  ),
  live: pagedQuery((db, $: Helper) =>
    selectMatchRows(db, $).where('bookedHelperId', '=', $.helperId).where(statusIn(liveStatuses)),
  ),
  past: pagedQuery((db, $: Helper) =>
    selectMatchRows(db, $).where('matches.state', '=', sql.lit('Accepted')).where(statusIn(endedStatuses)),
  ),
};

export async function listMatches(db: Database, helperId: string, query: JobListQuery) {
  const page = await lists[query.show](db, { helperId }, query);
  return { ...page, items: page.items.map((row) => ({ ...row, customerName: firstName(row.customerName) })) };
}
