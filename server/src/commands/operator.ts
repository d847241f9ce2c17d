import { text } from 'node:stream/consumers';
import askHidden from '@inquirer/password';
import { ApiError } from '@oddjobs/core/errors';
import * as fields from '@oddjobs/core/fields/person';
import { config } from 'dotenv';
import { pino } from 'pino';
import { read } from '../backoffice/action';
import { addOperator, disableOperator, resetOperator } from '../backoffice/operators/accounts';
import { explain, Refusal } from '../backoffice/refusal';
import { openDatabase, type Database } from '../platform/database/database';
import { migrate } from '../platform/database/migrate';

const USAGE = `Usage:
  npm run operator add <email> "<name>"   Make an operator
  npm run operator reset <email>          Set a new password, and enable them if they were disabled
  npm run operator disable <email>        Sign them out and keep them out

The password is asked for, or else read from standard input. DATABASE_URL names the database.`;

async function askPassword() {
  if (!process.stdin.isTTY)
    return read(fields.newPassword, (await text(process.stdin)).replace(/\r?\n$/, ''));
  const password = read(fields.newPassword, await askHidden({ message: 'Password' }));
  if (password !== (await askHidden({ message: 'The same again' }))) throw new Refusal('The two differ');
  return password;
}

async function obey(db: Database, verb: string, email: string, name?: string) {
  if (verb === 'disable') return disableOperator(db, email).then(() => `${email} is disabled.`);
  if (verb === 'reset') await resetOperator(db, email, await askPassword());
  else await addOperator(db, { email, name: read(fields.name, name), password: await askPassword() });
  return `${email} can sign in at /backoffice.`;
}

const argumentCounts: Record<string, number> = { add: 2, reset: 1, disable: 1 };

config({ quiet: true });
const log = pino({ level: 'warn' });
const url = process.env.DATABASE_URL;
const [verb = '', ...given] = process.argv.slice(2);

try {
  if (given.length !== argumentCounts[verb]) throw new Refusal(USAGE);
  if (!url) throw new Refusal('Set DATABASE_URL, in the environment or in .env');
  await migrate(url, log);
  const { db, pool } = openDatabase({ url, timeoutMs: 10_000, poolSize: 1 });
  console.log(await obey(db, verb, read(fields.email, given[0]), given[1]).finally(() => pool.end()));
} catch (error) {
  console.error(error instanceof ApiError || error instanceof Refusal ? explain(error, log).message : error);
  process.exitCode = 1;
}
