import type { WebSocket } from '@fastify/websocket';
import {
  SOCKET_PING_MS,
  SOCKET_SIGNED_OUT,
  socketCommand,
  type SocketCommand,
} from '@oddjobs/core/api/socket';
import { ApiError } from '@oddjobs/core/errors';
import type { Signal } from '../signals';

const FIRST_COMMAND_MS = 10_000;
const MOST_WAITING_COMMANDS = 100;
const MOST_UNSENT_BYTES = 256 * 1024;

export const TRY_AGAIN = 1013;

function dropIfClogged(socket: WebSocket) {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
}

export function tell(socket: WebSocket, signal: Signal) {
  if (signal.type === 'signedOut') socket.close(SOCKET_SIGNED_OUT);
  // Reconnecting checks the session again and has the app catch up.
  else if (signal.type === 'missed') socket.close(TRY_AGAIN);
  else socket.send(JSON.stringify(signal));
  dropIfClogged(socket);
}

/**
 * Runs a socket's commands in turn, so that `subscribe` may follow `auth` without waiting for `ready`.
 * Silence, a flood or a refused command closes it. `onEnd` comes after the last command has finished.
 */
export function obeyInTurn(
  socket: WebSocket,
  obey: (command: SocketCommand) => Promise<void>,
  onEnd: () => void,
) {
  const drop = () => socket.terminate();
  let silence = setTimeout(drop, FIRST_COMMAND_MS);
  let commands = Promise.resolve();
  let waiting = 0;

  async function run(frame: Buffer) {
    if (socket.readyState !== socket.OPEN) return;
    clearTimeout(silence);
    silence = setTimeout(drop, 3 * SOCKET_PING_MS);
    await obey(socketCommand.parse(JSON.parse(frame.toString())));
  }

  function hangUp(error: unknown) {
    const code = error instanceof ApiError ? error.code : 'invalidInput';
    socket.close(code === 'signInRequired' ? SOCKET_SIGNED_OUT : TRY_AGAIN, code);
  }

  socket.on('message', (frame: Buffer) => {
    if (++waiting > MOST_WAITING_COMMANDS) return drop();
    commands = commands
      .then(() => run(frame))
      .catch(hangUp)
      .finally(() => waiting--);
  });
  // The protocol's own pings are answered for us, and unread answers would pile up.
  socket.on('ping', () => dropIfClogged(socket));
  socket.on('close', () => {
    clearTimeout(silence);
    void commands.then(onEnd);
  });
}
