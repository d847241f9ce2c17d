create type order_kind as enum ('booking', 'tip');
create type payment_status as enum ('Pending', 'Held', 'Released', 'Refunded', 'Failed');

create table orders (
  id uuid primary key default gen_random_uuid(),
  kind order_kind not null,
  request_id uuid not null references requests,
  offer_id uuid unique references offers check ((offer_id is not null) = (kind = 'booking')),
  customer_id uuid not null references users,
  helper_id uuid not null references helper_profiles,
  key uuid not null,
  amount_paise integer not null check (amount_paise > 0),
  fee_paise integer not null check (fee_paise >= 0),
  total_paise integer not null generated always as (amount_paise + fee_paise) stored,
  status payment_status not null default 'Pending',
  receipt_id uuid unique check ((receipt_id is null) = (status in ('Pending', 'Failed'))),
  released_paise integer not null default 0 check (released_paise between 0 and amount_paise),
  refunded_paise integer not null default 0,
  created_at timestamptz not null,
  resolved_at timestamptz, -- When its hold ended.
  unique (customer_id, key)
);
create index on orders (request_id);
create index orders_held on orders (helper_id) include (amount_paise, total_paise) where status = 'Held';
create index orders_released on orders (helper_id, resolved_at) include (released_paise) where status = 'Released';
create index orders_earning on orders (helper_id, created_at, request_id)
  where kind = 'booking' and status in ('Held', 'Released');
create unique index one_paid_order_of_each_kind on orders (request_id, kind) where receipt_id is not null;

-- Money that reached us from outside, recorded once for each outside reference.
create table receipts (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  source text not null,
  reference text not null,
  amount_paise integer not null check (amount_paise > 0),
  payer_encrypted bytea, -- Where a refund by transfer goes. Erased once there can be none.
  refund_failure text, -- Why the last try to send it back failed, until a person has seen to it.
  received_at timestamptz not null,
  unique (source, reference)
);
create index on receipts (order_id);
create index receipts_with_payer on receipts (id) where payer_encrypted is not null;
create index receipts_with_failure on receipts (id) where refund_failure is not null;
alter table orders add foreign key (receipt_id) references receipts;

create type ledger_account as enum (
  'outside', -- The world. Its balance is minus the money that we have.
  'received', -- By receipt: arrived, and not yet held or returned.
  'held', -- By order.
  'owed', -- By helper.
  'refundable', -- By receipt: due back the way it came.
  'sending', -- By payout: with the bank or the provider, and not yet known to have arrived.
  'fees'
);
create type ledger_kind as enum (
  'receipt', 'return', 'hold', 'release', 'refund', 'payout', 'paid', 'failed', 'bounced'
);

create table ledger_transactions (
  id bigint generated always as identity primary key,
  kind ledger_kind not null,
  subject_id uuid not null, -- The receipt, order or payout that it is about.
  request_id uuid references requests,
  created_at timestamptz not null,
  unique (subject_id, kind)
);
create unique index a_hold_resolves_once on ledger_transactions (subject_id) where kind in ('release', 'refund');
create unique index a_payout_resolves_once on ledger_transactions (subject_id) where kind in ('paid', 'failed');
create index on ledger_transactions (request_id);

create table ledger_entries (
  transaction_id bigint references ledger_transactions,
  account ledger_account,
  owner_id uuid check ((owner_id is null) = (account in ('outside', 'fees'))),
  amount_paise bigint not null check (amount_paise <> 0),
  primary key (transaction_id, account)
);

-- Only accounts with an owner have a row, so that unrelated jobs share none and never wait for each other.
create table ledger_balances (
  owner_id uuid,
  account ledger_account,
  balance_paise bigint not null constraint never_overdrawn check (balance_paise >= 0),
  primary key (owner_id, account)
);
create index ledger_balances_open on ledger_balances (account, owner_id) include (balance_paise)
  where balance_paise > 0;

-- The entries summed by day in India. A sum is spread over as many rows as it has had writers at once.
create table ledger_totals (
  id bigint generated always as identity primary key,
  day date not null,
  kind ledger_kind not null,
  account ledger_account not null,
  amount_paise bigint not null
);
create index on ledger_totals (day, kind, account);

-- A transaction's entries arrive in one statement, so none can be added to it later.
create function check_entries() returns trigger language plpgsql as $$
declare
  posted record;
begin
  for posted in select transaction_id, count(*) as entries, sum(amount_paise) as paise from added group by 1 loop
    if posted.entries <> (select count(*) from ledger_entries where transaction_id = posted.transaction_id) then
      raise check_violation using message = 'A ledger transaction takes no later entries';
    elsif posted.paise <> 0 then
      raise check_violation using message = 'A ledger transaction must sum to zero';
    end if;
  end loop;
  return null;
end $$;
create trigger check_entries after insert on ledger_entries
  referencing new table as added execute function check_entries();

create function require_entries() returns trigger language plpgsql as $$
begin
  if not exists (select from ledger_entries where transaction_id = new.id) then
    raise check_violation using message = 'A ledger transaction needs entries';
  end if;
  return null;
end $$;
create constraint trigger require_entries after insert on ledger_transactions deferrable initially deferred
  for each row execute function require_entries();

create function keep_balances() returns trigger language plpgsql as $$
declare
  moved record;
begin
  for moved in
    select owner_id, account, sum(amount_paise) as paise from added where owner_id is not null group by 1, 2
  loop
    insert into ledger_balances values (moved.owner_id, moved.account, greatest(moved.paise, 0))
      on conflict do nothing;
    if not found or moved.paise < 0 then
      update ledger_balances set balance_paise = balance_paise + moved.paise
        where owner_id = moved.owner_id and account = moved.account;
    end if;
  end loop;
  return null;
end $$;
create trigger keep_balances after insert on ledger_entries
  referencing new table as added execute function keep_balances();

-- A writer that finds every row of a sum locked adds another, so that jobs never queue on a total.
create function keep_totals() returns trigger language plpgsql as $$
declare
  moved record;
begin
  for moved in
    select (created_at at time zone 'Asia/Kolkata')::date as day, kind, account, sum(amount_paise) as paise
    -- The limit keeps this a look-up by key, even if the plan was made for a large batch.
    from added, lateral (select kind, created_at from ledger_transactions where id = transaction_id limit 1) posted
    group by 1, 2, 3
  loop
    update ledger_totals set amount_paise = amount_paise + moved.paise where id = (
      select id from ledger_totals where day = moved.day and kind = moved.kind and account = moved.account
      limit 1 for update skip locked
    );
    if not found then
      insert into ledger_totals values (default, moved.day, moved.kind, moved.account, moved.paise);
    end if;
  end loop;
  return null;
end $$;
create trigger keep_totals after insert on ledger_entries
  referencing new table as added execute function keep_totals();

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise check_violation using message = tg_table_name || ' is append-only';
end $$;
create trigger append_only before update or delete or truncate on ledger_entries execute function refuse_change();
create trigger append_only before update or delete or truncate on ledger_transactions execute function refuse_change();
