import { randomUUID } from 'node:crypto';
import { getMessage, markThreadRead } from '@oddjobs/core/api/chat';
import { SOCKET_SIGNED_OUT } from '@oddjobs/core/api/socket';
import { limits } from '@oddjobs/core/limits';
import { expect, test } from 'vitest';
import { post } from '../../../dev/server/people/errands';
import { freshSpot, jobAt, newCustomer, newHelper, yardJob } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { dial, openSocket } from '../../support/socket';
import { channelOf, say, watchThread } from './support';

const server = await serverForFile();

test.for([{ type: 'ping' }, { type: 'subscribe', channel: randomUUID() }, { type: 'auth', token: 'wrong' }])(
  'a socket that opens with $type and no good token is closed',
  async (command) => {
    const socket = await dial(server.url);
    socket.send(command);
    expect((await socket.closed).code).toBe(SOCKET_SIGNED_OUT);
    expect(socket.events).toEqual([]);
  },
);

test("a thread's channel carries its messages and read marks, by id, to its two people alone", async () => {
  const spot = freshSpot();
  const rival = await newHelper(server, spot);
  const { customer, helper, matchId, requestId } = await jobAt(server, 'Open', { spot });
  const channel = await channelOf(helper, matchId);
  const hers = await watchThread(server, customer, matchId);
  const rivals = await openSocket(server.url, rival.token);
  expect(await rivals.subscribe(channel)).toEqual({ type: 'refused', channel });
  expect((await rivals.subscribe(helper.id)).type).toBe('refused');

  const his = await dial(server.url);
  his.send({ type: 'auth', token: helper.token });
  expect(await his.subscribe(channel)).toEqual({ type: 'subscribed', channel });
  await his.subscribe(channel);

  const { id: messageId } = await say(customer, matchId, 'Bring a ladder');
  expect(await his.next('message')).toEqual({ type: 'message', channel, matchId, messageId });
  expect(await his.next('notification')).toEqual({ type: 'notification', requestId });
  expect((await helper.call(getMessage, { params: { matchId, messageId } })).text).toBe('Bring a ladder');

  await helper.call(markThreadRead, { params: { matchId }, body: { seq: 1 } });
  expect(await hers.next('read')).toEqual({ type: 'read', channel, matchId, readerId: helper.id, seq: 1 });

  his.send({ type: 'unsubscribe', channel });
  await his.ping();
  await say(customer, matchId);
  await Promise.all([his.next('notification'), rivals.ping()]);
  expect(his.events.filter(({ type }) => type === 'message')).toEqual([]);
  expect(rivals.events).toEqual([]);
});

test('a frame that is no command, or is too large, closes the socket', async () => {
  const { token } = await newCustomer(server);
  const garbled = await openSocket(server.url, token);
  garbled.raw.send('{"type":');
  expect(await garbled.closed).toEqual({ code: 1013, reason: 'invalidInput' });

  const wordy = await openSocket(server.url, token);
  wordy.raw.send('{"type":"ping"}'.padEnd(limits.socketFrameBytes));
  await wordy.next('pong');
  wordy.raw.send('{"type":"ping"}'.padEnd(limits.socketFrameBytes + 1));
  expect((await wordy.closed).code).toBe(1009);
});

test('a socket follows fifty threads at most', async () => {
  const spot = freshSpot();
  const [customer] = await Promise.all([
    newCustomer(server),
    ...[1, 2, 3, 4, 5].map(() => newHelper(server, spot)),
  ]);
  const socket = await openSocket(server.url, customer.token);
  const answers = [];
  while (answers.length <= 50) {
    const { matches } = await post(customer, yardJob(spot));
    for (const { id } of matches) answers.push((await socket.subscribe(await channelOf(customer, id))).type);
  }
  expect(answers.indexOf('refused')).toBe(50);
});

test("an account's eleventh socket takes the place of its oldest", async () => {
  const { token } = await newCustomer(server);
  const sockets = [];
  while (sockets.length < 12) sockets.push(await openSocket(server.url, token));

  for (const socket of sockets.slice(0, 2))
    expect(await socket.closed).toEqual({ code: 1013, reason: 'tooManyTries' });
  for (const socket of sockets.slice(2)) expect(await socket.ping()).toEqual({ type: 'pong' });
});

test("frames count towards the account's calls in a minute", async () => {
  const socket = await openSocket(server.url, (await newCustomer(server)).token);
  let answered = 0;
  while (await socket.ping().catch(() => false)) answered++;

  // Signing in took two.
  expect(answered).toBe(1200 - 2);
  expect((await socket.closed).reason).toBe('tooManyTries');
});
