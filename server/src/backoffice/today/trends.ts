import { dateInIndia } from '@oddjobs/core/time';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { listMoneyByDay } from '../../features/money/books';
import { total } from '../../platform/database/total';

/** How many periods of each length the charts show. The last is the one under way. */
export const periodCounts = { day: 30, week: 12, month: 12 };

export type Unit = keyof typeof periodCounts;

export type Period = Awaited<ReturnType<typeof listPeriods>>[number];

function listJobFigures({ db, clock }: Context, unit: Unit) {
  const step = sql`${`1 ${unit}`}::interval`;
  const periods = sql<{ first: string; next: string }>`(
    select (latest - back * ${step})::date as first, (latest - (back - 1) * ${step})::date as next
    from date_trunc(${unit}, ${dateInIndia(clock.now())}::timestamp) latest,
      generate_series(0, ${periodCounts[unit] - 1}) back
  )`;
  return db
    .selectFrom(periods.as('periods'))
    .leftJoin('tallies', (join) =>
      join.on('first', '=', sql<string>`date_trunc(${unit}, day::timestamp)::date`),
    )
    .select((eb) => {
      const count = (measure: string) => total(eb.ref('amount'), eb('measure', '=', measure));
      return [
        'first',
        'next',
        count('Open').as('posted'),
        count('matched').as('matched'),
        count('Booked').as('booked'),
        count('Completed').as('completed'),
      ];
    })
    .groupBy(['first', 'next'])
    .orderBy('first')
    .execute();
}

export async function listPeriods(context: Context, unit: Unit) {
  const periods = await listJobFigures(context, unit);
  const days = periods[0] ? await listMoneyByDay(context, periods[0].first) : [];
  return periods.map((period) => {
    const within = days.filter(({ day }) => day >= period.first && day < period.next);
    return {
      ...period,
      receivedPaise: sumBy(within, (day) => day.receivedPaise),
      releasedPaise: sumBy(within, (day) => day.releasedPaise),
      refundedPaise: sumBy(within, (day) => day.refundedPaise),
      feesPaise: sumBy(within, (day) => day.feesPaise),
    };
  });
}

/** Replaces the rows of each day's measure by their sum. Rows that another server is folding are left to it. */
export const foldTallies = ({ db }: Context) =>
  sql`
    with folded as (
      delete from tallies where ctid = any(array(
        select ctid from tallies
        where (day, measure) in (select day, measure from tallies group by 1, 2 having count(*) > 1)
        for update skip locked
      ))
      returning *
    )
    insert into tallies select day, measure, sum(amount) from folded group by 1, 2
  `.execute(db);
