create table messages (
  match_id uuid references matches,
  id uuid, -- The sender's key.
  seq integer not null,
  sender_id uuid not null references users,
  text text,
  photo_url text,
  sent_at timestamptz not null,
  read_at timestamptz,
  primary key (match_id, id),
  unique (match_id, seq)
);

create type offer_state as enum ('Active', 'Replaced', 'Withdrawn', 'Declined', 'Expired', 'Accepted');

create table offers (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  match_id uuid not null references matches,
  key uuid not null,
  amount_paise integer not null check (amount_paise > 0),
  note text,
  starts_at timestamptz,
  state offer_state not null default 'Active',
  created_at timestamptz not null,
  expires_at timestamptz not null,
  unique (match_id, key)
);
create unique index one_active_offer on offers (match_id) where state = 'Active';
create index on offers (expires_at) where state = 'Active';

create table counter_offers (
  offer_id uuid references offers,
  key uuid,
  seq bigint generated always as identity,
  amount_paise integer not null check (amount_paise > 0),
  created_at timestamptz not null,
  primary key (offer_id, key)
);

-- Names and titles are joined when it is read, so that erasing one erases it here too.
create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind text not null,
  request_id uuid references requests,
  match_id uuid references matches,
  actor_id uuid references users,
  amount_paise bigint,
  count integer not null default 1,
  note text,
  created_at timestamptz not null,
  read_at timestamptz,
  push_at timestamptz -- The row is its own outbox: set until the push is sent.
);
create index on notifications (user_id, created_at, id);
create index notifications_unread on notifications (user_id) where read_at is null;
create unique index one_unread_entry_per_thread on notifications (user_id, match_id)
  where kind = 'message' and read_at is null;
create index on notifications (push_at) where push_at is not null;
