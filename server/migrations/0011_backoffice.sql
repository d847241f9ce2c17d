create table operators (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  name text not null,
  password_hash text not null,
  disabled boolean not null default false
);

create table operator_sessions (
  token_hash bytea primary key,
  operator_id uuid not null references operators,
  expires_at timestamptz not null
);

-- Names and titles are joined when it is read, so that erasing one erases it here too.
create table audit_log (
  id uuid primary key, -- The form's key.
  operator_id uuid not null references operators,
  action text not null,
  subject_id uuid not null,
  request_id uuid references requests,
  user_id uuid references users,
  summary text not null,
  reason text not null,
  created_at timestamptz not null
);
create index on audit_log (created_at, id);
create index on audit_log (subject_id);
create index on audit_log (request_id) where request_id is not null;
create index on audit_log (user_id) where user_id is not null;
create trigger append_only before update or delete or truncate on audit_log execute function refuse_change();

-- Lists and search.

create index requests_by_age on requests (created_at, id);
create index users_by_age on users (created_at, id);
create index on transfer_claims (reference);
create index on receipts (reference);
create index on payouts (reference);

-- A short pending list keeps posting cheap without ever making one post pay for thousands.
create index requests_by_title on requests using gin (to_tsvector('english', title))
  with (gin_pending_list_limit = 64);
create index users_by_contact on users using gin ((' ' || name || ' ' || email || ' ' || phone) gin_trgm_ops)
  with (gin_pending_list_limit = 64);

-- Figures by day. Writers only ever add rows, so none waits for another, and the sum of a day's rows is
-- always exact. The sweep folds each day's rows into one.

create table tallies (
  day date not null,
  measure text not null,
  amount bigint not null
);

create function date_in_india(instant timestamptz) returns date
language sql immutable parallel safe
return (instant at time zone 'Asia/Kolkata')::date;

create function tally_statuses() returns trigger language plpgsql as $$
begin
  insert into tallies
    select date_in_india(created_at), status, count(*) from added
    where status in ('Open', 'Booked', 'Completed') group by 1, 2;
  return null;
end $$;
create trigger tally after insert on request_events referencing new table as added
  execute function tally_statuses();

-- A request counts as matched once, on the day that it was posted.
create function tally_first_matches() returns trigger language plpgsql as $$
begin
  insert into tallies
    select (select date_in_india(created_at) from requests where id = batch.request_id), 'matched', count(*)
    from (select request_id, count(*) from added group by 1) batch
    where batch.count = (select count(*) from matches where request_id = batch.request_id)
    group by 1;
  return null;
end $$;
create trigger tally after insert on matches referencing new table as added
  execute function tally_first_matches();
