import { randomBytes } from 'node:crypto';
import { plainError } from '@oddjobs/server/platform/plain-error';
import pg from 'pg';

const nameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

export const sibling = (url: string, name: string) =>
  Object.assign(new URL(url), { pathname: `/${name}` }).href;

function unreachable(url: string, cause: NodeJS.ErrnoException) {
  const shown = Object.assign(new URL(url), { password: '' }).href;
  return plainError(
    `Couldn't use PostgreSQL at ${shown} (${cause.message || cause.code}).\n` +
      'Start it, or set DATABASE_URL=postgres://user:password@host:5432/oddjobs_dev in the environment or in .env.',
  );
}

export async function administer(url: string, statement: string, values?: string[]) {
  const client = new pg.Client({
    connectionString: sibling(url, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    throw unreachable(url, error as Error);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string) {
  const { rowCount } = await administer(url, 'select from pg_database where datname = $1', [nameOf(url)]);
  if (rowCount === 0) await createDatabase(url);
}

async function createDatabase(url: string, template = 'template0') {
  const [name, source] = [nameOf(url), template].map(pg.escapeIdentifier);
  await administer(url, `create database ${name} template ${source} encoding 'UTF8'`);
}

/** A database of a random name on the same server: empty, or a copy of another. */
export async function createScratchDatabase(serverUrl: string, templateUrl?: string) {
  const url = sibling(serverUrl, `oddjobs_scratch_${randomBytes(6).toString('hex')}`);
  await createDatabase(url, templateUrl && nameOf(templateUrl));
  return { url, drop: () => administer(url, `drop database ${nameOf(url)} with (force)`) };
}
