import { getHelperSettings } from '@oddjobs/core/api/helpers';
import { listRequestMatches } from '@oddjobs/core/api/matching';
import { durationsMs, limits } from '@oddjobs/core/limits';
import { snapToGrid } from '@oddjobs/core/geo';
import { expect } from '@playwright/test';
import { offer, post } from '../../dev/server/people/errands';
import { freshSpot, newCustomer, newHelper, northOf, PASSWORD, yardJob } from '../support/scenes';
import { test } from './support/fixtures';
import { alerts, button, checkbox, field, fill, heading, radio, row, tab, text } from './support/locators';
import { pickFiles } from './support/posting';

async function openFromProfile(page, name) {
  await tab(page, 'Profile').click();
  await button(page, name).click();
}

test('the wizard checks each step, resumes after a restart and turns helper mode on', async ({
  server,
  openApp,
}) => {
  const user = await newCustomer(server);
  const home = freshSpot();
  const page = await openApp(user, { position: home });
  const goOn = () => button(page, 'Continue').click();
  await openFromProfile(page, /^Become a helper/);

  await goOn();
  await expect(alerts(page)).toHaveText([
    'Add a photo',
    /Tell your neighbours/,
    'Confirm that you are 18 or older',
  ]);
  await pickFiles(page);
  await fill(page, { Bio: 'Gardens and small repairs.' });
  await checkbox(page, 'I am 18 or older').click();
  await expect(button(page, 'Change photo')).toBeVisible();
  await goOn();

  await expect(text(page, 'Step 2 of 4')).toBeVisible();
  await goOn();
  await expect(alerts(page)).toHaveText(['Choose at least one category']);
  await checkbox(page, 'Repairs').click();
  await checkbox(page, 'Yard').click();
  await goOn();
  await expect(text(page, 'Step 3 of 4')).toBeVisible();

  await page.reload();
  await row(page, 'Finish becoming a helper 2 of 4 steps done').click();
  await expect(text(page, 'Step 3 of 4')).toBeVisible();
  await button(page, 'Back').click();
  await expect(checkbox(page, 'Yard')).toBeChecked();
  await goOn();
  await button(page, 'Increase Service radius').click();
  await button(page, 'Finish later').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await button(page, 'Use my location').click();
  await expect(text(page, 'Maharashtra')).toBeVisible();
  await goOn();

  await radio(page, 'Bank account').click();
  await fill(page, { 'Account number': '1234 5678 9012', IFSC: 'hdfc' });
  await button(page, 'Start helping').click();
  await expect(alerts(page)).toHaveText([/An IFSC has 11 characters/]);
  await fill(page, { IFSC: 'hdfc 0001234' });
  await button(page, 'Start helping').click();
  await expect(text(page, 'Helper mode is on')).toBeVisible();
  await expect(text(page, 'Jobs near you').first()).toBeVisible();
  expect(await user.call(getHelperSettings)).toMatchObject({
    active: true,
    categories: ['yard', 'repairs'],
    homeLat: snapToGrid(home).lat,
    radiusKm: 6,
    payoutMasked: expect.stringContaining('9012'),
  });
});

test('Helper settings edits a step, wants the password for payouts, and pauses work', async ({
  server,
  openApp,
}) => {
  const helper = await newHelper(server, freshSpot());
  const page = await openApp(helper, { role: 'helper' });
  await openFromProfile(page, /^Helper settings/);

  await button(page, /^Photo and bio/).click();
  await expect(field(page, 'Bio')).toHaveValue('Gardens, mostly.');
  await expect(checkbox(page, '18')).toBeHidden();
  await fill(page, { Bio: 'Gardens and <b>ponds</b>.' });
  await button(page, 'Save').click();

  await button(page, /^Work area/).click();
  await button(page, 'Decrease Service radius').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Work area/)).toContainText('Within 4 km of');

  await button(page, /^Payout details/).click();
  await radio(page, 'Bank account').click();
  await button(page, 'Save').click();
  await expect(field(page, 'Account number')).toBeFocused();
  await radio(page, 'UPI').click();
  await fill(page, { 'UPI ID': ' Ravi@OKbank ', Password: 'not my password' });
  await button(page, 'Save').click();
  await expect(text(page, "That password isn't right")).toBeVisible();
  await fill(page, { Password: PASSWORD });
  await button(page, 'Save').click();
  await expect(button(page, /^Payout details/)).toContainText('@okbank');

  const pause = page.getByRole('switch', { name: 'Pause work' });
  await pause.click();
  await expect(pause).toBeChecked();
  expect(await helper.call(getHelperSettings)).toMatchObject({
    active: false,
    bio: 'Gardens and <b>ponds</b>.',
  });
});

test('a helper volunteers for a nearby job, and the customer sees their profile and offer', async ({
  server,
  openApp,
}) => {
  const spot = freshSpot();
  const categories = ['yard', 'moving'];
  await Promise.all(
    Array.from({ length: limits.rankedMatches }, () => newHelper(server, spot, { categories })),
  );
  const newcomer = await newHelper(server, northOf(spot, 3000), { name: 'Meena Iyer', categories });
  const customer = await newCustomer(server);
  const { id: requestId } = await post(customer, yardJob(spot));
  await post(customer, yardJob(spot, { title: 'Carry a sofa upstairs', categoryId: 'moving' }));
  await server.passTime(durationsMs.beforeNearby);

  const page = await openApp(newcomer, { role: 'helper' });
  await button(page, /^Jobs near you/).click();
  await expect(button(page, 'I can help')).toHaveCount(2);
  await radio(page, 'Yard').click();
  await expect(page.getByRole('group')).toHaveText([/Tidy the terrace garden₹500.*km.*Yard · Any time/]);
  await button(page, 'I can help').click();
  await expect(button(page, 'Make offer')).toBeVisible();

  const customersPage = await openApp(customer);
  await button(customersPage, /Tidy the terrace garden/).click();
  await button(customersPage, /^Meena Iyer/).click();
  await expect(heading(customersPage, 'Meena Iyer')).toBeVisible();
  await expect(text(customersPage, 'Gardens, mostly.')).toBeVisible();
  await expect(text(customersPage, 'Offered to help')).toBeVisible();
  await expect(button(customersPage, 'Chat')).toBeVisible();
  await expect(button(customersPage, 'View offer')).toBeHidden();

  const matches = await customer.call(listRequestMatches, { params: { requestId } });
  await offer(newcomer, matches.find(({ helperId }) => helperId === newcomer.id).id, { amountPaise: 450_00 });
  await button(customersPage, 'View offer').click();
  await expect(button(customersPage, /^Accept & fund/)).toBeVisible();

  await button(customersPage, 'Back').click();
  await button(customersPage, 'More options').click();
  await button(customersPage, 'Block Meena').click();
  await button(customersPage, 'Block').click();
  await expect(heading(customersPage, 'Helper profile')).toBeHidden();
});
