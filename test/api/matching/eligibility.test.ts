import { saveHelperArea, saveHelperCategories, setHelperActive } from '@oddjobs/core/api/helpers';
import { completeJob } from '@oddjobs/core/api/jobs';
import { getThread, listMyMatches, passMatch, postRequest } from '@oddjobs/core/api/matching';
import { editReview, writeReview } from '@oddjobs/core/api/reviews';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { draftRequest, offer, post } from '../../../dev/server/people/errands';
import { keyed, matchesOf, notices, outcome, repeatedly, tasksDone } from '../../support/checks';
import { freshSpot, jobAt, newCustomer, newHelper, northOf, yardJob } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

/** Homes are snapped, so distances are exact only from a point of the grid. */
function gridSpot() {
  const { lat, lng } = freshSpot();
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}
const matched = async (customer, spot, details) => (await post(customer, yardJob(spot, details))).matches;
const idsOf = (matches) => matches.map(({ helperId }) => helperId);
const setStanding = (helpers, standing) =>
  server.db
    .updateTable('helperProfiles')
    .set(standing)
    .where(
      'userId',
      'in',
      helpers.map(({ id }) => id),
    )
    .execute();

describe('a helper is matched', () => {
  test('within their radius, in their categories, while working, and never to themselves', async () => {
    const home = gridSpot();
    const [customer, helper] = [await newCustomer(server), await newHelper(server, home)];
    expect(await matched(customer, northOf(home, 4999))).toMatchObject([
      { state: 'Suggested', distanceKm: 5, helper: { id: helper.id, ratingCount: 0, jobsCompleted: 0 } },
    ]);
    expect(await post(customer, yardJob(northOf(home, 5001)))).toMatchObject({ status: 'Open', matches: [] });
    expect(await matched(customer, home, { categoryId: 'moving' })).toEqual([]);
    expect(await matched(helper, home)).toEqual([]);
    await helper.call(setHelperActive, { body: { active: false } });
    expect(await matched(customer, home)).toEqual([]);
  });

  test('with two booked jobs but not three, and at once when one of the three ends', async () => {
    const first = await jobAt(server, 'InProgress');
    const { customer, helper, spot } = first;
    await jobAt(server, 'Arrived', { customer, helper, spot });
    await jobAt(server, 'Booked', { customer, helper, spot });
    const fourth = await post(customer, yardJob(spot));
    expect(fourth.matches).toEqual([]);

    await customer.call(completeJob, first);
    await tasksDone(server);
    expect(await notices(customer, 'helpersFound')).toMatchObject([{ requestId: fourth.id }]);
  });

  test('to a waiting request as soon as they become available for it', async () => {
    const [customer, home] = [await newCustomer(server), freshSpot()];
    async function expectMatchOn(change, request) {
      const { id: requestId, matches } = await post(customer, request);
      expect(matches).toEqual([]);
      const changed = await change();
      await tasksDone(server);
      expect(await matchesOf({ customer, params: { requestId } })).toHaveLength(1);
      return changed;
    }

    const helper = await expectMatchOn(() => newHelper(server, home), yardJob(home));
    const saving = (setting, body) => () => helper.call(setting, { body });
    await helper.call(setHelperActive, { body: { active: false } });
    await expectMatchOn(saving(setHelperActive, { active: true }), yardJob(home));
    await expectMatchOn(saving(saveHelperArea, { ...home, radiusKm: 25 }), yardJob(northOf(home, 24_000)));
    await expectMatchOn(
      saving(saveHelperCategories, { categories: ['other'] }),
      yardJob(home, { categoryId: 'other' }),
    );
    expect(await notices(customer, 'helpersFound')).toHaveLength(4);
  });
});

test('affinity is 1 from four stars, 0.5 for the same work, and belongs to that customer', async () => {
  const { customer, spot, helper, params } = await jobAt(server, 'Completed', { spot: gridSpot() });
  await helper.call(saveHelperCategories, { body: { categories: ['yard', 'moving'] } });
  const newcomer = await newCustomer(server);
  const scoreFor = async (person, categoryId) => {
    const [{ id }] = await matched(person, spot, { categoryId });
    return (await server.db.selectFrom('matches').select('score').where('id', '=', id).executeTakeFirst())
      .score;
  };
  const affinityIn = async (categoryId) =>
    ((await scoreFor(customer, categoryId)) - (await scoreFor(newcomer, categoryId))) / 0.2;

  expect(await scoreFor(newcomer, 'yard')).toBeCloseTo(0.4 + 0.1 / 50, 9);
  await customer.call(writeReview, { params, body: keyed({ stars: 3 }) });
  expect(await affinityIn('yard')).toBeCloseTo(0.5, 9);
  expect(await affinityIn('moving')).toBe(0);
  await customer.call(editReview, { params, body: { stars: 4 } });
  expect(await affinityIn('moving')).toBeCloseTo(1, 9);
});

