import { randomUUID } from 'node:crypto';
import { refuse } from '@oddjobs/core/errors';
import { dateInIndia } from '@oddjobs/core/time';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { batchCsv } from '../../features/money/batch-csv';
import { findBatch } from '../../features/money/batches';
import { idIn, typedIn } from '../page';
import { paths } from '../paths';
import { countOf, formatMoment } from '../ui/words';

/** The one read that is audited: the file holds whole bank details, and one that reaches the bank twice pays twice. */
export function serveBatchFile(http: FastifyInstance, context: Context) {
  http.get(paths.batchFile(':id'), async (request, reply) => {
    const { id, createdAt, sendingCount } = await findBatch(context.db, idIn(request));
    const reader = typedIn(request.query).for === 'spreadsheet' ? 'spreadsheet' : 'bank';
    await context.db
      .insertInto('auditLog')
      .values({
        id: randomUUID(),
        operatorId: request.operator?.id ?? refuse('signInRequired'),
        action: 'downloadBatch',
        subjectId: id,
        summary: `Downloaded ${countOf(sendingCount, 'row')} of the batch of ${formatMoment(createdAt)}`,
        reason: `For a ${reader}`,
        createdAt: context.clock.now(),
      })
      .execute();

    const csv = await batchCsv(context, id, reader);
    const name = `payouts-${dateInIndia(createdAt)}-${id.slice(0, 8)}-${reader}.csv`;
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${name}"`)
      .send(csv);
  });
}
