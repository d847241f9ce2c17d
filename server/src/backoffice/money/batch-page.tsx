import { writeCursor } from '@oddjobs/core/fields/page';
import { formatRupees } from '@oddjobs/core/money';
import { dateInIndia } from '@oddjobs/core/time';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { batchCsv } from '../../features/money/batch-csv';
import { readBatch } from '../../features/money/batches';
import { idIn, typedIn, type Page } from '../page';
import { paths } from '../paths';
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
    const shown = onward.slice(0, limit);
    const last = onward.length > limit ? shown.at(-1) : undefined;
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
            <p class="choices">
              <a href={paths.batchFile(id)}>Download CSV for the bank</a>
              <a href={`${paths.batchFile(id)}?for=spreadsheet`}>Download for a spreadsheet</a>
            </p>
          </div>
        )}
        <Table rows={shown} columns={{ ...payeeColumns, Outcome }} figures={['Amount']} />
        <Pager nextCursor={last ? writeCursor(last) : null} />
      </Layout>
    );
  },
};

export function serveBatchFile(http: FastifyInstance, context: Context) {
  http.get(paths.batchFile(':id'), async (request, reply) => {
    const { id, createdAt } = await readBatch(context, idIn(request));
    const reader = typedIn(request.query).for === 'spreadsheet' ? 'spreadsheet' : 'bank';
    const csv = await batchCsv(context, id, reader);
    const name = `payouts-${dateInIndia(createdAt)}-${id.slice(0, 8)}-${reader}.csv`;
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${name}"`)
      .send(csv);
  });
}
