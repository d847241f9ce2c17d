import { cancelJob } from '@oddjobs/core/api/jobs';
import { getThread, listMyMatches } from '@oddjobs/core/api/matching';
import { counterOffer, declineOffer, withdrawOffer } from '@oddjobs/core/api/offers';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { fund, offer } from '../../../dev/server/people/errands';
import { keyed, notices, outcome, repeatedly } from '../../support/checks';
import { contestedJob, jobAt } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

const threadOf = (job) => job.customer.call(getThread, { params: job });

test('an offer is ₹100 to ₹1,00,000 whatever the budget, with a fee of 10% rounded half up', async () => {
  const { helper, matchId } = await jobAt(server, 'Open');
  const offering = (amountPaise, note) => offer(helper, matchId, { amountPaise, note });

  for (const paise of [99_99, 1_00_000_01])
    expect(await outcome(offering(paise))).toEqual({ amountPaise: 'priceRange' });
  expect(await offering(100_00)).toMatchObject({ feePaise: 10_00, totalPaise: 110_00, note: null });
  expect(await offering(100_04)).toMatchObject({ feePaise: 10_00 });
  expect(await offering(100_05)).toMatchObject({ feePaise: 10_01 });
  expect(await offering(1_00_000_00, 'a'.repeat(500))).toMatchObject({ totalPaise: 1_10_000_00 });
  expect(await outcome(offering(500_00, 'a'.repeat(501)))).toEqual({ note: 'noteTooLong' });
});

test('a new offer replaces the old, and a late repeat of the old does not bring it back', async () => {
  const job = await jobAt(server, 'Open');
  const terms = keyed({ amountPaise: 500_00 });
  const first = await repeatedly(() => offer(job.helper, job.matchId, terms));
  expect(await notices(job.customer, 'offered')).toMatchObject([{ amountPaise: 500_00, name: 'Ravi' }]);

  await offer(job.helper, job.matchId, { amountPaise: 700_00 });
  expect(await offer(job.helper, job.matchId, terms)).toEqual({ ...first, state: 'Replaced' });
  expect(await threadOf(job)).toMatchObject({
    state: 'Offered',
    offer: { amountPaise: 700_00, state: 'Active' },
  });
  expect(await outcome(fund(job.customer, first.id))).toBe('offerGone');
});

test('of 31 offers at once, 30 are taken and one stays active', async () => {
  const job = await jobAt(server, 'Open');
  const outcomes = await Promise.all(
    range(31).map(() => outcome(offer(job.helper, job.matchId, { amountPaise: 500_00 }))),
  );
  expect(outcomes.filter((ended) => ended !== 'ok')).toEqual(['tooManyOffers']);
  const thread = await threadOf(job);
  expect(thread.offers.filter(({ state }) => state === 'Active')).toEqual([thread.offer]);
});

test('only the matched helper offers, and only while the request is Open', async () => {
  const { rival, ...job } = await contestedJob(server);
  const offerBy = (person) => outcome(offer(person, job.matchId, { amountPaise: 500_00 }));
  expect([await offerBy(job.customer), await offerBy(rival.helper)]).toEqual(['notAllowed', 'notFound']);
  await fund(job.customer, job.offerId);
  expect(await offerBy(job.helper)).toBe('wrongState');
});

test.each([
  ['Withdrawn', 'helper', 'customer', withdrawOffer],
  ['Declined', 'customer', 'helper', declineOffer],
])(
  'an offer is %s by its %s alone, once, and the helper can offer again',
  async (state, by, other, endpoint) => {
    const { rival, ...job } = await contestedJob(server);
    const end = (person, { offerId }) => person.call(endpoint, { params: { offerId } });
    expect(await outcome(end(job[other], job))).toBe('notAllowed');
    expect(await outcome(end(rival.helper, job))).toBe('notFound');

    expect(await repeatedly(() => end(job[by], job))).toMatchObject({ state });
    expect(await threadOf(job)).toMatchObject({ state, closed: false });
    expect(await notices(job[other], `offer${state}`)).toHaveLength(1);
    expect(await outcome(fund(job.customer, job.offerId))).toBe('offerGone');

    const { id: offerId } = await offer(job.helper, job.matchId, { amountPaise: 450_00 });
    await fund(job.customer, offerId);
    expect(await outcome(end(job[by], { offerId }))).toBe('wrongState');
  },
);

describe('a counter-offer', () => {
  const counter = (person, { offerId }, body) =>
    person.call(counterOffer, { params: { offerId }, body: keyed(body) });

  test('reaches the helper once, who accepts it with one call', async () => {
    const job = await jobAt(server, 'Offered');
    const first = keyed({ amountPaise: 300_00 });
    await repeatedly(() => counter(job.customer, job, first));
    await counter(job.customer, job, { amountPaise: 400_00 });
    expect(await counter(job.customer, job, first)).toMatchObject({ counterPaise: 400_00 });
    expect(await notices(job.helper, 'countered')).toMatchObject([
      { amountPaise: 400_00 },
      { amountPaise: 300_00 },
    ]);
    expect((await job.helper.call(listMyMatches, {})).items).toMatchObject([{ counterPaise: 400_00 }]);

    const agreed = await offer(job.helper, job.matchId, { amountPaise: 400_00 });
    expect(await notices(job.customer, 'counterAccepted')).toHaveLength(1);
    expect(await fund(job.customer, agreed.id)).toMatchObject({ status: 'Held', totalPaise: 440_00 });
  });

  test('changes no price by itself', async () => {
    const job = await jobAt(server, 'Offered');
    await counter(job.customer, job, { amountPaise: 100_00 });
    expect(await fund(job.customer, job.offerId)).toMatchObject({ totalPaise: 550_00 });
  });

  test("is the customer's, names another lawful price, and needs an active offer", async () => {
    const { rival, ...job } = await contestedJob(server);
    const countering = (person, on, amountPaise = 400_00) => outcome(counter(person, on, { amountPaise }));
    expect(await countering(job.helper, job)).toBe('notAllowed');
    expect(await countering(rival.helper, job)).toBe('notFound');
    expect(await countering(job.customer, job, 500_00)).toEqual({ amountPaise: 'counterUnchanged' });
    expect(await countering(job.customer, job, 99_99)).toEqual({ amountPaise: 'priceRange' });

    await job.helper.call(withdrawOffer, { params: job });
    expect(await countering(job.customer, job)).toBe('offerGone');
    await job.customer.call(cancelJob, job);
    expect(await countering(job.customer, rival)).toBe('wrongState');
  });
});
