import { refuse } from '@oddjobs/core/errors';
import type { Tx } from '../../context';
import { notify } from '../../features/notifications/notify';
import type { Database } from '../../platform/database/database';
import type { Action } from '../action';
import { listDeedsOn } from '../records/audit-page';
import { Refusal } from '../refusal';
import { takeDowns } from './take-down';

async function lockOpenReport({ db }: Tx, id: string) {
  const report = await db
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (report?.closedAt) throw new Refusal('This report is already closed');
  return report ?? refuse('notFound');
}

export async function readHandling(db: Database, reportId: string) {
  const deeds = await listDeedsOn(db, reportId);
  return { deeds, isTakenDown: deeds.some(({ action }) => action === takeDown.name) };
}

export const takeDown: Action = {
  name: 'takeDown',
  label: 'Take it down',
  isDestructive: true,
  async run(tx, { subjectId, note }) {
    const report = await lockOpenReport(tx, subjectId);
    if ((await readHandling(tx.db, subjectId)).isTakenDown) throw new Refusal('This is already taken down');
    await takeDowns[report.kind].remove(tx, report, note);

    const { kind, authorId: userId, requestId } = report;
    await notify(tx, { userId, kind: 'contentRemoved', note });
    return { summary: `Took down a ${kind === 'person' ? 'photo and bio' : kind}`, userId, requestId };
  },
};

export const closeReport: Action = {
  name: 'closeReport',
  label: 'Close the report',
  async run(tx, { subjectId, note }) {
    const { kind, reporterId, authorId } = await lockOpenReport(tx, subjectId);
    await tx.db
      .updateTable('reports')
      .set({ content: '', photoUrls: [], closedAt: tx.now })
      .where('id', '=', subjectId)
      .execute();
    await notify(tx, { userId: reporterId, kind: 'reportClosed', note });
    return { summary: `Closed a report of a ${kind}`, userId: authorId };
  },
};
