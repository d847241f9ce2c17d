import { randomUUID } from 'node:crypto';
import { completeJob } from '@oddjobs/core/api/jobs';
import { listMoneyByDay, readBooks } from '@oddjobs/server/features/money/books';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { jobAt } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { operate, settleJob } from './money-scenes';

const server = await serverForFile();
const { helper, orderId } = await jobAt(server, 'Completed');

const begin = (kind = 'receipt', subjectId = randomUUID()) =>
  `insert into ledger_transactions (kind, subject_id, created_at) values ('${kind}', '${subjectId}', now());`;

const enter = (...entries) =>
  `insert into ledger_entries values ${entries.map((entry) => `((select max(id) from ledger_transactions), ${entry})`).join()};`;

const pair = ["'outside', null, -5", `'refundable', '${randomUUID()}', 5`];

test.each([
  ['an unbalanced transaction', begin() + enter("'outside', null, -5", "'fees', null, 4"), 'sum to zero'],
  ['a transaction with no entries', begin(), 'needs entries'],
  ['balanced entries added later', enter(...pair), 'no later entries'],
  ['a changed entry', 'update ledger_entries set amount_paise = amount_paise * 2', 'append-only'],
  ['a deleted entry', 'delete from ledger_entries', 'append-only'],
  ['an emptied ledger', 'truncate ledger_transactions cascade', 'append-only'],
  ['a changed transaction', 'update ledger_transactions set request_id = null', 'append-only'],
  ['a second end to a hold', begin('refund', orderId) + enter(...pair), 'a_hold_resolves_once'],
  ['a second end to a payout', begin('paid', orderId) + begin('failed', orderId), 'a_payout_resolves_once'],
  [
    'an overdraft',
    begin() + enter(`'owed', '${helper.id}', -50001`, "'outside', null, 50001"),
    'never_overdrawn',
  ],
  [
    'a debit from an empty account',
    begin() + enter(`'owed', '${randomUUID()}', -1`, "'fees', null, 1"),
    'never_overdrawn',
  ],
])('the database refuses %s', async (_, statements, refusal) => {
  await expect(operate(server, ({ db }) => sql.raw(statements).execute(db))).rejects.toThrow(refusal);
});

test("a job's fee is taken while another job's is still uncommitted", async () => {
  const [slow, other] = [await jobAt(server, 'Booked'), await jobAt(server, 'InProgress')];
  await operate(server, async (tx) => {
    await settleJob(tx, slow.requestId, 'complete');
    await other.customer.call(completeJob, other);
  });
  expect(await readBooks(server.context)).toMatchObject({
    feesPaise: 150_00,
    owedPaise: 1500_00,
    inHandPaise: 1650_00,
    balanced: true,
  });
  expect(sumBy(await listMoneyByDay(server.context, '2020-01-01'), (day) => day.feesPaise)).toBe(150_00);
});

test('the books do not balance once a balance is changed behind the ledger', async () => {
  await sql`update ledger_balances set balance_paise = 1 where owner_id = ${helper.id}`.execute(server.db);
  expect((await readBooks(server.context)).balanced).toBe(false);
});
