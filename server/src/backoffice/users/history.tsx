import type { Database } from '../../platform/database/database';
import { payeeColumns, PayoutOutcome } from '../money/payee-columns';
import { paths } from '../paths';
import { AuditTable, selectAudit } from '../records/audit-page';
import { Section } from '../ui/parts';
import { Table } from '../ui/table';
import { formatDay, reportReasons } from '../ui/words';

const LATEST = 10;

export async function showHistory(db: Database, userId: string) {
  const [reports, payouts, deeds] = await Promise.all([
    db
      .selectFrom('reports')
      .selectAll()
      .where('authorId', '=', userId)
      .orderBy('createdAt', 'desc')
      .limit(LATEST)
      .execute(),
    db
      .selectFrom('payouts')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('createdAt', 'desc')
      .limit(LATEST)
      .execute(),
    selectAudit(db)
      .where('userId', '=', userId)
      .orderBy('auditLog.createdAt', 'desc')
      .limit(LATEST)
      .execute(),
  ]);
  return (
    <>
      <Section title="Latest payouts and refunds">
        <Table
          rows={payouts}
          empty="Nothing has been sent to them."
          columns={{
            Started: ({ batchId, createdAt }) =>
              batchId ? <a href={paths.batch(batchId)}>{formatDay(createdAt)}</a> : formatDay(createdAt),
            For: payeeColumns.For,
            Outcome: PayoutOutcome,
            Amount: payeeColumns.Amount,
          }}
          figures={['Amount']}
        />
      </Section>
      <Section title="Latest reports about them">
        <Table
          rows={reports}
          empty="Nobody has reported them."
          columns={{
            Report: ({ id, reason }) => <a href={paths.report(id)}>{reportReasons[reason]}</a>,
            About: ({ kind }) => `A ${kind}`,
            State: ({ closedAt }) => (closedAt ? 'Closed' : 'Open'),
            Made: ({ createdAt }) => formatDay(createdAt),
          }}
          figures={['Made']}
        />
      </Section>
      <Section title="Latest actions by operators">
        <AuditTable entries={deeds} />
      </Section>
    </>
  );
}
