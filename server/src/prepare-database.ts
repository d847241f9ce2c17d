import type { Logger } from 'pino';
import { loadPlaces } from './features/places/load';
import { openDatabase } from './platform/database/database';
import { migrate, oneServerAtATime } from './platform/database/migrate';
import { migrateQueue } from './platform/worker';

/** Brings a database up to date: our tables, the queue's, and the gazetteer. */
export const prepareDatabase = (url: string, log: Logger) =>
  oneServerAtATime(url, async () => {
    await migrate(url, log);
    await migrateQueue(url, log);
    const { db, pool } = openDatabase({ url, timeoutMs: 0, poolSize: 2 });
    await loadPlaces(db, log).finally(() => pool.end());
  });
