import { randomUUID } from 'node:crypto';
import { cancelJob, getJob } from '@oddjobs/core/api/jobs';
import { getEarnings, getOpenTransfer, getReceipt, getWaysToPay } from '@oddjobs/core/api/money';
import { confirmOrder, getOrder } from '@oddjobs/core/api/payments';
import { rejectClaim } from '@oddjobs/server/features/money/transfers';
import { ledgerGateway } from '@oddjobs/server/payments/ledger-gateway';
import { expect, onTestFinished, test } from 'vitest';
import { balancesOf } from '../../support/books';
import { notices } from '../../support/checks';
import { serverForFile } from '../../support/server-for-file';
import {
  aboutOrder,
  claim,
  freshReference,
  operate,
  orderedJob,
  orderTip,
  payByTransfer,
  record,
  settleJob,
} from './money-scenes';

const transferAccount = {
  payeeName: 'Odd & Jobs',
  upiId: 'jobs@example',
  accountNumber: '001122334455',
  ifsc: 'DEMO0000001',
};
const server = await serverForFile({ gateway: { ...ledgerGateway, transferAccount } });

const referenceUsed = { fields: { reference: 'transferReferenceUsed' } };

test('a reference books nothing until the operator records it, and a tip comes the same way', async () => {
  const job = await orderedJob(server);
  const ways = await aboutOrder(job, getWaysToPay);
  const { id, reference } = await claim(job, ' 3123 4567 8901 ');
  const remark = `OddJobs${job.orderId.slice(0, 8).toUpperCase()}`;
  expect(ways).toEqual({
    online: false,
    claim: null,
    transfer: {
      payeeName: 'Odd & Jobs',
      bank: { accountNumber: '001122334455', ifsc: 'DEMO0000001' },
      upi: {
        id: 'jobs@example',
        link: `upi://pay?pa=jobs@example&pn=Odd%20%26%20Jobs&am=550.00&cu=INR&tn=${remark}&tr=${remark}`,
      },
    },
  });
  expect(await aboutOrder(job, confirmOrder)).toMatchObject({ status: 'Pending', checkoutUrl: null });
  expect(await balancesOf(server, job.requestId)).toEqual({});

  expect(await record(server, job, reference)).toMatchObject({ outcome: 'used' });
  await expect(record(server, job, reference)).rejects.toMatchObject(referenceUsed);
  await expect(operate(server, rejectClaim, id, 'Too late')).rejects.toThrow('wrongState');
  expect((await job.customer.call(getJob, job)).status).toBe('Booked');
  expect((await aboutOrder(job, getWaysToPay)).claim.state).toBe('Recorded');

  await operate(server, settleJob, job.requestId, 'complete');
  await payByTransfer(server, await orderTip(job, 75_00), 75_00);
  expect((await job.helper.call(getEarnings)).owedPaise).toBe(575_00);
  expect(await job.customer.call(getReceipt, job)).toMatchObject({
    helperName: 'Ravi Kumar',
    payment: { status: 'Released', feePaise: 50_00, tipAmountPaise: 75_00 },
    received: [
      { kind: 'booking', reference: '312345678901', amountPaise: 550_00, refundDuePaise: 0 },
      { kind: 'tip', amountPaise: 75_00, refundDuePaise: 0 },
    ],
  });
});

test('UPI is offered up to ₹1,00,000 in all', async () => {
  const upiFor = async (amountPaise) =>
    (await aboutOrder(await orderedJob(server, { offer: { amountPaise } }), getWaysToPay)).transfer.upi;
  expect((await upiFor(90_909_09)).link).toContain('am=100000.00');
  expect(await upiFor(90_909_10)).toBeNull();
});

test('a repeated claim is one claim, and a rejected one can be made again', async () => {
  const [job, reference, key] = [await orderedJob(server), freshReference(), randomUUID()];
  const [{ id }, repeat] = await Promise.all([claim(job, reference, key), claim(job, reference, key)]);
  expect((await claim(job, reference)).id).toBe(id);
  expect(repeat.id).toBe(id);
  await expect(claim(job, freshReference(), key)).rejects.toThrow('keyReused');

  await operate(server, rejectClaim, id, 'Not on the statement');
  expect((await aboutOrder(job, getWaysToPay)).claim).toMatchObject({
    state: 'Rejected',
    reason: 'Not on the statement',
  });
  expect(await notices(job.customer, 'transferRejected')).toMatchObject([{ note: 'Not on the statement' }]);
  expect((await claim(job, reference)).state).toBe('Checking');

  for (let more = 0; more < 4; more++) await claim(job);
  await expect(claim(job)).rejects.toThrow('tooManyTries');
});

