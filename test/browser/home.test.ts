import { getHelperSettings, setHelperActive } from '@oddjobs/core/api/helpers';
import { cancelJob, reportWorkDone } from '@oddjobs/core/api/jobs';
import { limits } from '@oddjobs/core/limits';
import { expect } from '@playwright/test';
import { fund, offer, post } from '../../dev/server/people/errands';
import { freshSpot, jobAt, yardJob } from '../support/scenes';
import { test } from './support/fixtures';
import { button, heading, radio, row, tab, text } from './support/locators';
import { TITLE } from './support/posting';

test('both Homes follow a request to its booking, whose address then opens offline', async ({
  server,
  openApp,
}) => {
  const { customer, helper, matchId } = await jobAt(server, 'Open');
  const asha = await openApp(customer);
  const ravi = await openApp(helper, { role: 'helper' });
  await expect(heading(asha, 'Namaste, Asha')).toBeVisible();
  await expect(row(asha, TITLE)).toHaveText(/1 helper.*Waiting for offers/);
  await expect(row(ravi, TITLE)).toContainText('Waiting for your offer');

  const { id } = await offer(helper, matchId, { amountPaise: 600_00 });
  await expect(row(asha, TITLE)).toContainText('1 offer to review');

  await fund(customer, id);
  await expect(row(asha, TITLE)).toHaveText([/With Ravi.*Ravi's turn.*₹660 held/]);
  await expect(row(ravi, TITLE)).toHaveText([/For Asha.*Your turn.*₹600 held/]);

  await ravi.context().setOffline(true);
  await ravi.reload();
  await row(ravi, TITLE).click();
  await expect(text(ravi, 'Flat 304, Lotus Apartments')).toBeVisible();
});

test('switching role reorders Home and hides no job, and a paused helper can resume', async ({
  server,
  openApp,
}) => {
  const { helper, spot } = await jobAt(server, 'Booked', { request: { title: 'Job: live, helping' } });
  await jobAt(server, 'Offered', { helper, spot, request: { title: 'Job: open, helping' } });
  const own = await jobAt(server, 'InProgress', {
    customer: helper,
    request: { title: 'Job: live, asking' },
  });
  await post(helper, yardJob(freshSpot(), { title: 'Job: open, asking' }));
  await helper.call(setHelperActive, { body: { active: false } });
  const page = await openApp(helper, { role: 'helper' });
  await expect(row(page, 'Job:')).toHaveText([
    /live, helping/,
    /live, asking/,
    /open, helping.*You offered ₹500/,
    /open, asking.*Looking for helpers/,
  ]);

  await tab(page, 'Profile').click();
  await radio(page, 'Customer').click();
  await tab(page, 'Home').click();
  await expect(row(page, 'Job:')).toHaveText([
    /live, asking/,
    /live, helping/,
    /open, asking/,
    /open, helping/,
  ]);

  await own.helper.call(reportWorkDone, { params: own.params });
  await expect(row(page, 'live, asking')).toContainText('Your turn');

  await button(page, 'Resume').click();
  await expect(text(page, 'Your work is paused')).toBeHidden();
  expect(await helper.call(getHelperSettings)).toMatchObject({ active: true });
  await row(page, 'Jobs near you').click();
  await expect(heading(page, 'Jobs near you')).toBeVisible();
});

test('Past jobs keeps each role apart, and pages', async ({ server, openApp }) => {
  const { helper, spot } = await jobAt(server, 'Completed');
  for (let number = 0; number <= limits.pageSize.default; number++) {
    const { id } = await post(helper, yardJob(spot, { title: `Errand ${number}.` }));
    await helper.call(cancelJob, { params: { requestId: id } });
  }
  const page = await openApp(helper, { role: 'helper' });
  await expect(heading(page, 'No jobs right now')).toBeVisible();

  await tab(page, 'Past jobs').click();
  await expect(row(page, TITLE)).toHaveText(/₹500.*For Asha.*Completed/);

  await radio(page, 'I asked').click();
  await expect(row(page, `Errand ${limits.pageSize.default}.`)).toContainText('Cancelled');
  await expect(row(page, TITLE)).toBeHidden();
  await row(page, 'Errand 1.').scrollIntoViewIfNeeded();
  await row(page, 'Errand 0.').click();
  await expect(button(page, 'Post again')).toBeVisible();
});
