import { expect } from '@playwright/test';
import { PASSWORD } from '../support/scenes';
import { test } from './support/fixtures';
import { button, field, fill, heading, link, row, tab } from './support/locators';

test('a newcomer reads the legal pages, skips the tutorial, and replays it from Profile', async ({
  openApp,
}) => {
  const page = await openApp();
  await fill(page, { Name: 'Meera', Email: 'meera@example.com', Password: PASSWORD, Phone: '98765 43210' });
  await link(page, 'Terms').click();
  await expect(heading(page, 'Terms of use')).toBeVisible();
  for (const title of ['Privacy notice', 'Deleting your account', 'Contact us']) {
    await link(page, title).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
  }
  await expect(row(page, 'help@example.com')).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'Name')).toHaveValue('Meera');

  await button(page, 'Create account').click();
  await expect(heading(page, 'Snap it, post it')).toBeVisible();
  await button(page, 'Skip').click();
  await expect(heading(page, 'Namaste, Meera')).toBeVisible();

  await tab(page, 'Profile').click();
  await button(page, 'Replay the tutorial').click();
  await heading(page, 'Snap it, post it').hover();
  await page.mouse.wheel(page.viewportSize().width, 0);
  for (const title of ['Choose your helper', 'Your money waits safely']) {
    await expect(heading(page, title)).toBeInViewport({ ratio: 1 });
    await button(page, 'Next').click();
  }
  await expect(heading(page, 'Lend a hand, and earn')).toBeInViewport({ ratio: 1 });
  await button(page, 'Get started').click();
  await expect(heading(page, 'Namaste, Meera')).toBeVisible();
});
