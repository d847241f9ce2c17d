import { EventEmitter, on, once } from 'node:events';
import { SOCKET_PING_MS, SOCKET_SIGNED_OUT } from '@oddjobs/core/api/socket';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { openSocket, PONG_TIMEOUT_MS } from './socket';

// Node 20 has no WebSocket of its own.
globalThis.WebSocket ??= WebSocket;

async function setUp() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });
  const app = new EventEmitter();
  const socket = openSocket({
    url: `ws://127.0.0.1:${server.address().port}`,
    token: 'secret',
    onEvent: (event) => app.emit(event.type),
    onDown: () => app.emit('down'),
    onSessionEnded: () => app.emit('ended', true),
  });
  onTestFinished(() => {
    socket.close();
    server.close();
    vi.useRealTimers();
  });

  async function accept() {
    const [peer] = await once(server, 'connection');
    const commands = on(peer, 'message');
    const next = async () => JSON.parse((await commands.next()).value[0]);
    const send = async (event) => {
      peer.send(JSON.stringify(event));
      await once(app, event.type);
    };
    expect(await next()).toEqual({ type: 'auth', token: 'secret' });
    await send({ type: 'ready' });
    return { peer, next, send };
  }
  return { app, socket, accept };
}

test('stays while pings are answered, and after silence dials again and resubscribes', async () => {
  const { socket, accept } = await setUp();
  const first = await accept();
  const heard = [];
  const leave = socket.subscribe('thread', () => heard.push('a screen that has closed'));
  socket.subscribe('thread', (event) => heard.push(event.messageId));
  leave();
  await first.next();
  await first.next();

  vi.advanceTimersByTime(SOCKET_PING_MS);
  expect(await first.next()).toEqual({ type: 'ping' });
  await first.send({ type: 'pong' });
  vi.advanceTimersByTime(SOCKET_PING_MS);
  expect(await first.next()).toEqual({ type: 'ping' });

  vi.advanceTimersByTime(PONG_TIMEOUT_MS);
  const second = await accept();
  expect(await second.next()).toEqual({ type: 'subscribe', channel: 'thread' });
  await second.send({ type: 'message', channel: 'thread', messageId: 'hello' });
  expect(heard).toEqual(['hello']);
});

test('returns after the server drops it, and tells when the session has ended', async () => {
  const { app, accept } = await setUp();
  (await accept()).peer.terminate();
  await once(app, 'down');
  vi.advanceTimersByTime(1000);

  (await accept()).peer.close(SOCKET_SIGNED_OUT);
  expect(await once(app, 'ended')).toEqual([true]);
});
