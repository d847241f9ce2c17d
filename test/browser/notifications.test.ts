import { cancelJob } from '@oddjobs/core/api/jobs';
import { expect } from '@playwright/test';
import { offer } from '../../dev/server/people/errands';
import { jobAt, newCustomer, say } from '../support/scenes';
import { test } from './support/fixtures';
import { button, heading, row, tab, text } from './support/locators';
import { tapPush } from './support/open-job';
import { rowsOf } from './support/records';

async function expectToOpen(page, entry, landmark) {
  await row(page, entry).click();
  await expect(landmark).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, entry)).not.toContainText('Unread');
}

test("a customer's entries open their chat, offer and receipt, and the count follows", async ({
  server,
  openApp,
}) => {
  const { customer, helper, spot, params } = await jobAt(server, 'Booked');
  await helper.call(cancelJob, { params });
  const { matchId } = await jobAt(server, 'Open', { customer, helper, spot });
  const page = await openApp(customer);

  await tab(page, /^Notifications, \d unread/).click();
  await expectToOpen(page, '₹550 is being refunded', heading(page, 'Receipt'));
  await button(page, 'Mark all read').click();
  await expect(tab(page, 'Notifications')).toBeVisible();
  await expect(row(page, 'Unread')).toHaveCount(0);

  await say(helper, matchId, 'Is there a tap on the terrace?');
  await say(helper, matchId, 'I can bring a hose.');
  await offer(helper, matchId, { amountPaise: 450_00 });
  await expect(tab(page, 'Notifications, 2 unread')).toBeVisible();
  await expectToOpen(page, 'Ravi offered ₹450', button(page, 'Accept & fund'));
  await expect(tab(page, 'Notifications, 1 unread')).toBeVisible();
  await expectToOpen(page, 'Ravi sent 2 messages', text(page, 'I can bring a hose.'));
  await expect(tab(page, 'Notifications')).toBeVisible();
});

test("a helper's entries open their request and Earnings", async ({ server, openApp }) => {
  const { helper, spot } = await jobAt(server, 'Completed');
  await jobAt(server, 'Open', { helper, spot, request: { title: 'Mow the lawn' } });
  const page = await openApp(helper, { role: 'helper' });

  await tab(page, /^Notifications/).click();
  await expectToOpen(page, 'needs help with “Mow the lawn”', button(page, 'Make offer'));
  await expectToOpen(page, 'You earned ₹500', heading(page, 'Earnings'));
});

test('push is offered once there is news to wait for, and each push opens its own screen', async ({
  server,
  openApp,
}) => {
  const customer = await newCustomer(server);
  const devices = () => rowsOf(server, 'devices');
  const page = await openApp(customer);
  await expect(row(page, 'Become a helper')).toBeVisible();
  await expect(button(page, 'Turn on')).toBeHidden();

  const { helper, matchId } = await jobAt(server, 'Open', { customer });
  await page.reload();
  await expect(button(page, 'Turn on')).toBeVisible();
  expect(await devices()).toEqual([]);
  await button(page, 'Turn on').click();
  await expect(button(page, 'Turn on')).toBeHidden();
  await expect.poll(devices).toHaveLength(1);

  await say(helper, matchId, 'Is there a tap on the terrace?');
  await offer(helper, matchId, { amountPaise: 500_00 });
  await expect.poll(() => server.push.sent).toHaveLength(2);
  await say(helper, matchId, 'I can bring a hose.');
  await expect(row(page, 'Tidy the terrace garden')).toContainText('2 new messages');

  async function tap(title) {
    const { body, data } = server.push.sent.find((push) => push.title === title);
    await tapPush(page, { title, body, ...data });
  }
  await tap('Ravi offered ₹500');
  await expect(button(page, 'Accept & fund')).toBeVisible();
  await tap('Ravi sent a message');
  await expect(text(page, 'I can bring a hose.')).toBeVisible();
});
