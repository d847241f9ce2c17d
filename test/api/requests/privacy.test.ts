import { listMessages } from '@oddjobs/core/api/chat';
import { getHelperProfile } from '@oddjobs/core/api/helpers';
import { arrive, cancelJob, completeJob, getJob, startJob } from '@oddjobs/core/api/jobs';
import { getThread, listMyMatches, listNearbyJobs, listRequestMatches } from '@oddjobs/core/api/matching';
import { listNotifications } from '@oddjobs/core/api/notifications';
import { listMyRequests } from '@oddjobs/core/api/requests';
import { listHelperReviews } from '@oddjobs/core/api/reviews';
import { blockUser, listBlocks } from '@oddjobs/core/api/safety';
import { expect, test } from 'vitest';
import { fund } from '../../../dev/server/people/errands';
import { outcome, viewOf } from '../../support/checks';
import { contestedJob, freshSpot, newCustomer, newHelper } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const stranger = await newHelper(server, freshSpot());

const name = 'Asha Venkataraman';

async function jobWithSecrets(customer) {
  customer ??= await newCustomer(server, { name, birthday: '1971-11-23' });
  const { rival, ...job } = await contestedJob(server, { customer, offer: { note: 'My own terms' } });
  return { ...job, rival: rival.helper, matchIds: [job.matchId, rival.matchId] };
}

/** Which of a job's secrets are anywhere in all that a person can read. */
async function secretsKnownTo(person, { customer, helper, params, spot, matchIds }) {
  const reads = [
    [getJob, { params }],
    [listRequestMatches, { params }],
    [listNotifications, {}],
    [listNearbyJobs, {}],
    [listBlocks, {}],
    ...[getHelperProfile, listHelperReviews].flatMap((read) =>
      [helper, customer].map(({ id }) => [read, { params: { helperId: id } }]),
    ),
    ...[getThread, listMessages].flatMap((read) =>
      matchIds.map((matchId) => [read, { params: { matchId } }]),
    ),
    ...[listMyMatches, listMyRequests].flatMap((read) =>
      ['open', 'live', 'past'].map((show) => [read, { query: { show } }]),
    ),
  ];
  const seen = JSON.stringify(await Promise.allSettled(reads.map((read) => person.call(...read))));
  const secrets = {
    address: ['Lotus Apartments'],
    point: [spot.lat, spot.lng],
    surname: ['Venkataraman'],
    offer: ['My own terms'],
    phone: [customer.phone, helper.phone],
    doorCode: ['"doorCode":"'],
    email: ['@example'],
    birthday: ['1971-11-23'],
    home: ['homeLat', 'homeArea', 'radiusKm'],
    payout: ['payout', '••••'],
    score: ['score'],
    hash: ['argon2'],
  };
  return Object.keys(secrets).filter((name) => secrets[name].some((secret) => seen.includes(secret)));
}

test('until booking, a helper gets the first name, the locality and a snapped point', async () => {
  const job = await jobWithSecrets();
  expect(await secretsKnownTo(job.customer, job)).toEqual(['address', 'point', 'surname', 'offer']);
  expect(await secretsKnownTo(job.helper, job)).toEqual(['offer']);
  expect(await secretsKnownTo(job.rival, job)).toEqual([]);
  expect(await secretsKnownTo(stranger, job)).toEqual([]);

  expect(await viewOf(job, job.helper)).toMatchObject({
    customer: { name: 'Asha', photoUrl: null },
    locality: expect.stringMatching(/\w/),
    lat: Math.round(job.spot.lat * 200) / 200,
    lng: Math.round(job.spot.lng * 200) / 200,
  });
  expect(await outcome(viewOf(job, stranger))).toBe('notFound');
});

test('the booked pair alone share the address, phones and door code, until the job is complete', async () => {
  const job = await jobWithSecrets();
  const { customer, helper, rival, params } = job;
  const shared = ['address', 'point', 'surname', 'offer', 'phone', 'doorCode'];
  await fund(customer, job.offerId);
  const { doorCode } = (await viewOf(job)).booking;
  expect(doorCode).toMatch(/^\d{4}$/);

  for (const [person, nextStep, body] of [
    [helper, arrive, job.spot],
    [helper, startJob],
    [customer, completeJob],
  ]) {
    expect(await secretsKnownTo(customer, job)).toEqual(shared);
    expect(await secretsKnownTo(helper, job)).toEqual(shared);
    expect(await secretsKnownTo(rival, job)).toEqual([]);
    expect((await viewOf(job)).booking).toMatchObject({
      doorCode,
      phone: helper.phone,
      helper: { photoUrl: expect.any(String) },
    });
    expect((await viewOf(job, helper)).booking).toMatchObject({ doorCode, phone: customer.phone });
    expect(await viewOf(job, rival)).toMatchObject({ booking: null, bookedHelperId: null, timeline: [] });
    await person.call(nextStep, { params, body });
  }

  expect(await secretsKnownTo(customer, job)).toEqual(['address', 'point', 'surname', 'offer']);
  expect(await secretsKnownTo(helper, job)).toEqual(['surname', 'offer']);
});

test('a customer who is also a helper is not given away by their profile, or by being blocked', async () => {
  const job = await jobWithSecrets(await newHelper(server, freshSpot(), { name }));
  expect(await secretsKnownTo(job.rival, job)).toEqual([]);
  await job.rival.call(blockUser, { params: { userId: job.customer.id } });
  expect(await secretsKnownTo(job.rival, job)).toEqual([]);

  const profile = await job.customer.call(getHelperProfile, { params: { helperId: job.helper.id } });
  expect(profile).toMatchObject({ name: 'Ravi Kumar', photoUrl: expect.any(String) });
});

test('cancelling takes them back too', async () => {
  const job = await jobWithSecrets();
  await fund(job.customer, job.offerId);
  expect(await job.helper.call(cancelJob, job)).toMatchObject({ addressText: null });
  expect(await secretsKnownTo(job.helper, job)).toEqual(['surname', 'offer']);
});

test("a request's photos open only for the people on it, and no shared cache keeps them", async () => {
  const job = await jobWithSecrets();
  const [url] = (await viewOf(job)).photoUrls;
  const answers = await Promise.all(
    [job.customer, job.rival, stranger, server.nobody].map(({ send }) => send(url)),
  );
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 404, 401]);
  expect(answers[0].headers.get('cache-control')).toContain('private');
});
