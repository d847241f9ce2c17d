import { requestResetCode, resetPassword, signIn, signOut } from '@oddjobs/core/api/accounts';
import { listMessages } from '@oddjobs/core/api/chat';
import { SOCKET_SIGNED_OUT } from '@oddjobs/core/api/socket';
import { lockUser } from '@oddjobs/server/features/accounts/users';
import { withdrawUser } from '@oddjobs/server/features/safety/withdraw-user';
import { transact } from '@oddjobs/server/platform/transaction';
import { prepareDatabase } from '@oddjobs/server/prepare-database';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../dev/server/databases';
import { connect } from '../../../dev/server/people/person';
import { startDatabaseProxy } from '../../support/database-proxy';
import { jobAt, newCustomer } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { openSocket } from '../../support/socket';
import { listenOn } from '../../support/test-server';
import { eventually, keptLog, say, watchThread } from './support';

const first = await serverForFile();
const proxy = await startDatabaseProxy(first.database.url);
const second = await listenOn(proxy.url, {
  database: { url: proxy.url, poolSize: 2, timeoutMs: 2000 },
  mailer: first.mailer,
  log: keptLog().log,
});
afterAll(() => second.close().finally(proxy.close));

test('a message sent through either server reaches a socket on the other, once and in order', async () => {
  const { customer, helper, matchId } = await jobAt(first, 'Open');
  const [hers, his] = [
    await watchThread(first, customer, matchId),
    await watchThread(second, helper, matchId),
  ];

  for (const sender of [customer, connect(second.url, helper.token), customer]) {
    const { id } = await say(sender, matchId);
    for (const socket of [hers, his]) expect((await socket.next('message')).messageId).toBe(id);
  }
});

test('a burst too large for one NOTIFY arrives whole', async () => {
  const user = await newCustomer(first);
  const socket = await openSocket(second.url, user.token);
  const { id } = user;
  const burst = Array.from({ length: 500 }, (_, seq) => ({
    type: 'read',
    channel: id,
    matchId: id,
    readerId: id,
    seq,
  }));
  for (const signal of burst) first.context.signals.publish(id, signal);
  await eventually(() => socket.events).toEqual(burst);
});

const waysOut = {
  'signing out': (user) => user.call(signOut),
  suspension: ({ id }) =>
    transact(first.context, async (tx) => withdrawUser(tx, await lockUser(tx, id), 'operator')),
  async 'a password reset'({ email }) {
    await first.nobody.call(requestResetCode, { body: { email } });
    await eventually(() => first.mailer.sent).toHaveLength(1);
    const [code] = /\d{8}/.exec(first.mailer.sent[0].text);
    await first.nobody.call(resetPassword, { body: { email, code, newPassword: 'monsoon came early' } });
  },
};

test.for(Object.keys(waysOut))("%s closes the session's sockets on every server", async (way) => {
  const user = await newCustomer(first);
  const sockets = [await openSocket(first.url, user.token), await openSocket(second.url, user.token)];
  await waysOut[way](user);
  for (const socket of sockets) expect((await socket.closed).code).toBe(SOCKET_SIGNED_OUT);
});

test('wrong passwords are counted across servers', async () => {
  const { email, password } = await newCustomer(first);
  const tryOn = (server, password) => server.nobody.call(signIn, { body: { email, password } });
  for (let tries = 0; tries < 10; tries++) {
    await expect(tryOn(tries % 2 ? first : second, 'a wrong guess')).rejects.toMatchObject({
      code: 'invalidInput',
    });
  }
  await expect(tryOn(first, password)).rejects.toMatchObject({ code: 'tooManyTries' });
});

test('a server that was cut off has its apps catch up, and sends what it could not', async () => {
  const { customer, helper, matchId, requestId } = await jobAt(first, 'Open');
  const [hers, his] = [
    await openSocket(first.url, customer.token),
    await watchThread(second, helper, matchId),
  ];
  proxy.goDown();
  await say(customer, matchId, 'Missed');
  second.context.signals.publish(customer.id, { type: 'changed', requestId });
  proxy.restore();

  expect(await hers.next('changed')).toEqual({ type: 'changed', requestId });
  expect((await his.closed).code).toBe(1013);
  const again = await watchThread(second, helper, matchId);
  const missed = await connect(second.url, helper.token).call(listMessages, {
    params: { matchId },
    query: {},
  });
  expect(missed).toMatchObject([{ text: 'Missed' }]);
  const { id } = await say(customer, matchId);
  expect((await again.next('message')).messageId).toBe(id);
});

test('a server notices by itself that its signal connection has gone silent', async () => {
  const socket = await openSocket(second.url, (await newCustomer(first)).token);
  proxy.strand();
  onTestFinished(proxy.cut);
  expect((await socket.closed).code).toBe(1013);
});

test('of three servers that start at once on an empty database, one migrates and loads the places', async () => {
  const empty = await createScratchDatabase(first.database.url);
  onTestFinished(empty.drop);
  const { log, lines } = keptLog();
  await Promise.all([1, 2, 3].map(() => prepareDatabase(empty.url, log)));

  expect(lines.filter(({ msg }) => msg.startsWith('Applied'))).toHaveLength(1);
  expect(lines.filter(({ msg }) => msg.startsWith('Loaded'))).toHaveLength(1);
});
