create extension if not exists pg_trgm;

-- The shape that rate-limiter-flexible expects.
create table rate_limits (
  key text primary key,
  points integer not null default 0,
  expire bigint
);

-- Pushes whose receipts are still to be read. One for a phone is enough to learn that it has gone.
create table push_tickets (
  push_token text primary key,
  id text not null,
  read_at timestamptz not null
);
create index on push_tickets (read_at);

create function haversine_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns float8
language sql immutable parallel safe
return 2 * 6371 * asin(least(1, sqrt(
  sin(radians(lat2 - lat1) / 2) ^ 2
  + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
)));

-- A box of (lng, lat) that holds a disc. A degree is 111.19 km, so 111 errs on the large side.
create function box_around(lat float8, lng float8, km float8) returns box
language sql immutable parallel safe
return box(
  point(lng - km / 111 / cos(radians(abs(lat) + km / 111)), lat - km / 111),
  point(lng + km / 111 / cos(radians(abs(lat) + km / 111)), lat + km / 111)
);
