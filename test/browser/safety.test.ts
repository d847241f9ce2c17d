import { listBlocks } from '@oddjobs/core/api/safety';
import { expect } from '@playwright/test';
import { jobAt } from '../support/scenes';
import { test } from './support/fixtures';
import { alerts, button, fill, heading, radio, row, tab, text } from './support/locators';
import { TITLE } from './support/posting';
import { rowsOf } from './support/records';

test('a helper reports a request, blocks its customer, and later unblocks her', async ({
  server,
  openApp,
}) => {
  const { customer, helper, requestId } = await jobAt(server, 'Open');
  const asha = await openApp(customer);
  const ravi = await openApp(helper, { role: 'helper' });
  await expect(row(asha, TITLE)).toContainText('1 helper');

  await row(ravi, TITLE).click();
  await button(ravi, 'More options').click();
  await button(ravi, 'Report this request').click();
  await fill(ravi, { Details: 'She wants to pay in <b>cash</b>.' });
  await button(ravi, 'Send report').click();
  await expect(alerts(ravi)).toHaveCount(1);
  await button(ravi, 'Back').click();
  await button(ravi, 'Keep writing').click();
  await radio(ravi, /^A scam/).click();
  await button(ravi, 'Send report').click();
  await expect(heading(ravi, 'Thank you for telling us')).toBeVisible();
  expect(await rowsOf(server, 'reports')).toMatchObject([
    { kind: 'request', subjectId: requestId, reason: 'scam', details: 'She wants to pay in <b>cash</b>.' },
  ]);

  await button(ravi, 'Block Asha').click();
  await button(ravi, 'Block').click();
  await expect(row(ravi, 'Jobs near you')).toBeVisible();
  await expect(row(ravi, TITLE)).toBeHidden();
  await expect(row(asha, TITLE)).toContainText('Looking for helpers');

  await tab(ravi, 'Profile').click();
  await button(ravi, 'Blocked people').click();
  await row(ravi, 'Asha').click();
  await button(ravi, 'Unblock').click();
  await expect(heading(ravi, "You haven't blocked anyone")).toBeVisible();
  expect((await helper.call(listBlocks, { query: {} })).items).toEqual([]);
});

test('a customer reports her booked helper, and blocking him cancels the job', async ({
  server,
  openApp,
}) => {
  const { customer, helper } = await jobAt(server, 'Booked');
  const page = await openApp(customer);

  await row(page, TITLE).click();
  await button(page, 'More options').click();
  await button(page, 'Report Ravi').click();
  await radio(page, 'I feel unsafe').click();
  await button(page, 'Send report').click();
  await button(page, 'Done').click();
  expect(await rowsOf(server, 'reports')).toMatchObject([
    { kind: 'person', subjectId: helper.id, reason: 'unsafe' },
  ]);

  await button(page, 'More options').click();
  await button(page, 'Block Ravi').click();
  await expect(text(page, 'cancelled and refunded')).toBeVisible();
  await button(page, 'Block').click();
  await expect(heading(page, 'You cancelled this job')).toBeVisible();
});
