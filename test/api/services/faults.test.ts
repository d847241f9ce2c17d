import { randomUUID } from 'node:crypto';
import { getMe, requestResetCode, updateMe } from '@oddjobs/core/api/accounts';
import { listNotifications } from '@oddjobs/core/api/notifications';
import { createAvatarUpload } from '@oddjobs/core/api/photos';
import { sql } from 'kysely';
import { afterAll, afterEach, expect, inject, test } from 'vitest';
import { startDatabaseProxy } from '../../support/database-proxy';
import { newCustomer, photo } from '../../support/scenes';
import { cloneDatabase, listenOn } from '../../support/test-server';
import { eventually, keptLog, queuedTasks } from './support';

const database = await cloneDatabase(inject('templateUrl'));
const proxy = await startDatabaseProxy(database.url);
const { log, lines } = keptLog();
const server = await listenOn(proxy.url, { database: { url: proxy.url, poolSize: 3, timeoutMs: 1500 }, log });
afterAll(() => server.close().finally(proxy.close).finally(database.drop));

const user = await newCustomer(server);
const rename = (name) => user.call(updateMe, { body: { name } });
const statusOf = async (path) => (await server.nobody.send(path)).status;
const unavailable = { code: 'unavailable' };

afterEach(async () => {
  proxy.restore();
  await eventually(() => statusOf('/ready')).toBe(200);
});

test('tasks that end while the database is silent neither stop the worker nor stay locked', async () => {
  const { send } = server.mailer;
  const endings = [];
  server.mailer.send = () => new Promise((_resolve, reject) => endings.push(reject));
  for (const { email } of [user, await newCustomer(server)]) {
    await server.nobody.call(requestResetCode, { body: { email } });
  }
  await eventually(() => endings).toHaveLength(2);
  server.mailer.send = send;

  proxy.stall();
  const logged = (start) => lines.filter(({ msg }) => msg.startsWith(start));
  for (const [index, fail] of endings.entries()) {
    fail(new Error('The network is down'));
    await eventually(() => logged('A task failed')).toHaveLength(index + 1);
  }
  await eventually(() => logged('Failed to fail jobs')).toHaveLength(2);
  proxy.restore();

  // The queue reads PostgreSQL's clock, so its lock has to be aged by hand.
  await sql`update graphile_worker._private_jobs set locked_at = locked_at - interval '2 minutes'`.execute(
    server.db,
  );
  await server.sweep();
  await eventually(() => server.mailer.sent).toHaveLength(2);
});

test('a task that has used up its tries is erased, with the email in it', async () => {
  const failed = await sql`
    select graphile_worker.permanently_fail_jobs(array[id])
    from graphile_worker.add_job('hopeless', '{"email": "asha@example.com"}')
  `.execute(server.db);
  expect(failed.rows).toHaveLength(1);
  await server.sweep();
  expect(await queuedTasks(server, 'hopeless')).toEqual([]);
});

test.for(['goDown', 'stall'])(
  'when the database connections %s, calls get a 503 until they are back',
  async (fault) => {
    proxy[fault]();
    const [, ready, health] = await Promise.all([
      expect(rename('Lost')).rejects.toMatchObject(unavailable),
      statusOf('/ready'),
      statusOf('/health'),
    ]);
    expect({ ready, health }).toEqual({ ready: 503, health: 200 });

    proxy.restore();
    expect((await rename(fault)).name).toBe(fault);
  },
);

test('a write that waits too long for a lock gets a 503 and changes nothing', async () => {
  await rename('Asha');
  await server.db.transaction().execute(async (tx) => {
    await tx.selectFrom('users').select('id').forUpdate().execute();
    await expect(rename('Too late')).rejects.toMatchObject(unavailable);
  });
  expect((await user.call(getMe)).name).toBe('Asha');
});

test("a running server recovers from a newer one's migration", async () => {
  const list = () => user.call(listNotifications, { query: {} }).catch(({ code }) => code);
  await list();
  await sql`alter table notifications add column mood text`.execute(server.db);
  await eventually(list).toMatchObject({ items: [] });
  expect(lines.filter(({ msg }) => msg === 'unexpected')).toEqual([]);
});

test('on a full disk an upload is refused with the reason, and can be sent again', async () => {
  const { uploadUrl } = await user.call(createAvatarUpload, { body: { key: randomUUID() } });
  const { write } = server.media;
  server.media.write = () => Promise.reject(Object.assign(new Error('No space left'), { code: 'ENOSPC' }));
  await expect(user.upload(uploadUrl, photo)).rejects.toMatchObject({ code: 'storageFull' });
  expect((await user.send(uploadUrl)).status).toBe(404);

  server.media.write = write;
  await user.upload(uploadUrl, photo);
  expect((await user.send(uploadUrl)).status).toBe(200);
});
