import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { createExpoPushSender } from '@oddjobs/server/platform/push/expo-push-sender';
import { afterAll, expect, test } from 'vitest';
import { MINUTE } from '../../support/checks';
import { jobAt } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { addPhone, eventually, keptLog, phonesOf, say } from './support';

// Expo's push service in the shapes that its SDK reads. A token's name says what becomes of its pushes.
const expo = { down: false, accepted: [], receipts: {} };
const token = (name) => `ExponentPushToken[${name}]`;
const unregistered = (to) => ({
  status: 'error',
  message: `"${to}" is not registered`,
  details: { error: 'DeviceNotRegistered' },
});
const refusal = (status, code, details) => [status, { errors: [{ code, message: code, details }] }];

function ticketFor(message) {
  if (message.to === token('gone')) return unregistered(message.to);
  const id = randomUUID();
  expo.accepted.push(message);
  expo.receipts[id] = message.to === token('gone-by-receipt') ? unregistered(message.to) : { status: 'ok' };
  return { status: 'ok', id };
}

function answer({ url, headers }, body) {
  if (expo.down) return refusal(500, 'INTERNAL_SERVER_ERROR');
  if (headers.authorization !== 'Bearer access-token') return refusal(401, 'UNAUTHORIZED');
  if (url === '/--/api/v2/push/getReceipts') {
    return [200, { data: Object.fromEntries(body.ids.map((id) => [id, expo.receipts[id]])) }];
  }
  if (body.length > 100) return refusal(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
  const ours = body.map(({ to }) => to).filter((to) => to !== token('foreign'));
  if (ours.length === 0) return refusal(403, 'UNAUTHORIZED');
  if (ours.length < body.length) {
    return refusal(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', {
      '@other/app': [token('foreign')],
      '@us/odd-jobs': ours,
    });
  }
  return [200, { data: body.map(ticketFor) }];
}

const service = createServer(async (request, response) => {
  const body = await json(request.headers['content-encoding'] ? request.pipe(createGunzip()) : request);
  const [status, result] = answer(request, body);
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(result));
});
await once(service.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void service.close());

const { log, lines } = keptLog();
const push = createExpoPushSender(
  { url: `http://127.0.0.1:${service.address().port}`, accessToken: 'access-token' },
  log,
);
const server = await serverForFile({ push, log });
server.clock.stop();

const pushTo = (to) => ({ to, title: 'नया काम', body: 'Tidy the garden', data: { requestId: null } });
const ticketsFor = (phone) =>
  server.db.selectFrom('pushTickets').select('id').where('pushToken', '=', phone).execute();

test("pushes go a hundred at a time, and no bad token holds up the others'", async () => {
  const good = Array.from({ length: 250 }, (_, index) => token(index));
  const sent = await push.send([token('foreign'), token('gone'), 'not-a-token', ...good].map(pushTo));

  expect(sent.unregisteredTokens).toEqual([token('gone')]);
  expect(sent.tickets.map(({ pushToken }) => pushToken)).toEqual(good);
  expect(expo.accepted).toHaveLength(250);
  expect(expo.accepted).toContainEqual({
    ...pushTo(token(7)),
    channelId: 'default',
    sound: 'default',
    priority: 'high',
  });
});

test('a push that failed is sent again, and a receipt read after 15 minutes can remove its phone', async () => {
  const { customer, helper, matchId } = await jobAt(server, 'Open');
  const phone = await addPhone(helper, token('gone-by-receipt'));
  expo.down = true;
  await say(customer, matchId);
  await eventually(() => lines.map(({ err }) => err?.code)).toContain('INTERNAL_SERVER_ERROR');

  expo.down = false;
  await server.passTime(MINUTE);
  await eventually(() => ticketsFor(phone)).toHaveLength(1);

  await server.passTime(15 * MINUTE - 1);
  expect(await phonesOf(server, helper)).toBe(1);
  await server.passTime(1);
  await eventually(() => phonesOf(server, helper)).toBe(0);
  expect(await ticketsFor(phone)).toEqual([]);
  expect(expo.accepted.filter(({ to }) => to === phone)).toMatchObject([{ title: 'Asha sent a message' }]);
});
