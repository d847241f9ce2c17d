import type { WebSocket } from '@fastify/websocket';
import type { SocketCommand } from '@oddjobs/core/api/socket';
import { refuse } from '@oddjobs/core/errors';
import type { Context } from '../../context';
import { prepared, type Slots } from '../../platform/database/prepared';
import { obeyInTurn, tell, TRY_AGAIN } from '../../platform/http/socket-line';
import { EVERY_SOCKET, type Signal } from '../../platform/signals';
import { hasParty } from '../matching/match';

const MOST_SUBSCRIPTIONS = 50;
const MOST_SOCKETS_PER_ACCOUNT = 10;

const ownChannel = prepared((db, $: Slots<{ channel: string; userId: string }>) =>
  db.selectFrom('matches').select('id').where('channel', '=', $.channel).where(hasParty($.userId)),
);

/** A server's sockets by user, newest first. */
type Seats = Map<string, WebSocket[]>;

/** The oldest socket makes room, since a phone on a poor network leaves dead ones behind. */
function takeSeat(seats: Seats, userId: string, socket: WebSocket) {
  const own = [socket, ...(seats.get(userId) ?? [])];
  seats.set(userId, own);
  own[MOST_SOCKETS_PER_ACCOUNT]?.close(TRY_AGAIN, 'tooManyTries');

  return () => {
    const rest = seats.get(userId)?.filter((other) => other !== socket);
    if (rest?.length) seats.set(userId, rest);
    else seats.delete(userId);
  };
}

/** One app's socket: the user's notifications, and the threads that it has open. */
function serveSocket(context: Context, seats: Seats, socket: WebSocket) {
  const relay = (signal: Signal) => tell(socket, signal);
  const hear = (topic: string) => context.signals.subscribe(topic, relay);
  const threads = new Map<string, () => void>();
  const cleanUps: (() => void)[] = [hear(EVERY_SOCKET)];
  let userId: string | undefined;

  async function signIn(token: string) {
    const { sessionId } = await context.admitUser(token);
    cleanUps.push(hear(sessionId));
    // A sign-out between the first check and the subscription would have gone unheard.
    ({ userId } = await context.admitUser(token));
    cleanUps.push(hear(userId), takeSeat(seats, userId, socket));
    relay({ type: 'ready' });
  }

  async function subscribe(userId: string, channel: string) {
    if (!threads.has(channel)) {
      const [match] = await ownChannel(context.db, { channel, userId });
      if (!match || threads.size >= MOST_SUBSCRIPTIONS) return relay({ type: 'refused', channel });
      threads.set(channel, hear(channel));
    }
    relay({ type: 'subscribed', channel });
  }

  async function obey(command: SocketCommand) {
    if (!userId) return command.type === 'auth' ? signIn(command.token) : refuse('signInRequired');
    await context.rates.countCall(userId);
    if (command.type === 'ping') relay({ type: 'pong' });
    if (command.type === 'subscribe') await subscribe(userId, command.channel);
    if (command.type === 'unsubscribe') {
      threads.get(command.channel)?.();
      threads.delete(command.channel);
    }
  }

  obeyInTurn(socket, obey, () => [...cleanUps, ...threads.values()].forEach((cleanUp) => cleanUp()));
}

export function serveSockets(context: Context) {
  const seats: Seats = new Map();
  return (socket: WebSocket) => serveSocket(context, seats, socket);
}
