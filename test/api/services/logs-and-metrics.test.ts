import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { signIn } from '@oddjobs/core/api/accounts';
import { getJob } from '@oddjobs/core/api/jobs';
import { createAvatarUpload } from '@oddjobs/core/api/photos';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { connect } from '../../../dev/server/people/person';
import { jobAt, newCustomer, photo } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { openSocket } from '../../support/socket';
import { eventually, keptLog, say } from './support';

const { log, lines } = keptLog();
const server = await serverForFile({ log, http: { metricsToken: 'for-prometheus-alone' } });
const { customer, matchId, params } = await jobAt(server, 'Booked');

test("an answer's request id finds its line, and no line holds anything personal", async () => {
  await say(customer, matchId, 'The key is under the mat');
  await server.nobody.call(signIn, { body: { email: customer.email, password: customer.password } });
  await customer.send('/no-such-page?q=Koramangala');
  const answer = await customer.send('/geo/search?q=Koramangala');

  const reqId = answer.headers.get('x-request-id');
  await eventually(() => lines.filter((line) => line.reqId === reqId)).toMatchObject([
    { method: 'GET', route: '/geo/search', status: 200 },
  ]);
  const { email, phone, password, token } = customer;
  for (const secret of [email, phone, password, token, 'Asha', 'Lotus', 'under the mat', 'Koramangala']) {
    expect(JSON.stringify(lines)).not.toContain(secret);
  }
});

test.for([
  ['a refused row', `name <> 'Zubin Mehta'`, { code: '23514', constraint: 'planted' }],
  ['a refused value', `name::int > 0`, { code: '22P02' }],
])('%s is logged without its content, and the caller learns nothing of it', async ([, check, err]) => {
  await sql`alter table users add constraint planted check (${sql.raw(check)}) not valid`.execute(server.db);
  const refusal = await newCustomer(server, { name: 'Zubin Mehta' }).catch((error) => error);
  await sql`alter table users drop constraint planted`.execute(server.db);

  expect(refusal.code).toBe('unexpected');
  expect(lines.findLast((line) => line.err)).toMatchObject({ reqId: expect.any(String), err });
  expect(JSON.stringify(lines)).not.toMatch(/Zubin|argon2id/);
});

test('an upload that the phone breaks off is no error of ours', async () => {
  const { uploadUrl } = await customer.call(createAvatarUpload, { body: { key: randomUUID() } });
  const earlier = lines.length;
  const headers = { authorization: `Bearer ${customer.token}`, 'content-type': 'image/jpeg' };
  const upload = request(server.url + uploadUrl, { method: 'PUT', headers });
  await new Promise((resolve) =>
    upload.on('error', resolve).write(photo.subarray(0, 99), () => upload.destroy()),
  );

  await customer.upload(uploadUrl, photo);
  expect(lines.slice(earlier).filter(({ err }) => err)).toEqual([]);
});

test('metrics count calls by route, and only the token opens them', async () => {
  await customer.call(getJob, { params });
  await openSocket(server.url, customer.token);
  for (const stranger of [server.nobody, customer])
    expect((await stranger.send('/metrics')).status).toBe(404);

  const metrics = await (await connect(server.url, 'for-prometheus-alone').send('/metrics')).text();
  expect(metrics).toContain(
    'http_request_duration_seconds_count{method="GET",route="/requests/:requestId",status="200"} 1\n',
  );
  expect(metrics).toContain('sockets_open 1\n');
  expect(metrics).toContain('process_resident_memory_bytes');
  expect(metrics).not.toContain(params.requestId);
});

test('no answer may be stored or sniffed, and a page cannot be framed by another site', async () => {
  const headersOf = async (path) => Object.fromEntries((await customer.send(path)).headers);
  expect(await headersOf('/me')).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
  expect((await headersOf('/terms'))['content-security-policy']).toContain("frame-ancestors 'self'");
});
