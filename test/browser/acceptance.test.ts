import { expect } from '@playwright/test';
import { balancesOf } from '../support/books';
import { contestedJob, freshSpot, jobAt, newCustomer, newHelper, northOf, PASSWORD } from '../support/scenes';
import { test } from './support/fixtures';
import { alerts, button, field, fill, heading, radio, row, text } from './support/locators';
import { openJob, showJob } from './support/open-job';
import { draftYardJob, pickFiles } from './support/posting';
import { rowsOf } from './support/records';

async function openDraft(server, openApp, position = freshSpot()) {
  const page = await openApp(await newCustomer(server), { position });
  await draftYardJob(page);
  return page;
}

test('1. A fresh install opens on Create account', async ({ openApp }) => {
  const page = await openApp();

  await expect(heading(page, 'Create account')).toBeVisible();
});

test('2. An empty name is an inline error, and an empty birthday is not', async ({ server, openApp }) => {
  const page = await openApp();

  await fill(page, { Email: 'meera@example.com', Password: PASSWORD, Phone: '98765 43210' });
  await button(page, 'Create account').click();

  await expect(field(page, 'Name')).toHaveAccessibleDescription('Name is required');
  await expect(field(page, 'Birthday')).toBeEmpty();
  await expect(alerts(page)).toHaveText(['Name is required']);
  expect(await rowsOf(server, 'users')).toEqual([]);
});

test('3. An empty Home shows its text and Request help', async ({ server, openApp }) => {
  const page = await openApp(await newCustomer(server));

  await expect(heading(page, 'No jobs yet, request your first assist.')).toBeInViewport();
  await expect(button(page, 'Request help')).toBeInViewport();
});

test('4. A Yard helper in range shows in Matching within 10 s', async ({ server, openApp }) => {
  const spot = freshSpot();
  const helper = await newHelper(server, northOf(spot, 2000), { categories: ['yard'], radiusKm: 5 });
  const page = await openDraft(server, openApp, spot);

  await button(page, 'Submit').click();

  await expect(row(page, 'Ravi Kumar')).toBeVisible({ timeout: 10_000 });
  await expect(heading(page, 'Matching')).toBeVisible();
  expect(await rowsOf(server, 'matches')).toMatchObject([{ helperId: helper.id, state: 'Suggested' }]);
});

test('5. With no helpers, Matching says so and the request is Open', async ({ server, openApp }) => {
  const page = await openDraft(server, openApp);

  await button(page, 'Submit').click();

  await expect(heading(page, "No helpers nearby yet, we'll notify you")).toBeVisible();
  await expect(text(page, /^Open$/)).toBeVisible();
  expect(await rowsOf(server, 'requests')).toMatchObject([{ status: 'Open' }]);
});

test('6. An offer of 500 reaches the customer with a 50 fee and a 550 total', async ({ server, openApp }) => {
  const { customer, helper, requestId } = await jobAt(server, 'Open', { request: { budgetPaise: 400_00 } });
  const asha = await openJob(openApp, customer, requestId);
  const ravi = await openJob(openApp, helper, requestId);

  await button(ravi, 'Chat').click();
  await expect(field(ravi, 'Message')).toBeVisible();
  await button(ravi, 'Make offer').click();
  await fill(ravi, { 'Your price': '500' });
  await button(ravi, 'Send offer').click();
  await button(asha, 'View offer').click();

  await expect(text(asha, /₹500\s*Service fee \(10%\)\s*₹50\s*Total\s*₹550/)).toBeVisible();
  expect(await rowsOf(server, 'offers')).toMatchObject([{ amountPaise: 500_00 }]);
  expect(await rowsOf(server, 'matches')).toMatchObject([{ state: 'Offered' }]);
});

