create type job_role as enum ('customer', 'helper');

create table bookings (
  request_id uuid primary key references requests,
  match_id uuid not null references matches,
  order_id uuid not null unique references orders,
  price_paise integer not null,
  door_code text not null,
  created_at timestamptz not null,
  scheduled_at timestamptz,
  work_done_at timestamptz,
  -- Deadlines. Each is null unless it can still fall due.
  start_reminder_at timestamptz,
  stuck_at timestamptz,
  complete_reminder_at timestamptz,
  auto_complete_at timestamptz
);
create index on bookings (start_reminder_at) where start_reminder_at is not null;
create index on bookings (stuck_at) where stuck_at is not null;
create index on bookings (complete_reminder_at) where complete_reminder_at is not null;
create index on bookings (auto_complete_at) where auto_complete_at is not null;

create type proposal_state as enum ('Open', 'Replaced', 'Accepted', 'Declined');

create table time_proposals (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null references bookings,
  key uuid not null,
  proposed_by job_role not null,
  starts_at timestamptz not null,
  state proposal_state not null default 'Open',
  created_at timestamptz not null,
  unique (request_id, key)
);
create unique index one_open_proposal on time_proposals (request_id) where state = 'Open';

create table disputes (
  request_id uuid primary key references bookings,
  key uuid not null,
  opened_by job_role not null,
  reason text not null,
  created_at timestamptz not null,
  closed_at timestamptz
);
create index disputes_open on disputes (created_at) where closed_at is null;

create table reviews (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null unique references bookings,
  author_id uuid not null references users,
  helper_id uuid not null references helper_profiles,
  key uuid not null,
  stars integer not null check (stars between 1 and 5),
  comment text not null,
  created_at timestamptz not null,
  editable_until timestamptz not null,
  removed_at timestamptz
);
create index reviews_shown on reviews (helper_id, created_at, id) include (stars) where removed_at is null;

create type report_kind as enum ('person', 'request', 'message', 'review');
create type report_reason as enum ('unsafe', 'abusive', 'scam', 'inappropriate', 'other');

create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users,
  key uuid not null,
  kind report_kind not null,
  subject_id uuid not null,
  author_id uuid not null references users,
  request_id uuid references requests,
  match_id uuid references matches,
  reason report_reason not null,
  details text,
  -- The content as it was reported. It outlives edits and deletion until the report is closed.
  content text not null,
  photo_urls text[] not null,
  created_at timestamptz not null,
  closed_at timestamptz,
  unique (reporter_id, key)
);
create index reports_open on reports (created_at) where closed_at is null;
create index on reports (author_id);
