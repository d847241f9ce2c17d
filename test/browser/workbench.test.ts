import { requestResetCode } from '@oddjobs/core/api/accounts';
import { expect } from '@playwright/test';
import { newCustomer } from '../support/scenes';
import { test } from './support/fixtures';
import { button } from './support/locators';

test('a wide window frames the app beside controls that work', async ({ server, openApp }) => {
  const { email } = await newCustomer(server);
  await server.nobody.call(requestResetCode, { body: { email } });
  server.clock.stop();
  const start = server.clock.now();
  const page = await openApp(null, { viewport: { width: 1280, height: 900 } });

  await expect(button(page.frameLocator('iframe'), 'Create account')).toBeVisible();
  await expect(page.getByLabel('At the job')).toBeChecked();
  await expect(page.getByRole('region', { name: 'Mail sent' })).toContainText(email);

  await page.getByLabel('Are refused').click();
  await expect.poll(() => server.gateway.outcome).toBe('failure');
  await button(page, '+ 30 minutes').click();
  await expect.poll(() => server.clock.now() - start).toBe(30 * 60_000);
});
