import { answerTimeProposal, arrive, cancelJob, proposeTime, startJob } from '@oddjobs/core/api/jobs';
import { describe, expect, test } from 'vitest';
import { fund, offer } from '../../../dev/server/people/errands';
import { DAY, fromNow, HOUR, keyed, notices, outcome, repeatedly, viewOf } from '../../support/checks';
import { jobAt } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
server.clock.stop();

const ahead = (ms) => fromNow(server, ms);
const bookedFor = (ms) => jobAt(server, 'Booked', { offer: { startsAt: ahead(ms) } });
const bookingOf = async (job) => (await viewOf(job)).booking;
const reminders = (job) =>
  Promise.all([job.customer, job.helper].map(async (person) => (await notices(person, 'startsSoon')).length));

const propose = async (job, by, ms, body = keyed()) =>
  (await job[by].call(proposeTime, { ...job, body: { ...body, startsAt: ahead(ms) } })).booking.proposal;
const answer = async (job, by, proposal, accept) =>
  (await job[by].call(answerTimeProposal, { ...job, body: { proposalId: proposal.id, accept } })).booking;

test("a booking takes the offer's time or else the window, and is stuck a day later, or with none in 7", async () => {
  const request = { preferredStart: ahead(DAY), preferredEnd: ahead(2 * DAY) };
  const timesOf = async (job) => {
    const { stuckAt } = await server.db
      .selectFrom('bookings')
      .selectAll()
      .where('requestId', '=', job.requestId)
      .executeTakeFirst();
    return [(await bookingOf(job)).scheduledAt, stuckAt?.toISOString()];
  };

  const timed = await jobAt(server, 'Arrived', { request, offer: { startsAt: ahead(3 * HOUR) } });
  expect(await timesOf(timed)).toEqual([ahead(3 * HOUR), ahead(27 * HOUR)]);
  await timed.helper.call(startJob, timed);
  expect(await timesOf(timed)).toEqual([ahead(3 * HOUR), undefined]);
  expect(await timesOf(await jobAt(server, 'Booked', { request }))).toEqual([ahead(DAY), ahead(3 * DAY)]);

  const late = await jobAt(server, 'Offered', { offer: { startsAt: ahead(HOUR) } });
  await server.passTime(HOUR);
  await fund(late.customer, late.offerId);
  expect(await timesOf(late)).toEqual([null, ahead(7 * DAY)]);
});

test('a time that is offered or proposed lies in the coming year', async () => {
  const [open, booked] = [await jobAt(server, 'Open'), await jobAt(server, 'Booked')];
  const expected = [{ startsAt: 'timeInPast' }, 'ok', 'ok', { startsAt: 'timeTooFar' }];
  const outcomes = (call) => Promise.all([0, 1, 365 * DAY, 365 * DAY + 1].map((ms) => outcome(call(ms))));
  expect(
    await outcomes((ms) => offer(open.helper, open.matchId, { amountPaise: 500_00, startsAt: ahead(ms) })),
  ).toEqual(expected);
  expect(await outcomes((ms) => propose(booked, 'helper', ms))).toEqual(expected);
});

describe('a proposed time', () => {
  test.each([
    ['customer', 'helper', 'Accepted', 2 * DAY],
    ['helper', 'customer', 'Declined', DAY],
  ])('from the %s is answered by the %s alone, once: %s', async (by, other, state, agreedMs) => {
    const [job, body, accept] = [await bookedFor(DAY), keyed(), state === 'Accepted'];
    const proposal = await repeatedly(() => propose(job, by, 2 * DAY, body));
    expect(await bookingOf(job)).toMatchObject({ scheduledAt: ahead(DAY), proposal: { by } });
    expect(await notices(job[other], 'timeProposed')).toHaveLength(1);

    expect(await outcome(answer(job, by, proposal, accept))).toBe('notAllowed');
    expect(await outcome(answer(await bookedFor(DAY), other, proposal, accept))).toBe('proposalGone');
    expect(await repeatedly(() => answer(job, other, proposal, accept))).toMatchObject({
      scheduledAt: ahead(agreedMs),
      proposal: null,
    });
    expect(await notices(job[by], `time${state}`)).toHaveLength(1);
    expect(await outcome(answer(job, other, proposal, !accept))).toBe('proposalGone');
  });

  test('is gone once it is replaced, has passed, or the helper has arrived', async () => {
    const job = await bookedFor(DAY);
    const [replaced, passed] = [await propose(job, 'helper', DAY), await propose(job, 'customer', HOUR)];
    expect(await outcome(answer(job, 'customer', replaced, true))).toBe('proposalGone');
    await server.passTime(HOUR);
    expect(await outcome(answer(job, 'helper', passed, true))).toBe('proposalGone');

    const last = await propose(job, 'helper', DAY);
    expect((await job.helper.call(arrive, { ...job, body: job.spot })).booking.proposal).toBeNull();
    expect(await outcome(answer(job, 'customer', last, true))).toBe('wrongState');
  });
});

describe('the reminder', () => {
  test('reaches both once, an hour before the time last agreed', async () => {
    const job = await bookedFor(2 * HOUR);
    await answer(job, 'helper', await propose(job, 'customer', 5 * HOUR), true);
    await server.passTime(HOUR);
    await server.passTime(3 * HOUR - 1);
    expect(await reminders(job)).toEqual([0, 0]);
    await server.passTime(1);
    expect(await reminders(job)).toEqual([1, 1]);
    await server.passTime(HOUR / 2);
    expect(await reminders(job)).toEqual([1, 1]);
  });

  test('is not sent after cancelling or arriving, nor when its time has gone by', async () => {
    const [cancelled, early, missed] = [
      await bookedFor(2 * HOUR),
      await bookedFor(2 * HOUR),
      await bookedFor(DAY),
    ];
    await cancelled.customer.call(cancelJob, cancelled);
    await early.helper.call(arrive, { ...early, body: early.spot });
    await server.passTime(HOUR);
    await server.passTime(DAY);
    for (const job of [cancelled, early, missed]) expect(await reminders(job)).toEqual([0, 0]);
  });
});
