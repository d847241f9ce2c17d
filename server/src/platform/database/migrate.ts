import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import { plainError } from '../plain-error';
import { serverFile } from '../server-file';

/** Of several servers that start at once, one runs `action` while the others wait their turn. */
export async function oneServerAtATime(url: string, action: () => Promise<void>) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: unknown) => {
    const { message, code } = error as NodeJS.ErrnoException;
    throw plainError(
      `Couldn't use PostgreSQL at ${client.host}:${client.port} (${message || String(code)}). ` +
        'Check DATABASE_URL, and that the database is running.',
    );
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('prepare the database'))`);
    await action();
  } finally {
    await client.end();
  }
}

export async function migrate(databaseUrl: string, log: Logger) {
  const applied = await runner({
    databaseUrl,
    dir: serverFile('migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    log: (line) => log.debug(line),
  });
  if (applied.length > 0) log.info(`Applied ${applied.length} migrations`);
}
