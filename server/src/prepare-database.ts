import type { Logger } from 'pino';
import { loadPlaces } from './features/places/load';
import { openDatabase } from './platform/database/database';
import { migrate } from './platform/database/migrate';
import { migrateQueue } from './platform/queue';

/** Brings a database up to date: our tables, the queue's, and the gazetteer. */
export async function prepareDatabase(url: string, log: Logger) {
  await migrate(url, log);
  await migrateQueue(url, log);
  const { db, pool } = openDatabase({ url, timeoutMs: 0, poolSize: 2 });
  await loadPlaces(db, log).finally(() => pool.end());
}
