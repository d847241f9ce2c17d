import type { InferResult } from 'kysely';
import type { Database } from '../../platform/database/database';
import { pagedQuery } from '../../platform/database/page';
import type { Page } from '../page';
import { paths } from '../paths';
import { Layout } from '../ui/layout';
import { JobLink, UserLink } from '../ui/parts';
import { Pager, Table } from '../ui/table';
import { formatMoment } from '../ui/words';

export const selectAudit = (db: Database) =>
  db
    .selectFrom('auditLog')
    .innerJoin('operators', 'operators.id', 'operatorId')
    .leftJoin('requests', 'requests.id', 'requestId')
    .leftJoin('users', 'users.id', 'userId')
    .selectAll('auditLog')
    .select(['operators.name as operatorName', 'title', 'users.name']);

export const listDeedsOn = (db: Database, subjectId: string) =>
  selectAudit(db).where('subjectId', '=', subjectId).orderBy('auditLog.createdAt').execute();

const wholeLog = pagedQuery(selectAudit);

export const AuditTable = ({ entries }: { entries: InferResult<ReturnType<typeof selectAudit>> }) => (
  <Table
    rows={entries}
    empty="No operator has acted yet."
    columns={{
      Action: ({ summary, reason }) => (
        <span>
          {summary} <small class="written">{reason}</small>
        </span>
      ),
      About: ({ requestId, title, userId, name }) =>
        (requestId ?? userId) && (
          <span class="lines">
            {requestId && <JobLink id={requestId} title={title} />}{' '}
            {userId && <UserLink id={userId} name={name} />}
          </span>
        ),
      By: ({ operatorName, createdAt }) => (
        <span>
          {operatorName} <small>{formatMoment(createdAt)}</small>
        </span>
      ),
    }}
    figures={['By']}
  />
);

export const auditPage: Page = {
  path: paths.audit,
  async show({ db }, { paging }) {
    const { items, nextCursor } = await wholeLog(db, {}, paging);
    return (
      <Layout
        title="Audit log"
        lead="All that operators have done, and why. Nobody can change or erase an entry."
      >
        <AuditTable entries={items} />
        <Pager nextCursor={nextCursor} />
      </Layout>
    );
  },
};
