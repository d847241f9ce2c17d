import { liveStatuses } from '@oddjobs/core/job-flow';
import { limits } from '@oddjobs/core/limits';
import { sql, type Expression } from 'kysely';
import { notBlocked } from '../accounts/blocks';
import { statusIn } from '../requests/status';

// These fit any query that has a `requests` and a `helper_profiles` in scope.

export const kmToJob = sql<number>`haversine_km(home_lat, home_lng, requests.lat, requests.lng)`;

/** For all that a helper can observe: varying their own home must not reveal the exact point. */
export const kmToArea = sql<number>`haversine_km(home_lat, home_lng, requests.area_lat, requests.area_lng)`;

/** In steps of half a km, which is as exact as the two snapped points are. */
export const shownKm = sql<number>`greatest(1, round(2 * ${kmToArea})) / 2`;

/** The helper is working, does this kind of job, and travels this far. */
export const suitsWithin = (km: typeof kmToJob) => sql<boolean>`(
  active
  and requests.category_id::text = any(categories)
  and user_id <> requests.customer_id
  and ${km} <= radius_km
)`;

/** Nothing stands between the two. Each part costs a look-up, so ask it of few rows. */
export const isFree = sql<boolean>`(
  not exists (select from matches where request_id = requests.id and helper_id = user_id)
  and ${notBlocked(sql`user_id`, sql`requests.customer_id`)}
  and (select count(*) from requests held where booked_helper_id = user_id and ${statusIn(liveStatuses)})
    < ${sql.lit(limits.bookedJobsPerHelper)}
)`;

/** Lets the index of Open requests find those whose area may be this near to the helper's home. */
export const isOpenWithin = (km: Expression<number>) => sql<boolean>`(
  ${statusIn(['Open'])} and point(area_lng, area_lat) <@ box_around(home_lat, home_lng, ${km})
)`;
