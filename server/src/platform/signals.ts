import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SocketEvent } from '@oddjobs/core/api/socket';
import { chunk } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';
import { connectionConfig, type DatabaseSettings } from './database/database';
import { keepRunning } from './keep-running';
import { watchPeers } from './peers';

/** `missed` says that a server was cut off from the others, or that one of them died with news unsent. */
export type Signal = SocketEvent | { type: 'signedOut' } | { type: 'missed' };

/** A user's id, a session's id or a thread's channel. */
type Topic = string;

export const EVERY_SOCKET: Topic = 'every-socket';

/** NOTIFY takes a lock that all commits share, so a server sends no more often than this. */
const BATCH_MS = 10;
/** A signal is under 250 bytes and a payload holds 8,000. */
const SIGNALS_PER_PAYLOAD = 30;
const MOST_UNSENT = 10_000;
const HEARTBEAT_MS = 5000;
const GOODBYE = 'goodbye';

export type Signals = Awaited<ReturnType<typeof openSignals>>;

/** Carries news to sockets on every server. Signals are hints: the tables hold the truth. */
export async function openSignals(settings: DatabaseSettings, log: Logger) {
  const origin = randomUUID();
  const local = new EventEmitter<Record<Topic, [Signal]>>().setMaxListeners(0);
  const catchUp = () => local.emit(EVERY_SOCKET, { type: 'missed' });
  const peers = watchPeers(2.5 * HEARTBEAT_MS, catchUp);
  let outbox: [Topic, Signal][] = [];
  let wake: (() => void) | undefined;

  function receive({ payload = origin }: pg.Notification) {
    const [peer, news] = [payload.slice(0, origin.length), payload.slice(origin.length)];
    if (peer === origin) return;
    if (news === GOODBYE) return peers.forget(peer);
    // A newcomer has to hear from this server once before it can miss it.
    if (!peers.knows(peer)) wake?.();
    peers.heardFrom(peer);
    for (const [topic, signal] of JSON.parse(news) as typeof outbox) local.emit(topic, signal);
  }

  const send = (client: pg.Client, news: string[]) =>
    client.query(`select pg_notify('signals', $1 || news) from unnest($2::text[]) news`, [origin, news]);

  /** With nothing to send, this is the heartbeat, which tests the connection and shows that we are alive. */
  async function sendOutbox(client: pg.Client) {
    const count = outbox.length;
    const batches = count === 0 ? [[]] : chunk(outbox, SIGNALS_PER_PAYLOAD);
    const news = batches.map((batch) => JSON.stringify(batch));
    await send(client, news);
    outbox = outbox.slice(count);
  }

  async function relay(stopping: AbortSignal) {
    if (outbox.length > MOST_UNSENT) outbox = [[EVERY_SOCKET, { type: 'missed' }]];
    const client = new pg.Client(connectionConfig(settings));
    client.on('notification', receive).on('error', () => wake?.());
    const heartbeat = setInterval(() => wake?.(), HEARTBEAT_MS);
    try {
      await client.connect();
      await client.query('listen signals');
      catchUp();
      await sendOutbox(client);
      while (!stopping.aborted || outbox.length > 0) {
        if (outbox.length === 0) await new Promise<void>((resolve) => (wake = resolve));
        await Promise.all([sendOutbox(client), sleep(BATCH_MS)]);
      }
      await send(client, [GOODBYE]);
    } finally {
      clearInterval(heartbeat);
      await client.end();
    }
  }

  const stopRelaying = keepRunning('The connection that carries signals', log, relay);
  await once(local, EVERY_SOCKET);

  return {
    publish(topic: Topic, signal: Signal) {
      local.emit(topic, signal);
      if (outbox.push([topic, signal]) === 1) wake?.();
    },
    subscribe(topic: Topic, listener: (signal: Signal) => void) {
      local.on(topic, listener);
      return () => void local.off(topic, listener);
    },
    close() {
      const stopped = stopRelaying();
      wake?.();
      return stopped;
    },
  };
}
