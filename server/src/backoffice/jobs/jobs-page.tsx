import { formatRupees } from '@oddjobs/core/money';
import type { InferResult } from 'kysely';
import type { Database } from '../../platform/database/database';
import { pagedQuery } from '../../platform/database/page';
import type { Slots } from '../../platform/database/prepared';
import type { Page } from '../page';
import { paths } from '../paths';
import { Layout } from '../ui/layout';
import { JobLink, StatusTag, UserLink } from '../ui/parts';
import { Pager, Table } from '../ui/table';
import { formatDay } from '../ui/words';

export const selectJobs = (db: Database) =>
  db
    .selectFrom('requests')
    .select(['id', 'title', 'status', 'locality', 'budgetPaise', 'createdAt', 'customerId'])
    .select((eb) => eb.selectFrom('users').select('name').whereRef('users.id', '=', 'customerId').as('name'));

const allJobs = pagedQuery(selectJobs);

/** Those that they posted and those that they were booked for. */
export const jobsOfUser = pagedQuery((db, $: Slots<{ userId: string }>) =>
  selectJobs(db).where(
    'id',
    'in',
    db
      .selectFrom('requests')
      .select('id')
      .where('customerId', '=', $.userId)
      .unionAll(
        db
          .selectFrom('matches')
          .select('requestId as id')
          .where('helperId', '=', $.userId)
          .where('state', '=', 'Accepted'),
      ),
  ),
);

export const JobTable = ({ jobs }: { jobs: InferResult<ReturnType<typeof selectJobs>> }) => (
  <Table
    rows={jobs}
    empty="No jobs yet."
    columns={{
      Job: JobLink,
      Status: StatusTag,
      Customer: ({ customerId, name }) => <UserLink id={customerId} name={name} />,
      Area: ({ locality }) => locality,
      Budget: ({ budgetPaise }) => formatRupees(budgetPaise),
      Posted: ({ createdAt }) => formatDay(createdAt),
    }}
    figures={['Budget', 'Posted']}
  />
);

export const jobsPage: Page = {
  path: paths.jobs,
  async show({ db }, { paging }) {
    const { items, nextCursor } = await allJobs(db, {}, paging);
    return (
      <Layout
        title="Jobs"
        lead="Newest first. Search finds one by its title, its id or a transfer's reference."
      >
        <JobTable jobs={items} />
        <Pager nextCursor={nextCursor} />
      </Layout>
    );
  },
};
