import { once } from 'node:events';
import { SOCKET_PING_MS } from '@oddjobs/core/api/socket';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { obeyInTurn, tell } from './socket-line';

async function openLine(obey = async (line) => tell(line, { type: 'pong' })) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const app = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  const [[line]] = await Promise.all([once(server, 'connection'), once(app, 'open')]);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => {
    vi.useRealTimers();
    app.terminate();
    server.close();
  });
  obeyInTurn(
    line,
    () => obey(line),
    () => undefined,
  );
  return { app, line, ping: () => app.send('{"type":"ping"}'), isOpen: () => line.readyState === line.OPEN };
}

function expectDropAfter(ms, isOpen) {
  vi.advanceTimersByTime(ms - 1);
  expect(isOpen()).toBe(true);
  vi.advanceTimersByTime(1);
  expect(isOpen()).toBe(false);
}

test('a socket has ten seconds to say something', async () => {
  expectDropAfter(10_000, (await openLine()).isOpen);
});

test('pings alone keep a socket open, and three missed ones drop it', async () => {
  const { app, ping, isOpen } = await openLine();
  for (let pings = 0; pings < 24; pings++) {
    if (pings > 0) vi.advanceTimersByTime(SOCKET_PING_MS);
    ping();
    await once(app, 'message');
  }
  expectDropAfter(3 * SOCKET_PING_MS, isOpen);
});

test('a socket that sends faster than it can be obeyed is dropped', async () => {
  const { app, ping } = await openLine(() => new Promise(() => undefined));
  for (let pings = 0; pings <= 100; pings++) ping();
  expect((await once(app, 'close'))[0]).toBe(1006);
});

test('a socket that does not read is dropped before its events pile up', async () => {
  const { app, line, isOpen } = await openLine();
  app.pause();
  const signal = { type: 'changed', requestId: 'x'.repeat(10_000) };
  for (let sent = 0; sent < 10_000 && isOpen(); sent++) tell(line, signal);
  expect(isOpen()).toBe(false);
});
