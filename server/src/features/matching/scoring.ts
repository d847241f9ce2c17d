import type { MatchReason } from '@oddjobs/core/api/matching';
import { sql, type Expression, type InferResult } from 'kysely';
import type { Database } from '../../platform/database/database';
import { kmToArea, kmToJob } from './eligibility';

/** The formula itself is the `match_score` function, beside the indexes that are built from it. */
export const scoreWith = (affinity: Expression<unknown>) =>
  sql<number>`match_score(${kmToJob}, radius_km, rating_avg, jobs_completed, ${affinity})`;

/** Each helper who has completed a job for this request's customer, and the affinity that earned. */
export const affinities = sql`(
  select past.booked_helper_id as helper_id,
    max(case
      when reviews.stars >= 4 then 1
      when past.category_id = requests.category_id then 0.5
      else 0
    end)::float8 as affinity
  from requests past
  left join reviews on reviews.request_id = past.id and reviews.removed_at is null
  where past.customer_id = requests.customer_id and past.status = 'Completed'
  group by 1
)`;

/** Scores the given helpers for a request. */
export const selectCandidates = (
  db: Database,
  requestId: Expression<string>,
  helperIds: Expression<string[]>,
) =>
  db
    .selectFrom('requests')
    .innerJoin('helperProfiles', (join) => join.on('userId', '=', (eb) => eb.fn.any(helperIds)))
    .leftJoinLateral(affinities.$castTo<{ helperId: string }>().as('known'), 'known.helperId', 'userId')
    .select(['userId as helperId', 'ratingAvg', 'jobsCompleted', kmToArea.as('km')])
    .select(scoreWith(sql`coalesce(affinity, 0)`).as('score'))
    .select(sql<boolean>`affinity is not null`.as('workedTogether'))
    .select(sql<boolean>`user_id is not distinct from asked_for_helper_id`.as('askedFor'))
    .where('requests.id', '=', requestId);

export type Candidate = InferResult<ReturnType<typeof selectCandidates>>[number];

const CLOSE_KM = 2;
const GOOD_RATING = 4.5;
const MANY_JOBS = 10;
const MOST_REASONS = 3;

/** Why the two were matched, in terms that both may know. The score stays on the server. */
export function reasonsFor(candidate: Candidate, volunteered: boolean) {
  const applies: Record<MatchReason, boolean> = {
    askedFor: candidate.askedFor,
    volunteered,
    workedTogether: candidate.workedTogether,
    closeBy: candidate.km <= CLOSE_KM,
    wellRated: candidate.ratingAvg >= GOOD_RATING,
    experienced: candidate.jobsCompleted >= MANY_JOBS,
    doesThisWork: true,
  };
  return (Object.keys(applies) as MatchReason[]).filter((reason) => applies[reason]).slice(0, MOST_REASONS);
}
