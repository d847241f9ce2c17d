import { formatRupees } from '@oddjobs/core/money';
import * as z from 'zod';
import type { Context } from '../../context';
import { readBooks } from '../../features/money/books';
import { sumDue } from '../../features/money/due';
import type { Page } from '../page';
import { paths } from '../paths';
import { Layout } from '../ui/layout';
import { Facts, Section, Tag } from '../ui/parts';
import { formatCount, formatMoment } from '../ui/words';
import { OverTime } from './over-time';
import { QueueTable } from './queue-pages';
import { queues } from './queues';
import { listPeriods } from './trends';

const FIRST_FEW = 5;

const chosenUnit = z.enum(['day', 'week', 'month']).catch('day');

/** One after another, so that this page leaves most of the pool's connections to the app. */
async function glanceAtQueues(context: Context) {
  const glances = [];
  for (const { count, list, ...queue } of queues) {
    const firstFew = await list(context, { limit: FIRST_FEW });
    glances.push({
      ...queue,
      ...firstFew,
      count: firstFew.nextCursor ? await count(context) : firstFew.items.length,
    });
  }
  return glances;
}

const Tile = ({ path, title, count }: { path: string; title: string; count: number }) => (
  <a href={path} class={count > 0 ? 'waiting' : undefined}>
    {title} <strong>{formatCount(count)}</strong>
  </a>
);

const Books = ({ balanced, ...books }: Awaited<ReturnType<typeof readBooks>>) => (
  <Section
    title="The books"
    more={balanced ? <Tag tone="good">The books balance</Tag> : <Tag tone="danger">Out of balance</Tag>}
  >
    <div class="sums">
      <Facts
        of={{
          'In hand': formatRupees(books.inHandPaise),
          'Held for jobs': formatRupees(books.heldPaise),
          'Owed to helpers': formatRupees(books.owedPaise),
          'Due back to customers': formatRupees(books.refundablePaise),
          'Being sent': formatRupees(books.sendingPaise),
          'Fees earned': formatRupees(books.feesPaise),
        }}
      />
    </div>
  </Section>
);

export const todayPage: Page = {
  path: paths.today,
  async show(context, { query }) {
    const unit = chosenUnit.parse(query.by);
    const [due, books, periods, glances] = await Promise.all([
      sumDue(context),
      readBooks(context),
      listPeriods(context, unit),
      glanceAtQueues(context),
    ]);

    return (
      <Layout title="Today" lead={`As of ${formatMoment(context.clock.now())}. All times are India's.`}>
        {!books.balanced && (
          <p class="notice danger" role="alert">
            <strong>The books do not balance.</strong> Start no batch until an engineer has found out why.
          </p>
        )}
        <nav class="tiles" aria-label="What needs a person">
          {glances.filter(({ count, isRare }) => count > 0 || !isRare).map(Tile)}
          <Tile path={paths.payouts} title="Payouts due" count={due.count} />
        </nav>
        {glances.map(
          ({ path, title, timeHeading, count, items, nextCursor }) =>
            items.length > 0 && (
              <Section title={title} more={nextCursor && <a href={path}>See all {formatCount(count)}</a>}>
                <QueueTable items={items} timeHeading={timeHeading} />
              </Section>
            ),
        )}
        <OverTime periods={periods} unit={unit} />
        <Books {...books} />
      </Layout>
    );
  },
};
