import { cancelJob } from '@oddjobs/core/api/jobs';
import { listMyMatches, postRequest, repostRequest } from '@oddjobs/core/api/matching';
import { createRequestUpload } from '@oddjobs/core/api/photos';
import { listMyRequests } from '@oddjobs/core/api/requests';
import { describe, expect, test } from 'vitest';
import { draftRequest, post } from '../../../dev/server/people/errands';
import { DAY, fromNow, HOUR, keyed, notices, outcome, repeatedly, viewOf } from '../../support/checks';
import { freshSpot, jobAt, newCustomer, newHelper, photo, yardJob } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
server.clock.stop();
const customer = await newCustomer(server);
const spot = freshSpot();

const posting = (fields, person = customer) => outcome(post(person, yardJob(spot, fields)));
const window = (start, end) => ({
  preferredStart: fromNow(server, start),
  preferredEnd: fromNow(server, end),
});

test.each([
  ['title', 5, 80, 'titleLength', (length) => '🌱'.repeat(length)],
  ['description', 10, 1000, 'descriptionLength', (length) => 'क'.repeat(length)],
  ['budgetPaise', 100_00, 1_00_000_00, 'priceRange', Number],
])('%s runs from %i to %i', async (field, min, max, problem, valueOf) => {
  const outcomes = await Promise.all(
    [min - 1, min, max, max + 1].map((size) => posting({ [field]: valueOf(size) })),
  );
  expect(outcomes).toEqual([{ [field]: problem }, 'ok', 'ok', { [field]: problem }]);
});

test('a request has one of the seven categories and a place in India', async () => {
  for (const categoryId of ['events', 'yard', 'moving', 'cleaning', 'assembly', 'repairs', 'other']) {
    expect(await posting({ categoryId })).toBe('ok');
  }
  expect(await posting({ categoryId: 'cooking' })).toEqual({ categoryId: 'categoryRequired' });
  expect(await posting({ lat: 0, lng: 0 })).toEqual({ lat: 'pointOutsideIndia' });
  expect(await posting({ lat: 90, lng: 180 })).toEqual({ lat: 'pointOutsideIndia' });
  expect(await posting({ lat: 91, addressText: ' ' })).toEqual({
    lat: 'pointInvalid',
    addressText: 'addressRequired',
  });
});

test('a preferred window lies in the future and ends after it starts', async () => {
  expect(await posting(window(1, 2))).toBe('ok');
  expect(await posting(window(0, HOUR))).toEqual({ preferredStart: 'timeInPast' });
  expect(await posting(window(HOUR, HOUR))).toEqual({ preferredEnd: 'windowOrder' });
});

test('it takes 1 to 4 photos that were uploaded for it, and a refusal loses none', async () => {
  const [draft, another] = [
    await draftRequest(customer, yardJob(spot)),
    await draftRequest(customer, yardJob(spot)),
  ];
  const withPhotos = (photoUrls) => outcome(customer.call(postRequest, { body: { ...draft, photoUrls } }));
  const urls = [...draft.photoUrls];
  while (urls.length < 5) {
    urls.push((await customer.call(createRequestUpload, { body: keyed({ requestId: draft.id }) })).uploadUrl);
  }

  expect(await withPhotos(urls.slice(0, 2))).toEqual({ photoUrls: 'photoNotUploaded' });
  expect(await withPhotos(another.photoUrls)).toEqual({ photoUrls: 'photoNotUploaded' });
  for (const url of urls) await customer.upload(url, photo);
  expect(await withPhotos([])).toEqual({ photoUrls: 'photoCount' });
  expect(await withPhotos(urls)).toEqual({ photoUrls: 'photoCount' });
  expect(await withPhotos(urls.slice(0, 4))).toBe('ok');
});

test('posting again with the same key, or the same photos, posts once and keeps the text as typed', async () => {
  const here = freshSpot();
  const helper = await newHelper(server, here);
  const typed = { title: `=1+1 <b>"50%"</b> 🌱`, description: "'); drop table requests; -- {{name}} \\n" };
  const body = await draftRequest(customer, yardJob(here, typed));

  const posted = await repeatedly(() => customer.call(postRequest, { body }));
  expect(await customer.call(postRequest, { body: { ...body, ...keyed() } })).toEqual(posted);
  expect(await notices(helper, 'matched')).toMatchObject([{ title: typed.title, amountPaise: 500_00 }]);
  expect(await viewOf({ customer, params: { requestId: body.id } })).toMatchObject({
    ...typed,
    status: 'Open',
    currency: 'INR',
  });
});

test('a customer can have 50 Open requests, and pages through them with none missed or twice', async () => {
  const busy = await newCustomer(server);
  const posted = await Promise.all(Array.from({ length: 50 }, () => post(busy, yardJob(spot))));
  expect(await posting({}, busy)).toBe('tooManyOpenRequests');

  const listed = [];
  for (let cursor; cursor !== null;) {
    const page = await busy.call(listMyRequests, { query: { cursor } });
    listed.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(listed.map(({ id }) => id).sort()).toEqual(posted.map(({ id }) => id).sort());

  await busy.call(cancelJob, { params: { requestId: posted[0].id } });
  expect(await posting({}, busy)).toBe('ok');
});

test("both people's lists sort jobs into open, live and past", async () => {
  const past = await jobAt(server, 'Completed');
  const { customer, helper, spot } = past;
  const live = await jobAt(server, 'Arrived', { customer, helper, spot });
  const open = await jobAt(server, 'Offered', { customer, helper, spot });

  for (const [show, { requestId }] of Object.entries({ open, live, past })) {
    expect((await customer.call(listMyRequests, { query: { show } })).items).toMatchObject([
      { id: requestId },
    ]);
    expect((await helper.call(listMyMatches, { query: { show } })).items).toMatchObject([{ requestId }]);
    expect((await helper.call(listMyRequests, { query: { show } })).items).toEqual([]);
  }
});

describe('posting an ended request again', () => {
  const repost = (person, { params }, body = keyed()) => person.call(repostRequest, { params, body });
  const copyOf = ({ customer }, { id }) => viewOf({ customer, params: { requestId: id } });

  test('is for its customer, once it is Cancelled, and makes one copy with its photos and time', async () => {
    const request = window(DAY, 2 * DAY);
    const job = await jobAt(server, 'Open', { request });
    expect(await outcome(repost(job.customer, job))).toBe('wrongState');
    await job.customer.call(cancelJob, job);
    expect(await outcome(repost(job.helper, job))).toBe('notAllowed');
    expect(await outcome(repost(customer, job))).toBe('notFound');

    const body = keyed();
    const posted = await repeatedly(() => repost(job.customer, job, body));
    expect(posted).toMatchObject({ status: 'Open', matches: [{ helperId: job.helper.id }] });
    const copy = await copyOf(job, posted);
    expect(copy).toMatchObject({ ...request, ...job.spot, addressText: 'Flat 304, Lotus Apartments' });
    expect((await job.helper.send(copy.photoUrls[0])).status).toBe(200);
  });

  test('drops a time that has passed', async () => {
    const job = await jobAt(server, 'Open', { request: window(HOUR, DAY) });
    await server.passTime(7 * DAY);
    expect(await copyOf(job, await repost(job.customer, job))).toMatchObject({
      status: 'Open',
      preferredStart: null,
    });
  });
});
