import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepared, type Slots } from '../../platform/database/prepared';
import { bandsBetween } from './bands';
import { isFree, kmToJob, suitsWithin } from './eligibility';
import { affinities, scoreWith, selectCandidates } from './scoring';

/**
 * A helper reaches a given score only within a box around home, and there is an index of those boxes for
 * each of these floors. Few helpers reach a high floor, so asking from the top reads few rows however many
 * helpers there are. The last floor finds them all.
 */
export const scoreFloors = [0.76, 0.74, 0.7, 0.65, 0.5, 0];

/** The floor is written out, since an index is chosen as the query is planned. */
function selectReaching(floor: number) {
  const standing = sql`radius_km, rating_avg, jobs_completed`;
  return sql`
    select user_id, active, categories, home_lat, home_lng, ${standing} from helper_profiles
    where band.low = ${sql.lit(floor)}
      and active and match_score(0, ${standing}, 0) >= ${sql.lit(floor)}
      and reach_box(home_lat, home_lng, ${standing}, ${sql.lit(floor)}) && box(point(requests.lng, requests.lat))`;
}

/**
 * Eligible helpers by their score without affinity, best first. Each `offset 0` keeps a condition where it is
 * written: one out of every floor's plan, and the costly `isFree` above the sort, where a limit stops it.
 */
const bestFirst = sql`
  select user_id from ${bandsBetween([1, ...scoreFloors])}, lateral (
    select user_id, ${scoreWith(sql`0`)} as score
    from (${sql.join(scoreFloors.map(selectReaching), sql` union all `)} offset 0) helper_profiles
    where ${suitsWithin(kmToJob)}
    order by score desc, user_id
    offset 0
  ) reaching
  where score >= band.low and score < band.high and (select ${isFree})`;

/** Affinity only adds, so the true best are among the best without it and the customer's past helpers. */
export function rankingQuery(db: Database, $: Slots<{ requestId: string; wanted: number }>) {
  const shortlist = sql<string[]>`(
    select array(${bestFirst} limit ${$.wanted}) || array(select helper_id from ${affinities} known)
    from requests where id = ${$.requestId}
  )::uuid[]`;

  // The lock keeps a chosen helper from being deleted or suspended until their match can be seen.
  return selectCandidates(db, $.requestId, shortlist)
    .where(suitsWithin(kmToJob))
    .where(sql<boolean>`(select ${isFree})`)
    .orderBy('askedFor', 'desc')
    .orderBy('score', 'desc')
    .orderBy('userId')
    .limit($.wanted)
    .forKeyShare('helperProfiles');
}

/** The best eligible helpers who are not yet matched to a request, exactly as the score orders them. */
export const rankHelpers = prepared(rankingQuery);
