import { getMe, signIn } from '@oddjobs/core/api/accounts';
import { expect } from '@playwright/test';
import { newCustomer, PASSWORD } from '../support/scenes';
import { test } from './support/fixtures';
import { alerts, button, field, fill, heading, link, tab } from './support/locators';

test('a new install creates an account, with each problem under its field', async ({ server, openApp }) => {
  const taken = await newCustomer(server);
  const page = await openApp();

  await button(page, 'Create account').click();
  await expect(alerts(page)).toHaveText([
    'Name is required',
    'Email is required',
    'Use 8 to 128 characters',
    'Phone is required',
  ]);
  await expect(field(page, 'Name')).toBeFocused();

  const lastYear = server.clock.now().getFullYear() - 1;
  await fill(page, {
    Name: "Meera D'Souza",
    Email: taken.email,
    Password: PASSWORD,
    Phone: '098765 43210',
    Birthday: `1/1/${lastYear}`,
  });
  await expect(alerts(page)).toHaveText(['You must be 18 or older']);

  await fill(page, { Birthday: '5/12/1990' });
  await button(page, 'Create account').click();
  await expect(field(page, 'Email')).toHaveAccessibleDescription(/already has an account/);

  await fill(page, { Email: ' Meera@Example.com ' });
  await button(page, 'Create account').dblclick();
  await expect(heading(page, 'Create account')).toBeHidden();
  await expect(alerts(page)).toHaveCount(0);
  const { user } = await server.nobody.call(signIn, {
    body: { email: 'meera@example.com', password: PASSWORD },
  });
  expect(user).toMatchObject({ name: "Meera D'Souza", phone: '+919876543210', birthday: '1990-12-05' });
});

test('the language chosen before signing in reaches the account and outlasts a restart', async ({
  server,
  openApp,
}) => {
  const asha = await newCustomer(server);
  const page = await openApp();

  await link(page, 'Sign in').click();
  await fill(page, { Email: asha.email, Password: 'not her password' });
  await button(page, 'Sign in').click();
  await expect(field(page, 'Password')).toHaveAccessibleDescription("The email or password isn't right");

  await link(page, 'हिन्दी').click();
  await fill(page, { पासवर्ड: PASSWORD });
  await page.keyboard.press('Enter');
  await expect.poll(async () => (await asha.call(getMe)).language).toBe('hi');

  await page.reload();
  await expect(tab(page, 'होम')).toBeVisible();
});

test('a reset by emailed code signs in here and signs the other phone out', async ({ server, openApp }) => {
  const asha = await newCustomer(server);
  const otherPhone = await openApp(asha);
  const page = await openApp();

  await link(page, 'Sign in').click();
  await fill(page, { Email: asha.email });
  await link(page, 'Forgot password?').click();
  await button(page, 'Send code').click();
  await expect.poll(() => server.mailer.sent).toHaveLength(1);
  const [code] = /\d{8}/.exec(server.mailer.sent[0].text);

  await fill(page, {
    Code: code.replace(/\d/g, (digit) => 9 - digit),
    'New password': 'a kite over the tank',
  });
  await button(page, 'Set new password').click();
  await expect(field(page, 'Code')).toHaveAccessibleDescription(/wrong or has expired/);

  await fill(page, { Code: code });
  await button(page, 'Set new password').click();
  await expect(tab(page, 'Home')).toBeVisible();
  await expect(heading(otherPhone, 'Sign in')).toBeVisible();
});
