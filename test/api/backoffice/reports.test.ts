import { listMessages } from '@oddjobs/core/api/chat';
import { getHelperProfile } from '@oddjobs/core/api/helpers';
import { createChatUpload } from '@oddjobs/core/api/photos';
import { listHelperReviews, writeReview } from '@oddjobs/core/api/reviews';
import { report } from '@oddjobs/core/api/safety';
import { expect, test } from 'vitest';
import { keyed, notices, viewOf } from '../../support/checks';
import { newOperator } from '../../support/operator';
import { jobAt, photo } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { say } from './support';

const server = await serverForFile();
const operator = await newOperator(server);

const profileOf = ({ customer, helper }) =>
  customer.call(getHelperProfile, { params: { helperId: helper.id } });

async function reportAndTakeDown(reporter, author, subject) {
  const { id } = await reporter.call(report, { body: keyed({ subject, reason: 'abusive' }) });
  const path = `/backoffice/reports/${id}`;
  expect((await operator.open('/backoffice/reports')).html).toContain(path);

  const again = await operator.fill(path, 'takeDown');
  await operator.act(path, 'takeDown', { reason: 'It is abusive' });
  expect((await operator.open(path, { form: again })).outcome).toContain('already taken down');
  expect(await notices(author, 'contentRemoved')).toMatchObject([{ note: 'It is abusive', name: null }]);
  return { id, path };
}

test("a message goes at once, and the report's copy of it goes on closing", async () => {
  const job = await jobAt(server, 'Open');
  const { customer, helper, matchId } = job;
  const { uploadUrl } = await helper.call(createChatUpload, { params: { matchId }, body: keyed() });
  await helper.upload(uploadUrl, photo);
  const message = await say(helper, job, { text: 'Rude words', photoUrl: uploadUrl });
  const { id, path } = await reportAndTakeDown(customer, helper, {
    kind: 'message',
    id: message.id,
    matchId,
  });

  await server.sweep();
  const thread = await customer.call(listMessages, { params: { matchId }, query: {} });
  expect(JSON.stringify(thread)).not.toContain('Rude words');
  expect((await customer.send(uploadUrl)).status).toBe(404);
  expect((await operator.open(path)).text).toContain('Rude words');
  expect((await operator.open(`/backoffice${uploadUrl}`)).headers.get('content-type')).toBe('image/jpeg');

  const closed = await operator.act(path, 'closeReport', { reason: 'We removed it' });
  expect(closed.intents).toEqual([]);
  expect(await server.db.selectFrom('reports').selectAll().where('id', '=', id).execute()).toMatchObject([
    { content: '', photoUrls: [] },
  ]);
  expect((await operator.open(`/backoffice${uploadUrl}`)).status).toBe(404);
  expect((await operator.open('/backoffice/reports')).html).not.toContain(path);
  expect(await notices(customer, 'reportClosed')).toMatchObject([{ note: 'We removed it' }]);
  await server.sweep();
  expect([...server.media.files.keys()].filter((file) => file.includes(matchId))).toEqual([]);
});

test('a person loses their photo and bio', async () => {
  const job = await jobAt(server, 'Open');
  const { photoUrl } = await profileOf(job);
  await reportAndTakeDown(job.customer, job.helper, { kind: 'person', id: job.helper.id });
  expect(await profileOf(job)).toMatchObject({ photoUrl: null, bio: '' });
  expect((await job.customer.send(photoUrl)).status).toBe(404);
});

test.each([
  ['Open', 'Cancelled'],
  ['Booked', 'Booked'],
])('a request that was %s loses its words and photos, and is %s', async (stage, status) => {
  const job = await jobAt(server, stage);
  const [photoUrl] = (await viewOf(job)).photoUrls;
  await reportAndTakeDown(job.helper, job.customer, { kind: 'request', id: job.requestId });
  expect(await viewOf(job)).toMatchObject({ status, title: '', description: '', photoUrls: [] });
  expect((await job.customer.send(photoUrl)).status).toBe(404);
});

test("a review leaves the helper's profile and rating", async () => {
  const job = await jobAt(server, 'Completed');
  const body = keyed({ stars: 1, comment: 'Rude words' });
  const { id } = await job.customer.call(writeReview, { params: job.params, body });
  expect(await profileOf(job)).toMatchObject({ ratingCount: 1 });

  await reportAndTakeDown(job.helper, job.customer, { kind: 'review', id });
  expect(await profileOf(job)).toMatchObject({ ratingCount: 0 });
  const reviews = await job.customer.call(listHelperReviews, {
    params: { helperId: job.helper.id },
    query: {},
  });
  expect(reviews.items).toEqual([]);
});
