import { text } from '@oddjobs/core/fields/text';
import { lengths } from '@oddjobs/core/limits';
import { JobTable } from '../jobs/jobs-page';
import type { Page } from '../page';
import { paths } from '../paths';
import { Layout } from '../ui/layout';
import { Section } from '../ui/parts';
import { UserTable } from '../users/users-page';
import { MOST_SHOWN, search } from './search';

/** Nothing that can be found is longer than an email. */
const sought = text(lengths.email, 'invalid').catch('');

const hintFor = (found: unknown[]) =>
  found.length > MOST_SHOWN && <small>There are more. Add a word to narrow them.</small>;

export const searchPage: Page = {
  path: paths.search,
  async show({ db }, { query }) {
    const typed = sought.parse(query.q);
    const { users, jobs } = await search(db, typed);
    return (
      <Layout title={typed ? `Search for “${typed}”` : 'Search'}>
        {users.length + jobs.length === 0 && (
          <p class="empty">
            Nothing was found. Try part of a name, email or phone number, whole words from a job's title, an
            id, or a bank reference.
          </p>
        )}
        {users.length > 0 && (
          <Section title="Users" more={hintFor(users)}>
            <UserTable users={users.slice(0, MOST_SHOWN)} />
          </Section>
        )}
        {jobs.length > 0 && (
          <Section title="Jobs" more={hintFor(jobs)}>
            <JobTable jobs={jobs.slice(0, MOST_SHOWN)} />
          </Section>
        )}
      </Layout>
    );
  },
};
