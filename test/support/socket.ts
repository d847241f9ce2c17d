import { EventEmitter, once } from 'node:events';
import { SOCKET_PATH } from '@oddjobs/core/api/socket';
import { WebSocket } from 'ws';

/** A socket that has said nothing yet. `events` holds what it has heard and `next` has not taken. */
export async function dial(serverUrl) {
  const raw = new WebSocket(serverUrl + SOCKET_PATH);
  const changes = new EventEmitter();
  const events = [];
  raw.on('message', (frame) => changes.emit('change', events.push(JSON.parse(frame))));
  raw.on('close', () => changes.emit('change'));
  // An error is followed by a close, which is what callers wait on.
  raw.on('error', () => undefined);
  const closed = new Promise((resolve) =>
    raw.on('close', (code, reason) => resolve({ code, reason: String(reason) })),
  );
  await once(raw, 'open');

  /** Takes the earliest event of one of these types, waiting if need be. Rejects if the socket closes first. */
  async function next(...types) {
    for (;;) {
      const index = events.findIndex(({ type }) => types.includes(type));
      if (index >= 0) return events.splice(index, 1)[0];
      if (raw.readyState === raw.CLOSED)
        throw new Error(`Closed with ${(await closed).code} before ${types}`);
      await once(changes, 'change');
    }
  }

  const send = (command) => raw.send(JSON.stringify(command));
  function ask(command, ...answers) {
    send(command);
    return next(...answers);
  }
  return {
    raw,
    events,
    closed,
    next,
    send,
    signIn: (token) => ask({ type: 'auth', token }, 'ready'),
    subscribe: (channel) => ask({ type: 'subscribe', channel }, 'subscribed', 'refused'),
    ping: () => ask({ type: 'ping' }, 'pong'),
    close: () => raw.terminate(),
  };
}

/** A socket that is signed in. */
export async function openSocket(serverUrl, token) {
  const socket = await dial(serverUrl);
  await socket.signIn(token);
  return socket;
}
