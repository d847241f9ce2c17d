import { formatRupees } from '@oddjobs/core/money';
import type { Database } from '../../platform/database/database';
import type { LedgerAccount, LedgerKind } from '../../platform/database/tables';
import { paths } from '../paths';
import { Section, StateTag } from '../ui/parts';
import { Table } from '../ui/table';
import { formatMoment } from '../ui/words';

const events: Record<LedgerKind, string> = {
  receipt: 'Money arrived',
  return: 'Could not be used',
  hold: 'Hold',
  release: 'Release',
  refund: 'Refund',
  payout: 'Sending began',
  paid: 'Sent',
  failed: 'Sending failed',
  bounced: 'Returned by the bank',
};

const accounts: Record<LedgerAccount, string> = {
  outside: 'Outside',
  received: 'Received',
  held: 'Held',
  owed: 'Owed to the helper',
  refundable: 'Due back to the customer',
  sending: 'Being sent',
  fees: 'Fees',
};

const listEntries = (db: Database, requestId: string) =>
  db
    .selectFrom('ledgerTransactions')
    .innerJoin('ledgerEntries', 'transactionId', 'ledgerTransactions.id')
    .leftJoin('receipts', 'receipts.id', 'subjectId')
    .select(['kind', 'createdAt', 'account', 'ledgerEntries.amountPaise', 'source', 'reference'])
    .where('requestId', '=', requestId)
    .orderBy('transactionId')
    .orderBy('ledgerEntries.amountPaise')
    .execute();

export async function showJobMoney(db: Database, requestId: string) {
  const [entries, orders] = await Promise.all([
    listEntries(db, requestId),
    db.selectFrom('orders').selectAll().where('requestId', '=', requestId).orderBy('createdAt').execute(),
  ]);
  // Each transaction has one negative entry, which comes first and so carries its heading.
  return (
    <>
      <Section title="Ledger entries">
        <Table
          rows={entries}
          empty="No money has arrived for this job."
          columns={{
            When: ({ amountPaise, createdAt }) => amountPaise < 0 && formatMoment(createdAt),
            Event: ({ amountPaise, kind, source, reference }) =>
              amountPaise < 0 && (
                <span>
                  {events[kind]} {reference && <small>{[source, reference].join(' ')}</small>}
                </span>
              ),
            Account: ({ account }) => accounts[account],
            Amount: ({ amountPaise }) => formatRupees(amountPaise),
          }}
          figures={['Amount']}
        />
      </Section>
      <Section title="Payments">
        <Table
          rows={orders}
          empty="The customer has accepted no offer."
          columns={{
            For: ({ id, kind }) => <a href={paths.order(id)}>Payment for a {kind}</a>,
            State: ({ status }) => <StateTag state={status} />,
            Begun: ({ createdAt }) => formatMoment(createdAt),
            Amount: ({ totalPaise }) => formatRupees(totalPaise),
          }}
          figures={['Amount']}
        />
      </Section>
    </>
  );
}
