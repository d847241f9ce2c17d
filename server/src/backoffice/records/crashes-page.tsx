import { queryNumber } from '@oddjobs/core/fields/common';
import * as z from 'zod';
import type { Page } from '../page';
import { paths } from '../paths';
import { Layout } from '../ui/layout';
import { Pager, Table } from '../ui/table';
import { formatCount, formatDay } from '../ui/words';

const skipped = queryNumber(z.int32().min(0)).catch(0);

export const crashesPage: Page = {
  path: paths.crashes,
  async show({ db }, { query, paging: { limit } }) {
    // By position, since the counts that order a day keep changing.
    const skip = skipped.parse(query.skip);
    const crashes = await db
      .selectFrom('crashReports')
      .selectAll()
      .orderBy('day', 'desc')
      .orderBy('count', 'desc')
      .orderBy('fingerprint')
      .offset(skip)
      .limit(limit + 1)
      .execute();
    return (
      <Layout
        title="Crashes"
        lead="From the app, counted by day with the commonest first. They name no user."
      >
        <Table
          rows={crashes.slice(0, limit)}
          empty="No crash has been reported."
          columns={{
            Error: ({ errorName, frames }) => (
              <details>
                <summary>{errorName}</summary>
                <pre>{frames.join('\n')}</pre>
              </details>
            ),
            App: ({ platform, appVersion }) => `${appVersion} on ${platform}`,
            Times: ({ count }) => formatCount(count),
            Day: ({ day }) => formatDay(day),
          }}
          figures={['App', 'Times', 'Day']}
        />
        <Pager name="skip" nextCursor={crashes.length > limit ? String(skip + limit) : null} />
      </Layout>
    );
  },
};