test('both are told why they were matched', async () => {
  const { customer, helper, spot } = await jobAt(server, 'Completed', { spot: gridSpot() });
  const newcomer = await newCustomer(server);
  const reasonsFor = async (person, metres) => {
    const [{ id, reasons }] = await matched(person, northOf(spot, metres));
    expect(await helper.call(getThread, { params: { matchId: id } })).toMatchObject({ reasons });
    return reasons;
  };

  expect(await reasonsFor(newcomer, 4000)).toEqual(['doesThisWork']);
  await setStanding([helper], { ratingAvg: 4.5, jobsCompleted: 10 });
  expect(await reasonsFor(newcomer, 500)).toEqual(['closeBy', 'wellRated', 'experienced']);
  expect(await reasonsFor(customer, 500)).toEqual(['workedTogether', 'closeBy', 'wellRated']);
});

describe('passing', () => {
  test('withdraws the offer, closes the thread, and gives the place to the next in line', async () => {
    const [customer, spot] = [await newCustomer(server), freshSpot()];
    const helpers = await Promise.all(range(7).map(() => newHelper(server, spot)));
    const ids = helpers.map(({ id }) => id).sort();
    const { id: requestId, matches } = await post(customer, yardJob(spot));
    expect(idsOf(matches)).toEqual(ids.slice(0, 5));

    const [passer, matchId] = [helpers.find(({ id }) => id === ids[0]), matches[0].id];
    await offer(passer, matchId, { amountPaise: 500_00 });
    await repeatedly(() => passer.call(passMatch, { params: { matchId } }));

    const [passed, ...others] = await matchesOf({ customer, params: { requestId } });
    expect(passed).toMatchObject({ state: 'Withdrawn', closed: true, offer: { state: 'Withdrawn' } });
    expect(idsOf(others)).toEqual(ids.slice(1, 6));
    expect(await notices(customer, 'offerWithdrawn')).toHaveLength(1);
    expect((await passer.call(listMyMatches, {})).items).toEqual([]);
    expect(await outcome(offer(passer, matchId, { amountPaise: 500_00 }))).toBe('threadClosed');
  });

  test('is for the matched helper, before booking', async () => {
    const job = await jobAt(server, 'Booked');
    const people = [job.helper, job.customer, await newCustomer(server)];
    const outcomes = await Promise.all(people.map(({ call }) => outcome(call(passMatch, { params: job }))));
    expect(outcomes).toEqual(['wrongState', 'notAllowed', 'notFound']);
  });
});

describe('Book again', () => {
  test('gives the first of the five places to that helper, if eligible', async () => {
    const { customer, helper, spot, requestId: bookAgainFrom } = await jobAt(server, 'Completed');
    const better = await Promise.all(range(5).map(() => newHelper(server, spot)));
    await setStanding(better, { ratingAvg: 5 });
    const usual = idsOf(await matched(customer, spot));
    expect(usual).not.toContain(helper.id);

    const body = await draftRequest(customer, yardJob(spot, { bookAgainFrom }));
    const { matches } = await repeatedly(() => customer.call(postRequest, { body }));
    expect(idsOf(matches)).toEqual([helper.id, ...usual.slice(0, 4)]);
    expect(matches[0].reasons).toContain('askedFor');

    await helper.call(setHelperActive, { body: { active: false } });
    expect(idsOf(await matched(customer, spot, { bookAgainFrom }))).toEqual(usual);
  });

  test("needs a Completed job of the customer's own", async () => {
    const { customer, helper, spot, requestId: bookAgainFrom } = await jobAt(server, 'InProgress');
    const people = [customer, helper, await newCustomer(server)];
    const outcomes = await Promise.all(
      people.map((person) => outcome(matched(person, spot, { bookAgainFrom }))),
    );
    expect(outcomes).toEqual(['wrongState', 'notAllowed', 'notFound']);
  });
});
