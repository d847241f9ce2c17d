create function match_score(
  distance_km float8, radius_km integer, rating_avg float8, jobs_completed integer, affinity float8
) returns float8
language sql immutable parallel safe
return 0.4 * (1 - distance_km / radius_km)
  + 0.3 * (rating_avg / 5)
  + 0.1 * least(jobs_completed, 50)::float8 / 50
  + 0.2 * affinity;

-- The box within which a helper can score at least `score_floor` without affinity.
-- The score falls in a straight line from home to the edge of the radius, so its two ends give the reach.
create function reach_box(
  lat float8, lng float8, radius_km integer, rating_avg float8, jobs_completed integer, score_floor float8
) returns box
language plpgsql immutable parallel safe as $$
declare
  at_home float8 := public.match_score(0, radius_km, rating_avg, jobs_completed, 0);
  at_edge float8 := public.match_score(radius_km, radius_km, rating_avg, jobs_completed, 0);
begin
  return public.box_around(lat, lng, radius_km * least(1, (at_home - score_floor) / (at_home - at_edge)));
end $$;

-- One index for each of the ranking's score floors. A test holds the two lists together.
-- Each carries all that a score needs, since neighbours lie together here and far apart in the table.
do $$
declare
  score_floor numeric;
begin
  foreach score_floor in array array[0.76, 0.74, 0.7, 0.65, 0.5, 0] loop
    execute format(
      'create index %I on helper_profiles
         using gist (reach_box(home_lat, home_lng, radius_km, rating_avg, jobs_completed, %2$s))
         include (user_id, active, categories, home_lat, home_lng, radius_km, rating_avg, jobs_completed)
         where active and match_score(0, radius_km, rating_avg, jobs_completed, 0) >= %2$s',
      'helper_reach_' || round(score_floor * 100), score_floor);
  end loop;
end $$;

create type match_state as enum ('Suggested', 'Chatting', 'Offered', 'Declined', 'Accepted', 'Withdrawn');
create type match_origin as enum ('askedFor', 'ranked', 'volunteered'); -- In the order that they are listed.

create table matches (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null references requests,
  customer_id uuid not null references users, -- Repeated here so that chat reads one row.
  helper_id uuid not null references helper_profiles check (helper_id <> customer_id),
  key uuid, -- A volunteer's.
  origin match_origin not null,
  score float8 not null,
  reasons text[] not null,
  state match_state not null default 'Suggested',
  channel uuid not null unique default gen_random_uuid(),
  message_count integer not null default 0,
  customer_read_seq integer not null default 0,
  helper_read_seq integer not null default 0,
  created_at timestamptz not null,
  closed_at timestamptz,
  unique (request_id, helper_id)
) with (fillfactor = 85); -- Every message updates its match, which is cheapest within the page.
create index matches_by_pair on matches (helper_id, customer_id);
create index matches_open on matches (helper_id, created_at, id) where closed_at is null;
create index matches_accepted on matches (helper_id, created_at, id) where state = 'Accepted';
