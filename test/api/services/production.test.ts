import { exec, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { listMessages } from '@oddjobs/core/api/chat';
import { completeJob, getJob } from '@oddjobs/core/api/jobs';
import { getEarnings } from '@oddjobs/core/api/money';
import { createAvatarUpload } from '@oddjobs/core/api/photos';
import { createDiskMediaStore } from '@oddjobs/server/platform/media/disk-media-store';
import { serverFile } from '@oddjobs/server/platform/server-file';
import { settingNames } from '@oddjobs/server/settings';
import { sql } from 'kysely';
import { afterAll, expect, inject, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../dev/server/databases';
import { post } from '../../../dev/server/people/errands';
import { connect } from '../../../dev/server/people/person';
import { startDatabaseProxy } from '../../support/database-proxy';
import { buildOnce, startProductionServer } from '../../../dev/server/production-server';
import { jobAt, newCustomer, photo, yardJob } from '../../support/scenes';
import { openSocket } from '../../support/socket';
import { cloneDatabase, startServer } from '../../support/test-server';
import { eventually, say } from './support';

const folder = await mkdtemp(join(tmpdir(), 'oddjobs-backup-'));
afterAll(() => rm(folder, { recursive: true }));

const manual = await readFile(serverFile('../docs/operations.md'), 'utf8');

/** Runs the commands under one of the manual's headings. */
function follow(heading, settings) {
  const [, commands] = new RegExp(`## ${heading}\n.*?\`\`\`sh\n(.*?)\`\`\``, 's').exec(manual);
  return promisify(exec)(`set -e\n${commands}`, { cwd: folder, env: { ...process.env, ...settings } });
}

async function start(settings) {
  const server = await startProductionServer(settings);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test('the manual and .env.example name every setting', async () => {
  const example = await readFile(serverFile('../.env.example'), 'utf8');
  expect(settingNames.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
  expect(settingNames.filter((name) => !example.includes(`\n${name}=`))).toEqual([]);
});

test('a server that cannot start says why, with no stack or password', async () => {
  await buildOnce();
  const proxy = await startDatabaseProxy(inject('templateUrl'));
  await proxy.close();
  const DATABASE_URL = Object.assign(new URL(proxy.url), { password: 'not-for-logs' }).href;
  const run = (env) =>
    spawnSync(process.execPath, [serverFile('dist/main.js')], { cwd: folder, env, encoding: 'utf8' });

  expect(run({ DATABASE_URL })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('openssl rand -hex 32'),
  });
  const { status, stderr } = run({ DATABASE_URL, ENCRYPTION_KEY: '0'.repeat(64) });
  expect(status).toBe(1);
  expect(stderr).toContain(`Couldn't use PostgreSQL at ${new URL(proxy.url).host}`);
  expect(stderr).not.toMatch(/not-for-logs|^ +at /m);
});

test('the server sweeps by itself, and at once if it was down when a sweep was due', async () => {
  const { db, database, close } = await startServer(inject('templateUrl'));
  onTestFinished(close);
  await sql`
    insert into graphile_worker._private_known_crontabs values ('sweep', now() - interval '1 hour');
    insert into crash_reports values ('2020-01-01', '', 'TypeError', '{}', 'ios', '1.0.0')
  `.execute(db);
  await start({ DATABASE_URL: database.url });
  await eventually(() => db.selectFrom('crashReports').selectAll().execute()).toEqual([]);
});

test('on SIGTERM readiness fails, sockets are told to reconnect, and running calls finish', async () => {
  const database = await cloneDatabase(inject('templateUrl'));
  onTestFinished(database.drop);
  const server = await start({ DATABASE_URL: database.url, DRAIN_MS: '2000' });
  const user = await newCustomer(server);
  const statusOf = async (path) => (await user.send(path)).status;
  expect([await statusOf('/ready'), await statusOf('/metrics')]).toEqual([200, 404]);

  const socket = await openSocket(server.url, user.token);
  // A phone that has lost its network, and will never answer the close.
  (await openSocket(server.url, user.token)).raw.pause();
  const { uploadUrl } = await user.call(createAvatarUpload, { body: { key: randomUUID() } });
  const headers = {
    authorization: `Bearer ${user.token}`,
    'content-type': 'image/jpeg',
    expect: '100-continue',
  };
  const upload = request(server.url + uploadUrl, { method: 'PUT', headers });
  await once(upload, 'continue');

  const exit = server.stop();
  await eventually(() => statusOf('/ready')).toBe(503);
  expect(await statusOf('/me')).toBe(200);
  expect((await socket.closed).code).toBe(1012);
  const [answer] = await once(upload.end(photo), 'response');
  expect(answer.statusCode).toBe(204);
  expect(await exit).toEqual([0, null]);
});

test('a backup taken as the manual says restores the same jobs, photos and balances', async () => {
  const MEDIA_DIR = join(folder, 'media');
  const original = await startServer(inject('templateUrl'), { media: createDiskMediaStore(MEDIA_DIR) });
  onTestFinished(original.close);
  const { customer, helper, spot, ...done } = await jobAt(original, 'Completed');
  const live = await jobAt(original, 'InProgress', { customer, helper, spot });
  await say(customer, live.matchId);

  async function seenOn({ url }) {
    const [her, him] = [connect(url, customer.token), connect(url, helper.token)];
    const jobs = await Promise.all([done, live].map(({ params }) => her.call(getJob, { params })));
    const photoUrls = jobs.flatMap((job) => job.photoUrls);
    return {
      jobs,
      photos: await Promise.all(
        photoUrls.map(async (path) =>
          Buffer.from(await (await her.send(path)).arrayBuffer()).toString('hex'),
        ),
      ),
      chat: await him.call(listMessages, { params: { matchId: live.matchId }, query: {} }),
      earnings: await him.call(getEarnings),
    };
  }
  const before = await seenOn(original);
  expect(before.photos).toEqual(Array(2).fill(expect.stringMatching(/^ffd8/)));
  expect(before.earnings).toMatchObject({ heldPaise: 500_00, owedPaise: 500_00 });
  await follow('Back up', { DATABASE_URL: original.database.url, MEDIA_DIR });

  const empty = await createScratchDatabase(original.database.url);
  onTestFinished(empty.drop);
  const settings = { DATABASE_URL: empty.url, MEDIA_DIR: join(folder, 'restored') };
  await follow('Restore', settings);
  const restored = await start(settings);
  expect(await seenOn(restored)).toEqual(before);

  const her = connect(restored.url, customer.token);
  await her.call(completeJob, { params: live.params });
  expect((await seenOn(restored)).earnings).toMatchObject({ heldPaise: 0, owedPaise: 1000_00 });
  expect((await post(her, yardJob(spot))).matches).toMatchObject([{ helperId: helper.id }]);
});
