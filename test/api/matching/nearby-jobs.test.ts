import { setHelperActive } from '@oddjobs/core/api/helpers';
import { cancelJob } from '@oddjobs/core/api/jobs';
import { listNearbyJobs, volunteer } from '@oddjobs/core/api/matching';
import { withdrawOffer } from '@oddjobs/core/api/offers';
import { blockUser } from '@oddjobs/core/api/safety';
import { snapToGrid } from '@oddjobs/core/geo';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { fund, offer } from '../../../dev/server/people/errands';
import {
  fromNow,
  keyed,
  matchesOf,
  MINUTE,
  notices,
  outcome,
  repeatedly,
  viewOf,
} from '../../support/checks';
import { freshSpot, jobAt, newCustomer, newHelper, northOf } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
server.clock.stop();

const nearby = (helper, query) => helper.call(listNearbyJobs, { query });
const idsNear = async (helper, query) => (await nearby(helper, query)).map(({ id }) => id);
const canHelp = (helper, { params }, body = keyed()) => helper.call(volunteer, { params, body });

async function expectHiddenFrom(person, job) {
  expect(await idsNear(person)).not.toContain(job.requestId);
  expect(await outcome(canHelp(person, job))).toBe('jobUnavailable');
}

test('a request with no offer appears after 30 minutes, as an outline at a snapped point', async () => {
  const job = await jobAt(server, 'Open');
  const createdAt = fromNow(server, 0);
  const newcomer = await newHelper(server, northOf(job.spot, 2200));

  await server.passTime(30 * MINUTE - 1);
  await expectHiddenFrom(newcomer, job);
  await server.passTime(1);
  const { locality, photoUrls } = await viewOf(job);
  expect(await nearby(newcomer)).toEqual([
    {
      id: job.requestId,
      title: 'Tidy the terrace garden',
      categoryId: 'yard',
      budgetPaise: 500_00,
      preferredStart: null,
      preferredEnd: null,
      locality,
      ...snapToGrid(job.spot),
      distanceKm: 2,
      createdAt,
    },
  ]);
  expect(await outcome(viewOf(job, newcomer))).toBe('notFound');
  expect((await newcomer.send(photoUrls[0])).status).toBe(404);
});

test('"I can help" makes one match, which can lead to a booking', async () => {
  const job = await jobAt(server, 'Open');
  const newcomer = await newHelper(server, job.spot);
  await server.passTime(30 * MINUTE);

  const body = keyed();
  const thread = await repeatedly(() => canHelp(newcomer, job, body));
  expect(thread.reasons).toContain('volunteered');
  expect(await matchesOf(job)).toMatchObject([{ helperId: job.helper.id }, { id: thread.id }]);
  expect(await notices(job.customer, 'helpersFound')).toHaveLength(1);
  expect(await nearby(newcomer)).toEqual([]);

  await fund(job.customer, (await offer(newcomer, thread.id, { amountPaise: 400_00 })).id);
  expect(await viewOf(job)).toMatchObject({ status: 'Booked', bookedHelperId: newcomer.id });
});

test('of six who tap together, five are matched', async () => {
  const job = await jobAt(server, 'Open');
  const newcomers = await Promise.all(range(6).map(() => newHelper(server, job.spot)));
  await server.passTime(30 * MINUTE);

  const outcomes = await Promise.all(newcomers.map((helper) => outcome(canHelp(helper, job))));
  expect(outcomes.toSorted()).toEqual(['jobUnavailable', 'ok', 'ok', 'ok', 'ok', 'ok']);
  await expectHiddenFrom(newcomers[outcomes.indexOf('jobUnavailable')], job);
  expect(await matchesOf(job)).toHaveLength(6);
});

test('it is hidden while it has an offer, and once it has ended', async () => {
  const job = await jobAt(server, 'Offered');
  const newcomer = await newHelper(server, job.spot);
  await server.passTime(30 * MINUTE);

  await expectHiddenFrom(newcomer, job);
  await job.helper.call(withdrawOffer, { params: job });
  expect(await idsNear(newcomer)).toEqual([job.requestId]);
  await job.customer.call(cancelJob, job);
  await expectHiddenFrom(newcomer, job);
});

test('it is hidden from all who are not eligible', async () => {
  const spot = freshSpot();
  const job = await jobAt(server, 'Open', { spot, customer: await newHelper(server, spot) });
  const [paused, blocked, busy] = await Promise.all(range(3).map(() => newHelper(server, spot)));
  await paused.call(setHelperActive, { body: { active: false } });
  await job.customer.call(blockUser, { params: { userId: blocked.id } });
  for (const stage of ['Booked', 'Arrived', 'InProgress']) await jobAt(server, stage, { spot, helper: busy });
  const others = [
    await newCustomer(server),
    await newHelper(server, northOf(spot, 5600)),
    await newHelper(server, spot, { categories: ['moving'] }),
  ];
  await server.passTime(30 * MINUTE);

  for (const person of [job.customer, job.helper, paused, blocked, busy, ...others])
    await expectHiddenFrom(person, job);
});

test('the list is nearest first, narrows to a category, and measures only to snapped points', async () => {
  const home = snapToGrid(freshSpot());
  const categories = ['yard', 'moving'];
  const helper = await newHelper(server, home, { categories });
  const postAt = async (metres, categoryId) =>
    (await jobAt(server, 'Open', { helper, spot: northOf(home, metres), request: { categoryId } })).requestId;
  // The grid has lines at 1,668, 2,224 and 2,780 m, so the first moves out past 2 km and the second in from 3.
  const [within2Km, beyond3Km, next] = [
    await postAt(1990, 'yard'),
    await postAt(3040, 'yard'),
    await postAt(0, 'moving'),
  ];
  const travelling = (radiusKm) => newHelper(server, home, { categories, radiusKm });
  const [walker, cyclist] = [await travelling(2), await travelling(3)];
  await server.passTime(30 * MINUTE);

  expect(await idsNear(walker)).toEqual([next]);
  expect(await idsNear(cyclist)).toEqual([next, within2Km, beyond3Km]);
  expect(await idsNear(cyclist, { categoryId: 'moving' })).toEqual([next]);
});
