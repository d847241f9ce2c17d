import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { serverFile } from '../server-file';

/** Safe to call from several servers at once: one migrates while the others wait. */
export async function migrate(databaseUrl: string, log: Logger) {
  const applied = await runner({
    databaseUrl,
    dir: serverFile('migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: (line) => log.debug(line),
  });
  if (applied.length > 0) log.info(`Applied ${applied.length} migrations`);
}
