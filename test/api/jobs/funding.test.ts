import { randomUUID } from 'node:crypto';
import { cancelJob } from '@oddjobs/core/api/jobs';
import { withdrawOffer } from '@oddjobs/core/api/offers';
import { confirmOrder, createBookingOrder, createTipOrder, getOrder } from '@oddjobs/core/api/payments';
import { receiveMoney } from '@oddjobs/server/features/jobs/receive-money';
import { ledgerGateway } from '@oddjobs/server/payments/ledger-gateway';
import { transact } from '@oddjobs/server/platform/transaction';
import { afterEach, describe, expect, test } from 'vitest';
import { fund, offer } from '../../../dev/server/people/errands';
import { balancesOf } from '../../support/books';
import { HOUR, keyed, matchesOf, notices, outcome, repeatedly, statusOf, viewOf } from '../../support/checks';
import { contestedJob, jobAt } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const { gateway } = server;
const usualGateway = { ...gateway };
afterEach(() => void Object.assign(gateway, usualGateway));

const order = (customer, { offerId }, body = keyed()) =>
  customer.call(createBookingOrder, { params: { offerId }, body });
const confirm = (customer, { id }) => customer.call(confirmOrder, { params: { orderId: id } });
const reread = (customer, { id }) => customer.call(getOrder, { params: { orderId: id } });

/** Money that comes with no call from the app, as by a webhook. */
const moneyArrives = ({ id, totalPaise }, receipt) =>
  transact(server.context, (tx) =>
    receiveMoney(tx, id, { source: 'demo', reference: randomUUID(), amountPaise: totalPaise, ...receipt }),
  );

/** What the books keep of a job's money, leaving out what has gone back or is due to. */
async function kept({ requestId }) {
  const { held, owed, fees, received } = await balancesOf(server, requestId);
  return { held, owed, fees, received };
}

describe('paying for an offer', () => {
  test('books the job once however often it is tried, and declines every other offer', async () => {
    const { rival, ...job } = await contestedJob(server);
    const { customer } = job;
    const [body, reopened] = [keyed(), keyed()];
    const made = await repeatedly(() => order(customer, job, body));
    expect(made).toMatchObject({
      status: 'Pending',
      amountPaise: 500_00,
      feePaise: 50_00,
      totalPaise: 550_00,
    });
    expect(await order(customer, job, reopened)).toEqual(made);
    expect(await outcome(order(customer, rival, body))).toBe('keyReused');
    expect(await statusOf(job)).toBe('Open');

    await repeatedly(() => confirm(customer, made));
    for (const key of [body, reopened])
      expect(await order(customer, job, key)).toEqual({ ...made, status: 'Held' });
    expect(await viewOf(job)).toMatchObject({ status: 'Booked', bookedHelperId: job.helper.id });
    expect(await kept(job)).toEqual({ held: 550_00 });
    expect(await notices(job.helper, 'booked')).toHaveLength(1);
    expect(await notices(rival.helper, 'notChosen')).toHaveLength(1);
    const states = (await matchesOf(job)).map(({ id, state, offer }) => [id, [state, offer.state]]);
    expect(Object.fromEntries(states)).toEqual({
      [job.matchId]: ['Accepted', 'Accepted'],
      [rival.matchId]: ['Declined', 'Declined'],
    });
    expect(await outcome(order(customer, rival))).toBe('wrongState');
  });

  test("is the customer's to do", async () => {
    const { rival, ...job } = await contestedJob(server);
    const made = await order(job.customer, job);
    expect(await outcome(confirm(job.helper, made))).toBe('notFound');
    await confirm(job.customer, made);
    expect(await outcome(order(job.helper, job))).toBe('notAllowed');
    expect(await outcome(order(rival.helper, job))).toBe('notFound');
  });

  test.each([
    ['failure', 'paymentRefused', 'Failed'],
    ['timeout', 'paymentTimedOut', 'Pending'],
  ])('after a %s the request stays Open, and a retry pays the same order', async (answer, code, status) => {
    const job = await jobAt(server, 'Offered');
    const made = await order(job.customer, job);
    gateway.outcome = answer;
    expect(await outcome(confirm(job.customer, made))).toBe(code);
    expect(await reread(job.customer, made)).toMatchObject({ status });
    expect([await statusOf(job), await kept(job)]).toEqual(['Open', {}]);

    gateway.outcome = 'success';
    expect(await fund(job.customer, job.offerId)).toMatchObject({ id: made.id, status: 'Held' });
  });

  test('on the ledger gateway an order id alone books nothing, and its money books with the app closed', async () => {
    Object.assign(gateway, ledgerGateway);
    const job = await jobAt(server, 'Offered');
    const pending = await fund(job.customer, job.offerId);
    expect([pending.status, await statusOf(job), await kept(job)]).toEqual(['Pending', 'Open', {}]);

    await moneyArrives(pending);
    expect(await statusOf(job)).toBe('Booked');
  });

  test("two payments racing for one request book it once, and the loser's money is returned", async () => {
    const { rival, ...job } = await contestedJob(server);
    const orders = [await order(job.customer, job), await order(job.customer, rival)];
    const atTheBank = [];
    gateway.confirmPayment = async (...call) => {
      await new Promise((goOn) => atTheBank.push(goOn) === 2 && atTheBank.forEach((each) => each()));
      return usualGateway.confirmPayment(...call);
    };

    const outcomes = await Promise.all(orders.map((made) => outcome(confirm(job.customer, made))));
    expect(outcomes.toSorted()).toEqual(['offerGone', 'ok']);
    const [won, lost] = outcomes[0] === 'ok' ? orders : orders.toReversed();
    expect((await viewOf(job)).booking.payment).toMatchObject({ orderId: won.id, status: 'Held' });
    expect(await kept(job)).toEqual({ held: won.totalPaise });
    expect(await notices(job.customer, 'moneyReturned')).toMatchObject([{ amountPaise: lost.totalPaise }]);
  });
});

