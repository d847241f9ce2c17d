import { getMe, signIn } from '@oddjobs/core/api/accounts';
import { listMessages, sendMessage } from '@oddjobs/core/api/chat';
import { getHelperProfile } from '@oddjobs/core/api/helpers';
import { completeJob, openDispute } from '@oddjobs/core/api/jobs';
import { getThread, postRequest } from '@oddjobs/core/api/matching';
import { registerDevice } from '@oddjobs/core/api/notifications';
import { confirmOrder, createBookingOrder, createTipOrder } from '@oddjobs/core/api/payments';
import { deleteAccount } from '@oddjobs/core/api/personal-data';
import { listHelperReviews, writeReview } from '@oddjobs/core/api/reviews';
import { blockUser, report } from '@oddjobs/core/api/safety';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { draftRequest, fund, post } from '../../../dev/server/people/errands';
import { balancesOf } from '../../support/books';
import { keyed, matchesOf, outcome, statusOf, viewOf, waitingForLocks } from '../../support/checks';
import { freshSpot, jobAt, newCustomer, newHelper, yardJob } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

const leave = (person, password = person.password) =>
  outcome(person.call(deleteAccount, { body: { password } }));
const say = (person, { matchId }, text) =>
  person.call(sendMessage, { params: { matchId }, body: keyed({ text }) });
const filesOf = (subjectId) => [...server.media.files.keys()].filter((path) => path.includes(subjectId));

/** Searches every table but the gazetteer, so that a table added later cannot be forgotten. */
async function tablesHolding(...traces) {
  const found = [];
  for (const { schema, name } of await server.db.introspection.getTables()) {
    if (schema !== 'public' || name.startsWith('place')) continue;
    const { rows } = await sql`
      select distinct trace from ${sql.table(name)} stored, unnest(${traces}::text[]) trace
      where strpos(stored::text, trace) > 0`.execute(server.db);
    found.push(...rows.map(({ trace }) => `${name}: ${trace}`));
  }
  return found;
}

test.each(['Booked', 'Arrived', 'InProgress'])(
  'neither can leave a job that is %s, and trying changes nothing',
  async (stage) => {
    const { customer, helper, spot } = await jobAt(server, stage);
    const another = await jobAt(server, 'Offered', { customer, helper, spot });
    expect([await leave(customer), await leave(helper)]).toEqual(['hasLiveJobs', 'hasLiveJobs']);
    expect(await matchesOf(another)).toMatchObject([{ closed: false, offer: { state: 'Active' } }]);
  },
);

test('a customer leaves no trace but a nameless review and the books', async () => {
  const customer = await newCustomer(server, { name: 'Zubeida Contractor', birthday: '1971-11-23' });
  const request = { addressText: 'Flat 9, Secret Villa', description: 'The key is under the mat.' };
  const job = await jobAt(server, 'InProgress', { customer, request });
  const { helper, params, spot, matchId } = job;
  await say(customer, job, 'My gate code is qwxz');
  await customer.call(registerDevice, { body: { pushToken: 'her-own-phone', platform: 'android' } });
  await customer.call(openDispute, { params, body: keyed({ reason: 'I was alone at home' }) });
  await customer.call(completeJob, { params });
  await customer.call(writeReview, { params, body: keyed({ stars: 4, comment: 'Neat work' }) });
  const open = await jobAt(server, 'Offered', { customer, helper, spot });
  const traces = ['Zubeida', customer.email, customer.phone, '1971-11-23', 'Secret Villa', 'under the mat'];
  traces.push('qwxz', 'her-own-phone', 'alone at home', `${spot.lat},${spot.lng}`);
  expect(await tablesHolding(...traces)).toHaveLength(traces.length);

  expect(await leave(customer, 'wrong')).toEqual({ password: 'passwordWrong' });
  expect(await leave(customer)).toBe('ok');
  await server.sweep();

  expect(await tablesHolding(...traces)).toEqual([]);
  expect([...filesOf(job.requestId), ...filesOf(open.requestId)]).toEqual([]);
  expect(await outcome(customer.call(getMe))).toBe('signInRequired');
  expect(await outcome(server.nobody.call(signIn, { body: customer }))).toEqual({ password: 'signInWrong' });

  const profile = { params: { helperId: helper.id }, query: {} };
  expect((await helper.call(listHelperReviews, profile)).items).toMatchObject([
    { authorName: '', comment: 'Neat work' },
  ]);
  expect(await helper.call(getHelperProfile, profile)).toMatchObject({ ratingAvg: 4 });
  expect(await helper.call(listMessages, { params: { matchId }, query: {} })).toMatchObject([
    { removed: true },
  ]);
  expect(await viewOf(job, helper)).toMatchObject({
    status: 'Completed',
    customer: { name: '' },
    photoUrls: [],
  });
  expect(await helper.call(getThread, { params: open })).toMatchObject({
    closed: true,
    request: { status: 'Cancelled' },
  });
  expect(await balancesOf(server, job.requestId)).toEqual({ outside: -550_00, owed: 500_00, fees: 50_00 });
  expect(await outcome(newCustomer(server, { email: customer.email }))).toBe('ok');
});

