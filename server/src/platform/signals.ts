import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SocketEvent } from '@oddjobs/core/api/socket';
import pg from 'pg';
import type { Logger } from 'pino';
import { connectionConfig, type DatabaseSettings } from './database/database';

/** `missed` says that this server was cut off from the others for a while. */
export type Signal = SocketEvent | { type: 'signedOut' } | { type: 'missed' };

/** A user's id, a session's id or a thread's channel. */
type Topic = string;

export const EVERY_SOCKET: Topic = 'every-socket';

/** NOTIFY takes a lock that all commits share, so signals wait this long and travel together. */
const BATCH_MS = 10;
/** A signal is under 250 bytes and a payload holds 8,000. */
const SIGNALS_PER_PAYLOAD = 30;
const HEARTBEAT_MS = 10_000;
const RECONNECT_MS = 500;

export type Signals = Awaited<ReturnType<typeof openSignals>>;

/** Carries news to sockets on every server. Signals are hints: the tables hold the truth. */
export async function openSignals(settings: DatabaseSettings, log: Logger) {
  const origin = randomUUID();
  const local = new EventEmitter<Record<Topic, [Signal]>>().setMaxListeners(0);
  const outbox: [Topic, Signal][] = [];
  const closing = new AbortController();

  function receive({ payload = origin }: pg.Notification) {
    if (payload.startsWith(origin)) return;
    const batch = JSON.parse(payload.slice(origin.length)) as typeof outbox;
    for (const [topic, signal] of batch) local.emit(topic, signal);
  }

  /** With nothing to send, this is the heartbeat that finds a stalled connection. */
  async function sendOutbox(client: pg.Client) {
    const count = outbox.length;
    const payloads = [];
    for (let first = 0; first < count; first += SIGNALS_PER_PAYLOAD) {
      payloads.push(origin + JSON.stringify(outbox.slice(first, first + SIGNALS_PER_PAYLOAD)));
    }
    await client.query(`select pg_notify('signals', payload) from unnest($1::text[]) payload`, [payloads]);
    outbox.splice(0, count);
  }

  async function relay(onListening: () => void) {
    const client = new pg.Client(connectionConfig(settings));
    let heartbeatAt = 0;
    client.on('notification', receive).on('error', () => (heartbeatAt = 0));
    try {
      await client.connect();
      await client.query('listen signals');
      onListening();
      while (!closing.signal.aborted || outbox.length > 0) {
        if (outbox.length > 0 || performance.now() > heartbeatAt) {
          heartbeatAt = performance.now() + HEARTBEAT_MS;
          await sendOutbox(client);
        }
        await sleep(BATCH_MS);
      }
    } finally {
      await client.end();
    }
  }

  async function keepRelaying() {
    while (!closing.signal.aborted) {
      await relay(() => local.emit(EVERY_SOCKET, { type: 'missed' })).catch(async (err: unknown) => {
        log.warn({ err }, 'Lost the connection that carries signals between servers');
        await sleep(RECONNECT_MS);
      });
    }
  }

  const relaying = keepRelaying();
  await EventEmitter.once(local, EVERY_SOCKET);

  return {
    publish(topic: Topic, signal: Signal) {
      local.emit(topic, signal);
      outbox.push([topic, signal]);
    },
    subscribe(topic: Topic, listener: (signal: Signal) => void) {
      local.on(topic, listener);
      return () => void local.off(topic, listener);
    },
    async close() {
      closing.abort();
      await relaying;
    },
  };
}
