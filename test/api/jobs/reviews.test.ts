import { getHelperProfile } from '@oddjobs/core/api/helpers';
import { completeJob } from '@oddjobs/core/api/jobs';
import { editReview, listHelperReviews, writeReview } from '@oddjobs/core/api/reviews';
import { expect, test } from 'vitest';
import { DAY, keyed, notices, outcome, repeatedly, viewOf } from '../../support/checks';
import { jobAt, newCustomer } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
server.clock.stop();

const write = ({ customer, params }, body) => customer.call(writeReview, { params, body: keyed(body) });
const edit = ({ customer, params }, body) => outcome(customer.call(editReview, { params, body }));
const about = ({ customer, helper }, read, query) =>
  customer.call(read, { params: { helperId: helper.id }, query });

test('the customer of a completed job writes its one review, of 1 to 5 stars and up to 1,000 characters', async () => {
  const job = await jobAt(server, 'InProgress');
  expect(await outcome(write(job, { stars: 5 }))).toBe('wrongState');
  await job.customer.call(completeJob, job);
  expect(await outcome(write({ ...job, customer: job.helper }, { stars: 5 }))).toBe('notAllowed');
  expect(await outcome(write({ ...job, customer: await newCustomer(server) }, { stars: 5 }))).toBe(
    'notFound',
  );
  expect(await edit(job, { stars: 5 })).toBe('notFound');
  for (const stars of [0, 6, 4.5])
    expect(await outcome(write(job, { stars }))).toEqual({ stars: 'starsRequired' });
  expect(await outcome(write(job, { stars: 5, comment: 'a'.repeat(1001) }))).toEqual({
    comment: 'commentTooLong',
  });

  const body = keyed({ stars: 1, comment: '👎'.repeat(1000) });
  await repeatedly(() => write(job, body));
  expect(await outcome(write(job, { stars: 5 }))).toBe('alreadyReviewed');
  expect(await edit({ ...job, customer: job.helper }, { stars: 5 })).toBe('notAllowed');
  expect(await about(job, getHelperProfile)).toMatchObject({ ratingAvg: 1, ratingCount: 1 });
  expect(await notices(job.helper, 'reviewed')).toHaveLength(1);
});

test('a review can be written late, and edited for 7 days from when it was first written', async () => {
  const job = await jobAt(server, 'Completed');
  server.clock.advance(30 * DAY);
  await write(job, { stars: 2 });

  server.clock.advance(7 * DAY - 1);
  expect(await edit(job, { stars: 5, comment: 'He came back and fixed it' })).toBe('ok');
  server.clock.advance(1);
  expect(await edit(job, { stars: 1 })).toBe('reviewLocked');
  expect(await about(job, getHelperProfile)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

test('reviews written together all count, and are listed in pages', async () => {
  const jobs = [await jobAt(server, 'Completed')];
  const [{ helper, spot }] = jobs;
  while (jobs.length < 4) jobs.push(await jobAt(server, 'Completed', { helper, spot }));
  const written = await Promise.all([5, 4, 4, 2].map((stars, index) => write(jobs[index], { stars })));

  expect(await about(jobs[0], getHelperProfile)).toMatchObject({
    ratingAvg: 3.75,
    ratingCount: 4,
    jobsCompleted: 4,
    starCounts: [0, 1, 0, 2, 1],
  });
  const first = await about(jobs[0], listHelperReviews, { limit: 2 });
  const last = await about(jobs[0], listHelperReviews, { limit: 2, cursor: first.nextCursor });
  expect(last.nextCursor).toBeNull();
  expect([...first.items, ...last.items].map(({ id }) => id).sort()).toEqual(
    written.map(({ id }) => id).sort(),
  );
});

test('a review that was taken down stays away from its helper, and cannot be written back', async () => {
  const job = await jobAt(server, 'Completed');
  const { id } = await write(job, { stars: 1, comment: 'Something vile' });
  expect((await viewOf(job, job.helper)).booking.review).toMatchObject({ id });
  await server.db
    .updateTable('reviews')
    .set({ removedAt: server.clock.now() })
    .where('id', '=', id)
    .execute();

  expect((await viewOf(job, job.helper)).booking.review).toBeNull();
  expect(await edit(job, { stars: 1, comment: 'Viler still' })).toBe('notFound');
  expect(await outcome(write(job, { stars: 1 }))).toBe('alreadyReviewed');
});
