import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from './database/database';
import type { Mail } from './mail/mailer';

/** The background tasks and what each is given. */
export interface Tasks {
  sweep: object;
  sendPushes: object;
  sendMail: Mail;
  mailResetCode: { email: string };
  matchHelper: { helperId: string };
}

/** With the queue's backoff, the last try comes about an hour after the first. */
const MOST_ATTEMPTS = 9;
const NUDGE_MS = 200;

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
      enqueue(db, name, {}).catch((err: unknown) => log.debug({ err }, `Left ${name} to the sweep`));
    }, NUDGE_MS).unref();
  };
}
