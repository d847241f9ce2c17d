import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { parseEnv, promisify } from 'node:util';
import { serverFile } from '@oddjobs/server/platform/server-file';
import manifest from '../../package.json' with { type: 'json' };

const run = promisify(execFile);

// `npm start` sets how memory is used, both before `node` and after it.
const [variables = '', nodeArguments = ''] = manifest.scripts.start.split('node ');
const heapFlags = nodeArguments.split(' ').filter((word) => word.startsWith('--'));

/** The settings that let customers pay by transfer. */
export const transferSettings = {
  TRANSFER_PAYEE_NAME: 'Odd Jobs Test',
  TRANSFER_UPI_ID: 'oddjobs@example',
  TRANSFER_ACCOUNT_NUMBER: '000111222333',
  TRANSFER_IFSC: 'TEST0001234',
};

export const ENCRYPTION_KEY = '0'.repeat(64);

let built: Promise<unknown> | undefined;

export const buildOnce = () => (built ??= run('npm', ['run', 'build'], { cwd: serverFile('..') }));

/** Runs the built `operator` command, typing the password if one is given. */
export async function runOperatorCommand(databaseUrl: string, args: string[], password = '') {
  await buildOnce();
  const running = run(process.execPath, [serverFile('dist/commands/operator.js'), ...args], {
    env: { DATABASE_URL: databaseUrl },
  });
  running.child.stdin?.end(`${password}\n`);
  return running;
}

/**
 * The built server in a process of its own, on loopback. `settings` must have DATABASE_URL, and a LOG_LEVEL of
 * info or finer if any, since the log gives the address. It runs in an empty folder, so it reads no .env;
 * servers that share a database need a MEDIA_DIR to share too.
 */
export async function startProductionServer(settings: Record<string, string>) {
  await buildOnce();
  const cwd = await mkdtemp(join(tmpdir(), 'oddjobs-server-'));
  const child = spawn(process.execPath, [...heapFlags, serverFile('dist/main.js')], {
    cwd,
    env: { ...parseEnv(variables), ENCRYPTION_KEY, PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close').finally(() => rm(cwd, { recursive: true }));

  /** What it has logged as a warning or worse. */
  const complaints: unknown[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
      if (/^\{"level":[456]0/.test(line)) complaints.push(JSON.parse(line));
    });
    exited.then(
      ([code]) => reject(new Error(`The server ended with code ${String(code)} before it listened`)),
      reject,
    );
  });

  return {
    url,
    pid: child.pid,
    complaints,
    /** Resolves with the exit code and signal. SIGKILL plays a crash. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
