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
  unique (customer_id, key)
);
create index on orders (request_id);
create unique index one_paid_order_of_each_kind on orders (request_id, kind) where receipt_id is not null;

-- Money that reached us from outside, recorded once for each outside reference.
create table receipts (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  source text not null,
  reference text not null,
  amount_paise integer not null check (amount_paise > 0),
  payer_encrypted bytea, -- Where the refund of a transfer goes.
  received_at timestamptz not null,
  unique (source, reference)
);
create index on receipts (order_id);
alter table orders add foreign key (receipt_id) references receipts;

create type ledger_account as enum (
  'outside', -- The world. Its balance is minus the money that we have.
  'received', -- By receipt: arrived, and not yet held or returned.
  'held', -- By order.
  'owed', -- By helper.
  'refundable', -- By receipt: due back the way it came.
  'fees'
);
create type ledger_kind as enum ('receipt', 'return', 'hold', 'release', 'refund');

create table ledger_transactions (
  id bigint generated always as identity primary key,
  kind ledger_kind not null,
  subject_id uuid not null, -- The receipt or order that it is about.
  request_id uuid references requests,
  created_at timestamptz not null,
  unique (subject_id, kind)
);
create unique index a_hold_resolves_once on ledger_transactions (subject_id) where kind in ('release', 'refund');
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

create function apply_entry() returns trigger language plpgsql as $$
begin
  insert into ledger_balances values (new.owner_id, new.account, greatest(new.amount_paise, 0))
    on conflict do nothing;
  if not found or new.amount_paise < 0 then
    update ledger_balances set balance_paise = balance_paise + new.amount_paise
      where owner_id = new.owner_id and account = new.account;
  end if;
  return null;
end $$;
create trigger apply_entry after insert on ledger_entries
  for each row when (new.owner_id is not null) execute function apply_entry();

create function refuse_imbalance() returns trigger language plpgsql as $$
begin
  if (select sum(amount_paise) from ledger_entries where transaction_id = new.transaction_id) <> 0 then
    raise check_violation using message = 'A ledger transaction must sum to zero';
  end if;
  return null;
end $$;
create constraint trigger balanced after insert on ledger_entries deferrable initially deferred
  for each row execute function refuse_imbalance();

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise check_violation using message = tg_table_name || ' is append-only';
end $$;
create trigger append_only before update or delete or truncate on ledger_entries execute function refuse_change();
create trigger append_only before update or delete or truncate on ledger_transactions execute function refuse_change();