test('7. A paid offer shows Booked, and the other offers Declined', async ({ server, openApp }) => {
  const { customer, helper, rival, requestId } = await contestedJob(server);
  const page = await openJob(openApp, customer, requestId);

  await button(page, 'View offer').first().click();
  await button(page, 'Accept & fund').click();
  await button(page, 'Pay ₹550').click();

  await expect(heading(page, 'Job detail')).toBeVisible();
  await expect(text(page, /^Booked$/).first()).toBeInViewport();
  await expect(row(page, 'Imran Shaikh')).toContainText('Declined');
  expect(await rowsOf(server, 'requests')).toMatchObject([{ status: 'Booked', bookedHelperId: helper.id }]);
  expect(await rowsOf(server, 'offers', { id: rival.offerId })).toMatchObject([{ state: 'Declined' }]);
  expect(await rowsOf(server, 'orders')).toMatchObject([{ status: 'Held' }]);
  expect(await balancesOf(server, requestId)).toEqual({ outside: -550_00, held: 550_00 });
});

test("8. A helper 2 km from the job can't arrive", async ({ server, openApp }) => {
  const { helper, requestId, spot } = await jobAt(server, 'Booked');
  const page = await openJob(openApp, helper, requestId, { position: northOf(spot, 2000) });

  await button(page, "I've arrived").click();

  await expect(alerts(page)).toContainText('You need to be at the job location');
  expect(await rowsOf(server, 'requests')).toMatchObject([{ status: 'Booked' }]);
});

test('9. Complete releases the payment and opens Review', async ({ server, openApp }) => {
  const { customer, requestId } = await jobAt(server, 'InProgress');
  const page = await openJob(openApp, customer, requestId);

  await button(page, 'Complete').click();

  await expect(heading(page, 'Review & tip')).toBeVisible();
  await expect(text(page, 'Released')).toBeVisible();
  expect(await rowsOf(server, 'orders')).toMatchObject([{ status: 'Released' }]);
  expect(await balancesOf(server, requestId)).toEqual({ outside: -550_00, owed: 500_00, fees: 50_00 });
});

test("10. Five stars with a 15% tip on 500 charge 75 and update the helper's rating", async ({
  server,
  openApp,
}) => {
  const { customer, requestId } = await jobAt(server, 'Completed');
  const page = await openJob(openApp, customer, requestId);
  await expect(row(page, 'Ravi Kumar')).toContainText('New');

  await button(page, 'Leave a review').click();
  await radio(page, '5 stars').click();
  await radio(page, /^15%/).click();
  await button(page, 'Submit review').click();
  await button(page, 'Pay ₹75').click();

  await showJob(page, requestId);
  await expect(text(page, 'Plus a tip of ₹75')).toBeVisible();
  await expect(row(page, 'Ravi Kumar')).toContainText('5.0');
  expect(await rowsOf(server, 'helperProfiles')).toMatchObject([{ ratingAvg: 5, ratingCount: 1 }]);
  expect(await rowsOf(server, 'orders', { kind: 'tip' })).toMatchObject([
    { totalPaise: 75_00, status: 'Released' },
  ]);
  expect(await balancesOf(server, requestId)).toEqual({ outside: -625_00, owed: 575_00, fees: 50_00 });
});

test('11. With the camera denied, adding a photo opens the file picker', async ({ server, openApp }) => {
  const page = await openApp(await newCustomer(server));
  const camera = await page.evaluate(
    async () => (await navigator.permissions.query({ name: 'camera' })).state,
  );
  expect(camera).toBe('denied');

  await button(page, 'Request help').click();
  await pickFiles(page);

  await expect(button(page, 'Photo 1')).toBeVisible();
  await expect(page.getByRole('dialog', { name: 'Camera' })).toBeHidden();
});

test('12. Offline, Submit is disabled and the banner shows', async ({ server, openApp }) => {
  const page = await openDraft(server, openApp);

  await page.context().setOffline(true);
  await expect(alerts(page)).toContainText("You're offline");
  await button(page, 'Submit').click({ force: true });

  await expect(button(page, 'Submit')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(button(page, 'Submit')).toBeEnabled();
  expect(await rowsOf(server, 'requests')).toEqual([]);
});
