import { cancelJob } from '@oddjobs/core/api/jobs';
import { withdrawOffer } from '@oddjobs/core/api/offers';
import { confirmOrder } from '@oddjobs/core/api/payments';
import { markPaid } from '@oddjobs/server/features/money/batches';
import { rejectClaim } from '@oddjobs/server/features/money/transfers';
import { expect } from '@playwright/test';
import { aboutOrder, batchRowOf, operate, orderTip, record } from '../api/money/money-scenes';
import { jobAt, PASSWORD } from '../support/scenes';
import { test } from './support/fixtures';
import { alerts, button, field, fill, heading, link, radio, tab, text } from './support/locators';
import { openJob, showJob } from './support/open-job';
import { rowsOf } from './support/records';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

const copied = (page) => page.evaluate(() => navigator.clipboard.readText());

const sheet = (page) => page.getByRole('dialog', { name: /Pay and book|Your payment/ });

async function openSheet(page, { requestId }) {
  await showJob(page, requestId);
  await button(page, 'View offer').click();
  await button(page, 'Accept & fund').click();
}

async function expectBooked(page) {
  await expect(heading(page, 'Job detail')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Request help')).toBeVisible();
}

test('a refused or timed-out payment can be tried again, and a paid one leads to the job', async ({
  server,
  openApp,
  consoleLog,
}) => {
  consoleLog.expect(/status of 504/);
  const job = await jobAt(server, 'Offered');
  const page = await openApp(job.customer);
  await openSheet(page, job);

  server.gateway.outcome = 'failure';
  await button(page, 'Pay ₹550').click();
  await expect(alerts(sheet(page))).toContainText('The payment was refused');
  server.gateway.outcome = 'timeout';
  await button(page, 'Try again').click();
  await expect(alerts(sheet(page))).toContainText('The payment took too long');
  server.gateway.outcome = 'success';
  await button(sheet(page), 'Retry').click();

  await expectBooked(page);
  expect(await rowsOf(server, 'orders')).toMatchObject([{ status: 'Held' }]);
});

test("the provider's page opens, and coming back from it confirms the payment", async ({
  server,
  openApp,
}) => {
  const { confirmPayment } = server.gateway;
  const checkoutUrl = `${server.url}/health`;
  server.gateway.confirmPayment = async () => ({ outcome: 'pending', checkoutUrl });
  const job = await jobAt(server, 'Offered');
  const page = await openApp(job.customer);
  await openSheet(page, job);

  const checkout = page.context().waitForEvent('page');
  await button(page, 'Pay ₹550').click();
  await expect(await checkout).toHaveURL(checkoutUrl);
  await button(page, "I've paid").click();
  await expect(alerts(sheet(page))).toContainText("hasn't reached us yet");

  server.gateway.confirmPayment = confirmPayment;
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expectBooked(page);
});

test('a transfer is checked, rejected with a reason, corrected, and books the job once recorded', async ({
  server,
  openApp,
}) => {
  server.gateway.takesOnlinePayments = false;
  const job = await jobAt(server, 'Offered');
  const page = await openApp(job.customer, CLIPBOARD);
  await openSheet(page, job);

  await expect(page.getByRole('img', { name: /UPI QR code/ })).toBeVisible();
  await button(page, 'Open UPI app').click();
  await expect(alerts(page)).toContainText(/upi:\/\/pay\?pa=demo@invalid.*&am=550\.00/);
  await radio(page, 'Bank transfer').click();
  await button(page, 'Copy IFSC').click();
  await expect.poll(() => copied(page)).toBe('DEMO0000000');
  await fill(page, { 'Reference number': '3123' });
  await button(page, 'Send reference').click();
  await expect(text(page, 'Enter the 12-digit UPI reference')).toBeVisible();
  await fill(page, { 'Reference number': '3123 4567 8900' });
  await button(page, 'Send reference').click();
  await expect(sheet(page)).toContainText('Your transfer is being checked');
  await button(page, 'Done').click();
  await expect(button(page, 'View payment')).toBeVisible();
  await expect(button(page, /Accept & fund|Decline/)).toHaveCount(0);

  await page.reload();
  await showJob(page, job.requestId);
  await expect(text(page, 'Your transfer is being checked')).toBeVisible();
  await button(page, 'View payment').click();

  const [claim] = await rowsOf(server, 'transferClaims');
  await operate(server, rejectClaim, claim.id, 'The last digit looks wrong');
  await expect(sheet(page)).toContainText('From our team: The last digit looks wrong');
  await expect(field(page, 'Reference number')).toHaveValue('312345678900');
  await fill(page, { 'Reference number': '312345678901' });
  await button(page, 'Send reference').click();
  await expect(sheet(page)).toContainText('Your transfer is being checked');

  await record(server, claim, '312345678901');
  await expectBooked(page);
});

test('the sheet takes no money for an offer that has ended, or with no way to pay', async ({
  server,
  openApp,
}) => {
  const job = await jobAt(server, 'Offered', { offer: { amountPaise: 95_000_00 } });
  const { transferAccount } = server.gateway;
  Object.assign(server.gateway, { takesOnlinePayments: false, transferAccount: undefined });
  const page = await openApp(job.customer);
  await openSheet(page, job);
  await expect(sheet(page)).toContainText('Payments are not available yet');

  server.gateway.transferAccount = transferAccount;
  await page.reload();
  await openSheet(page, job);
  await expect(sheet(page)).toContainText('This is more than UPI allows');

  await job.helper.call(withdrawOffer, { params: { offerId: job.offerId } });
  await expect(sheet(page)).toContainText('This offer is no longer open');
  await expect(button(page, 'Copy IFSC')).toBeHidden();
  await expect(field(page, 'Reference number')).toBeVisible();

  await page.reload();
  await showJob(page, job.requestId);
  await button(page, /^Sent ₹1,04,500 for an offer that has ended/).click();
  await fill(page, { 'Reference number': '312345678900' });
  await button(page, 'Send reference').click();
  await expect(sheet(page)).toContainText('Your transfer is being checked');
});

test('a receipt shows a refund, and is shared as text', async ({ server, openApp }) => {
  const { customer, helper, params, orderId } = await jobAt(server, 'Booked');
  const page = await openJob(openApp, customer, params.requestId, CLIPBOARD);
  await link(page, 'Receipt').click();
  await expect(text(page, 'Held until the job is complete')).toBeVisible();

  await helper.call(cancelJob, { params });
  await expect(text(page, '₹550 on its way back')).toBeVisible();
  await button(page, 'Share receipt').click();
  await expect
    .poll(() => copied(page))
    .toContain("Helper's price: ₹500\nService fee (10%): ₹50\nRefund: −₹550\nCost to you: ₹0\nRefunded");
  expect(await copied(page)).toContain(`Reference ${orderId}`);
});

test('Earnings shows what is held, owed and paid, by week and job by job', async ({ server, openApp }) => {
  const done = await jobAt(server, 'Completed');
  const { helper, customer, spot } = done;
  await aboutOrder(await orderTip(done, 75_00), confirmOrder);
  await jobAt(server, 'Booked', { helper, customer, spot, offer: { amountPaise: 1200_00 } });

  const page = await openApp(helper, { role: 'helper' });
  await tab(page, 'Profile').click();
  await button(page, /^Earnings/).click();
  await expect(button(page, /^Payouts go to.*@example/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'This week: ₹575' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Week of .*: ₹0$/ })).toHaveCount(7);
  await expect(button(page, /₹1,200.*Held$/)).toBeVisible();
  await expect(button(page, /₹575.*includes a ₹75 tip Owed to you$/)).toBeVisible();

  await operate(server, markPaid, (await batchRowOf(server, helper)).id, '412345678901');
  await expect(button(page, /₹575.*Paid$/)).toBeVisible();

  await button(page, /^Payouts go to/).click();
  await fill(page, { 'UPI ID': 'ravi@okbank', Password: PASSWORD });
  await button(page, 'Save').click();
  await expect(button(page, /^Payouts go to.*@okbank/)).toBeVisible();
});
