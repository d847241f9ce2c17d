import { Logger as WorkerLogger, run, runMigrations, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { connectionConfig, createPool, type Database, type DatabaseSettings } from './database/database';

/** The background tasks and what each is given. */
export interface Tasks {
  sweep: object;
  sendPushes: object;
  mailResetCode: { email: string };
  matchHelper: { helperId: string };
}

/** With the queue's backoff, the last try comes about an hour after the first. */
const MOST_ATTEMPTS = 9;
const NUDGE_MS = 200;

const workerLogger = (log: Logger) =>
  new WorkerLogger(() => (level: string, message) => log[level === 'error' ? 'error' : 'debug'](message));

export const migrateQueue = (connectionString: string, log: Logger) =>
  runMigrations({ connectionString, logger: workerLogger(log) });

/** In a transaction, the task exists only if that commits. Asking again before it starts adds nothing. */
export async function enqueue<Name extends keyof Tasks>(db: Database, name: Name, payload: Tasks[Name]) {
  const json = JSON.stringify(payload);
  await sql`
    select graphile_worker.add_job(${name}, ${json}, job_key => md5(${name + json}), max_attempts => ${MOST_ATTEMPTS})
  `.execute(db);
}

/** Queues a task soon, once for a whole burst of calls. It can be lost, so the sweep must do the same work. */
export function createNudge(db: Database, name: 'sendPushes', log: Logger) {
  let waiting: NodeJS.Timeout | undefined;
  return () => {
    waiting ??= setTimeout(() => {
      waiting = undefined;
      enqueue(db, name, {}).catch((err: unknown) => log.warn({ err }, `Left ${name} to the sweep`));
    }, NUDGE_MS).unref();
  };
}

export async function startWorker(settings: DatabaseSettings, taskList: TaskList, log: Logger) {
  const pgPool = createPool({ ...connectionConfig(settings), max: 3 });
  const runner = await run({
    pgPool,
    taskList,
    crontab: '* * * * * sweep ?max=1&jobKey=sweep',
    concurrency: 3,
    noHandleSignals: true,
    logger: workerLogger(log),
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
