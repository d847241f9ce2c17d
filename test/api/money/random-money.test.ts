import { randomUUID } from 'node:crypto';
import { getEarnings, getReceipt, listJobEarnings } from '@oddjobs/core/api/money';
import {
  markBounced,
  markFailed,
  markPaid,
  readBatch,
  startBatch,
} from '@oddjobs/server/features/money/batches';
import { readBooks } from '@oddjobs/server/features/money/books';
import { sumDue } from '@oddjobs/server/features/money/due';
import { retryRefund, stuckRefunds } from '@oddjobs/server/features/money/stuck-refunds';
import { recordStatementLine } from '@oddjobs/server/features/money/transfers';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { balancesOf } from '../../support/books';
import { serverForFile } from '../../support/server-for-file';
import { explain, newJob, totalOf } from './model';
import { operate, orderedJob, orderTip, payer, settleJob } from './money-scenes';

const server = await serverForFile();

const kinds = [
  'pay',
  'pay',
  'pay',
  'pay',
  'release',
  'split',
  'split',
  'refund',
  'tip',
  'tip',
  'batch',
  'batch',
  'paid',
  'paid',
  'failed',
  'bounced',
];
const anyStep = fc.record({
  kind: fc.constantFrom(...kinds),
  target: fc.nat(999),
  reference: fc.nat(5),
  offByPaise: fc.constantFrom(0, 0, 0, 0, -1, 1),
  percent: fc.integer({ min: 1, max: 99 }),
});
const several = (arbitrary, length) => fc.array(arbitrary, { minLength: length, maxLength: length });
const anyPrices = several(fc.integer({ min: 100_00, max: 1_00_000_00 }), 6);
const anyRounds = several(several(anyStep, 12), 12);

/** Three jobs to a helper, so that jobs and batches contend for one balance. */
async function setUp(prices) {
  const jobs = [];
  for (const [index, amountPaise] of prices.entries()) {
    const { customer, helper, spot } = jobs.at(-1) ?? {};
    const people = index % 3 === 0 ? { customer } : { customer, helper, spot };
    jobs.push({
      ...(await orderedJob(server, { ...people, offer: { amountPaise } })),
      pricePaise: amountPaise,
      model: newJob(),
    });
  }
  return { jobs, rows: [] };
}

/** A deadlock or a broken constraint is not a refusal, and fails the test. */
const attempt = (action, ...values) =>
  operate(server, action, ...values).then(
    (result) => result?.outcome ?? 'done',
    (error) => (['wrongState', 'invalidInput'].includes(error.code) ? 'refused' : Promise.reject(error)),
  );

async function runOnJob(job, { kind, percent, offByPaise, ...step }) {
  const partPaise = Math.floor((job.pricePaise * percent) / 100);
  if (kind !== 'pay' && kind !== 'tip') {
    const sharePaise = kind === 'split' ? partPaise : job.pricePaise;
    const move = kind === 'refund' ? ['cancel'] : ['complete', sharePaise];
    return { job, kind, sharePaise, answer: await attempt(settleJob, job.requestId, ...move) };
  }
  const { orderId, duePaise } = kind === 'tip' ? job.tip : { ...job, duePaise: totalOf(job.pricePaise) };
  const line = { reference: `${job.requestId}/${step.reference}`, amountPaise: duePaise + offByPaise, payer };
  return { job, kind, duePaise, ...line, answer: await attempt(recordStatementLine, orderId, line) };
}

async function runBatch(rows) {
  const batch = await operate(server, startBatch, randomUUID());
  if (batch)
    for (const row of (await readBatch(server.context, batch.id)).rows) rows.push({ ...row, marks: [] });
}

async function retryRefunds() {
  for (const { receiptId } of await stuckRefunds(server.context).execute())
    await operate(server, retryRefund, receiptId);
}

const markers = { paid: markPaid, failed: markFailed, bounced: markBounced };

async function mark(row, kind) {
  if (row && (await attempt(markers[kind], row.id, 'N1')) === 'done') row.marks.push(kind);
}

