import { randomUUID } from 'node:crypto';
import { getJob } from '@oddjobs/core/api/jobs';
import { writeReview } from '@oddjobs/core/api/reviews';
import { listBlocks } from '@oddjobs/core/api/safety';
import { durationsMs, limits } from '@oddjobs/core/limits';
import { expect } from '@playwright/test';
import { record } from '../api/money/money-scenes';
import { jobAt } from '../support/scenes';
import { test } from './support/fixtures';
import { alerts, button, field, fill, heading, link, text } from './support/locators';
import { openJob, showJob } from './support/open-job';
import { rowsOf } from './support/records';

const choose = (page, name) => page.getByRole('radio', { name }).click();

const review = ({ customer, params }, stars, comment) =>
  customer.call(writeReview, { params, body: { key: randomUUID(), stars, comment } });

test('a review can be skipped, and once written outlasts a tip that fails', async ({ server, openApp }) => {
  const { customer, helper, requestId } = await jobAt(server, 'Completed');
  const asha = await openJob(openApp, customer, requestId);
  const ravi = await openJob(openApp, helper, requestId);

  await button(asha, 'Leave a review').click();
  await button(asha, 'Skip').click();
  await showJob(asha, requestId);
  await button(asha, 'Leave a review').click();

  await choose(asha, 'Custom');
  await fill(asha, { Comment: 'Careful & <b>quick</b>', 'Tip amount': '501' });
  await button(asha, 'Submit review').click();
  await expect(alerts(asha)).toHaveText(['Choose 1 to 5 stars', 'A tip can be at most the price of the job']);

  await choose(asha, '4 stars');
  await fill(asha, { 'Tip amount': 'Rs. 60/-' });
  await button(asha, 'Submit review').click();
  server.gateway.outcome = 'failure';
  await button(asha, 'Pay ₹60').click();
  await expect(text(asha, 'The payment was refused').first()).toBeVisible();
  await button(asha, 'Close').click();
  await expect(text(asha, "Your review is saved. The tip isn't paid yet")).toBeVisible();
  await expect(text(ravi, 'Careful & <b>quick</b>')).toBeVisible();

  server.gateway.outcome = 'success';
  await choose(asha, '20% · ₹100');
  await button(asha, 'Send tip').click();
  await button(asha, 'Pay ₹100').click();
  await expect(asha.getByRole('tablist')).toBeVisible();
  await expect(text(ravi, 'Plus a tip of ₹100')).toBeVisible();
});

test('a review edited down to two stars offers to block the helper', async ({ server, openApp }) => {
  const job = await jobAt(server, 'Completed');
  await review(job, 5, 'Looked good');
  const asha = await openJob(openApp, job.customer, job.requestId);

  await link(asha, 'Edit review').click();
  await expect(field(asha, 'Comment')).toHaveValue('Looked good');
  await choose(asha, '2 stars');
  await fill(asha, { Comment: 'The roses died' });
  await button(asha, 'Save review').click();
  await button(asha, 'Block').click();
  await expect(asha.getByRole('tablist')).toBeVisible();

  const { booking } = await job.customer.call(getJob, { params: job.params });
  expect(booking.review).toMatchObject({ stars: 2, comment: 'The roses died' });
  expect((await job.customer.call(listBlocks, { query: {} })).items).toMatchObject([{ id: job.helper.id }]);
});

test('after seven days the review is fixed, and a tip can still be sent alone, by transfer', async ({
  server,
  openApp,
}) => {
  const job = await jobAt(server, 'Completed');
  await review(job, 5, 'Looked good');
  await server.passTime(durationsMs.reviewEdit);
  const asha = await openJob(openApp, job.customer, job.requestId);

  await expect(heading(asha, 'Your review')).toBeVisible();
  await expect(link(asha, 'Edit review')).toHaveCount(0);
  await button(asha, 'Send a tip').click();
  await button(asha, 'Send tip').click();
  await button(asha, 'Pay by transfer instead').click();
  await expect(text(asha, 'Send exactly ₹50')).toBeVisible();
  await fill(asha, { 'Reference number': '312345678901' });
  await button(asha, 'Send reference').click();
  await button(asha, 'Done').click();

  await showJob(asha, job.requestId);
  await expect(text(asha, 'Your transfer is being checked')).toBeVisible();
  await expect(button(asha, 'Send a tip')).toHaveCount(0);

  const [claim] = await rowsOf(server, 'transferClaims');
  await record(server, claim, '312345678901', 50_00);
  await expect(text(asha, 'Plus a tip of ₹50')).toBeVisible();
  await expect(button(asha, 'Send a tip')).toHaveCount(0);
});

test("a helper's reviews come page by page under their breakdown, and can be reported", async ({
  server,
  openApp,
}) => {
  const first = await jobAt(server, 'Completed');
  const { customer, helper, spot } = first;
  await review(first, 1, 'The oldest review');
  for (let count = 0; count < limits.pageSize.default; count++) {
    await review(await jobAt(server, 'Completed', { customer, helper, spot }), 5, '');
  }
  const asha = await openJob(openApp, customer, first.requestId);
  await button(asha, /Ravi Kumar/).click();

  await expect(asha.getByRole('progressbar', { name: '5 stars: 20 reviews' })).toBeVisible();
  await expect(asha.getByRole('progressbar', { name: '1 star: 1 review' })).toBeVisible();
  await expect(text(asha, 'The oldest review')).toHaveCount(0);
  await heading(asha, 'Reviews').hover();
  await expect
    .poll(async () => {
      await asha.mouse.wheel(0, 3000);
      return text(asha, 'The oldest review').count();
    })
    .toBe(1);

  await button(asha, 'Report the review by Asha').last().click();
  await expect(heading(asha, 'Report a review')).toBeVisible();
});
