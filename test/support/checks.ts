import { randomUUID } from 'node:crypto';
import { requestResetCode } from '@oddjobs/core/api/accounts';
import { getJob } from '@oddjobs/core/api/jobs';
import { listRequestMatches } from '@oddjobs/core/api/matching';
import { listNotifications } from '@oddjobs/core/api/notifications';
import { ApiError } from '@oddjobs/core/errors';
import { sql } from 'kysely';
import { expect } from 'vitest';

// Tests spell out their own numbers, so that a wrong limit in the product cannot agree with itself.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const fromNow = (server, ms) => new Date(server.clock.now().getTime() + ms).toISOString();

export const keyed = (body = {}) => ({ key: randomUUID(), ...body });

/** How a call ends: 'ok', its problems by field, or else the code of its refusal. */
export const outcome = (call) =>
  call.then(
    () => 'ok',
    (error) => (error instanceof ApiError ? (error.fields ?? error.code) : Promise.reject(error)),
  );

/** Makes a call as a triple tap and then as a retry. All four must get the same answer, which it gives. */
export async function repeatedly(call) {
  const [first, ...others] = [...(await Promise.all([call(), call(), call()])), await call()];
  expect(others).toEqual([first, first, first]);
  return first;
}

/** A person's notifications of one kind, newest first. */
export async function notices(person, kind) {
  const { items } = await person.call(listNotifications, { query: { limit: 100 } });
  return items.filter((notice) => notice.kind === kind);
}

export const viewOf = (job, person = job.customer) => person.call(getJob, { params: job.params });

export const statusOf = async (job) => (await viewOf(job)).status;

export const matchesOf = ({ customer, params }) => customer.call(listRequestMatches, { params });

const pollCount = ({ db }, rows) =>
  expect.poll(async () => (await sql`select count(*) from ${rows}`.execute(db)).rows[0].count, {
    timeout: 20_000,
  });

export async function tasksDone(server) {
  await pollCount(server, sql`graphile_worker.jobs where run_at <= now()`).toBe(0);
}

export async function mailedCode(server, { email }) {
  await server.nobody.call(requestResetCode, { body: { email } });
  await tasksDone(server);
  return server.mailer.sent.findLast(({ to }) => to === email)?.text.match(/\d{8}/)[0];
}

/** At least `count`, since the sweep that runs every minute may be waiting too. */
export async function waitingForLocks(server, count) {
  const waiting = sql`pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await pollCount(server, waiting).toBeGreaterThanOrEqual(count);
}