describe('money is returned', () => {
  test.each([
    ['withdrawn', (job) => job.helper.call(withdrawOffer, { params: job })],
    ['replaced', (job) => offer(job.helper, job.matchId, { amountPaise: 500_00 })],
    ['expired, though not yet swept', () => server.clock.advance(48 * HOUR)],
    ['for a cancelled request', (job) => job.customer.call(cancelJob, job)],
  ])('if its offer is %s', async (_, endOffer) => {
    const job = await jobAt(server, 'Offered');
    const made = await order(job.customer, job);
    await endOffer(job);

    expect(await outcome(confirm(job.customer, made))).toBe('offerGone');
    await moneyArrives(made);
    expect([(await viewOf(job)).booking, await kept(job)]).toEqual([null, {}]);
    expect(await notices(job.customer, 'moneyReturned')).toMatchObject([{ amountPaise: 550_00 }]);
  });

  test('if it is a paisa off or comes twice, while the same money reported twice counts once', async () => {
    const job = await jobAt(server, 'Offered');
    const made = await order(job.customer, job);
    for (const amountPaise of [549_99, 550_01])
      expect(await moneyArrives(made, { amountPaise })).toBe('returned');
    expect(await statusOf(job)).toBe('Open');

    const results = await Promise.all(
      ['first', 'first', 'second'].map((reference) => moneyArrives(made, { reference })),
    );
    expect(results.sort()).toEqual(['repeated', 'returned', 'used']);
    expect([await statusOf(job), await kept(job)]).toEqual(['Booked', { held: 550_00 }]);
  });
});

describe('a tip', () => {
  const tip = async ({ customer, params }, amountPaise, body = keyed()) =>
    (await customer.call(createTipOrder, { params, body: { ...body, amountPaise } })).order;

  test("is the customer's to give, after completion", async () => {
    const job = await jobAt(server, 'InProgress');
    expect(await outcome(tip(job, 50_00))).toBe('wrongState');
    expect(await outcome(tip({ ...job, customer: job.helper }, 50_00))).toBe('notAllowed');
  });

  test('goes whole to the helper, once, up to the price, and a zero or failed one does not use it up', async () => {
    const job = await jobAt(server, 'Completed');
    for (const paise of [-1, 500_01])
      expect(await outcome(tip(job, paise))).toEqual({ amountPaise: 'tipRange' });
    expect(await tip(job, 0)).toBeNull();
    const failed = await tip(job, 1);
    gateway.outcome = 'failure';
    expect(await outcome(confirm(job.customer, failed))).toBe('paymentRefused');

    gateway.outcome = 'success';
    const body = keyed();
    const made = await repeatedly(() => tip(job, 500_00, body));
    expect(await repeatedly(() => confirm(job.customer, made))).toMatchObject({
      feePaise: 0,
      status: 'Released',
    });
    expect(await kept(job)).toEqual({ owed: 1_000_00, fees: 50_00 });
    expect(await notices(job.helper, 'tipped')).toMatchObject([{ amountPaise: 500_00 }]);
    expect(await outcome(tip(job, 50_00))).toBe('alreadyTipped');
    expect(await outcome(confirm(job.customer, failed))).toBe('alreadyTipped');
  });

  test('paid twice together is kept once', async () => {
    const job = await jobAt(server, 'Completed');
    const orders = [await tip(job, 50_00), await tip(job, 75_00)];
    expect((await Promise.all(orders.map((made) => moneyArrives(made)))).sort()).toEqual([
      'returned',
      'used',
    ]);
    const { tipAmountPaise } = (await viewOf(job)).booking.payment;
    expect(await kept(job)).toEqual({ owed: 500_00 + tipAmountPaise, fees: 50_00 });
  });
});
