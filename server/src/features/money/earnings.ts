import { refuse } from '@oddjobs/core/errors';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import { owedTo } from '../../payments/ledger';
import { pagedQuery } from '../../platform/database/page';
import { prepared, type Slots } from '../../platform/database/prepared';
import { total } from '../../platform/database/total';

const WEEKS = 8;

/** One statement, so that money on the move is counted in exactly one place. */
const selectEarnings = prepared((db, $: Slots<{ helperId: string; now: Date }>) => {
  const orders = (status: 'Held' | 'Released', column: 'amountPaise' | 'releasedPaise') =>
    db
      .selectFrom('orders')
      .select((eb) => total(eb.ref(column)).as('paise'))
      .where('helperId', '=', $.helperId)
      .where('status', '=', sql.lit(status));

  const mondays = sql<{ monday: string }>`(
    select date_trunc('week', ${$.now}::timestamptz at time zone 'Asia/Kolkata')::date - 7 * weeks_ago as monday
    from generate_series(0, ${sql.lit(WEEKS - 1)}) weeks_ago
  )`;
  const weeks = db
    .selectFrom(mondays.as('week'))
    .select([
      'monday',
      orders('Released', 'releasedPaise')
        .where('resolvedAt', '>=', sql<Date>`monday::timestamp at time zone 'Asia/Kolkata'`)
        .where('resolvedAt', '<', sql<Date>`(monday + 7)::timestamp at time zone 'Asia/Kolkata'`)
        .$asScalar()
        .as('earnedPaise'),
    ])
    .orderBy('monday');

  return db
    .selectFrom('payouts')
    .select((eb) => {
      const payouts = (state: 'Sending' | 'Paid') =>
        total(eb.ref('amountPaise'), eb('state', '=', sql.lit(state)));
      return [
        orders('Held', 'amountPaise').$asScalar().as('heldPaise'),
        sql<number>`coalesce(${owedTo(db, $.helperId)}, 0) + ${payouts('Sending')}`.as('owedPaise'),
        payouts('Paid').as('paidPaise'),
        jsonArrayFrom(weeks).as('weeks'),
      ];
    })
    .where('userId', '=', $.helperId)
    .where('kind', '=', sql.lit('earnings'));
});

export async function readEarnings({ db, clock }: Context, helperId: string) {
  const [earnings] = await selectEarnings(db, { helperId, now: clock.now() });
  return earnings ?? refuse('notFound');
}

export const listJobEarnings = pagedQuery((db, $: Slots<{ helperId: string }>) => {
  const isPaidOut = (order: 'job' | 'tip') =>
    sql`(select state = 'Paid' from payouts where id = ${sql.ref(`${order}.payoutId`)})`;
  return db
    .selectFrom('orders as job')
    .innerJoin('requests', 'requests.id', 'job.requestId')
    .leftJoin('orders as tip', (join) =>
      join
        .onRef('tip.requestId', '=', 'job.requestId')
        .on('tip.kind', '=', sql.lit('tip'))
        .on('tip.receiptId', 'is not', null),
    )
    .select(['job.requestId as id', 'job.createdAt', 'title', 'categoryId'])
    .select([
      sql<number>`case job.status when 'Held' then job.amount_paise else job.released_paise end`.as(
        'amountPaise',
      ),
      sql<number>`coalesce(tip.amount_paise, 0)`.as('tipPaise'),
      sql<'held' | 'owed' | 'paid'>`case
        when job.status = 'Held' then 'held'
        when ${isPaidOut('job')} and (tip.id is null or ${isPaidOut('tip')}) then 'paid'
        else 'owed'
      end`.as('state'),
    ])
    .where('job.helperId', '=', $.helperId)
    .where('job.kind', '=', sql.lit('booking'))
    .where(sql<boolean>`job.status in ('Held', 'Released')`);
});
