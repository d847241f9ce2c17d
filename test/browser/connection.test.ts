import { signOut } from '@oddjobs/core/api/accounts';
import { durationsMs } from '@oddjobs/core/limits';
import { expect } from '@playwright/test';
import { offer } from '../../dev/server/people/errands';
import { jobAt, newCustomer, PASSWORD } from '../support/scenes';
import { test } from './support/fixtures';
import { alerts, button, fill, heading, link, tab, text } from './support/locators';

const ONE_UNREAD = 'Notifications, 1 unread';

const stored = (page) => page.evaluate(() => JSON.stringify(sessionStorage));

const retryToast = (page) => button(alerts(page).filter({ hasText: "couldn't reach Odd Jobs" }), 'Retry');

/** Leaves the app with a socket that never answers, so that only its calls can tell it anything. */
async function restartWithNoSocket(page) {
  await page.routeWebSocket(/\/socket$/, () => {});
  await page.reload();
  await expect(tab(page, 'Home')).toBeVisible();
  await page.waitForLoadState('networkidle');
}

test('a 401 returns to Sign in and leaves nothing of the user behind', async ({ server, openApp }) => {
  const asha = await newCustomer(server);
  const page = await openApp(asha);
  await restartWithNoSocket(page);
  await expect.poll(() => stored(page)).toContain(asha.email);

  await asha.call(signOut);
  await page.reload();

  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(alerts(page)).toHaveText('Please sign in again');
  await page.reload();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await stored(page)).not.toMatch(new RegExp([asha.email, asha.token, asha.id].join('|')));
});

test('a failed write and a 503 on a read each offer Retry', async ({ server, openApp, consoleLog }) => {
  consoleLog.expect(/status of 503/, /ERR_CONNECTION_RESET/);
  const { customer } = await jobAt(server, 'Offered');
  const page = await openApp();
  await page.routeWebSocket(/\/socket$/, () => {});
  await page.reload();
  await page.route('/auth/sign-in', (route) => route.abort('connectionreset'), { times: 1 });
  await page.route('/notifications', (route) =>
    route.fulfill({ status: 503, json: { code: 'unavailable' } }),
  );

  await link(page, 'Sign in').click();
  await fill(page, { Email: customer.email, Password: PASSWORD });
  await button(page, 'Sign in').click();
  await retryToast(page).click();

  await expect(tab(page, 'Notifications')).toBeVisible();
  await expect(retryToast(page)).toBeVisible();
  await page.unroute('/notifications');
  await retryToast(page).click();
  await expect(tab(page, ONE_UNREAD)).toBeVisible({ timeout: durationsMs.poll / 2 });
});

test('after a restart offline what was seen stays readable, and the app catches up later', async ({
  server,
  openApp,
}) => {
  const { customer, helper, matchId } = await jobAt(server, 'Open');
  const page = await openApp(customer);
  await expect(tab(page, 'Notifications')).toBeVisible();
  await offer(helper, matchId, { amountPaise: 500_00 });
  await expect(tab(page, ONE_UNREAD)).toBeVisible({ timeout: durationsMs.poll / 2 });

  await page.context().setOffline(true);
  await expect(text(page, "You're offline. You can read")).toBeVisible();
  await page.reload();
  await expect(text(page, "You're offline. You can read")).toBeVisible();
  await expect(tab(page, ONE_UNREAD)).toBeVisible();
  await tab(page, 'Profile').click();
  await expect(text(page, customer.name)).toBeVisible();
  await expect(retryToast(page)).toBeHidden();

  await offer(helper, matchId, { amountPaise: 450_00 });
  await page.context().setOffline(false);
  await expect(tab(page, 'Notifications, 2 unread')).toBeVisible();
  await expect(alerts(page)).toHaveCount(0);
});

test('with no socket the app polls', async ({ server, openApp }) => {
  const { customer, helper, matchId } = await jobAt(server, 'Open');
  const page = await openApp(customer);
  await page.clock.install();
  await restartWithNoSocket(page);

  await offer(helper, matchId, { amountPaise: 500_00 });
  await expect(tab(page, 'Notifications')).toBeVisible();
  await page.clock.runFor(durationsMs.poll);
  await expect(tab(page, ONE_UNREAD)).toBeVisible({ timeout: durationsMs.poll / 2 });
});
