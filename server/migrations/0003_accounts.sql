create type language as enum ('en', 'hi');
create type platform as enum ('android', 'ios', 'web');

-- A deleted account keeps its row, with every personal field blank.
create table users (
  id uuid primary key default gen_random_uuid(),
  auth_uid uuid not null unique default gen_random_uuid(),
  name text not null,
  email text not null,
  phone text not null,
  birthday date,
  photo_url text,
  is_helper boolean not null default false,
  language language not null default 'en',
  password_hash text not null,
  created_at timestamptz not null,
  suspended_at timestamptz,
  deleted_at timestamptz
);
create unique index users_by_email on users (email) where deleted_at is null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash bytea not null unique,
  auth_uid uuid not null references users (auth_uid),
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (auth_uid);
create index on sessions (expires_at);

create table password_resets (
  user_id uuid primary key references users,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

create table devices (
  push_token text primary key,
  user_id uuid not null references users,
  session_id uuid not null references sessions on delete cascade,
  platform platform not null
);
create index on devices (user_id);
create index on devices (session_id);

create table blocks (
  blocker_id uuid references users,
  blocked_id uuid references users check (blocked_id <> blocker_id),
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id)
);

create type photo_folder as enum ('avatars', 'requests', 'chat');

create table uploads (
  url text primary key,
  owner_id uuid not null references users,
  key uuid not null,
  folder photo_folder not null,
  subject_id uuid not null,
  stored_at timestamptz,
  sweep_at timestamptz, -- Null while something shows the photo.
  unique (owner_id, key)
);
create index on uploads (subject_id);
create index on uploads (sweep_at) where sweep_at is not null;

-- Counted by day, so that not even a time links a crash to a user.
create table crash_reports (
  day date not null,
  fingerprint bytea not null,
  error_name text not null,
  frames text[] not null,
  platform platform not null,
  app_version text not null,
  count integer not null default 1,
  primary key (day, fingerprint)
);
