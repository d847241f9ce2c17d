import { userInfo } from 'node:os';
import { config } from 'dotenv';

// For the entry points of dev, the tests and the bench.
config({ path: new URL('../../.env', import.meta.url), quiet: true });

const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432/oddjobs_dev');
// Left to itself pg would read $USER, which can be unset.
url.username ||= userInfo().username;

export const devDatabaseUrl = url.href;

export const devPort = Number(process.env.PORT || 3000);
