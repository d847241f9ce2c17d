import { signOut } from '@oddjobs/core/api/accounts';
import { cancelJob } from '@oddjobs/core/api/jobs';
import { getThread } from '@oddjobs/core/api/matching';
import { expect } from '@playwright/test';
import { jobAt, say } from '../support/scenes';
import { test } from './support/fixtures';
import { alerts, button, field, heading, link, tab, text } from './support/locators';
import { openJob } from './support/open-job';

/** Taps Post again, and gives the function that lets the server's answer through. */
async function repostSlowly(server, openApp) {
  const { customer, requestId } = await jobAt(server, 'Open');
  await customer.call(cancelJob, { params: { requestId } });
  const page = await openJob(openApp, customer, requestId);
  const posting = new Promise((hold) => void page.route('**/reposts', hold));
  await button(page, 'Post again').click();
  const held = await posting;
  const response = await held.fetch();
  return { customer, page, answer: () => held.fulfill({ response }) };
}

test('an answer that comes after Back leaves the user where they are', async ({ server, openApp }) => {
  const { page, answer } = await repostSlowly(server, openApp);
  await button(page, 'Back').click();
  await answer();

  await expect(text(page, '1 helper')).toBeVisible();
  await tab(page, 'Profile').click();
  await expect(heading(page, 'Profile')).toBeVisible();
});

test('an answer that outlasts its session troubles nobody', async ({ server, openApp }) => {
  const { customer, page, answer } = await repostSlowly(server, openApp);
  await customer.call(signOut);
  await expect(heading(page, 'Sign in')).toBeVisible();
  await button(page, 'Dismiss').click();
  await answer();

  await link(page, 'Create account').click();
  await expect(heading(page, 'Create account')).toBeVisible();
  expect(await alerts(page).count()).toBe(0);
});

test('a form outlasts a rate limit, and after lost answers the last price stands', async ({
  server,
  openApp,
  consoleLog,
}) => {
  consoleLog.expect(/ERR_FAILED/);
  const { customer, helper, requestId, matchId } = await jobAt(server, 'Open');
  const page = await openJob(openApp, helper, requestId);
  const price = field(page, 'Your price');
  await button(page, 'Make offer').click();
  await price.fill('450');

  const thread = `**/matches/${matchId}`;
  await page.route(thread, (route) => route.fulfill({ status: 429, json: { code: 'tooManyTries' } }));
  await say(customer, matchId, 'How much?');
  await expect(button(page, 'Dismiss')).toBeVisible();
  await page.unroute(thread);
  await expect(price).toHaveValue('450');

  await page.route('**/offers', (route) => route.fetch().then(() => route.abort()), { times: 2 });
  for (const rupees of ['450', '600', '450']) {
    await price.fill(rupees);
    await button(page, 'Send offer').click();
  }
  await expect(button(page, 'Withdraw')).toBeVisible();
  const { offer } = await helper.call(getThread, { params: { matchId } });
  expect(offer).toMatchObject({ state: 'Active', amountPaise: 450_00 });
});
