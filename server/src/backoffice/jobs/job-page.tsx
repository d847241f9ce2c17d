import { refuse } from '@oddjobs/core/errors';
import { billFor, formatRupees } from '@oddjobs/core/money';
import { categories } from '@oddjobs/core/texts/en/categories';
import type { Database } from '../../platform/database/database';
import type { Page } from '../page';
import { paths } from '../paths';
import { ActionForm, Field } from '../ui/form';
import { Layout } from '../ui/layout';
import { Facts, Photos, Section, StatusTag } from '../ui/parts';
import { formatMoment, jobTitle } from '../ui/words';
import { showContact } from '../users/contact';
import { cancel, refund, release, split } from './actions';
import { showJobChats } from './chat';
import { showJobMoney } from './job-money';
import { showTimeline } from './timeline';

const actions = [release, split, refund, cancel];

async function findJob(db: Database, id: string) {
  const job = await db
    .selectFrom('requests')
    .leftJoin('bookings', 'bookings.requestId', 'id')
    .leftJoin('disputes', (join) => join.onRef('disputes.requestId', '=', 'id').on('closedAt', 'is', null))
    .selectAll('requests')
    .select(['pricePaise', 'scheduledAt', 'stuckAt', 'openedBy as disputedBy', 'reason as complaint'])
    .where('id', '=', id)
    .executeTakeFirst();
  return job ?? refuse('notFound');
}

function Decisions({ id, status, pricePaise }: Awaited<ReturnType<typeof findJob>>) {
  const bill = billFor(pricePaise ?? 0);
  const price = formatRupees(bill.amountPaise);
  const form = { subjectId: id, told: 'Both people' };
  return (
    <>
      {release.isOffered(status) && (
        <ActionForm {...form} action={release} effect={`Completes the job. The helper gets all ${price}.`} />
      )}
      {split.isOffered(status) && (
        <ActionForm
          {...form}
          action={split}
          effect="Completes the job. The helper gets a share, the fee is charged on that share, and the customer gets back the rest."
        >
          <Field name="share" label="Helper's share (₹)" type="rupees" hint={`Of the price of ${price}.`} />
        </ActionForm>
      )}
      {refund.isOffered(status) && (
        <ActionForm
          {...form}
          action={refund}
          effect={`The customer gets back all ${formatRupees(bill.totalPaise)}, and the helper gets nothing.`}
        />
      )}
      {cancel.isOffered(status) && (
        <ActionForm
          {...form}
          action={cancel}
          told="The customer"
          effect="Its offers end and its chats close."
        />
      )}
    </>
  );
}

export const jobPage: Page = {
  path: paths.job(':id'),
  actions,
  async show({ db, clock }, { id }) {
    const job = await findJob(db, id);
    return (
      <Layout
        title={jobTitle(job.title)}
        lead={
          <>
            <StatusTag status={job.status} /> {categories[job.categoryId]} in {job.locality}
          </>
        }
        aside={actions.some((action) => action.isOffered(job.status)) && <Decisions {...job} />}
      >
        {job.disputedBy && (
          <div class="notice warn">
            <strong>The {job.disputedBy} opened a dispute.</strong>
            <p class="written">{job.complaint}</p>
          </div>
        )}
        {job.stuckAt && job.stuckAt <= clock.now() && (
          <p class="notice warn">
            <strong>This job is stuck.</strong> It is well past its time and has not started.
          </p>
        )}
        <Facts
          of={{
            Customer: await showContact(db, job.customerId),
            Helper: job.bookedHelperId && (await showContact(db, job.bookedHelperId)),
            Address: job.addressText,
            Budget: formatRupees(job.budgetPaise),
            'Agreed price': job.pricePaise && formatRupees(job.pricePaise),
            'Agreed time': job.scheduledAt && formatMoment(job.scheduledAt),
          }}
        />
        <Section title="The request" more={<small>{id}</small>}>
          <p class="written">{job.description || <em>Removed</em>}</p>
          <Photos urls={job.photoUrls} />
        </Section>
        {await showTimeline(db, id)}
        {await showJobChats(db, id)}
        {await showJobMoney(db, id)}
      </Layout>
    );
  },
};
