import { randomUUID } from 'node:crypto';
import { listNotifications } from '@oddjobs/core/api/notifications';
import { counterOffer } from '@oddjobs/core/api/offers';
import { durationsMs } from '@oddjobs/core/limits';
import { expect } from '@playwright/test';
import { fund, post } from '../../dev/server/people/errands';
import {
  contestedJob,
  freshSpot,
  jobAt,
  newCustomer,
  newHelper,
  northOf,
  say,
  yardJob,
} from '../support/scenes';
import { test } from './support/fixtures';
import { button, heading, row, tab, text } from './support/locators';
import { openJob } from './support/open-job';
import { TITLE } from './support/posting';
import { rowsOf } from './support/records';

test('a customer compares offers, and a helper who is declined, then loses, is told', async ({
  server,
  openApp,
}) => {
  const { customer, rival, requestId, offerId } = await contestedJob(server);
  await say(rival.helper, rival.matchId, 'I can come today');
  const asha = await openJob(openApp, customer, requestId);
  const imran = await openJob(openApp, rival.helper, requestId);

  await expect(text(asha, /service fee/)).toHaveText([/₹550/, /₹660/]);
  await expect(text(asha, 'Ravi · ₹550 with the fee')).toBeVisible();
  await expect(button(asha, 'Chat · 1 new')).toBeVisible();
  await expect(heading(imran, 'Your offer is with Asha')).toBeVisible();
  const unreadKinds = async () =>
    (await customer.call(listNotifications, { query: {} })).items.flatMap(({ kind, readAt }) =>
      readAt ? [] : kind,
    );
  await expect.poll(unreadKinds).toEqual(['message']);

  await customer.call(counterOffer, {
    params: { offerId: rival.offerId },
    body: { key: randomUUID(), amountPaise: 520_00 },
  });
  await button(imran, 'Accept ₹520').click();
  await expect(text(asha, /service fee/)).toHaveText([/₹550/, /₹572/]);

  await button(asha, 'Decline').last().click();
  await button(asha, 'Decline offer').click();
  await expect(heading(imran, 'Asha declined your offer')).toBeVisible();
  await expect(button(imran, 'Make offer')).toBeVisible();
  await expect(button(asha, 'View offer')).toHaveCount(1);

  await fund(customer, offerId);
  await expect(heading(asha, 'Ravi is booked')).toBeVisible();
  await expect(button(asha, /Imran Shaikh/)).toContainText('₹520Declined');
  await expect(heading(imran, 'Another helper was booked')).toBeVisible();
  await expect(button(imran, /Make offer|I've arrived|Cancel job|Call/)).toHaveCount(0);
  await expect(text(imran, 'Flat 304')).toHaveCount(0);
});

test('a helper reads a request without its address and passes; its customer cancels it', async ({
  server,
  openApp,
}) => {
  const spot = freshSpot();
  const helper = await newHelper(server, northOf(spot, 3000));
  const { customer, requestId } = await jobAt(server, 'Open', { spot, helper });
  const asha = await openJob(openApp, customer, requestId);
  const ravi = await openJob(openApp, helper, requestId);

  await expect(heading(asha, 'Helpers have your request')).toBeVisible();
  await expect(text(ravi, 'Why this job?')).toBeVisible();
  await expect(text(ravi, '3.5 km from your home area')).toBeVisible();
  await expect(text(ravi, 'Flat 304')).toHaveCount(0);
  await button(ravi, 'Photo 1 of 1').click();
  await button(ravi, 'Close').click();

  await button(ravi, 'Pass on this job').click();
  await button(ravi, 'Pass').click();
  await expect(ravi.getByRole('tablist')).toBeVisible();
  await expect(heading(asha, "No helpers nearby yet, we'll notify you")).toBeVisible();

  await button(asha, 'Cancel request').click();
  await button(asha, 'Yes, cancel').click();
  await expect(heading(asha, 'You cancelled this job')).toBeInViewport();
  await expect(button(asha, 'Post again')).toBeVisible();
});

test('a request expires unmatched, and one tap posts it again', async ({ server, openApp }) => {
  const spot = freshSpot();
  const customer = await newCustomer(server);
  await post(customer, yardJob(spot));
  await server.passTime(durationsMs.unmatchedRequest);
  await newHelper(server, spot);
  const page = await openApp(customer);

  await tab(page, 'Past jobs').click();
  await row(page, 'Expired').click();
  await expect(heading(page, 'This request expired')).toBeVisible();
  await button(page, 'Post again').click();

  await expect(row(page, 'Ravi Kumar')).toBeVisible();
  expect(await rowsOf(server, 'requests', { status: 'Open' })).toMatchObject([{ title: TITLE }]);
});
