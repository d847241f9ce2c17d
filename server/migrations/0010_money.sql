create type claim_state as enum ('Checking', 'Recorded', 'Rejected');

-- A customer's word that they made a transfer. It reserves nothing: several orders can claim one reference.
create table transfer_claims (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  key uuid not null,
  reference text not null,
  state claim_state not null default 'Checking',
  reason text,
  created_at timestamptz not null,
  unique (order_id, key)
);
create unique index claims_to_check on transfer_claims (reference, order_id) where state = 'Checking';

-- Written before Razorpay is asked, so that a link can be found by this id when the answer is lost.
create table payment_links (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  razorpay_id text,
  asked_at timestamptz not null, -- When the customer last asked for it.
  closed_at timestamptz
);
create unique index one_open_link on payment_links (order_id) where closed_at is null;

create table payout_batches (
  id uuid primary key default gen_random_uuid(),
  key uuid not null unique,
  created_at timestamptz not null
);
create index on payout_batches (created_at, id);

create type payout_kind as enum ('earnings', 'refund');
create type payout_state as enum ('Sending', 'Paid', 'Failed');

-- One try at sending money out. After a failure the next try is a new row.
create table payouts (
  id uuid primary key default gen_random_uuid(),
  batch_id uuid references payout_batches, -- Null for a refund through the online provider.
  kind payout_kind not null,
  user_id uuid not null references users,
  receipt_id uuid references receipts check ((receipt_id is not null) = (kind = 'refund')),
  request_id uuid references requests,
  amount_paise bigint not null check (amount_paise > 0),
  destination_encrypted bytea,
  state payout_state not null default 'Sending',
  reference text check (reference is not null or state <> 'Paid'),
  note text,
  created_at timestamptz not null,
  check_at timestamptz, -- When to ask the provider next.
  resolved_at timestamptz,
  check (batch_id is null or state <> 'Sending' or destination_encrypted is not null)
);
create index on payouts (batch_id) include (state, amount_paise);
create index on payouts (user_id);
create index on payouts (receipt_id) where receipt_id is not null;
create index payouts_sending on payouts (check_at) include (amount_paise) where state = 'Sending';

create function keep_payout_fixed() returns trigger language plpgsql as $$
begin
  if (new.batch_id, new.user_id, new.receipt_id, new.amount_paise)
      is distinct from (old.batch_id, old.user_id, old.receipt_id, old.amount_paise)
    or new.destination_encrypted <> coalesce(old.destination_encrypted, '') -- It can only be erased.
    or new.state < old.state
  then
    raise check_violation using message = 'A payout keeps its amount and destination, and its state never goes back';
  end if;
  return new;
end $$;
create trigger keep_payout_fixed before update on payouts for each row execute function keep_payout_fixed();

-- The payout that carries what an order released.
alter table orders add payout_id uuid references payouts;
create index orders_by_payout on orders (helper_id, payout_id) where status = 'Released';

create index users_deleted on users (id) where deleted_at is not null;
