import * as z from 'zod';
import { id } from '../fields/common';

export const SOCKET_PATH = '/socket';

/** The app pings this often, and the server drops a socket that misses three. */
export const SOCKET_PING_MS = 25_000;

/** The close code for a missing, wrong or ended session. After any other, reconnect and catch up. */
export const SOCKET_SIGNED_OUT = 4401;

/** What the app sends. `auth` comes first, since browsers cannot set a socket's headers. */
export const socketCommand = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  z.object({ type: z.literal('subscribe'), channel: id }),
  z.object({ type: z.literal('unsubscribe'), channel: id }),
  z.object({ type: z.literal('ping') }),
]);

export type SocketCommand = z.output<typeof socketCommand>;

/** What the server sends. Events name what changed and carry no content: the app fetches that. */
export type SocketEvent =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'subscribed'; channel: string }
  | { type: 'refused'; channel: string }
  | { type: 'message'; channel: string; matchId: string; messageId: string }
  | { type: 'read'; channel: string; matchId: string; readerId: string; seq: number }
  | { type: 'notification'; requestId: string | null }
  /** A request or one of its threads changed in a way that earns no notification. */
  | { type: 'changed'; requestId: string };
