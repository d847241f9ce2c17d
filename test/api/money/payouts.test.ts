import { randomUUID } from 'node:crypto';
import { saveHelperPayout } from '@oddjobs/core/api/helpers';
import { cancelJob } from '@oddjobs/core/api/jobs';
import { getEarnings, getReceipt, listJobEarnings } from '@oddjobs/core/api/money';
import { deleteAccount } from '@oddjobs/core/api/personal-data';
import { batchCsv } from '@oddjobs/server/features/money/batch-csv';
import {
  listBatches,
  markBounced,
  markFailed,
  markPaid,
  readBatch,
  startBatch,
} from '@oddjobs/server/features/money/batches';
import { listDue, sumDue } from '@oddjobs/server/features/money/due';
import { retryRefund } from '@oddjobs/server/features/money/stuck-refunds';
import { parse } from 'csv-parse/sync';
import { beforeEach, expect, test } from 'vitest';
import { DAY, notices } from '../../support/checks';
import { jobAt, PASSWORD } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import {
  batchRowOf,
  operate,
  orderedJob,
  payByTransfer,
  payer,
  settleJob,
  stuckRefundOf,
} from './money-scenes';

const server = await serverForFile();
const { context, db } = server;

// Each test starts with nothing due.
beforeEach(async () => void (await operate(server, startBatch, randomUUID())));

const csvOf = async ({ batchId }, reader = 'bank') =>
  parse(await batchCsv(context, batchId, reader), { columns: true, bom: true });

const changeAccount = (helper, details) =>
  helper.call(saveHelperPayout, { body: { key: randomUUID(), details, password: PASSWORD } });

test('batches started at once take what is due once', async () => {
  const { helper } = await jobAt(server, 'Completed');
  expect(await sumDue(context)).toEqual({ count: 1, amountPaise: 500_00 });
  expect(await listDue(context)).toMatchObject([
    { userId: helper.id, kind: 'earnings', destination: expect.stringContaining('••••@example') },
  ]);

  const keys = [randomUUID(), randomUUID()];
  const [first, second, ...repeats] = await Promise.all(
    [...keys, ...keys].map((key) => operate(server, startBatch, key)),
  );
  expect(repeats).toEqual([first, second]);
  expect((await listBatches(context, { limit: 5 })).items).toEqual([first ?? second]);
  expect(first ?? second).toMatchObject({ count: 1, sendingCount: 1, amountPaise: 500_00 });
  expect(await sumDue(context)).toEqual({ count: 0, amountPaise: 0 });
});

test('a row keeps its destination, is due again if it fails or bounces, and is paid once', async () => {
  const { helper } = await jobAt(server, 'Completed');
  const row = await batchRowOf(server, helper);
  await changeAccount(helper, payer);
  expect(await csvOf(row)).toMatchObject([
    { 'UPI ID': `${helper.phone.slice(-10)}@example`, 'Amount (INR)': '500.00' },
  ]);
  for (const change of [{ amountPaise: 1 }, { destinationEncrypted: Buffer.from('elsewhere') }]) {
    await expect(db.updateTable('payouts').set(change).where('id', '=', row.id).execute()).rejects.toThrow(
      'keeps its amount',
    );
  }

  await expect(operate(server, markBounced, row.id, 'Returned')).rejects.toThrow('wrongState');
  await operate(server, markFailed, row.id, 'No such UPI id');
  await expect(operate(server, markPaid, row.id, 'N1')).rejects.toThrow('wrongState');
  expect(await notices(helper, 'payoutFailed')).toMatchObject([
    { amountPaise: 500_00, note: 'No such UPI id' },
  ]);

  const retry = await batchRowOf(server, helper);
  expect(retry).toMatchObject({ amountPaise: 500_00, destination: 'HDFC ••••2345' });
  await Promise.allSettled(['N2', 'N3'].map((reference) => operate(server, markPaid, retry.id, reference)));
  await expect(operate(server, markFailed, retry.id, 'Second thoughts')).rejects.toThrow('wrongState');
  expect(await notices(helper, 'payoutSent')).toMatchObject([{ amountPaise: 500_00 }]);
  expect(await helper.call(getEarnings)).toMatchObject({ owedPaise: 0, paidPaise: 500_00 });
  expect(await csvOf(retry)).toEqual([]);
  expect(await batchRowOf(server, helper)).toBeUndefined();

  await operate(server, markBounced, retry.id, 'The account is closed');
  await expect(operate(server, markBounced, retry.id, 'Again')).rejects.toThrow('wrongState');
  expect(await helper.call(getEarnings)).toMatchObject({ owedPaise: 500_00, paidPaise: 0 });
});

test('in the CSV a name stays text and an account number keeps every digit', async () => {
  const { helper } = await jobAt(server, 'Completed');
  await changeAccount(helper, { ...payer, holderName: '=रवि, "R"' });
  const row = await batchRowOf(server, helper);
  const name = { 'Beneficiary name': `'=रवि, "R"` };
  expect(await csvOf(row)).toMatchObject([
    { ...name, 'Account number': '000123456789012345', IFSC: 'HDFC0001234' },
  ]);
  expect(await csvOf(row, 'spreadsheet')).toMatchObject([
    { ...name, 'Account number': "'000123456789012345" },
  ]);
});

