import { randomUUID } from 'node:crypto';
import { formatRupees } from '@oddjobs/core/money';
import { listBatches, startBatch } from '../../features/money/batches';
import { listDue, sumDue } from '../../features/money/due';
import type { Action } from '../action';
import type { Page } from '../page';
import { paths } from '../paths';
import { Refusal } from '../refusal';
import { ActionForm } from '../ui/form';
import { Layout } from '../ui/layout';
import { Section, Tag } from '../ui/parts';
import { Pager, Table } from '../ui/table';
import { useVisit } from '../ui/visit';
import { countOf, formatCount, formatMoment } from '../ui/words';
import { payeeColumns } from './payee-columns';

const start: Action = {
  name: 'startBatch',
  label: 'Start a batch',
  async run(tx, { subjectId }) {
    const batch = await startBatch(tx, subjectId);
    if (!batch) throw new Refusal('Nothing is due');
    return {
      summary: `Started a batch of ${countOf(batch.count, 'row')} for ${formatRupees(batch.amountPaise)}`,
    };
  },
};

/** No batch exists yet, so the subject is the key that it will be made with. */
const StartForm = () => (
  <ActionForm
    action={start}
    subjectId={useVisit().typed.subjectId ?? randomUUID()}
    effect="Fixes each row's amount and destination, and gives you a file for the bank. People are told as you mark their rows."
    usualReason="Routine payouts"
  />
);

export const payoutsPage: Page = {
  path: paths.payouts,
  actions: [start],
  async show(context, { paging }) {
    const [{ count, amountPaise }, due, batches] = await Promise.all([
      sumDue(context),
      listDue(context, paging.limit),
      listBatches(context, paging),
    ]);
    return (
      <Layout
        title="Payouts"
        lead={`${formatRupees(amountPaise)} is due in ${countOf(count, 'payment')}: helpers' earnings, and refunds of transfers.`}
        aside={count > 0 && <StartForm />}
      >
        <Section title="Batches">
          <Table
            rows={batches.items}
            empty="No batch has been started."
            columns={{
              Started: ({ id, createdAt }) => (
                <a href={paths.batch(id)}>Batch of {formatMoment(createdAt)}</a>
              ),
              State: ({ sendingCount }) =>
                sendingCount > 0 ? (
                  <Tag tone="warn">{sendingCount} to mark</Tag>
                ) : (
                  <Tag tone="good">All marked</Tag>
                ),
              Rows: (batch) => formatCount(batch.count),
              Failed: ({ failedCount }) => formatCount(failedCount),
              Amount: (batch) => formatRupees(batch.amountPaise),
            }}
            figures={['Rows', 'Failed', 'Amount']}
          />
          <Pager nextCursor={batches.nextCursor} />
        </Section>
        <Section
          title="Waiting for a batch"
          more={
            count > due.length && (
              <small>
                {due.length} of {formatCount(count)}. A batch lists every row.
              </small>
            )
          }
        >
          <Table rows={due} empty="Nothing is due." columns={payeeColumns} figures={['Amount']} />
        </Section>
      </Layout>
    );
  },
};
