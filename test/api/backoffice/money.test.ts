import { getEarnings } from '@oddjobs/core/api/money';
import { deleteAccount } from '@oddjobs/core/api/personal-data';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { accept, offer } from '../../../dev/server/people/errands';
import { balancesOf } from '../../support/books';
import { DAY, HOUR, notices, statusOf, tasksDone } from '../../support/checks';
import { browse, newOperator } from '../../support/operator';
import { jobAt, PASSWORD } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { claim, freshReference, orderedJob } from '../money/money-scenes';
import { auditOf, jobPath, userPath } from './support';

const server = await serverForFile();
const operator = await newOperator(server);

const statement = { amount: '₹ 550.00', holderName: 'Asha Rao', upiId: 'asha@okbank' };

const orderPath = ({ orderId }) => `/backoffice/orders/${orderId}`;
const record = (job, fields) => operator.act(orderPath(job), 'recordTransfer', { ...statement, ...fields });
const startBatch = async () => (await operator.act('/backoffice/payouts', 'startBatch')).link('Batch of');
const fileOf = async (batch) => parse((await operator.open(`${batch}/csv`)).html, { columns: true });

test('a reference is rejected, and the next is recorded and books the job', async () => {
  const job = await orderedJob(server);
  const { reference } = await claim(job);
  expect((await operator.open('/backoffice')).link(reference)).toBe(orderPath(job));
  await operator.act(orderPath(job), 'rejectTransfer', { reason: 'Not on the statement' });
  expect(await notices(job.customer, 'transferRejected')).toMatchObject([{ note: 'Not on the statement' }]);

  const rival = await orderedJob(server);
  await claim(rival, (await claim(job)).reference);
  expect((await operator.open(orderPath(job))).text).toContain('Another order names this reference too');
  await expect(record(job, { upiId: '' })).rejects.toThrow('Enter a UPI ID');
  await expect(record(job, { accountNumber: '123456789' })).rejects.toThrow('not both');
  await expect(record(job, { amount: '9'.repeat(12) })).rejects.toThrow('at most ₹1,00,00,000');
  expect((await record(job)).outcome).toContain('the job is booked');
  expect([await statusOf(job), await statusOf(rival)]).toEqual(['Booked', 'Open']);
  expect((await operator.open('/backoffice/transfers')).text).toContain('Nothing is waiting');
});

test('a wrong amount that nobody claimed is typed twice, goes back, fails, and goes to another account', async () => {
  const job = await orderedJob(server);
  const line = { reference: freshReference(), amount: '5,500' };
  await expect(record(job, line)).rejects.toThrow('₹5,500 is not the amount due');
  await record(job, { ...line, amountAgain: '5500' });
  await expect(record(job, { ...line, amount: '550' })).rejects.toThrow('already given');
  expect(await balancesOf(server, job.requestId)).toEqual({ outside: -5500_00, refundable: 5500_00 });

  await operator.act(await startBatch(), 'markFailed', { reason: 'No such UPI ID' });
  const refund = (await operator.open('/backoffice/refunds')).link('Asha Rao');
  await operator.act(refund, 'redirectRefund', {
    holderName: 'A Rao',
    accountNumber: '0012 3456 789',
    ifsc: 'hdfc0001234',
  });
  expect((await operator.open('/backoffice/refunds')).text).toContain('Nothing is waiting');

  const batch = await startBatch();
  expect(await fileOf(batch)).toMatchObject([{ 'Account number': '00123456789', 'Amount (INR)': '5500.00' }]);
  await operator.act(batch, 'markPaid', { reference: freshReference() });
  expect(await balancesOf(server, job.requestId)).toEqual({});
});

test('a batch starts once, each row is marked once, and one that comes back is due again', async () => {
  const helpers = [(await jobAt(server, 'Completed')).helper, (await jobAt(server, 'Completed')).helper];
  const owed = () => Promise.all(helpers.map(async (helper) => (await helper.call(getEarnings)).owedPaise));
  const late = await operator.fill('/backoffice/payouts', 'startBatch');
  const batch = await startBatch();
  expect((await operator.open('/backoffice/payouts', { form: late })).outcome).toContain('Nothing is due');
  expect((await operator.open('/backoffice')).link('₹1,000 in 2 rows')).toBe(batch);
  expect(await fileOf(batch)).toHaveLength(2);
  expect(await auditOf(server, batch.slice(-36))).toMatchObject([{ action: 'downloadBatch' }]);
  expect((await operator.open(batch)).text).toContain('Meera Nair downloaded it');
  expect((await browse(server.url).open(`${batch}/csv`)).path).toContain('/sign-in');
  expect((await operator.open(batch)).html).not.toContain(helpers[0].phone.slice(-10));

  const failure = await operator.fill(batch, 'markFailed');
  await expect(operator.act(batch, 'markPaid', { reference: '12' })).rejects.toThrow(
    '6 to 35 letters and digits',
  );
  const reference = freshReference();
  const page = await operator.act(batch, 'markPaid', { reference });
  expect((await operator.open(batch, { form: failure })).status).toBe(409);
  expect(await fileOf(batch)).toHaveLength(1);
  expect(helpers.map(userPath)).toContain(
    (await operator.open(`/backoffice/search?q=${reference}`)).link('Ravi'),
  );

  expect((await operator.act(batch, 'markPaid', { reference: freshReference() })).intents).toEqual([]);
  expect(await owed()).toEqual([0, 0]);
  expect((await operator.open('/backoffice')).text).not.toContain('Batches to mark');
  await operator.act(batch + page.link('Came back?'), 'markBounced');
  expect((await owed()).sort()).toEqual([0, 500_00]);
  expect((await operator.open('/backoffice')).text).toContain('The books balance');
});

