import {
  SOCKET_PING_MS,
  SOCKET_SIGNED_OUT,
  socketCommand,
  type SocketCommand,
} from '@oddjobs/core/api/socket';
import { ApiError, refuse } from '@oddjobs/core/errors';
import type { WebSocket } from '@fastify/websocket';
import type { Context } from '../../context';
import { prepared, type Slots } from '../../platform/database/prepared';
import { EVERY_SOCKET, type Signal } from '../../platform/signals';
import { admitUser } from '../accounts/sessions';
import { hasParty } from '../matching/match';

const AUTH_WAIT_MS = 10_000;
const MOST_SUBSCRIPTIONS = 50;
const MOST_WAITING_COMMANDS = 100;
const MOST_UNSENT_BYTES = 256 * 1024;
const TRY_AGAIN = 1013;

const ownChannel = prepared((db, $: Slots<{ channel: string; userId: string }>) =>
  db.selectFrom('matches').select('id').where('channel', '=', $.channel).where(hasParty($.userId)),
);

/** One app's socket: the user's notifications, and the threads that it has open. */
export function serveSocket(context: Context, socket: WebSocket) {
  const threads = new Map<string, () => void>();
  const others = [context.signals.subscribe(EVERY_SOCKET, relay)];
  let userId: string | undefined;
  let silence = setTimeout(() => socket.terminate(), AUTH_WAIT_MS);
  let commands = Promise.resolve();
  let waiting = 0;

  function relay(signal: Signal) {
    if (signal.type === 'signedOut') socket.close(SOCKET_SIGNED_OUT);
    // Reconnecting checks the session again and has the app catch up.
    else if (signal.type === 'missed') socket.close(TRY_AGAIN);
    else if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
    else socket.send(JSON.stringify(signal));
  }

  async function signIn(token: string) {
    const caller = await admitUser(context, token);
    others.push(context.signals.subscribe(caller.sessionId, relay));
    // A sign-out between the first check and the subscription would have gone unheard.
    ({ userId } = await admitUser(context, token));
    others.push(context.signals.subscribe(userId, relay));
    clearTimeout(silence);
    silence = setTimeout(() => socket.terminate(), 3 * SOCKET_PING_MS);
    relay({ type: 'ready' });
  }

  async function subscribe(userId: string, channel: string) {
    await context.rates.countCall(userId);
    const [match] = await ownChannel(context.db, { channel, userId });
    if (!match || threads.size >= MOST_SUBSCRIPTIONS) return relay({ type: 'refused', channel });
    if (!threads.has(channel)) threads.set(channel, context.signals.subscribe(channel, relay));
    relay({ type: 'subscribed', channel });
  }

  async function obey(command: SocketCommand) {
    if (!userId) return command.type === 'auth' ? signIn(command.token) : refuse('signInRequired');
    silence.refresh();
    if (command.type === 'ping') relay({ type: 'pong' });
    if (command.type === 'subscribe') await subscribe(userId, command.channel);
    if (command.type === 'unsubscribe') {
      threads.get(command.channel)?.();
      threads.delete(command.channel);
    }
  }

  function hangUp(error: unknown) {
    const code = error instanceof ApiError ? error.code : 'invalidInput';
    socket.close(code === 'signInRequired' ? SOCKET_SIGNED_OUT : TRY_AGAIN, code);
  }

  // Commands run in turn, so that `subscribe` may follow `auth` without waiting for `ready`.
  socket.on('message', (frame: Buffer) => {
    if (++waiting > MOST_WAITING_COMMANDS) return socket.terminate();
    commands = commands
      .then(() => obey(socketCommand.parse(JSON.parse(frame.toString()))))
      .catch(hangUp)
      .finally(() => waiting--);
  });

  socket.on('close', () => {
    void commands.then(() => {
      clearTimeout(silence);
      for (const unsubscribe of [...others, ...threads.values()]) unsubscribe();
    });
  });
}
