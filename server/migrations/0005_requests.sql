create type request_status as enum ('Open', 'Booked', 'Arrived', 'InProgress', 'Completed', 'Cancelled', 'Expired');
create type actor as enum ('customer', 'helper', 'timer', 'operator');

create table requests (
  id uuid primary key,
  customer_id uuid not null references users,
  key uuid not null,
  status request_status not null default 'Open',
  category_id category_id not null references categories,
  budget_paise integer not null check (budget_paise > 0),
  lat float8 not null,
  lng float8 not null,
  area_lat float8 not null, -- The point snapped to the grid: all that helpers get until booking.
  area_lng float8 not null,
  posted_lat float8 not null, -- Where the pin first stood, so that corrections cannot add up.
  posted_lng float8 not null,
  created_at timestamptz not null,
  nearby_at timestamptz not null, -- From then on "Jobs near you" may show it.
  rematch_at timestamptz, -- Set while it is Open and has no helper.
  expires_at timestamptz check ((expires_at is not null) = (status = 'Open')),
  preferred_start timestamptz,
  preferred_end timestamptz check (preferred_end > preferred_start),
  asked_for_helper_id uuid references helper_profiles,
  booked_helper_id uuid references helper_profiles,
  currency text not null default 'INR',
  title text not null,
  locality text not null,
  photo_urls text[] not null,
  address_text text not null,
  description text not null,
  unique (customer_id, key)
);
create index requests_open on requests (customer_id, created_at, id) where status = 'Open';
create index requests_live on requests (customer_id, created_at, id) where status in ('Booked', 'Arrived', 'InProgress');
create index requests_past on requests (customer_id, created_at, id) where status in ('Completed', 'Cancelled', 'Expired');
create index requests_live_by_helper on requests (booked_helper_id) where status in ('Booked', 'Arrived', 'InProgress');
create index requests_open_by_area on requests using gist (point(area_lng, area_lat)) where status = 'Open';
create index on requests (rematch_at) where rematch_at is not null;
create index on requests (expires_at) where expires_at is not null;

create table request_events (
  request_id uuid references requests,
  status request_status, -- A job never returns to a status, and the type's order is the timeline's.
  actor actor not null,
  created_at timestamptz not null,
  primary key (request_id, status)
);
