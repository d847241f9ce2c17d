import { getJob } from '@oddjobs/core/api/jobs';
import { dateInIndia } from '@oddjobs/core/time';
import { expect } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { jobAt, northOf } from '../support/scenes';
import { test } from './support/fixtures';
import { alerts, button, field, fill, heading, text } from './support/locators';
import { openJob, showJob } from './support/open-job';

async function standAt(page, { lat, lng }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
}

test('a helper can arrive only at the job, and each step shows on both phones', async ({
  server,
  openApp,
}) => {
  const { customer, helper, requestId, params, spot } = await jobAt(server, 'Booked');
  const { doorCode } = (await customer.call(getJob, { params })).booking;
  const asha = await openJob(openApp, customer, requestId);
  const ravi = await openJob(openApp, helper, requestId);

  for (const page of [asha, ravi]) {
    await expect(page.getByRole('group', { name: 'Door code' })).toContainText(doorCode);
    await expect(text(page, /^Held$/)).toBeVisible();
  }
  await expect(button(asha, 'Complete')).toBeDisabled();

  await button(ravi, "I've arrived").click();
  await expect(alerts(ravi)).toContainText('Allow location');
  await standAt(ravi, northOf(spot, 600));
  await button(ravi, "I've arrived").click();
  await expect(alerts(ravi)).toContainText(/You need to be at the job location.*0\.6 km/);
  await standAt(ravi, northOf(spot, 400));
  await button(ravi, "I've arrived").click();
  await expect(heading(asha, 'Ravi has arrived')).toBeVisible();
  await expect(button(asha, /Cancel job|Correct the pin|Propose/)).toHaveCount(0);

  await button(ravi, 'Started').click();
  await expect(text(asha, 'Completes by itself')).toBeVisible();
  await button(ravi, 'Work done').click();
  await expect(heading(asha, 'Ravi says the work is done')).toBeVisible();
  await expect(text(ravi, "Asha's turn")).toBeVisible();

  await expect(text(asha, 'This pays ₹500 to Ravi')).toBeVisible();
  await button(asha, 'Complete').click();
  await expect(heading(asha, 'Review & tip')).toBeVisible();
  await expect(text(ravi, /^Released$/)).toBeVisible();
  await expect(text(ravi, /Flat 304|Door code/)).toHaveCount(0);
});

test('the pair move the time and the address, and then the helper cancels', async ({ server, openApp }) => {
  const { customer, helper, requestId, params, spot } = await jobAt(server, 'Booked');
  const asha = await openJob(openApp, customer, requestId);
  const ravi = await openJob(openApp, helper, requestId);
  async function propose(page, daysAhead, time) {
    await page.getByLabel('Day', { exact: true }).fill(dateInIndia(addDays(server.clock.now(), daysAhead)));
    await page.getByLabel('Time', { exact: true }).fill(time);
    await button(page, 'Send proposal').click();
  }

  await button(asha, 'Propose a time').click();
  await propose(asha, -1, '09:00');
  await expect(alerts(asha)).toHaveText('Choose a time in the future');
  await propose(asha, 3, '09:00');
  await button(ravi, 'Decline').click();
  await button(ravi, 'Propose a time').click();
  await propose(ravi, 3, '16:30');
  await expect(text(ravi, /You proposed .*4:30 pm/)).toBeVisible();
  await button(asha, 'Accept new time').click();
  await expect(text(ravi, /^Yard · .*4:30 pm$/)).toBeVisible();

  await button(asha, 'Correct the pin').click();
  await fill(asha, { 'Flat, building and landmark': 'Flat 403, by the back gate' });
  await asha.getByLabel('Map for placing the pin').click({ position: { x: 180, y: 30 } });
  await button(asha, 'Save').click();
  await expect(text(ravi, 'Flat 403, by the back gate')).toBeVisible();
  expect((await helper.call(getJob, { params })).lat).toBeGreaterThan(spot.lat);

  await button(asha, 'Cancel job').click();
  await expect(text(asha, 'All of your ₹550, fee included, goes back')).toBeVisible();
  await button(asha, 'Keep it').click();
  await button(ravi, 'Cancel job').click();
  await button(ravi, 'Yes, cancel').click();
  await expect(heading(asha, 'Ravi cancelled this job')).toBeVisible();
  await expect(text(asha, /^Refunded$/)).toBeVisible();
});

test('a customer shares the job, can dial 112 and opens a dispute; offline it reads but takes no write', async ({
  server,
  openApp,
}) => {
  const { customer, helper, requestId } = await jobAt(server, 'InProgress');
  const asha = await openJob(openApp, customer, requestId, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const ravi = await openJob(openApp, helper, requestId);

  await button(asha, /Share with a friend/).click();
  await expect
    .poll(() => asha.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^Ravi Kumar is helping me with “Tidy the terrace garden”.*Flat 304.*https:/s);
  await button(asha, /Call 112/).click();
  await expect(alerts(asha)).toContainText('tel:112');
  await button(ravi, 'Call').click();
  await expect(alerts(ravi)).toContainText(`tel:${customer.phone}`);

  await button(asha, /Open a dispute/).click();
  await button(asha, 'Send to our team').click();
  await expect(text(asha, 'Say what happened')).toBeVisible();
  await fill(asha, { 'What went wrong?': 'Half of the pots were left' });
  await button(asha, 'Back').click();
  await button(asha, 'Keep writing').click();
  await expect(field(asha, 'What went wrong?')).toHaveValue('Half of the pots were left');
  await button(asha, 'Send to our team').click();

  await expect(text(asha, 'You opened a dispute')).toBeVisible();
  await expect(text(asha, 'Completes by itself')).toHaveCount(0);
  await expect(text(ravi, 'With our team')).toBeVisible();
  await expect(text(ravi, 'Half of the pots were left')).toBeVisible();

  await ravi.context().setOffline(true);
  await ravi.reload();
  await showJob(ravi, requestId);
  await expect(button(ravi, 'Work done')).toBeDisabled();
  await expect(text(ravi, 'Flat 304, Lotus Apartments')).toBeVisible();
});
