import { EventEmitter, once } from 'node:events';
import { SOCKET_PATH, type SocketCommand, type SocketEvent } from '@oddjobs/core/api/socket';
import { WebSocket } from 'ws';

/** A socket that has said nothing yet. `events` holds what it has heard and `next` has not taken. */
export async function dial(serverUrl: string) {
  const raw = new WebSocket(serverUrl + SOCKET_PATH);
  const changes = new EventEmitter();
  const events: SocketEvent[] = [];
  raw.on('message', (frame: Buffer) => changes.emit('change', events.push(JSON.parse(String(frame)))));
  raw.on('close', () => changes.emit('change'));
  // An error is followed by a close, which is what callers wait on.
  raw.on('error', () => undefined);
  const closed = new Promise<{ code: number; reason: string }>((resolve) =>
    raw.on('close', (code, reason) => resolve({ code, reason: String(reason) })),
  );
  await once(raw, 'open');

  /** Takes the earliest event of one of these types, waiting if need be. Rejects if the socket closes first. */
  async function next(...types: SocketEvent['type'][]) {
    for (;;) {
      const index = events.findIndex(({ type }) => types.includes(type));
      if (index >= 0) return events.splice(index, 1)[0];
      if (raw.readyState === raw.CLOSED)
        throw new Error(`Closed with ${(await closed).code} before ${types}`);
      await once(changes, 'change');
    }
  }

  const send = (command: SocketCommand) => raw.send(JSON.stringify(command));
  function ask(command: SocketCommand, ...answers: SocketEvent['type'][]) {
    send(command);
    return next(...answers);
  }
  return {
    raw,
    events,
    closed,
    next,
    send,
    signIn: (token: string) => ask({ type: 'auth', token }, 'ready'),
    subscribe: (channel: string) => ask({ type: 'subscribe', channel }, 'subscribed', 'refused'),
    ping: () => ask({ type: 'ping' }, 'pong'),
    close: () => raw.terminate(),
  };
}

/** A socket that is signed in. */
export async function openSocket(serverUrl: string, token: string) {
  const socket = await dial(serverUrl);
  await socket.signIn(token);
  return socket;
}
