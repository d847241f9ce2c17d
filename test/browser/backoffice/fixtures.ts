import { systemClock } from '@oddjobs/server/platform/clock';
import { expect } from '@playwright/test';
import { account } from '../../support/busy-day';
import {
  runOperatorCommand,
  startProductionServer,
  transferSettings,
} from '../../../dev/server/production-server';
import { cloneDatabase } from '../../support/test-server';
import { test as base } from '../support/fixtures';
import { button, heading } from '../support/locators';

export const test = base.extend({
  /** The built server, with no stand-in in it, and an operator made by its command. */
  async server({ browserName }, use) {
    const database = await cloneDatabase(process.env.TEMPLATE_DATABASE_URL);
    try {
      await runOperatorCommand(database.url, ['add', account.email, 'Meera Nair'], account.password);
      const settings = { DATABASE_URL: database.url, OPERATOR_EMAIL: account.email, ...transferSettings };
      const server = await startProductionServer(settings);
      await use({ ...server, clock: systemClock });
      await server.stop();
      expect(server.complaints, `the server's log while ${browserName} used it`).toEqual([]);
    } finally {
      await database.drop();
    }
  },

  /** The operator's desktop browser, signed in. */
  async office({ browser, server, consoleLog }, use) {
    const context = await browser.newContext({ baseURL: server.url, viewport: { width: 1280, height: 800 } });
    consoleLog.watch(context);
    const page = await context.newPage();
    await page.goto('/backoffice');
    await page.getByLabel('Email').fill(account.email);
    await page.getByLabel('Password').fill(account.password);
    await button(page, 'Sign in').click();
    await expect(heading(page, 'Today')).toBeVisible();
    await use(page);
    await context.close();
  },
});

/** Unfolds an action if it is folded, fills it in by its labels, and sends it. */
export async function act(page, label, values = {}) {
  const action = page.locator('details', { hasText: label });
  if ((await action.getAttribute('open')) === null) await action.locator('summary').click();
  for (const [name, value] of Object.entries(values))
    await action.getByLabel(name, { exact: true }).fill(value);
  await action.locator('button').click();
}
