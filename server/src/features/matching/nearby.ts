import type { CategoryId } from '@oddjobs/core/categories';
import { refuse } from '@oddjobs/core/errors';
import { limits } from '@oddjobs/core/limits';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../platform/database/database';
import { transact } from '../../platform/transaction';
import { lockUser } from '../accounts/users';
import { outlineColumns } from '../requests/lists';
import { lockRequest } from '../requests/request';
import { bandsBetween } from './bands';
import { isFree, isOpenWithin, kmToArea, shownKm, suitsWithin } from './eligibility';
import { addMatches, tellOfNewHelpers } from './match-request';
import { selectCandidates } from './scoring';
import { readThread } from './views';

const wantsVolunteers = sql<boolean>`(
  select count(*) filter (where state = 'Offered') = 0
    and count(*) filter (where origin = 'volunteered') < ${sql.lit(limits.volunteers)}
  from matches where request_id = requests.id
)`;

const ringsKm = [0, 1, 2, 4, 8, 16, limits.radiusKm.max + 1];

/** Nearest first. As in the ranking, `offset 0` keeps the costly checks for the rows that are reached. */
const selectNearby = (
  db: Database,
  helperId: string,
  now: Date,
  only: { id?: string; categoryId?: CategoryId },
) =>
  db
    .selectFrom('helperProfiles')
    .innerJoin(bandsBetween(ringsKm), (join) => join.onRef('band.low', '<=', 'radiusKm'))
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('requests')
        .select([...outlineColumns, 'id', 'createdAt', 'areaLat as lat', 'areaLng as lng', 'customerId'])
        .select(shownKm.as('distanceKm'))
        .where((eb) => eb.and(only))
        .where('nearbyAt', '<=', now)
        .where(isOpenWithin(sql`least(band.high, radius_km)`))
        .where(sql<boolean>`${kmToArea} >= band.low and ${kmToArea} < band.high`)
        .where(suitsWithin(kmToArea))
        .orderBy(kmToArea)
        .offset(sql.lit(0))
        .as('requests'),
    )
    .selectAll('requests')
    .where('userId', '=', helperId)
    .where(sql<boolean>`(select ${wantsVolunteers} and ${isFree})`);

export const listNearby = ({ db, clock }: Context, helperId: string, categoryId?: CategoryId) =>
  selectNearby(db, helperId, clock.now(), { categoryId }).limit(limits.nearbyJobs).execute();

export async function volunteer(context: Context, helperId: string, requestId: string, key: string) {
  const match = await transact(context, async (tx) => {
    const { db, now } = tx;
    await lockUser(tx, helperId);
    const request = await lockRequest(tx, requestId);
    const earlier = await db
      .selectFrom('matches')
      .select('id')
      .where((eb) => eb.and({ helperId, requestId, origin: 'volunteered' }))
      .executeTakeFirst();
    if (earlier) return earlier;

    if (!(await selectNearby(db, helperId, now, { id: requestId }).executeTakeFirst()))
      refuse('jobUnavailable');
    const candidates = await selectCandidates(db, sql.val(requestId), sql.val([helperId])).execute();
    const [added] = await addMatches(tx, request, candidates, key);
    await tellOfNewHelpers(tx, request);
    return added ?? refuse('jobUnavailable');
  });
  return readThread(context, helperId, match.id);
}