test("a helper's offers are withdrawn, and what they are owed stays owed", async () => {
  const spot = freshSpot();
  const helper = await newHelper(server, spot, { name: 'Xerxes Daruwala', bio: 'I live above the bakery' });
  const done = await jobAt(server, 'Completed', { helper, spot });
  const open = await jobAt(server, 'Offered', { helper, spot, offer: { note: 'Ring my sister first' } });

  expect(await leave(helper)).toBe('ok');
  await server.sweep();

  expect(await tablesHolding('Xerxes', helper.email, helper.phone, 'the bakery', 'my sister')).toEqual([]);
  expect(filesOf(helper.id)).toEqual([]);
  expect(await matchesOf(open)).toMatchObject([
    { closed: true, distanceKm: null, helper: { name: '', photoUrl: null }, offer: { state: 'Withdrawn' } },
  ]);
  expect(await outcome(fund(open.customer, open.offerId))).toBe('offerGone');
  expect((await post(open.customer, yardJob(spot))).matches).toEqual([]);
  expect(await balancesOf(server, done.requestId)).toMatchObject({ owed: 500_00 });

  const { customer, params } = done;
  expect(await outcome(customer.call(getHelperProfile, { params: { helperId: helper.id } }))).toBe(
    'notFound',
  );
  expect(await outcome(customer.call(createTipOrder, { params, body: keyed({ amountPaise: 50_00 }) }))).toBe(
    'wrongState',
  );
  expect(await outcome(customer.call(writeReview, { params, body: keyed({ stars: 1 }) }))).toBe('ok');
  expect(await outcome(customer.call(blockUser, { params: { userId: helper.id } }))).toBe('ok');
});

test('reported content stays, for the operator alone, until its report is closed', async () => {
  const job = await jobAt(server, 'Open');
  const { customer, helper, requestId, matchId } = job;
  const [photoUrl] = (await viewOf(job)).photoUrls;
  const { id } = await say(customer, job, 'Something vile');
  for (const subject of [
    { kind: 'request', id: requestId },
    { kind: 'message', id, matchId },
  ]) {
    await helper.call(report, { body: keyed({ subject, reason: 'abusive' }) });
  }

  await leave(customer);
  await server.sweep();
  expect(await tablesHolding('Something vile')).toEqual(['reports: Something vile']);
  expect(filesOf(requestId)).toHaveLength(2);
  expect((await helper.send(photoUrl)).status).toBe(404);

  await server.db.updateTable('reports').set({ closedAt: server.clock.now() }).execute();
  await server.sweep();
  expect(filesOf(requestId)).toEqual([]);
});

test('a helper who leaves while the customer pays is either booked or gone, never both', async () => {
  const job = await jobAt(server, 'Offered');
  const order = await job.customer.call(createBookingOrder, { params: job, body: keyed() });
  const paying = outcome(job.customer.call(confirmOrder, { params: { orderId: order.id } }));
  expect([await leave(job.helper), await paying, await statusOf(job)]).toBeOneOf([
    ['hasLiveJobs', 'ok', 'Booked'],
    ['ok', 'offerGone', 'Open'],
  ]);
});

test.each([
  ['leaving', 'posting'],
  ['posting', 'leaving'],
])('a helper is left with no open match when %s is under way as %s starts', async (...order) => {
  const spot = freshSpot();
  const [customer, helper] = [await newCustomer(server), await newHelper(server, spot)];
  const body = await draftRequest(customer, yardJob(spot));
  const start = {
    leaving: () => leave(helper),
    posting: () => outcome(customer.call(postRequest, { body })),
  };

  const calls = [];
  await server.db.transaction().execute(async (db) => {
    // Both write to this table near their end.
    await sql`lock table notifications in share mode`.execute(db);
    for (const name of order) await waitingForLocks(server, calls.push(start[name]()));
  });

  expect(await Promise.all(calls)).toEqual(['ok', 'ok']);
  const matches = await matchesOf({ customer, params: { requestId: body.id } });
  expect(matches.filter(({ closed }) => !closed)).toEqual([]);
});
