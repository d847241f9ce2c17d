import { randomUUID } from 'node:crypto';
import { listMessages } from '@oddjobs/core/api/chat';
import { getThread } from '@oddjobs/core/api/matching';
import { report } from '@oddjobs/core/api/safety';
import { durationsMs } from '@oddjobs/core/limits';
import { expect } from '@playwright/test';
import { fund } from '../../dev/server/people/errands';
import { newOperator } from '../support/operator';
import { contestedJob, jobAt, say } from '../support/scenes';
import { test } from './support/fixtures';
import { alerts, button, field, heading, row, text } from './support/locators';
import { pickFiles, TITLE } from './support/posting';
import { rowsOf } from './support/records';

const BY_SOCKET = { timeout: durationsMs.poll / 2 };

async function takeDownReported(server) {
  const [{ id }] = await rowsOf(server, 'reports');
  const operator = await newOperator(server);
  await operator.act(`/backoffice/reports/${id}`, 'takeDown', { reason: 'It breaks the terms' });
}

const storedTexts = async (person, matchId) =>
  (await person.call(listMessages, { params: { matchId }, query: {} })).map((each) => each.text).reverse();

const unreadBy = async (person, matchId) =>
  (await person.call(getThread, { params: { matchId } })).unreadCount;

async function openChat(page) {
  await row(page, TITLE).click();
  await button(page, /^Chat/).first().click();
  await expect(field(page, 'Message')).toBeVisible();
  return page;
}

async function write(page, words) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

test('two people trade text and a photo, which count as read only once they are on screen', async ({
  server,
  openApp,
}) => {
  const { customer, helper, matchId } = await jobAt(server, 'Open');
  const asha = await openChat(await openApp(customer));
  const ravi = await openChat(await openApp(helper, { role: 'helper' }));

  await field(asha, 'Message').fill('🌱'.repeat(2001));
  await expect(alerts(asha)).toHaveText('A message can have at most 2000 characters');
  await expect(button(asha, 'Send')).toBeDisabled();

  const fetched = ravi.waitForRequest(/\/messages\/[\w-]{36}$/);
  await write(asha, '<b>Saturday?</b>');
  await fetched;
  await expect(text(ravi, '<b>Saturday?</b>')).toBeVisible(BY_SOCKET);
  await expect(heading(ravi, 'Today')).toBeVisible();
  await expect(button(asha, /Saturday.* Read$/)).toBeVisible(BY_SOCKET);

  await button(ravi, 'Make offer').click();
  await pickFiles(asha);
  await expect(button(asha, 'Remove the photo')).toBeVisible();
  await write(asha, 'These pots');
  await expect(ravi.getByText('These pots')).toBeAttached();
  await expect(button(asha, /These pots.* Sent$/)).toBeVisible();
  expect(await unreadBy(helper, matchId)).toBe(1);

  await button(ravi, 'Back').click();
  await expect(button(asha, /These pots.* Read$/)).toBeVisible(BY_SOCKET);
  const fullSize = ravi.waitForResponse(/\/media\/chat\/.*\.jpg$/);
  await button(ravi, 'Photo from Asha').click();
  await expect(ravi.getByRole('dialog', { name: 'Photo 1 of 1' })).toBeVisible();
  expect((await fullSize).ok()).toBe(true);
});

