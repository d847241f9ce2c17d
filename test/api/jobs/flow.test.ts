import { setHelperActive } from '@oddjobs/core/api/helpers';
import * as api from '@oddjobs/core/api/jobs';
import { listNotifications } from '@oddjobs/core/api/notifications';
import { describe, expect, test } from 'vitest';
import { fund } from '../../../dev/server/people/errands';
import { balancesOf } from '../../support/books';
import {
  DAY,
  fromNow,
  keyed,
  matchesOf,
  notices,
  outcome,
  repeatedly,
  viewOf,
  waitingForLocks,
} from '../../support/checks';
import { contestedJob, jobAt, newCustomer, newHelper, northOf } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

const act = (job, person, action, body) => job[person].call(api[action], { params: job.params, body });
const pinAt = (job, metres) => ({ ...northOf(job.spot, metres), addressText: 'Behind the temple' });
const complaint = () => keyed({ reason: 'The pots are broken' });

const allowed = {
  Open: { customer: ['cancelJob', 'correctPin'] },
  Booked: {
    customer: ['cancelJob', 'correctPin', 'proposeTime'],
    helper: ['cancelJob', 'arrive', 'proposeTime'],
  },
  // A step that was already taken is let through, as a repeat.
  Arrived: { customer: ['openDispute'], helper: ['arrive', 'startJob', 'openDispute'] },
  InProgress: {
    customer: ['completeJob', 'openDispute'],
    helper: ['arrive', 'startJob', 'reportWorkDone', 'openDispute'],
  },
  Completed: { customer: ['completeJob'], helper: ['arrive', 'startJob'] },
};

async function expectAllElseRefused(job, status) {
  const before = await viewOf(job);
  expect(before.status).toBe(status);
  const bodies = {
    arrive: job.spot,
    correctPin: pinAt(job, 100),
    openDispute: complaint(),
    proposeTime: keyed({ startsAt: fromNow(server, DAY) }),
  };
  for (const action of ['startJob', 'reportWorkDone', 'completeJob', 'cancelJob', ...Object.keys(bodies)]) {
    for (const person of ['customer', 'helper', 'otherHelper', 'stranger']) {
      if (allowed[status][person]?.includes(action)) continue;
      const isTheirsAtSomePoint =
        allowed[status][person] && Object.values(allowed).some((then) => then[person]?.includes(action));
      const refusal = person === 'stranger' ? 'notFound' : isTheirsAtSomePoint ? 'wrongState' : 'notAllowed';
      expect(await outcome(act(job, person, action, bodies[action])), `${status}: ${person} ${action}`).toBe(
        refusal,
      );
    }
  }
  expect(await viewOf(job)).toEqual(before);
}

test('each step is taken once, by its own person at its own moment, and the other is told', async () => {
  const job = await contestedJob(server);
  Object.assign(job, { otherHelper: job.rival.helper, stranger: await newCustomer(server) });

  await expectAllElseRefused(job, 'Open');
  await fund(job.customer, job.offerId);
  await expectAllElseRefused(job, 'Booked');
  await repeatedly(() => act(job, 'helper', 'arrive', job.spot));
  await expectAllElseRefused(job, 'Arrived');
  await repeatedly(() => act(job, 'helper', 'startJob'));
  await expectAllElseRefused(job, 'InProgress');
  expect(await balancesOf(server, job.requestId)).toEqual({ outside: -550_00, held: 550_00 });
  const { booking } = await repeatedly(() => act(job, 'customer', 'completeJob'));
  await expectAllElseRefused(job, 'Completed');

  expect(booking).toMatchObject({ payment: { status: 'Released' }, helper: { jobsCompleted: 1 } });
  expect(await balancesOf(server, job.requestId)).toEqual({ outside: -550_00, owed: 500_00, fees: 50_00 });
  const told = async (person) =>
    (await person.call(listNotifications, {})).items.map(({ kind }) => kind).reverse();
  expect(await told(job.customer)).toEqual(['offered', 'offered', 'booked', 'arrived', 'started']);
  expect(await told(job.helper)).toEqual(['matched', 'booked', 'completed']);
  expect(await told(job.otherHelper)).toEqual(['matched', 'notChosen']);
});

test('a helper arrives only within 500 m', async () => {
  const job = await jobAt(server, 'Booked');
  const from = (metres) => outcome(act(job, 'helper', 'arrive', northOf(job.spot, metres)));
  expect([await from(2000), await from(501), await from(499)]).toEqual(['notAtJob', 'notAtJob', 'ok']);
});