test("a transfer's refund goes to the account that paid, which the operator can correct", async () => {
  const job = await orderedJob(server);
  await payByTransfer(server, job);
  await server.passTime(4 * DAY);
  await operate(server, settleJob, job.requestId, 'complete', 200_00);
  const row = await batchRowOf(server, job.customer);
  expect(row).toMatchObject({ kind: 'refund', amountPaise: 330_00, destination: 'HDFC ••••2345' });
  await expect(operate(server, retryRefund, row.receiptId, payer)).rejects.toThrow('wrongState');

  await operate(server, markFailed, row.id, 'No such account');
  expect(await stuckRefundOf(server, job)).toMatchObject({ refundFailure: 'No such account' });
  expect(await batchRowOf(server, job.customer)).toBeUndefined();
  await operate(server, retryRefund, row.receiptId, { ...payer, accountNumber: '000123456789' });
  const retry = await batchRowOf(server, job.customer);
  expect(retry.destination).toBe('HDFC ••••6789');
  const refundOf = async () => (await job.customer.call(getReceipt, job)).received[0];
  expect(await refundOf()).toMatchObject({ refundDuePaise: 330_00, refundSentPaise: 0 });

  await operate(server, markPaid, retry.id, 'N4');
  expect(await refundOf()).toMatchObject({ refundDuePaise: 0, refundSentPaise: 330_00 });
  expect(await notices(job.customer, 'refundSent')).toMatchObject([
    { requestId: job.requestId, amountPaise: 330_00 },
  ]);
});

test('a UPI id is sent whole jobs up to ₹1,00,000 in a batch, and a bank account everything', async () => {
  const { helper, customer, spot } = await jobAt(server, 'Completed', { offer: { amountPaise: 60_000_00 } });
  const earn = (amountPaise) =>
    jobAt(server, 'Completed', { helper, customer, spot, offer: { amountPaise } });
  for (const amountPaise of [40_000_00, 100_00, 1_00_000_00, 1_00_000_00]) await earn(amountPaise);

  const first = await batchRowOf(server, helper);
  expect(first.amountPaise).toBe(1_00_000_00);
  await operate(server, markPaid, first.id, 'N6');
  const { items } = await helper.call(listJobEarnings, { query: {} });
  expect(items.map(({ state }) => state)).toEqual(['owed', 'owed', 'owed', 'paid', 'paid']);

  expect((await batchRowOf(server, helper)).amountPaise).toBe(100_00);
  await changeAccount(helper, payer);
  expect((await batchRowOf(server, helper)).amountPaise).toBe(2_00_000_00);
});

test('a refund of over ₹1,00,000 reaches a UPI id in two batches', async () => {
  const job = await orderedJob(server, { offer: { amountPaise: 1_00_000_00 } });
  await payByTransfer(server, job, 1_10_000_00);
  await job.customer.call(cancelJob, job);
  const { id, receiptId } = await batchRowOf(server, job.customer);
  await operate(server, markFailed, id, 'The account is closed');
  await operate(server, retryRefund, receiptId, { method: 'upi', holderName: 'Asha', upiId: 'asha@example' });
  for (const amountPaise of [1_00_000_00, 10_000_00])
    expect(await batchRowOf(server, job.customer)).toMatchObject({ amountPaise });
});

test('deleted users are still paid, and only then are their bank details erased', async () => {
  const { helper } = await jobAt(server, 'Completed');
  const job = await orderedJob(server);
  await payByTransfer(server, job);
  await job.customer.call(cancelJob, job);
  for (const person of [helper, job.customer])
    await person.call(deleteAccount, { body: { password: PASSWORD } });

  const keptAfter = async (ms) => {
    await server.passTime(ms);
    const accounts = db.selectFrom('payoutAccounts').select('id').where('userId', '=', helper.id);
    const payers = db
      .selectFrom('receipts')
      .select('id')
      .where('orderId', '=', job.orderId)
      .where('payerEncrypted', 'is not', null);
    return (await accounts.unionAll(payers).execute()).length;
  };
  expect(await keptAfter(4 * DAY)).toBe(2);
  const batch = await operate(server, startBatch, randomUUID());
  expect(batch).toMatchObject({ count: 2, amountPaise: 1050_00 });
  expect(await keptAfter(4 * DAY)).toBe(2);

  for (const row of await csvOf({ batchId: batch.id }))
    await operate(server, markPaid, row['Payout ID'], 'N5');
  expect(await keptAfter(2 * DAY)).toBe(2);
  expect(await keptAfter(2 * DAY)).toBe(0);
  expect((await readBatch(context, batch.id)).rows).toMatchObject([
    { destination: null },
    { destination: null },
  ]);
  expect(
    await db
      .selectFrom('notifications')
      .select('kind')
      .where('userId', 'in', [helper.id, job.customer.id])
      .execute(),
  ).toEqual([]);
});
