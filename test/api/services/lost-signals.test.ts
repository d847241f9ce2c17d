import { randomUUID } from 'node:crypto';
import { sendMessage } from '@oddjobs/core/api/chat';
import { cancelJob, getJob } from '@oddjobs/core/api/jobs';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { connect } from '../../../dev/server/people/person';
import { startDatabaseProxy } from '../../support/database-proxy';
import { jobAt } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { listenOn } from '../../support/test-server';
import { eventually, keptLog, say, watchThread } from './support';

const steady = await serverForFile();
const proxy = await startDatabaseProxy(steady.database.url);
const unlucky = await listenOn(proxy.url, {
  database: { url: proxy.url, poolSize: 2, timeoutMs: 30_000 },
  log: keptLog().log,
});
afterAll(() => unlucky.close().finally(proxy.close));
beforeEach(() => eventually(async () => (await unlucky.nobody.send('/ready')).status).toBe(200));

await sql`
  create function wait_at_gate() returns trigger language plpgsql
    as 'begin perform pg_advisory_xact_lock_shared(1); return null; end';
  create constraint trigger gate after insert on notifications deferrable initially deferred
    for each row execute function wait_at_gate()
`.execute(steady.db);

/** Cuts the connection while a write is committing, so that it is stored and its server never learns so. */
async function loseAnswerTo(write) {
  const waiting = sql`select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid)) and not granted`;
  await steady.db.transaction().execute(async (gate) => {
    await sql`select pg_advisory_xact_lock(1)`.execute(gate);
    const answer = write().catch((error) => error);
    await eventually(async () => (await waiting.execute(gate)).rows).toHaveLength(1);
    proxy.cut();
    expect(await answer).toMatchObject({ code: 'unavailable' });
  });
}

async function watchedJob() {
  const job = await jobAt(steady, 'Offered');
  const socket = await watchThread(steady, job.helper, job.matchId);
  return { ...job, socket, viaUnlucky: connect(unlucky.url, job.customer.token) };
}

test('a change is announced even if the answer to its commit is lost', async () => {
  const { viaUnlucky, customer, socket, params, requestId } = await watchedJob();
  await loseAnswerTo(() => viaUnlucky.call(cancelJob, { params }));

  expect(await socket.next('notification')).toMatchObject({ requestId });
  await eventually(() => customer.call(getJob, { params })).toMatchObject({ status: 'Cancelled' });
});

test('a message whose answer was lost is announced when its sender tries again', async () => {
  const { viaUnlucky, customer, socket, matchId, requestId } = await watchedJob();
  const message = { params: { matchId }, body: { key: randomUUID(), text: 'Are you there?' } };
  await loseAnswerTo(() => viaUnlucky.call(sendMessage, message));

  expect(await customer.call(sendMessage, message)).toMatchObject({ seq: 1 });
  expect(await socket.next('message')).toMatchObject({ messageId: message.body.key });
  expect(await socket.next('notification')).toMatchObject({ requestId });
});

test('when a server vanishes, perhaps with news unsent, the others have their apps catch up', async () => {
  const { viaUnlucky, socket, matchId } = await watchedJob();
  await say(viaUnlucky, matchId);
  await socket.next('message');

  proxy.goDown();
  expect((await socket.closed).code).toBe(1013);
});
