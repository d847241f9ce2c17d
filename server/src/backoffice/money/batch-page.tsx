import { writeCursor } from '@oddjobs/core/fields/page';
import { formatRupees } from '@oddjobs/core/money';
import { readBatch } from '../../features/money/batches';
import { toPage } from '../../platform/database/page';
import type { Page } from '../page';
import { paths } from '../paths';
import { listDeedsOn } from '../records/audit-page';
import { Layout } from '../ui/layout';
import { Pager, Table } from '../ui/table';
import { countOf, formatMoment } from '../ui/words';
import { payeeColumns, PayoutOutcome } from './payee-columns';
import { rowActions, RowDecisions, type Row } from './row-actions';

export const batchPage: Page = {
  path: paths.batch(':id'),
  actions: rowActions,
  async show(context, { id, query, paging: { cursor, limit } }) {
    const { rows, ...batch } = await readBatch(context, id);
    const onward = rows.filter((row) => row.id > (cursor?.id ?? ''));
    const { items, nextCursor } = toPage(onward, limit);
    const download = (await listDeedsOn(context.db, id)).at(-1);
    // Marking one row brings up the next.
    const unmarked = [...onward, ...rows].filter(({ state }) => state === 'Sending');
    const chosen =
      rows.find((row) => !query.done && row.id === query.row && row.state !== 'Failed') ?? unmarked[0];

    const position = cursor ? `&cursor=${writeCursor(cursor)}` : '';
    const Outcome = (row: Row) => (
      <span>
        <PayoutOutcome {...row} />
        {row === chosen && <small>Marking now</small>}
        {row !== chosen && row.state !== 'Failed' && (
          <a href={`?row=${row.id}${position}`}>{row.state === 'Paid' ? 'Came back?' : 'Mark this row'}</a>
        )}
      </span>
    );

    return (
      <Layout
        title={`Batch of ${formatMoment(batch.createdAt)}`}
        lead={`${formatRupees(batch.amountPaise)} in ${countOf(batch.count, 'row')}, with ${batch.sendingCount || 'none'} left to mark.`}
        aside={chosen && <RowDecisions {...chosen} />}
      >
        {unmarked.length > 0 && (
          <div class="notice">
            <p>The file holds the rows that are not marked yet. Give each row to the bank only once.</p>
            {download && (
              <p>
                <strong>
                  {download.operatorName} downloaded it on {formatMoment(download.createdAt)},
                </strong>{' '}
                so the bank may have these rows already.
              </p>
            )}
            <p class="choices">
              <a href={paths.batchFile(id)}>Download CSV for the bank</a>
              <a href={`${paths.batchFile(id)}?for=spreadsheet`}>Download for a spreadsheet</a>
            </p>
          </div>
        )}
        <Table rows={items} columns={{ ...payeeColumns, Outcome }} figures={['Amount']} />
        <Pager nextCursor={nextCursor} />
      </Layout>
    );
  },
};
