import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { isOutage, rethrowOutage } from './errors';
import { statementNames } from './prepared';
import type { DB } from './tables';

export type Database = Kysely<DB>;

const types = new pg.TypeOverrides();
// Sums of paise stay far below 2^53, and a date has no zone to be parsed in.
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);
// V8 reads PostgreSQL's timestamps several times faster than pg's own parser, which also handles years BC.
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text));

export interface DatabaseSettings {
  url: string;
  /** How long a statement, or the wait for a connection, may take. Zero is no limit. */
  timeoutMs: number;
  poolSize: number;
}

export const connectionConfig = ({ url, timeoutMs }: DatabaseSettings): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: timeoutMs,
  statement_timeout: timeoutMs,
  // A stalled connection never delivers PostgreSQL's own timeout, and must not keep its locks.
  query_timeout: timeoutMs * 1.5,
  idle_in_transaction_session_timeout: timeoutMs * 3,
  // Compiling takes longer than any of our queries runs, and the stock page cost is a spinning disk's.
  options: '-c jit=off -c random_page_cost=1.1',
});

export function createPool(config: pg.PoolConfig) {
  const pool = new pg.Pool(config);
  // A lost connection fails its next query. Unheard, the same error would end the process.
  const ignore = () => undefined;
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

/** Lends Kysely a connection that runs prepared statements by name, and is thrown away once it fails. */
async function borrow(pool: pg.Pool) {
  const client = await pool.connect().catch(rethrowOutage);
  let outage: unknown;
  const query = async (text: string, values: unknown[]) => {
    if (outage) rethrowOutage(outage);
    try {
      return await client.query({ name: statementNames.get(text), text, values });
    } catch (error) {
      if (!isOutage(error)) throw error;
      outage = error;
      return rethrowOutage(error);
    }
  };
  return { query, release: () => client.release(Boolean(outage)) } as unknown as PostgresPoolClient;
}

export function openDatabase(settings: DatabaseSettings) {
  const pool = createPool({ ...connectionConfig(settings), types, max: settings.poolSize });
  const db: Database = new Kysely({
    dialect: new PostgresDialect({ pool: { connect: () => borrow(pool), end: () => pool.end() } }),
    plugins: [new CamelCasePlugin()],
  });
  return { db, pool };
}
