import { formatRupees } from '@oddjobs/core/money';
import { whyUnpayable } from '../../features/jobs/receive-money';
import { transferRemark } from '../../features/money/ways-to-pay';
import { findOrder, type Order } from '../../payments/orders';
import type { Database } from '../../platform/database/database';
import { selectJobs } from '../jobs/jobs-page';
import type { Page } from '../page';
import { paths } from '../paths';
import { ActionForm, Field } from '../ui/form';
import { Layout } from '../ui/layout';
import { Facts, JobLink, Section, StateTag } from '../ui/parts';
import { Table } from '../ui/table';
import { formatMoment } from '../ui/words';
import { showContact } from '../users/contact';
import { AccountFields } from './account-fields';
import { recordTransfer, rejectTransfer } from './transfer-actions';

const listClaims = (db: Database, orderId: string) =>
  db
    .selectFrom('transferClaims as claim')
    .selectAll()
    .select((eb) =>
      eb
        .exists(
          eb
            .selectFrom('transferClaims as rival')
            .whereRef('rival.reference', '=', 'claim.reference')
            .where('rival.orderId', '!=', orderId)
            .where('rival.state', '=', 'Checking'),
        )
        .as('hasRival'),
    )
    .where('orderId', '=', orderId)
    .orderBy('createdAt')
    .execute();

const Decisions = ({ order, claim }: { order: Order; claim?: { id: string; reference: string } }) => (
  <>
    <ActionForm
      action={recordTransfer}
      subjectId={order.id}
      effect="Copy these from the bank statement. Money that is late, twice or in the wrong amount goes back."
      usualReason={claim && 'Found on the bank statement'}
    >
      <Field name="reference" label="Reference" initial={claim?.reference} />
      <Field name="amount" label="Amount on the statement (₹)" type="rupees" />
      <Field
        name="amountAgain"
        label={`If that is not ${formatRupees(order.totalPaise)}, enter it again`}
        type="rupees"
        optional
      />
      <AccountFields legend="The account that paid, where a refund would go" />
    </ActionForm>
    {claim && (
      <ActionForm
        action={rejectTransfer}
        subjectId={claim.id}
        told="The customer"
        effect={`If ${claim.reference} is not on the statement. The customer can give a reference again.`}
      />
    )}
  </>
);

export const orderPage: Page = {
  path: paths.order(':id'),
  actions: [recordTransfer, rejectTransfer],
  async show({ db, clock }, { id }) {
    const [order, claims, receipts] = await Promise.all([
      findOrder(db, id),
      listClaims(db, id),
      db.selectFrom('receipts').select(['reference', 'amountPaise']).where('orderId', '=', id).execute(),
    ]);
    const isUnpayable = await whyUnpayable({ db, now: clock.now() }, order);
    const job = await selectJobs(db).where('id', '=', order.requestId).executeTakeFirstOrThrow();
    const claim = claims.findLast(({ state }) => state === 'Checking');
    return (
      <Layout
        title={`Payment for a ${order.kind}`}
        lead={
          <>
            <StateTag state={order.status} /> <JobLink {...job} />
          </>
        }
        aside={<Decisions order={order} claim={claim} />}
      >
        {claim && isUnpayable && (
          <p class="notice warn">
            <strong>{order.receiptId ? 'This is already paid.' : 'This can no longer be paid.'}</strong> What
            you record here goes back, so make sure that it has not been recorded under another reference.
          </p>
        )}
        {claim?.hasRival && (
          <p class="notice warn">
            <strong>Another order names this reference too.</strong> Check the remark and the payer's name. It
            can be recorded for only one.
          </p>
        )}
        <Facts
          of={{
            Amount: <span class="sum">{formatRupees(order.totalPaise)}</span>,
            'Remark to look for': transferRemark(id),
            'Recorded so far': receipts
              .map(({ reference, amountPaise }) => `${formatRupees(amountPaise)} as ${reference}`)
              .join(', '),
            Customer: await showContact(db, order.customerId),
          }}
        />
        <Section
          title="References given"
          more={<a href={paths.queue('transfers')}>All transfers to confirm</a>}
        >
          <Table
            rows={claims}
            empty="The customer has named no transfer."
            columns={{
              Reference: ({ reference, reason }) => (
                <span>
                  {reference} <small>{reason}</small>
                </span>
              ),
              State: StateTag,
              Given: ({ createdAt }) => formatMoment(createdAt),
            }}
            figures={['Given']}
          />
        </Section>
      </Layout>
    );
  },
};
