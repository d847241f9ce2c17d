import { addAbortListener, once } from 'node:events';
import {
  Logger as WorkerLogger,
  parseCrontab,
  run,
  runMigrations,
  type Job,
  type TaskList,
} from 'graphile-worker';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { connectionConfig, createPool, type Database, type DatabaseSettings } from './database/database';
import { keepRunning } from './keep-running';

/** The queue puts a stalled connection back in its pool, so none is kept for long. */
const CONNECTION_LIFE_SECONDS = 20;

const workerLogger = (log: Logger) =>
  new WorkerLogger(() => (level: string, message, meta) => {
    // The queue's own words for a failed task quote the whole error.
    if (meta?.failure)
      log.error({ err: meta.error, task: (meta.job as Job).task_identifier }, 'A task failed');
    else log[level === 'error' ? 'warn' : 'debug'](message);
  });

export const migrateQueue = (connectionString: string, log: Logger) =>
  runMigrations({ connectionString, logger: workerLogger(log) });

/** With `fill`, a server that starts after a missed minute sweeps at once. */
const SWEEP_CRONTAB = '* * * * * sweep ?max=1&jobKey=sweep&fill=1m';

interface Work {
  database: DatabaseSettings;
  sweepsEachMinute: boolean;
  taskList: TaskList;
}

/** Runs queued tasks until the function that this gives is called. */
export const startWorker = ({ database, sweepsEachMinute, taskList }: Work, log: Logger) =>
  keepRunning('The task worker', log, async (stopping) => {
    const pgPool = createPool({
      ...connectionConfig(database),
      max: 3,
      maxLifetimeSeconds: CONNECTION_LIFE_SECONDS,
    });
    try {
      const runner = await run({
        pgPool,
        taskList,
        parsedCronItems: sweepsEachMinute ? parseCrontab(SWEEP_CRONTAB) : [],
        concurrency: 3,
        noHandleSignals: true,
        logger: workerLogger(log),
        // With these, failing to record a task's end stops the runner. Without them it ends the process.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      });
      const stop = () => void runner.stop().catch(() => undefined);
      const listener = addAbortListener(stopping, stop);
      // After several such failures its promise never settles.
      await Promise.race([runner.promise, once(runner.events, 'pool:fatalError')]);
      listener[Symbol.dispose]();
      stop();
    } finally {
      await pgPool.end();
    }
  });

/** Left to itself the queue keeps a killed server's tasks locked for four hours, and failed ones for ever. */
export async function tidyQueue({ db }: { db: Database }) {
  await sql`
    select
      graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where locked_at < now() - interval '2 minutes' and task_identifier <> 'sweep')),
      graphile_worker.complete_jobs(array(select id from graphile_worker.jobs where attempts >= max_attempts))
  `.execute(db);
}
