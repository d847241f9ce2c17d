import { json } from 'node:stream/consumers';
import { getMe, signIn } from '@oddjobs/core/api/accounts';
import { cancelJob } from '@oddjobs/core/api/jobs';
import { expect } from '@playwright/test';
import { jobAt, newCustomer, PASSWORD } from '../support/scenes';
import { test } from './support/fixtures';
import { alerts, button, field, fill, heading, radio, row, tab, text } from './support/locators';
import { pickFiles } from './support/posting';
import { rowsOf } from './support/records';

async function openProfile(openApp, user) {
  const page = await openApp(user);
  await tab(page, 'Profile').click();
  return page;
}

test('details, password and language can be changed, and the data downloaded', async ({
  server,
  openApp,
}) => {
  const asha = await newCustomer(server, { birthday: '1990-12-05' });
  const page = await openProfile(openApp, asha);

  await button(page, 'Edit details').click();
  await expect(field(page, 'Birthday')).toHaveValue('05/12/1990');
  await fill(page, { Name: 'Asha Menon', Email: asha.email.toUpperCase() });
  await expect(field(page, 'Password')).toBeHidden();
  await pickFiles(page);
  await expect(button(page, 'Change photo')).toBeVisible();

  await fill(page, { Email: 'asha@example.com' });
  await button(page, 'Save').click();
  await expect(field(page, 'Password')).toHaveAccessibleDescription('Password is required');
  await fill(page, { Password: 'not her password' });
  await button(page, 'Save').click();
  await expect(field(page, 'Password')).toHaveAccessibleDescription("That password isn't right");
  await fill(page, { Password: PASSWORD });
  await button(page, 'Save').click();
  await expect(heading(page, 'Asha Menon')).toBeVisible();

  const password = 'a kite over the tank';
  await button(page, 'Change password').click();
  await fill(page, { 'Current password': PASSWORD, 'New password': password });
  await button(page, 'Set new password').click();
  await expect(alerts(page)).toContainText('Password changed');
  const { user } = await server.nobody.call(signIn, { body: { email: 'asha@example.com', password } });
  expect(user).toMatchObject({ name: 'Asha Menon', birthday: '1990-12-05', photoUrl: expect.any(String) });

  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  expect(JSON.stringify(await json(await (await download).createReadStream()))).toContain('asha@example.com');

  await radio(page, 'हिन्दी').click();
  await expect(button(page, 'खाता हटाएँ')).toBeVisible();
});

test('signing out needs the server, and ends the session and its pushes there', async ({
  server,
  openApp,
  consoleLog,
}) => {
  consoleLog.expect(/ERR_CONNECTION_RESET/);
  const asha = await newCustomer(server);
  const devices = () => rowsOf(server, 'devices');
  const page = await openApp(asha);
  await tab(page, 'Notifications').click();
  await button(page, 'Turn on').click();
  await expect.poll(devices).toHaveLength(1);

  await tab(page, 'Profile').click();
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Signing out needs a connection');
  await expect(button(dialog, 'Sign out')).toBeDisabled();
  await page.context().setOffline(false);

  await page.route('/auth/sign-out', (route) => route.abort('connectionreset'), { times: 1 });
  await button(dialog, 'Sign out').click();
  await button(dialog, 'Retry').click();

  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await alerts(page).allTextContents()).toEqual([]);
  expect(await devices()).toEqual([]);
  await expect(asha.call(getMe)).rejects.toMatchObject({ code: 'signInRequired' });
});

test('an account is deleted only with no live job and the right password', async ({ server, openApp }) => {
  const { customer, helper, params } = await jobAt(server, 'Booked');
  const page = await openProfile(openApp, customer);

  await button(page, 'Delete account').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['What is erased', 'What stays']);
  await expect(text(page, 'Finish or cancel your booked jobs')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();

  await helper.call(cancelJob, { params });
  await fill(page, { Password: 'not her password' });
  await button(page, 'Delete my account').click();
  await expect(field(page, 'Password')).toHaveAccessibleDescription("That password isn't right");
  await fill(page, { Password: PASSWORD });
  await button(page, 'Delete my account').click();
  await expect(alerts(page)).toHaveText('Your account is deleted');
  await expect(heading(page, 'Sign in')).toBeVisible();

  const ravi = await openApp(helper, { role: 'helper' });
  await tab(ravi, 'Past jobs').click();
  await expect(row(ravi, 'A former neighbour')).toContainText('Cancelled');
});