test('a refund that the provider never answers for comes to the operator after ten days', async () => {
  server.gateway.sendRefund = async () => ({ state: 'Sending' });
  const job = await jobAt(server, 'Booked');
  await operator.act(jobPath(job), 'refund');
  await server.sweep();
  expect((await operator.open('/backoffice')).text).not.toContain('Overdue refunds');

  await server.passTime(10 * DAY);
  const later = await newOperator(server);
  expect((await later.open('/backoffice')).text).toContain('Overdue refunds 1');
  const refund = (await later.open('/backoffice/overdue-refunds')).link('Asha Rao');
  await later.act(refund, 'markPaid', { reference: 'rfnd_FP8QHiV938haTz' });
  expect(await balancesOf(server, job.requestId)).toEqual({});
});

test('transfers queue by when their offers end, and one that is too late can pay a renewed offer', async () => {
  const urgent = await orderedJob(server);
  await server.passTime(47 * HOUR);
  const fresh = await orderedJob(server);
  await claim(fresh);
  const { reference } = await claim(urgent);
  const later = await newOperator(server);
  const { document } = await later.open('/backoffice/transfers');
  const links = document.querySelectorAll('td a').map((link) => link.getAttribute('href'));
  expect(links).toEqual([urgent, fresh].map(orderPath));

  await server.passTime(HOUR);
  expect((await later.open(orderPath(urgent))).text).toContain('This can no longer be paid');
  const { id: offerId } = await offer(urgent.helper, urgent.matchId, { amountPaise: 500_00 });
  const { id: orderId } = await accept(urgent.customer, offerId);
  await claim({ ...urgent, orderId }, reference);
  expect((await later.act(orderPath({ orderId }), 'recordTransfer', statement)).text).toContain(
    `₹550 as ${reference}`,
  );
  expect(await statusOf(urgent)).toBe('Booked');
  expect(await notices(urgent.customer, 'transferRejected')).toEqual([]);
  expect((await later.open('/backoffice/transfers')).link(reference)).toBeUndefined();
});

test('money that comes back after its account was erased waits for another account', async () => {
  const job = await orderedJob(server);
  let clerk = await newOperator(server);
  const nextBatch = async () => (await clerk.act('/backoffice/payouts', 'startBatch')).link('Batch of');
  await nextBatch();
  await clerk.act(orderPath(job), 'recordTransfer', { ...statement, reference: freshReference() });
  await clerk.act(jobPath(job), 'split', { share: '200' });
  expect((await clerk.open(userPath(job.helper))).intents).not.toContain('redirectEarnings');
  await job.helper.call(deleteAccount, { body: { password: PASSWORD } });
  const batch = await nextBatch();
  for (let rows = 0; rows < 2; rows++) await clerk.act(batch, 'markPaid', { reference: freshReference() });

  await server.passTime(4 * DAY);
  clerk = await newOperator(server);
  for (let rows = 0; rows < 2; rows++)
    await clerk.act(batch + (await clerk.open(batch)).link('Came back?'), 'markBounced');
  const refund = (await clerk.open('/backoffice/refunds')).link('Asha Rao');
  const helper = (await clerk.open('/backoffice/unpaid-helpers')).link('Deleted account');
  expect((await clerk.open(refund)).intents).toEqual(['redirectRefund']);

  const account = { holderName: 'R Kumar', upiId: 'ravi@okbank' };
  const { helper: living } = await jobAt(server, 'Completed');
  await expect(clerk.act(helper, 'redirectEarnings', { ...account, subjectId: living.id })).rejects.toThrow(
    '409',
  );
  await clerk.act(helper, 'redirectEarnings', account);
  expect((await clerk.open(`${await nextBatch()}/csv`)).html).toContain('"ravi@okbank","200.00"');
});

test('a suspended helper is mailed when their earnings are sent to another account', async () => {
  const [{ helper }, clerk] = [await jobAt(server, 'Completed'), await newOperator(server)];
  await clerk.act(userPath(helper), 'suspend');
  await clerk.act(userPath(helper), 'redirectEarnings', { ...statement, reason: 'You rang us' });
  await tasksDone(server);
  expect(server.mailer.sent).toContainEqual(
    expect.objectContaining({ to: helper.email, text: expect.stringContaining('You rang us') }),
  );
});