test("someone else's earlier claim to a reference does not keep its payer out", async () => {
  const [squatter, owner, reference] = [await orderedJob(server), await orderedJob(server), freshReference()];
  await claim(squatter, reference);
  expect((await claim(owner, reference)).state).toBe('Checking');

  await record(server, owner, reference);
  expect((await aboutOrder(owner, getOrder)).status).toBe('Held');
  expect((await aboutOrder(squatter, getWaysToPay)).claim.state).toBe('Rejected');
  await expect(claim(squatter, reference)).rejects.toMatchObject(referenceUsed);
  await expect(record(server, squatter, reference)).rejects.toMatchObject(referenceUsed);
});

test('of two operators who record rival claims at once, one succeeds', async () => {
  const [jobs, reference] = [[await orderedJob(server), await orderedJob(server)], freshReference()];
  await Promise.all(jobs.map((job) => claim(job, reference)));
  await Promise.allSettled(jobs.map((job) => record(server, job, reference)));
  const orders = await Promise.all(jobs.map((job) => aboutOrder(job, getOrder)));
  expect(orders.map(({ status }) => status).sort()).toEqual(['Held', 'Pending']);
});

test('a transfer that is short, doubled or for an offer that is gone is claimed and goes back', async () => {
  const job = await orderedJob(server);
  for (const amountPaise of [500_00, 550_00, 550_00]) await payByTransfer(server, job, amountPaise);
  const { received } = await job.customer.call(getReceipt, job);
  expect(received.map(({ refundDuePaise }) => refundDuePaise)).toEqual([500_00, 0, 550_00]);

  const gone = await orderedJob(server);
  await gone.customer.call(cancelJob, gone);
  expect((await aboutOrder(gone, getWaysToPay)).transfer).not.toBeNull();
  expect((await payByTransfer(server, gone)).outcome).toBe('returned');
  expect(await gone.customer.call(getReceipt, gone)).toMatchObject({
    helperName: null,
    payment: null,
    received: [{ refundDuePaise: 550_00 }],
  });
});

test('a customer who comes back finds their transfer for as long as it needs attention', async () => {
  const job = await orderedJob(server);
  const open = async (person = job.customer) => (await person.call(getOpenTransfer, job)).transfer;
  expect(await open()).toBeNull();
  const [first, second] = [await claim(job), await claim(job)];
  await operate(server, rejectClaim, second.id, 'Not on the statement');
  expect(await open()).toMatchObject({ order: { id: job.orderId }, offerId: job.offerId, claim: first });
  expect(await open(job.helper)).toBeNull();

  await operate(server, rejectClaim, first.id, 'Nor this one');
  expect((await open()).claim.state).toBe('Rejected');
  await job.customer.call(cancelJob, job);
  expect(await open()).toBeNull();
});

test('an order whose offer ended is offered for its reference until one is given', async () => {
  const job = await orderedJob(server);
  const lapsed = async (person = job.customer) => (await person.call(getOpenTransfer, job)).lapsedOrders;
  expect(await lapsed()).toEqual([]);
  await job.customer.call(cancelJob, job);
  expect(await lapsed()).toMatchObject([{ id: job.orderId }]);
  expect(await lapsed(job.helper)).toEqual([]);

  const { id } = await claim(job);
  expect(await lapsed()).toEqual([]);
  await operate(server, rejectClaim, id, 'Not on the statement');
  expect(await lapsed()).toHaveLength(1);
  await record(server, job, freshReference());
  expect(await lapsed()).toEqual([]);
});

test("an order and its receipt are the customer's alone", async () => {
  const job = await orderedJob(server);
  const asHelper = { ...job, customer: job.helper };
  await expect(aboutOrder(asHelper, getWaysToPay)).rejects.toThrow('notFound');
  await expect(claim(asHelper)).rejects.toThrow('notFound');
  await expect(job.helper.call(getReceipt, job)).rejects.toThrow('notAllowed');
});

test('with no way to pay set up, nothing can be booked', async () => {
  server.gateway.transferAccount = undefined;
  onTestFinished(() => void (server.gateway.transferAccount = transferAccount));
  const job = await orderedJob(server);
  expect(await aboutOrder(job, getWaysToPay)).toEqual({ online: false, transfer: null, claim: null });
  await expect(claim(job)).rejects.toThrow('paymentsUnavailable');
  expect((await aboutOrder(job, confirmOrder)).status).toBe('Pending');
});
