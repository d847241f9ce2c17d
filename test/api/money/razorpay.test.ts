import { cancelJob } from '@oddjobs/core/api/jobs';
import { getReceipt } from '@oddjobs/core/api/money';
import { confirmOrder, getOrder } from '@oddjobs/core/api/payments';
import { markPaid } from '@oddjobs/server/features/money/batches';
import { readBooks } from '@oddjobs/server/features/money/books';
import { overdueRefunds, retryRefund } from '@oddjobs/server/features/money/stuck-refunds';
import { ledgerGateway } from '@oddjobs/server/payments/ledger-gateway';
import { createRazorpay } from '@oddjobs/server/payments/razorpay';
import { withRazorpay } from '@oddjobs/server/payments/razorpay-gateway';
import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { createMovableClock } from '../../../dev/server/stand-ins/movable-clock';
import { balancesOf } from '../../support/books';
import { DAY, MINUTE, notices } from '../../support/checks';
import { serverForFile } from '../../support/server-for-file';
import { deliver, eventOf, pay, startRazorpay } from './loopback-razorpay';
import { aboutOrder, batchRowOf, operate, orderedJob, settleJob, stuckRefundOf } from './money-scenes';

const clock = createMovableClock();
const razorpay = await startRazorpay(clock);
afterAll(razorpay.close);
const gateway = withRazorpay(ledgerGateway, createRazorpay(razorpay.settings));
const server = await serverForFile({ clock, gateway, log: pino({ level: 'silent' }) });

const held = { outside: -550_00, held: 550_00 };

async function openLink(job) {
  const { checkoutUrl } = await aboutOrder(job, confirmOrder);
  return razorpay.links.find((link) => link.short_url === checkoutUrl);
}

async function paidJob() {
  const job = await orderedJob(server);
  const event = pay(await openLink(job));
  await deliver(server, event);
  const refunds = () =>
    razorpay.refunds.filter((refund) => refund.payment_id === event.payload.payment.entity.id);
  return { ...job, refunds };
}

test('a signed webhook books the job once, however often and in whatever order events come', async () => {
  const job = await orderedJob(server);
  const [link, again] = await Promise.all([openLink(job), openLink(job)]);
  expect(razorpay.links).toEqual([again]);
  expect(link).toMatchObject({ amount: 550_00, currency: 'INR' });

  const stale = eventOf('payment_link.expired', { payment_link: link });
  const paid = pay(link);
  expect(await deliver(server, stale)).toBe(204);
  expect(await Promise.all([paid, paid, stale, paid].map((event) => deliver(server, event)))).toEqual([
    204, 204, 204, 204,
  ]);
  expect(await aboutOrder(job, confirmOrder)).toMatchObject({ status: 'Held', checkoutUrl: null });
  expect(await balancesOf(server, job.requestId)).toEqual(held);
});

test('a webhook that is wrongly signed, unsigned or about a link of the operator’s own records nothing', async () => {
  const job = await orderedJob(server);
  const link = await openLink(job);
  expect(await deliver(server, pay({ ...link }), 'another secret')).toBe(403);
  expect(await deliver(server, pay({ ...link }), null)).toBe(403);
  for (const reference_id of ['invoice-7', null, job.orderId])
    expect(await deliver(server, pay({ ...link, reference_id }))).toBe(204);
  expect(await balancesOf(server, job.requestId)).toEqual({});
});

test.each([
  ['confirming again', (job) => aboutOrder(job, confirmOrder)],
  ['the sweep', () => server.sweep()],
])('when the webhook is late, %s finds the payment', async (_, ask) => {
  const job = await orderedJob(server);
  const late = pay(await openLink(job));
  await ask(job);
  expect((await aboutOrder(job, getOrder)).status).toBe('Held');
  await deliver(server, late);
  expect(await balancesOf(server, job.requestId)).toEqual(held);
});

test('a refusal, an outage and a lost answer leave one link, and an expired one is replaced', async () => {
  const job = await orderedJob(server);
  const before = razorpay.links.length;
  razorpay.faults.push(400, 503, 'lost');
  for (const code of ['paymentRefused', 'paymentTimedOut', 'paymentTimedOut'])
    await expect(openLink(job)).rejects.toThrow(code);
  const link = await openLink(job);
  expect(razorpay.links.slice(before)).toEqual([link]);

  link.status = 'expired';
  expect((await openLink(job)).status).toBe('created');
});

