create type category_id as enum ('events', 'yard', 'moving', 'cleaning', 'assembly', 'repairs', 'other');

create table categories (
  id category_id primary key,
  name text not null,
  icon text not null
);
insert into categories values
  ('events', 'Events', 'party-popper'),
  ('yard', 'Yard', 'sprout'),
  ('moving', 'Moving', 'truck'),
  ('cleaning', 'Cleaning', 'brush-cleaning'),
  ('assembly', 'Assembly', 'drill'),
  ('repairs', 'Repairs', 'wrench'),
  ('other', 'Other', 'hand-helping');

create table payout_accounts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  key uuid not null,
  details_encrypted bytea not null,
  masked text not null,
  created_at timestamptz not null,
  unique (user_id, key)
);

create table helper_profiles (
  user_id uuid primary key references users,
  home_lat float8,
  home_lng float8,
  rating_avg float8 not null default 0,
  rating_count integer not null default 0,
  jobs_completed integer not null default 0,
  radius_km integer not null check (radius_km between 1 and 25),
  onboarding_step integer not null default 0 check (onboarding_step between 0 and 4),
  active boolean not null default false check (not active or onboarding_step = 4),
  categories text[] not null default '{}',
  bio text not null default '',
  home_area text,
  payout_account_id uuid unique references payout_accounts on delete set null,
  adult_confirmed boolean not null default false,
  id_checked boolean not null default false
);
