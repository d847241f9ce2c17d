import { getMe } from '@oddjobs/core/api/accounts';
import { afterAll, expect, test } from 'vitest';
import { connect } from '../../../dev/server/people/person';
import { HOUR, outcome, statusOf, viewOf } from '../../support/checks';
import { browse, newOperator } from '../../support/operator';
import { runOperatorCommand } from '../../../dev/server/production-server';
import { jobAt } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { listenOn } from '../../support/test-server';
import { auditOf, jobPath, userPath } from './support';

const server = await serverForFile();
const second = await listenOn(server.database.url, { http: { trustedProxies: ['127.0.0.1'] } });
afterAll(second.close);
const job = await jobAt(server, 'Booked');

const isSignedIn = async (visitor) => (await visitor.send('/backoffice')).status === 200;

test("a user's token or password opens nothing, and an operator's token opens nothing in the API", async () => {
  const operator = await newOperator(server);
  const { token, email, password } = job.customer;
  const user = browse(server.url, `operator_session=${token}`);
  const headers = { authorization: `Bearer ${token}` };
  const [photo] = (await viewOf(job)).photoUrls;

  const lists = ['', '/jobs', '/users', '/search?q=asha', '/disputes', '/payouts', '/crashes', '/audit'];
  const details = [photo, `/orders/${job.orderId}`, `/jobs/chats/${job.matchId}`];
  for (const path of [
    ...[...lists, ...details].map((end) => `/backoffice${end}`),
    jobPath(job),
    userPath(job.helper),
  ]) {
    expect((await user.open(path, { headers })).path).toBe(
      `/backoffice/sign-in?next=${encodeURIComponent(path)}`,
    );
    const answer = await operator.open(path);
    expect([path, answer.status, answer.headers.get('cache-control')]).toEqual([
      answer.path,
      200,
      'no-store',
    ]);
  }

  const form = await operator.fill(jobPath(job), 'refund');
  expect((await user.open(jobPath(job), { form, headers })).status).toBe(401);
  expect((await user.signIn({ email, password })).outcome).toBe("The email or password isn't right.");
  expect(await statusOf(job)).toBe('Booked');
  expect(await outcome(connect(server.url, operator.cookie().split('=')[1]).call(getMe))).toBe(
    'signInRequired',
  );
  expect(await (await server.nobody.send('/openapi.json')).text()).not.toMatch(/\/backoffice|\/static/);
});

test('a form from another site, or from another session, does nothing', async () => {
  const operator = await newOperator(server);
  const form = await operator.fill(jobPath(job), 'refund');
  const { formToken } = await (await newOperator(server)).fill(jobPath(job), 'refund');
  const forged = [
    { form, headers: { origin: 'https://elsewhere.example' } },
    { form, headers: { origin: 'null' } },
    { form, headers: { 'sec-fetch-site': 'cross-site' } },
    { form, headers: { 'sec-fetch-site': 'same-site' } },
    { form: { ...form, formToken: '' } },
    { form: { ...form, formToken } },
  ];
  for (const request of forged) expect((await operator.open(jobPath(job), request)).status).toBe(403);
  expect(await statusOf(job)).toBe('Booked');
  expect(await auditOf(server, job.requestId)).toEqual([]);

  const { email, password } = operator;
  const signIn = { ...forged[0], form: { email, password } };
  expect((await browse(server.url).open('/backoffice/sign-in', signIn)).status).toBe(403);
});

test('signing in sets a guarded cookie, and leads on only within the back office', async () => {
  const { email, password } = await newOperator(server);
  const signIn = async (url, next, headers) => {
    const form = { email: ` ${email.toUpperCase()} `, password, next };
    return Object.fromEntries((await browse(url).send('/backoffice/sign-in', { form, headers })).headers);
  };

  expect(await signIn(server.url, jobPath(job))).toMatchObject({
    location: jobPath(job),
    'set-cookie': expect.stringMatching(/; Max-Age=43200; Path=\/backoffice; HttpOnly; SameSite=Lax$/),
  });
  expect(await signIn(second.url, '//elsewhere.example', { 'x-forwarded-proto': 'https' })).toMatchObject({
    location: '/backoffice',
    'set-cookie': expect.stringContaining('; Secure'),
  });
});

test('ten wrong passwords, spread over two servers, stop the right one too', async () => {
  const { email, password } = await newOperator(server);
  for (let tries = 0; tries < 10; tries++) {
    const page = await browse([server, second][tries % 2].url).signIn({ email, password: 'a wrong guess' });
    expect([page.status, page.forms[0].email, page.forms[0].password]).toEqual([400, email, '']);
  }
  expect((await browse(second.url).signIn({ email, password })).status).toBe(429);
});

test('the command makes, resets and disables an operator, and takes no password as an argument', async () => {
  const email = 'meera@example.com';
  const command = (args, password) => runOperatorCommand(server.database.url, args, password);
  const visitor = browse(server.url);
  const canSignIn = async (password) => (await visitor.signIn({ email, password })).status === 200;

  await expect(command(['add', email, 'Meera', 'first of the rains'])).rejects.toThrow('Usage');
  await expect(command(['add', email, 'Meera'])).rejects.toThrow('Use 8 to 128 characters');
  await expect(command(['add', email, 'Meera'], 'password123')).rejects.toThrow('too easy to guess');
  await expect(command(['disable', email])).rejects.toThrow('is not an operator');
  await command(['add', 'Meera@Example.com', 'Meera'], 'first of the rains');
  await expect(command(['add', email, 'Meera'], 'last of the rains')).rejects.toThrow('already an operator');
  expect(await canSignIn('first of the rains')).toBe(true);

  await command(['disable', email]);
  expect([await isSignedIn(visitor), await canSignIn('first of the rains')]).toEqual([false, false]);
  await command(['reset', email], 'last of the rains');
  expect([await canSignIn('first of the rains'), await canSignIn('last of the rains')]).toEqual([
    false,
    true,
  ]);
});

test('a session ends on signing out or after twelve hours, and what was being written is shown again', async () => {
  const [leaver, stayer] = [await newOperator(server), await newOperator(server)];
  const copy = browse(server.url, leaver.cookie());
  const { formToken } = (await leaver.open('/backoffice')).forms[0];
  await leaver.open('/backoffice/sign-out', { form: { formToken } });
  expect(await isSignedIn(copy)).toBe(false);

  await server.passTime(11.9 * HOUR);
  const form = await stayer.fill(jobPath(job), 'refund', { reason: 'A long account of it' });
  server.clock.advance(0.1 * HOUR);
  const page = await stayer.open(jobPath(job), { form });
  expect(page.outcome).toBe('Please sign in again. You wrote: A long account of it');
  expect(page.forms[0].next).toBe(jobPath(job));
});
