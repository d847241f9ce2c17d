import { sql, type Expression } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepared, type Slots } from '../../platform/database/prepared';
import { isFree, kmToJob, suitsWithin } from './eligibility';
import { affinities, scoreWith, selectCandidates } from './scoring';

/**
 * A helper reaches a given score only within a box around home, and there is an index of those boxes for
 * each of these floors. Few helpers reach a high floor, so asking from the top reads few rows however many
 * helpers there are. The last floor finds them all.
 */
export const scoreFloors = [0.71, 0.61, 0.5, 0];

/** One row with the ids of the best helpers at or above a floor, or no row if too few reach it. */
function bestAtFloor(floor: number, wanted: Expression<number>) {
  const standing = sql`radius_km, rating_avg, jobs_completed`;
  // `offset 0` keeps the costly `isFree` above the sort, where it stops at the last helper wanted.
  return sql`(
    select array_agg(user_id) from (
      select user_id from (
        select user_id, ${scoreWith(sql`0`)} as score
        from helper_profiles
        where match_score(0, ${standing}, 0) >= ${sql.lit(floor)}
          and reach_box(home_lat, home_lng, ${standing}, ${sql.lit(floor)}) && box(point(requests.lng, requests.lat))
          and ${suitsWithin(kmToJob)}
        order by score desc, user_id
        offset 0
      ) reaching
      where score >= ${sql.lit(floor)} and (select ${isFree})
      order by score desc, user_id
      limit ${wanted}
    ) best
    having count(*) = ${wanted} or ${sql.lit(floor === 0)}
  )`;
}

/** Affinity only adds, so the true best are among the best without it and the customer's past helpers. */
export function rankingQuery(db: Database, $: Slots<{ requestId: string; wanted: number }>) {
  const floors = scoreFloors.map((floor) => bestAtFloor(floor, $.wanted));
  const shortlist = sql<string[]>`(
    select (${sql.join(floors, sql` union all `)} limit 1) || array(select helper_id from ${affinities} known)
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