test('"Work done" asks the customer once and moves no money', async () => {
  const job = await jobAt(server, 'InProgress');
  expect(await repeatedly(() => act(job, 'helper', 'reportWorkDone'))).toMatchObject({
    status: 'InProgress',
    booking: { workDoneAt: expect.any(String), payment: { status: 'Held' } },
  });
  expect(await notices(job.customer, 'workDone')).toHaveLength(1);
});

test('completing a job does not deadlock with its helper saving their settings', async () => {
  const job = await jobAt(server, 'InProgress');
  const calls = await server.db.transaction().execute(async (db) => {
    await db
      .selectFrom('helperProfiles')
      .selectAll()
      .where('userId', '=', job.helper.id)
      .forShare()
      .execute();
    const saving = outcome(job.helper.call(setHelperActive, { body: { active: true } }));
    await waitingForLocks(server, 1);
    const completing = outcome(act(job, 'customer', 'completeJob'));
    await waitingForLocks(server, 2);
    return [saving, completing];
  });
  expect(await Promise.all(calls)).toEqual(['ok', 'ok']);
});

describe('cancelling', () => {
  test('an Open request ends its offers', async () => {
    const job = await jobAt(server, 'Offered');
    expect(await repeatedly(() => act(job, 'customer', 'cancelJob'))).toMatchObject({ status: 'Cancelled' });
    expect(await matchesOf(job)).toMatchObject([{ closed: true, offer: { state: 'Declined' } }]);
    expect(await notices(job.helper, 'cancelled')).toHaveLength(1);
  });

  test.each([
    ['customer', 'helper'],
    ['helper', 'customer'],
  ])('a Booked job, as the %s, refunds it once with its fee', async (by, other) => {
    const job = await jobAt(server, 'Booked');
    const { booking } = await repeatedly(() => act(job, by, 'cancelJob'));
    expect(booking).toMatchObject({
      payment: { status: 'Refunded', refundedPaise: 550_00 },
      helper: { jobsCompleted: 0 },
    });
    expect(await notices(job.customer, 'refunded')).toMatchObject([{ amountPaise: 550_00 }]);
    expect(await notices(job[other], 'cancelled')).toHaveLength(1);
  });

  test('as the helper arrives, only one of the two happens', async () => {
    const job = await jobAt(server, 'Booked');
    const outcomes = await Promise.all(
      [act(job, 'customer', 'cancelJob'), act(job, 'helper', 'arrive', job.spot)].map(outcome),
    );
    const { status, booking } = await viewOf(job);
    expect([...outcomes, status, booking.payment.status]).toBeOneOf([
      ['ok', 'wrongState', 'Cancelled', 'Refunded'],
      ['wrongState', 'ok', 'Arrived', 'Held'],
    ]);
  });
});

describe('correcting the pin', () => {
  test('moves it at most 5 km in all, tells the helper once, and moves the place of arrival', async () => {
    const job = await jobAt(server, 'Booked');
    await repeatedly(() => act(job, 'customer', 'correctPin', pinAt(job, 4990)));
    expect(await outcome(act(job, 'customer', 'correctPin', pinAt(job, 5001)))).toBe('pinTooFar');

    expect(await notices(job.helper, 'pinMoved')).toHaveLength(1);
    expect(await outcome(act(job, 'helper', 'arrive', job.spot))).toBe('notAtJob');
    expect(await act(job, 'helper', 'arrive', pinAt(job, 4990))).toMatchObject(pinAt(job, 4990));
  });

  test('of an Open request to another area tells those who offered, and matches helpers there', async () => {
    const job = await jobAt(server, 'Offered');
    await newHelper(server, northOf(job.spot, 4000), { radiusKm: 1 });
    await act(job, 'customer', 'correctPin', pinAt(job, 10));
    expect(await notices(job.helper, 'pinMoved')).toEqual([]);

    await repeatedly(() => act(job, 'customer', 'correctPin', pinAt(job, 4000)));
    expect(await notices(job.helper, 'pinMoved')).toHaveLength(1);
    expect(await matchesOf(job)).toHaveLength(2);
  });
});

test.each([
  ['customer', 'Arrived', 'helper'],
  ['helper', 'InProgress', 'customer'],
])('the %s disputes a job that is %s once, which leaves its status and money', async (by, status, other) => {
  const [job, body] = [await jobAt(server, status), complaint()];
  expect(await repeatedly(() => act(job, by, 'openDispute', body))).toMatchObject({
    status,
    booking: { dispute: { by, closedAt: null }, payment: { status: 'Held' } },
  });
  expect(await notices(job[other], 'disputeOpened')).toHaveLength(1);
  expect(await outcome(act(job, other, 'openDispute', complaint()))).toBe('alreadyDisputed');
});