async function runRound({ jobs, rows }, steps) {
  const taken = await Promise.all(
    steps.map((step) => {
      const job = jobs[step.target % jobs.length];
      if (step.kind === 'batch') return runBatch(rows);
      if (step.kind in markers) return mark(rows.at(-1 - (step.target % 4)), step.kind);
      return step.kind === 'tip' && !job.tip ? undefined : runOnJob(job, step);
    }),
  );
  for (const job of jobs) {
    job.model = explain(
      job.model,
      taken.filter((step) => step?.job === job),
    );
    expect(job.model, 'some order of the steps explains their answers').toBeDefined();
    if (job.model.status === 'Completed') job.tip ??= { ...(await orderTip(job, 1_00)), duePaise: 1_00 };
  }
}

async function checkAgainstModel({ jobs, rows }) {
  for (const { marks } of rows) expect(['', 'paid', 'failed', 'bounced,paid']).toContain(marks.sort().join());
  const paidTo = (isTheirs) =>
    sumBy(
      rows.filter((row) => isTheirs(row) && row.marks.join() === 'paid'),
      (row) => row.amountPaise,
    );

  for (const { model, ...job } of jobs) {
    const { held = 0, fees = 0 } = await balancesOf(server, job.requestId);
    const { received } = await job.customer.call(getReceipt, job);
    const sums = ['amountPaise', 'refundSentPaise', 'refundDuePaise'].map((name) =>
      sumBy(received, (receipt) => receipt[name]),
    );
    const sentBack = paidTo((row) => row.requestId === job.requestId);
    expect([held, fees, ...sums]).toEqual([
      model.held,
      model.fees,
      model.cameIn,
      sentBack,
      model.goesBack - sentBack,
    ]);
    expect(sentBack).toBeLessThanOrEqual(model.goesBack);
  }
  for (const helper of new Set(jobs.map((job) => job.helper))) {
    const earned = sumBy(jobs, (job) => (job.helper === helper ? job.model.earned : 0));
    const paidPaise = paidTo((row) => row.userId === helper.id);
    expect(await helper.call(getEarnings)).toMatchObject({ owedPaise: earned - paidPaise, paidPaise });
    expect(paidPaise).toBeLessThanOrEqual(earned);
    const { items } = await helper.call(listJobEarnings, { query: {} });
    expect(items.some(({ state }) => state === 'owed')).toBe(paidPaise < earned);
  }
}

async function checkLedger() {
  const { rows: faults } = await sql`
    select 'unbalanced' as fault from ledger_entries group by transaction_id having sum(amount_paise) <> 0
    union all select 'resolved twice' from ledger_entries where account = 'held' group by owner_id having count(*) > 2
    union all select 'wrong balance' from ledger_entries join ledger_balances using (owner_id, account)
      group by owner_id, account having sum(amount_paise) < 0 or sum(amount_paise) <> min(balance_paise)
  `.execute(server.db);
  expect(faults).toEqual([]);
  expect((await readBooks(server.context)).balanced).toBe(true);
}

test('random concurrent money agrees with the model, and all that is due can be paid out', async () => {
  const property = fc.asyncProperty(anyPrices, anyRounds, async (prices, rounds) => {
    const world = await setUp(prices);
    for (const steps of rounds) {
      await Promise.all([runRound(world, steps), checkLedger()]);
      await checkAgainstModel(world);
      await retryRefunds();
    }
    while ((await sumDue(server.context)).count > 0) await runBatch(world.rows);
    await Promise.all(world.rows.map((row) => mark(row, 'paid')));
    await Promise.all([checkAgainstModel(world), checkLedger()]);
    expect(await readBooks(server.context)).toMatchObject({
      owedPaise: 0,
      refundablePaise: 0,
      sendingPaise: 0,
    });
  });
  // A race does not shrink reliably, so a failure is reported as it was found.
  await fc.assert(property, { seed: 5, numRuns: 3, unbiased: true, endOnFailure: true });

  const { rows: unused } =
    await sql`select unnest(enum_range(null::ledger_kind)) except select kind from ledger_transactions`.execute(
      server.db,
    );
  expect(unused).toEqual([]);
});
