import { formatRupees } from '@oddjobs/core/money';
import { categories } from '@oddjobs/core/texts/en/categories';
import { findUser } from '../../features/accounts/users';
import { owedTo } from '../../payments/ledger';
import type { Database } from '../../platform/database/database';
import { jobsOfUser, JobTable } from '../jobs/jobs-page';
import { redirectEarnings, RedirectEarningsForm } from '../money/redirect-earnings';
import type { Page } from '../page';
import { paths } from '../paths';
import { ActionForm, Field } from '../ui/form';
import { Layout } from '../ui/layout';
import { Facts, Photos, Section, Tag } from '../ui/parts';
import { Pager } from '../ui/table';
import { countOf, formatCount, formatDay, userName } from '../ui/words';
import { deleteAccount, giveBadge, reinstate, removeBadge, suspend } from './actions';
import { showHistory } from './history';
import { Standing } from './users-page';

const findHelper = (db: Database, userId: string) =>
  db
    .selectFrom('helperProfiles')
    .leftJoin('payoutAccounts', 'payoutAccounts.id', 'payoutAccountId')
    .selectAll('helperProfiles')
    .select(['masked', owedTo(db, userId).as('owedPaise')])
    .where('helperProfiles.userId', '=', userId)
    .executeTakeFirst();

type Helper = NonNullable<Awaited<ReturnType<typeof findHelper>>>;

const AsHelper = (helper: Helper) => (
  <Section title="As a helper">
    <p class="written">{helper.bio}</p>
    <Facts
      of={{
        'Taking work': helper.active ? 'Yes' : 'No',
        Does: helper.categories.map((category) => categories[category]).join(', '),
        Area: helper.homeArea && `${helper.radiusKm} km around ${helper.homeArea}`,
        Rating: helper.ratingCount
          ? `${helper.ratingAvg.toFixed(1)} from ${countOf(helper.ratingCount, 'review')}`
          : 'New',
        'Jobs completed': formatCount(helper.jobsCompleted),
        Owed: formatRupees(helper.owedPaise ?? 0),
        'Paid to': helper.masked,
      }}
    />
  </Section>
);

function Decisions({ id, isSuspended, helper }: { id: string; isSuspended: boolean; helper?: Helper }) {
  const form = { subjectId: id, told: 'They' };
  return (
    <>
      {helper?.idChecked && (
        <ActionForm {...form} action={removeBadge} effect="Customers stop seeing the badge." />
      )}
      {helper?.idChecked === false && (
        <ActionForm
          {...form}
          action={giveBadge}
          effect="Customers see a badge. Say which kind of document you saw, but never its number."
        />
      )}
      {isSuspended ? (
        <ActionForm
          {...form}
          action={reinstate}
          effect="They can sign in again. A helper stays paused until they choose to take work."
        />
      ) : (
        <ActionForm
          {...form}
          action={suspend}
          effect="Signs them out, cancels their open requests and withdraws their offers. Booked jobs stay for you to settle, and what they are owed is still paid."
        />
      )}
      <ActionForm
        {...form}
        action={deleteAccount}
        effect="Only when they ask for it. Erases their details, addresses, photos and messages for good."
      >
        <Field name="email" label="The email that they wrote from" type="email" />
      </ActionForm>
    </>
  );
}

export const userPage: Page = {
  path: paths.user(':id'),
  actions: [suspend, reinstate, giveBadge, removeBadge, deleteAccount, redirectEarnings],
  async show({ db }, { id, paging }) {
    const [user, helper, jobs] = await Promise.all([
      findUser(db, id),
      findHelper(db, id),
      jobsOfUser(db, { userId: id }, paging),
    ]);
    const redirect = Boolean(helper?.owedPaise) && (user.deletedAt ?? user.suspendedAt) && (
      <RedirectEarningsForm userId={id} />
    );
    const decisions = (
      <>
        <Decisions id={id} isSuspended={Boolean(user.suspendedAt)} helper={helper} />
        {redirect}
      </>
    );
    return (
      <Layout
        title={userName(user.name)}
        lead={
          <>
            <Standing {...user} /> {helper?.idChecked && <Tag tone="good">ID checked</Tag>} Joined on{' '}
            {formatDay(user.createdAt)}
          </>
        }
        aside={user.deletedAt ? redirect : decisions}
      >
        <div class="portrait">
          <Photos urls={[user.photoUrl]} />
        </div>
        <Facts
          of={{
            Email: user.email,
            Phone: user.phone && <a href={`tel:${user.phone}`}>{user.phone}</a>,
            Reads: new Intl.DisplayNames('en', { type: 'language' }).of(user.language),
            Birthday: user.birthday && formatDay(user.birthday),
            Id: <small>{id}</small>,
          }}
        />
        {helper && <AsHelper {...helper} />}
        <Section title="Jobs">
          <JobTable jobs={jobs.items} />
          <Pager nextCursor={jobs.nextCursor} />
        </Section>
        {await showHistory(db, id)}
      </Layout>
    );
  },
};
