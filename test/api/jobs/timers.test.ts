import { completeJob, openDispute, startJob } from '@oddjobs/core/api/jobs';
import { passMatch } from '@oddjobs/core/api/matching';
import { countBy } from 'es-toolkit';
import { describe, expect, inject, onTestFinished, test } from 'vitest';
import { fund, offer, post } from '../../../dev/server/people/errands';
import { balancesOf } from '../../support/books';
import {
  DAY,
  fromNow,
  HOUR,
  keyed,
  matchesOf,
  MINUTE,
  notices,
  outcome,
  statusOf,
  tasksDone,
  viewOf,
} from '../../support/checks';
import { freshSpot, jobAt, newCustomer, newHelper, yardJob } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { cloneDatabase, listenOn } from '../../support/test-server';

const server = await serverForFile();
server.clock.stop();

/** Gives a way to make a helper available that wakes no matching, so that only the timer can find them. */
async function hiddenHelper(on, spot) {
  const { id } = await newHelper(on, spot);
  await tasksDone(on);
  const setActive = (active) =>
    on.db.updateTable('helperProfiles').set({ active }).where('userId', '=', id).execute();
  await setActive(false);
  return () => setActive(true);
}

async function unmatchedRequest(on = server) {
  const [customer, spot] = [await newCustomer(on), freshSpot()];
  const revealHelper = await hiddenHelper(on, spot);
  return { customer, revealHelper, params: { requestId: (await post(customer, yardJob(spot))).id } };
}

/** What `look` sees a millisecond before `ms` have passed, and then when they have. */
async function across(ms, look) {
  await server.passTime(ms - 1);
  const before = await look();
  await server.passTime(1);
  return [before, await look()];
}

describe('a request with no helper', () => {
  test('is run again every 30 minutes, and a match gives it 7 days', async () => {
    const job = await unmatchedRequest();
    await server.passTime(30 * MINUTE);
    await job.revealHelper();
    expect(await across(30 * MINUTE, async () => (await matchesOf(job)).length)).toEqual([0, 1]);
    expect(await notices(job.customer, 'helpersFound')).toHaveLength(1);
    expect(await across(7 * DAY - HOUR, () => statusOf(job))).toEqual(['Open', 'Expired']);
  });

  test('is also run again after its only helper passed', async () => {
    const job = await jobAt(server, 'Open');
    const revealHelper = await hiddenHelper(server, job.spot);
    await job.helper.call(passMatch, { params: job });
    await revealHelper();
    expect(await across(30 * MINUTE, async () => (await matchesOf(job)).length)).toEqual([1, 2]);
  });

  test('expires after 24 hours, and is matched no more', async () => {
    const job = await unmatchedRequest();
    expect(await across(DAY, () => statusOf(job))).toEqual(['Open', 'Expired']);
    await job.revealHelper();
    await server.passTime(HOUR);
    expect(await matchesOf(job)).toEqual([]);
    expect(await notices(job.customer, 'expired')).toHaveLength(1);
  });
});

test.each([
  [2, 7],
  [10, 10],
])(
  'a matched request whose window ends in %i days expires in %i, with its offers',
  async (windowDays, days) => {
    const request = { preferredStart: fromNow(server, DAY), preferredEnd: fromNow(server, windowDays * DAY) };
    const job = await jobAt(server, 'Open', { request });
    await server.passTime((days - 1) * DAY);
    await offer(job.helper, job.matchId, { amountPaise: 500_00 });

    expect(await across(DAY, () => statusOf(job))).toEqual(['Open', 'Expired']);
    expect(await matchesOf(job)).toMatchObject([{ closed: true, offer: { state: 'Declined' } }]);
    expect(await notices(job.helper, 'expired')).toHaveLength(1);
  },
);

test('an offer expires after 48 hours, and the helper can offer again', async () => {
  const job = await jobAt(server, 'Offered');
  expect(await across(48 * HOUR, () => matchesOf(job))).toMatchObject([
    [{ state: 'Offered', offer: { state: 'Active' } }],
    [{ state: 'Suggested', offer: { state: 'Expired' } }],
  ]);
  expect(await outcome(fund(job.customer, job.offerId))).toBe('offerGone');

  const again = await offer(job.helper, job.matchId, { amountPaise: 500_00 });
  await server.passTime(48 * HOUR - 1);
  await fund(job.customer, again.id);
  await server.passTime(8 * DAY);
  expect(await statusOf(job)).toBe('Booked');
});

describe('a job In progress', () => {
  test('reminds its customer at 24 and 48 hours, and completes itself at 72', async () => {
    const job = await jobAt(server, 'InProgress');
    const reminders = async () => (await notices(job.customer, 'completeReminder')).length;
    expect(await across(DAY, reminders)).toEqual([0, 1]);
    expect(await across(DAY, reminders)).toEqual([1, 2]);
    expect(await across(DAY, () => statusOf(job))).toEqual(['InProgress', 'Completed']);

    expect(await reminders()).toBe(2);
    expect((await job.customer.call(completeJob, job)).timeline.at(-1)).toMatchObject({ by: 'timer' });
    expect(await balancesOf(server, job.requestId)).toEqual({ outside: -550_00, owed: 500_00, fees: 50_00 });
  });

  test.each(['Arrived', 'InProgress'])(
    'waits if it was disputed while %s, until it is settled',
    async (stage) => {
      const job = await jobAt(server, stage);
      await job.customer.call(openDispute, { ...job, body: keyed({ reason: 'The pots are broken' }) });
      await job.helper.call(startJob, job);
      await server.passTime(10 * DAY);
      expect(await viewOf(job)).toMatchObject({ status: 'InProgress', booking: { autoCompleteAt: null } });
      expect(await notices(job.customer, 'completeReminder')).toEqual([]);

      expect((await job.customer.call(completeJob, job)).booking.dispute.closedAt).toBe(fromNow(server, 0));
    },
  );
});

test('deadlines that pass while no server runs fire once, though two start and sweep together', async () => {
  const database = await cloneDatabase(inject('templateUrl'));
  onTestFinished(database.drop);
  const first = await listenOn(database.url);
  const { clock } = first;
  clock.stop();
  const finished = await jobAt(first, 'InProgress');
  await jobAt(first, 'Booked', { offer: { startsAt: fromNow(first, 73 * HOUR) } });
  await first.passTime(DAY);
  await jobAt(first, 'Offered');
  await first.passTime(DAY);
  await jobAt(first, 'InProgress');
  await unmatchedRequest(first);
  await first.passTime(HOUR);
  await (await unmatchedRequest(first)).revealHelper();
  await first.close();

  clock.advance(23 * HOUR);
  const servers = [await listenOn(database.url, { clock }), await listenOn(database.url, { clock })];
  onTestFinished(() => Promise.all(servers.map(({ close }) => close())));
  await Promise.all(servers.flatMap(({ sweep }) => [sweep(), sweep()]));

  const fired = await servers[0].db
    .selectFrom('notifications')
    .select('kind')
    .where('createdAt', '=', clock.now())
    .execute();
  expect(countBy(fired, ({ kind }) => kind)).toEqual({
    completed: 1,
    completedForYou: 1,
    startsSoon: 2,
    offerExpired: 2,
    completeReminder: 1,
    expired: 1,
    matched: 1,
    helpersFound: 1,
  });
  expect(await balancesOf(servers[1], finished.requestId)).toMatchObject({ owed: 500_00 });
});
