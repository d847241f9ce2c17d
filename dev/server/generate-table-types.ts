import { execFileSync } from 'node:child_process';
import { migrate } from '@oddjobs/server/platform/database/migrate';
import { pino } from 'pino';
import { createScratchDatabase } from './databases';
import { devDatabaseUrl } from './environment';

// Arguments go on to kysely-codegen: `--verify` checks the types instead of writing them.
const { url, drop } = await createScratchDatabase(devDatabaseUrl);
try {
  await migrate(url, pino({ level: 'warn' }));
  execFileSync('kysely-codegen', process.argv.slice(2), {
    env: { ...process.env, DATABASE_URL: url },
    stdio: 'inherit',
  });
} finally {
  await drop();
}
