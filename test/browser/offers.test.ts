import { getThread } from '@oddjobs/core/api/matching';
import { durationsMs } from '@oddjobs/core/limits';
import { expect } from '@playwright/test';
import { jobAt } from '../support/scenes';
import { test } from './support/fixtures';
import { alerts, button, field, fill, row, tab, text } from './support/locators';
import { openJob } from './support/open-job';
import { countTaps } from './support/taps';

const offersIn = async ({ helper, matchId }) =>
  (await helper.call(getThread, { params: { matchId } })).offers;

test('an offer takes three taps from its notification, and can be withdrawn, declined or left to expire', async ({
  server,
  openApp,
}) => {
  const job = await jobAt(server, 'Open');
  const ravi = await openApp(job.helper, { role: 'helper' });
  async function offerTheBudget() {
    await button(ravi, 'Make offer').click();
    await button(ravi, 'Send offer').click();
    await expect(button(ravi, 'Withdraw')).toBeVisible();
  }

  await tab(ravi, /^Notifications/).click();
  const taps = await countTaps(ravi);
  await row(ravi, 'New job near you').click();
  await offerTheBudget();
  expect(await taps()).toBe(3);

  await button(ravi, 'Withdraw').click();
  await button(ravi, 'Withdraw offer').click();
  await offerTheBudget();

  const asha = await openJob(openApp, job.customer, job.requestId);
  await button(asha, 'View offer').click();
  await button(asha, 'Decline').click();
  await button(asha, 'Decline offer').click();
  await expect(text(ravi, /^Declined$/)).toBeVisible();
  await expect(button(asha, 'Accept & fund')).toBeHidden();

  await offerTheBudget();
  await expect(button(asha, 'Accept & fund')).toBeVisible();
  await server.passTime(durationsMs.offer);
  await expect(text(asha, 'This offer is no longer open')).toBeVisible();
  expect(await offersIn(job)).toMatchObject(
    ['Withdrawn', 'Declined', 'Expired'].map((state) => ({ state, amountPaise: 500_00 })),
  );
});

test("in the chat a helper offers, and accepts the customer's price in one tap", async ({
  server,
  openApp,
}) => {
  const job = await jobAt(server, 'Open');
  const ravi = await openJob(openApp, job.helper, job.requestId);
  const asha = await openJob(openApp, job.customer, job.requestId);
  for (const page of [ravi, asha]) await button(page, /^Chat/).click();

  await button(ravi, 'Make offer').click();
  await fill(ravi, { 'Your price': '15,00', Note: 'Soil included' });
  await button(ravi, 'Add a time').click();
  const day = ravi.getByLabel('Day', { exact: true });
  const suggestedDay = await day.inputValue();
  await day.fill('2020-01-01');
  await button(ravi, 'Send offer').click();
  await expect(alerts(ravi)).toHaveText([/A comma is out of place/, 'Choose a time in the future']);
  await expect(field(ravi, 'Your price')).toBeFocused();
  await button(ravi, 'Back').click();
  await button(ravi, /^Keep/).click();

  await day.fill(suggestedDay);
  await fill(ravi, { 'Your price': 'Rs. 1,500/-' });
  await expect(text(ravi, '₹1,650')).toBeVisible();
  await button(ravi, 'Send offer').click();
  await expect(text(asha, '₹1,650 in total, with the ₹150 service fee')).toBeVisible();

  await button(asha, 'Suggest a price').click();
  await fill(asha, { 'Your price': '1500' });
  await button(asha, 'Send price').click();
  await expect(alerts(asha)).toHaveText('That is the price already offered');
  await fill(asha, { 'Your price': '१२००' });
  await button(asha, 'Send price').click();
  await button(ravi, 'Accept ₹1,200').click();

  await expect(text(asha, '₹1,320 in total, with the ₹120 service fee')).toBeVisible();
  await expect(text(asha, 'Replaced')).toBeVisible();
  const [first, second] = await offersIn(job);
  expect(first.startsAt).not.toBeNull();
  expect(second).toMatchObject({ amountPaise: 1200_00, note: 'Soil included', startsAt: first.startsAt });
});
