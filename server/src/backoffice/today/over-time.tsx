import { formatRupees } from '@oddjobs/core/money';
import { sum } from 'es-toolkit';
import { Chart } from '../ui/chart';
import { Choices, Section } from '../ui/parts';
import { Table } from '../ui/table';
import { countOf, formatCount, formatDay } from '../ui/words';
import { periodCounts, type Period, type Unit } from './trends';

const matchRate = ({ posted, matched }: Pick<Period, 'posted' | 'matched'>) =>
  posted && Math.round((100 * matched) / posted);

const formatRate = (period: Pick<Period, 'posted' | 'matched'>) =>
  period.posted ? `${matchRate(period)}%` : '–';

const figures: Record<string, (period: Period) => string> = {
  Posted: ({ posted }) => formatCount(posted),
  Matched: formatRate,
  Booked: ({ booked }) => formatCount(booked),
  Completed: ({ completed }) => formatCount(completed),
  Received: ({ receivedPaise }) => formatRupees(receivedPaise),
  'To helpers': ({ releasedPaise }) => formatRupees(releasedPaise),
  Refunded: ({ refundedPaise }) => formatRupees(refundedPaise),
  Fees: ({ feesPaise }) => formatRupees(feesPaise),
};

const spans = Object.fromEntries(
  Object.entries(periodCounts).map(([unit, count]) => [countOf(count, unit), `?by=${unit}#charts`]),
);

export function OverTime({ periods, unit }: { periods: Period[]; unit: Unit }) {
  type Figure = Exclude<keyof Period, 'first' | 'next'>;
  const each = (figure: Figure) => periods.map((period) => period[figure]);
  const all = (figure: Figure) => sum(each(figure));
  const labels = periods.map(({ first }) => formatDay(first));

  return (
    <Section
      title="Over time"
      more={<Choices label="Span" current={countOf(periodCounts[unit], unit)} hrefs={spans} />}
    >
      <div class="columns" id="charts">
        <Chart
          title="Jobs posted"
          headline={formatCount(all('posted'))}
          labels={labels}
          series={{ Posted: each('posted'), Completed: each('completed') }}
          format={formatCount}
          leastTop={4}
        />
        <Chart
          title="Match rate"
          headline={formatRate({ posted: all('posted'), matched: all('matched') })}
          labels={labels}
          series={{ 'Requests that found a helper': periods.map(matchRate) }}
          format={(percent) => `${percent}%`}
          leastTop={100}
        />
        <Chart
          title="Money received"
          headline={formatRupees(all('receivedPaise'))}
          labels={labels}
          series={{ Received: each('receivedPaise'), Fees: each('feesPaise') }}
          format={formatRupees}
          leastTop={1000_00}
        />
      </div>
      <details>
        <summary>The figures</summary>
        <Table
          rows={periods.toReversed()}
          columns={{ From: ({ first }) => formatDay(first), ...figures }}
          figures={Object.keys(figures)}
        />
      </details>
    </Section>
  );
}