test('unsent messages and typing outlive a restart, and go once each, in order', async ({
  server,
  openApp,
  consoleLog,
}) => {
  consoleLog.expect(/ERR_CONNECTION_RESET/);
  const { customer, matchId } = await jobAt(server, 'Open');
  const page = await openChat(await openApp(customer));
  const cutLine = () => page.route('**/messages', (route) => route.abort('connectionreset'));

  await cutLine();
  await write(page, 'First');
  await write(page, 'Second');
  await write(page, 'Third');
  await field(page, 'Message').fill('Half a thou');
  await expect(text(page, 'Not sent')).toHaveCount(1);

  await page.reload();
  await openChat(page);
  await expect(field(page, 'Message')).toHaveValue('Half a thou');
  await expect(text(page, /^(First|Second|Third)$/)).toHaveCount(3);
  await button(page, 'Remove').click();
  await expect(text(page, /^First$/)).toBeHidden();
  await expect(text(page, 'Not sent')).toHaveCount(1);

  await page.route('**/messages', async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await button(page, 'Retry').click();
  await expect(button(page, /Second.* Sent$/)).toBeVisible();
  await expect(text(page, /^Second$/)).toHaveCount(1);

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await expect.poll(() => storedTexts(customer, matchId)).toEqual(['Second', 'Third']);
});

test('a thread catches up after being offline, and polls with no socket', async ({ server, openApp }) => {
  const { customer, helper, matchId } = await jobAt(server, 'Open');
  const page = await openChat(await openApp(customer));

  await page.context().setOffline(true);
  await field(page, 'Message').fill('Anyone there?');
  await expect(button(page, 'Send')).toBeDisabled();
  for (const number of [1, 2, 3]) await say(helper, matchId, `Missed ${number}`);
  await page.context().setOffline(false);
  await expect(text(page, /^Missed \d$/)).toHaveCount(3, BY_SOCKET);

  await page.clock.install();
  await page.routeWebSocket(/\/socket$/, () => {});
  await page.reload();
  const firstRead = page.waitForResponse(/\/messages\?/);
  await openChat(page);
  await firstRead;
  await say(helper, matchId, 'By polling');
  await page.clock.runFor(durationsMs.poll);
  await expect(text(page, 'By polling')).toBeVisible(BY_SOCKET);
});

test('a thread of 5,000 opens on its last page, and what comes while reading back stays unread', async ({
  server,
  openApp,
}) => {
  const { customer, helper, matchId } = await jobAt(server, 'Open');
  const sent = { matchId, senderId: customer.id, sentAt: server.clock.now() };
  const history = Array.from({ length: 5000 }, (_, at) => ({
    ...sent,
    id: randomUUID(),
    seq: at + 1,
    text: `Note ${at + 1}`,
  }));
  await server.db.insertInto('messages').values(history).execute();
  await server.db.updateTable('matches').set({ messageCount: history.length }).execute();

  const page = await openApp(customer);
  const queries = new Set();
  page.on('request', (request) => queries.add(/\/messages\?(.*)/.exec(request.url())?.[1]));
  await openChat(page);
  await expect(text(page, 'Note 5000')).toBeInViewport();
  expect([...queries].filter(Boolean)).toEqual(['limit=30']);

  await text(page, 'Note 4971').scrollIntoViewIfNeeded();
  await text(page, 'Note 4950').scrollIntoViewIfNeeded();
  const subject = { kind: 'message', matchId, id: history[4949].id };
  await helper.call(report, { body: { key: randomUUID(), subject, reason: 'abusive' } });
  await takeDownReported(server);
  await expect(text(page, 'This message was removed')).toBeVisible();
  await say(helper, matchId, 'Still there?');
  await expect(button(page, 'Go to the latest message, 1 new')).toBeVisible();
  expect(await unreadBy(customer, matchId)).toBe(1);

  await button(page, 'Go to the latest message, 1 new').click();
  await expect(text(page, 'Still there?')).toBeInViewport();
  await expect.poll(() => unreadBy(customer, matchId)).toBe(0);
});

test('a thread closes and says why, after a booking or a report and a block', async ({ server, openApp }) => {
  const { customer, helper, matchId, offerId, rival } = await contestedJob(server);
  const imran = await openChat(await openApp(rival.helper, { role: 'helper' }));
  await fund(customer, offerId);
  await expect(text(imran, 'Another helper was booked for this job.')).toBeVisible();
  await expect(text(imran, 'Declined')).toBeVisible();
  await expect(field(imran, 'Message')).toBeHidden();

  await say(helper, matchId, 'Pay me in cash');
  const asha = await openChat(await openApp(customer));
  await button(asha, /Pay me in cash/).click();
  await button(asha, 'Report message').click();
  await asha.getByRole('radio', { name: /A scam/ }).click();
  await button(asha, 'Send report').click();
  await expect(text(asha, 'Thank you for telling us')).toBeVisible();
  expect(await rowsOf(server, 'reports')).toMatchObject([{ content: 'Pay me in cash' }]);

  await button(asha, 'Done').click();
  await button(asha, 'More options').click();
  await button(asha, 'Block Ravi').click();
  await button(asha, 'Block').click();
  await expect(text(asha, 'This chat is closed')).toBeVisible();
  await expect(text(asha, 'Pay me in cash')).toBeVisible();

  await takeDownReported(server);
  await expect(text(asha, 'This message was removed')).toBeVisible(BY_SOCKET);
  await expect(text(asha, 'Pay me in cash')).toBeHidden();
});
