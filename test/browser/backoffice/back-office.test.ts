import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { jobAt } from '../../support/scenes';
import { axeFindings } from '../support/axe';
import { button, fill, heading, link, text } from '../support/locators';
import { openJob } from '../support/open-job';
import { arrivedJob, busyDay } from '../../support/busy-day';
import { act, test } from './fixtures';

// In one worker, so that the server is built once and never while it is being started.
test.describe.configure({ mode: 'default' });

const fact = (page, label) => page.locator(`dt:text-is("${label}") + dd`);

test('a job goes from a transfer, through confirmation and completion, to a payout', async ({
  server,
  office,
  openApp,
}) => {
  const { customer, helper, requestId, spot } = await jobAt(server, 'Offered');
  const asha = await openJob(openApp, customer, requestId);
  await button(asha, 'View offer').last().click();
  await button(asha, 'Accept & fund').click();
  await fill(asha, { 'Reference number': '4123 4567 8901' });
  await button(asha, 'Send reference').click();
  await expect(text(asha, 'Your transfer is being checked').last()).toBeVisible();

  await office.reload();
  await link(office, '412345678901').click();
  await act(office, 'Record a transfer', {
    'Amount on the statement (₹)': '550',
    'Name on the account': 'Asha Rao',
    'UPI ID': 'asha@okbank',
  });
  await expect(office.getByRole('status')).toContainText('the job is booked');
  await expect(heading(asha, 'Ravi is booked')).toBeVisible();

  const ravi = await openJob(openApp, helper, requestId, { position: spot });
  await button(ravi, "I've arrived").click();
  await button(ravi, 'Started').click();
  await button(asha, 'Complete').click();
  await expect(heading(ravi, 'Job done')).toBeVisible();

  await link(office, 'Payouts').click();
  await act(office, 'Start a batch');
  await link(office, /Batch of/).click();
  const [download] = await Promise.all([
    office.waitForEvent('download'),
    link(office, 'Download CSV for the bank').click(),
  ]);
  expect(parse(await readFile(await download.path()), { columns: true })).toMatchObject([
    {
      'Beneficiary name': 'Ravi Kumar',
      'UPI ID': `${helper.phone.slice(-10)}@example`,
      'Amount (INR)': '500.00',
    },
  ]);
  await act(office, 'Mark as paid', { "Bank's reference": 'HDFCN52027010712' });
  await link(office, 'Today').click();
  await expect(text(office, 'The books balance')).toBeVisible();
  await expect(fact(office, 'In hand')).toHaveText('₹50');
  await expect(fact(office, 'Fees earned')).toHaveText('₹50');

  await link(ravi, 'Earnings').click();
  await expect(button(ravi, /Tidy the terrace garden.*Paid/)).toBeVisible();
});

test('a dispute ends in a split, which both people see', async ({ server, office, openApp }) => {
  const { customer, helper, requestId } = await arrivedJob(server, 'Repot the ferns');
  const asha = await openJob(openApp, customer, requestId);
  const ravi = await openJob(openApp, helper, requestId);
  await button(asha, /Open a dispute/).click();
  await fill(asha, { 'What went wrong?': 'Half of the pots were left' });
  await button(asha, 'Send to our team').click();
  await expect(text(ravi, 'With our team')).toBeVisible();

  await office.reload();
  await link(office, 'Repot the ferns').click();
  await act(office, 'Split the money', { "Helper's share (₹)": '2,50', Reason: 'Half of the work was done' });
  const share = office.getByLabel("Helper's share");
  await expect(share).toBeFocused();
  await expect(share).toHaveAccessibleDescription(/A comma is out of place/);
  expect(await axeFindings(office)).toEqual([]);
  await act(office, 'Split the money', { "Helper's share (₹)": '250' });
  await expect(office.getByRole('status')).toContainText('₹250 to the helper and ₹275 back to the customer');

  await expect(text(asha, /₹250 went to Ravi.*₹275 goes back to you/)).toBeVisible();
  await expect(text(ravi, '₹250 of the ₹500 is yours')).toBeVisible();
  await link(office, 'Audit').click();
  await expect(office.getByRole('row', { name: /Half of the work was done/ })).toContainText('Meera Nair');
  await button(office, 'Sign out').click();
  await expect(heading(office, 'Sign in')).toBeVisible();
  await office.goBack();
  await expect(heading(office, 'Sign in')).toBeVisible();
});

test('every page passes axe and fits, light on a desktop and dark on a small phone', async ({
  server,
  office,
}) => {
  test.slow();
  for (const path of await busyDay(server)) {
    await office.goto(path);
    for (const [colorScheme, width] of Object.entries({ light: 1280, dark: 320 })) {
      await office.emulateMedia({ colorScheme });
      await office.setViewportSize({ width, height: 800 });
      expect.soft(await axeFindings(office), `${path}, ${colorScheme}`).toEqual([]);
      expect.soft(await office.evaluate(() => document.documentElement.scrollWidth), path).toBe(width);
    }
  }
});