test('a call that is never answered times out', async () => {
  const silent = await startRazorpay(clock);
  silent.faults.push('slow');
  const making = createRazorpay({ ...silent.settings, timeoutMs: 50 }).createLink(
    'ours',
    100,
    '',
    new Date('2999-01-01'),
  );
  await expect(making.finally(silent.close)).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('a link that is no longer wanted is cancelled, and money that still comes by it goes back', async () => {
  const job = await orderedJob(server);
  const link = await openLink(job);
  await server.sweep();
  expect(link.status).toBe('created');
  await job.customer.call(cancelJob, job);
  await server.sweep();
  expect(link.status).toBe('cancelled');

  await deliver(server, pay(link));
  await server.sweep();
  expect(razorpay.refunds.at(-1)).toMatchObject({ payment_id: link.payments[0].payment_id, amount: 550_00 });
});

test("a split's refund is sent once through a conflict and a lost answer, and followed until it arrives", async () => {
  const job = await paidJob();
  razorpay.faults.push(409, 'lost');
  await operate(server, settleJob, job.requestId, 'complete', 400_00);
  for (let sweeps = 0; sweeps < 4; sweeps++) await server.passTime(15 * MINUTE);
  const [refund] = job.refunds();
  expect(job.refunds()).toMatchObject([{ amount: 110_00, key: refund.receipt }]);
  expect((await balancesOf(server, job.requestId)).sending).toBe(110_00);
  expect(await batchRowOf(server, job.customer)).toBeUndefined();
  await expect(operate(server, markPaid, refund.receipt, 'N1')).rejects.toThrow('notFound');

  refund.status = 'processed';
  await server.passTime(15 * MINUTE);
  expect((await job.customer.call(getReceipt, job)).received).toMatchObject([
    { refundDuePaise: 0, refundSentPaise: 110_00 },
  ]);
  expect(await notices(job.customer, 'refundSent')).toHaveLength(1);
});

test('a refund that is refused, fails while pending or fails after it was processed waits for a person', async () => {
  const job = await paidJob();
  razorpay.faults.push(400);
  await job.customer.call(cancelJob, job);
  await server.sweep();
  await server.passTime(15 * MINUTE);
  const { receiptId, refundFailure } = await stuckRefundOf(server, job);
  expect([refundFailure, job.refunds()]).toEqual(['Your account does not allow this', []]);

  for (const status of ['failed', 'processed']) {
    await operate(server, retryRefund, receiptId);
    await server.sweep();
    job.refunds().at(-1).status = status;
    await server.passTime(15 * MINUTE);
  }
  expect(await balancesOf(server, job.requestId)).toEqual({});

  for (const refund of [...job.refunds(), ...job.refunds()]) {
    await deliver(server, eventOf('refund.failed', { refund: { ...refund, status: 'failed' } }));
  }
  expect((await stuckRefundOf(server, job)).amountPaise).toBe(550_00);
  expect(await notices(job.customer, 'refundFailed')).toMatchObject([
    { note: null },
    { note: null },
    { note: null },
  ]);

  await operate(server, retryRefund, receiptId, {
    method: 'upi',
    holderName: 'Asha Rao',
    upiId: 'asha@example',
  });
  await server.sweep();
  expect(await batchRowOf(server, job.customer)).toMatchObject({ amountPaise: 550_00 });
  expect(job.refunds()).toHaveLength(2);
  expect((await readBooks(server.context)).balanced).toBe(true);
});

test('a refund that stays pending for ten days is left to a person to mark', async () => {
  const job = await paidJob();
  await job.customer.call(cancelJob, job);
  await server.sweep();
  await server.passTime(10 * DAY + MINUTE);
  const [{ id }] = await overdueRefunds(server.context)
    .select('id')
    .where('requestId', '=', job.requestId)
    .execute();
  await operate(server, markPaid, id, '412345678901');
  expect(await balancesOf(server, job.requestId)).toEqual({});
});
