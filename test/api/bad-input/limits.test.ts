import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { changePassword, getMe, requestResetCode, resetPassword, signIn } from '@oddjobs/core/api/accounts';
import { saveHelperCategories } from '@oddjobs/core/api/helpers';
import { postRequest } from '@oddjobs/core/api/matching';
import { createAvatarUpload } from '@oddjobs/core/api/photos';
import { report } from '@oddjobs/core/api/safety';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { keyed, mailedCode, outcome } from '../../support/checks';
import { freshSpot, newCustomer, newHelper, PASSWORD as password } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { listenOn } from '../../support/test-server';
import { documentedRoutes, send } from '../access/routes';

const server = await serverForFile();
const proxied = await listenOn(server.database.url, {
  mailer: server.mailer,
  http: { trustedProxies: ['127.0.0.1'] },
});
afterAll(proxied.close);
const helper = await newHelper(server, freshSpot());

describe('sizes', () => {
  test('a body has at most 64 KB', async () => {
    const statusAt = async (bytes) =>
      (await send(helper, { method: 'PATCH', url: '/me', body: '{}'.padEnd(bytes) })).status;
    expect([await statusAt(65_536), await statusAt(65_537)]).toEqual([200, 413]);
  });

  test('a body or a photo that is too large, or comes from nobody, is refused before it has arrived', async () => {
    async function statusBeforeTheEnd(method, path, headers) {
      const call = request(server.url + path, {
        method,
        headers: { 'content-type': 'application/json', ...headers },
      });
      call.on('error', () => undefined).write(' '.repeat(headers['content-length'] ? 1 : 65_537));
      const [{ statusCode }] = await once(call, 'response');
      call.destroy();
      return statusCode;
    }
    const { uploadUrl } = await helper.call(createAvatarUpload, { body: keyed() });
    const gigabyte = { 'content-length': 2 ** 30 };
    const form = { 'content-type': 'application/x-www-form-urlencoded' };

    expect(await statusBeforeTheEnd('POST', '/auth/sign-in', gigabyte)).toBe(413);
    expect(await statusBeforeTheEnd('POST', '/auth/sign-in', {})).toBe(413);
    expect(await statusBeforeTheEnd('POST', '/backoffice/sign-in', form)).toBe(413);
    expect(
      await statusBeforeTheEnd('PUT', uploadUrl, { ...gigabyte, authorization: `Bearer ${helper.token}` }),
    ).toBe(413);
    expect(await statusBeforeTheEnd('PUT', uploadUrl, gigabyte)).toBe(401);
  });

  test.for([
    ['png', { progressive: true, compressionLevel: 1 }, 'photoTooLarge'],
    ['jpeg', { progressive: true }, 'photoTooLarge'],
    ['jpeg', { progressive: false }, 'ok'],
  ])('one row over 4096 × 4096, a %s of %j is %s', async ([format, options, expected]) => {
    const create = { width: 4096, height: 4097, channels: 3, background: 'green' };
    const bytes = await sharp({ create }).toFormat(format, options).toBuffer();
    const { uploadUrl } = await helper.call(createAvatarUpload, { body: keyed() });
    expect(await outcome(helper.upload(uploadUrl, bytes))).toBe(expected);
  });

  test('an overlong list is one problem, not one for each item', async () => {
    const list = Array.from({ length: 10_000 }, (_, index) => index);
    for (const [endpoint, field] of [
      [saveHelperCategories, 'categories'],
      [postRequest, 'photoUrls'],
    ]) {
      const problems = await outcome(helper.call(endpoint, { body: { [field]: list } }));
      expect(Object.keys(problems).filter((name) => name.startsWith(field))).toHaveLength(1);
    }
  });

  test('every list in a body has a longest length, and every page at most 100 rows', async () => {
    const routes = Object.entries(await documentedRoutes(server));
    const fields = routes.flatMap(([, { requestBody }]) =>
      Object.entries(requestBody?.content['application/json'].schema.properties ?? {}),
    );
    expect(fields.filter(([, { type, maxItems }]) => type === 'array' && !maxItems)).toEqual([]);

    const paged = routes.filter(([, { parameters }]) => parameters?.some(({ name }) => name === 'limit'));
    expect(paged).not.toEqual([]);
    for (const [route] of paged) {
      const path = route.slice('GET '.length).replace(/\{\w+\}/, helper.id);
      const isRefused = async (limit) => (await helper.send(`${path}?limit=${limit}`)).status === 400;
      expect(await Promise.all([0, 100, 101].map(isRefused)), route).toEqual([true, false, true]);
    }
  });
});

/** Makes the count of the next call stand at `count`, as if it had been made that often. */
async function asIfRepeated(count, call) {
  await server.db.deleteFrom('rateLimits').execute();
  await call();
  await server.db.updateTable('rateLimits').set({ points: count }).execute();
}

describe('by account', () => {
  const complaint = { subject: { kind: 'person', id: helper.id }, reason: 'scam' };
  const wrongPassword = { password: 'a wrong guess', newPassword: password };

  test.for([
    [5, 'reset codes', ({ email }) => server.nobody.call(requestResetCode, { body: { email } })],
    [10, 'wrong passwords', (user) => user.call(changePassword, { body: wrongPassword })],
    [30, 'reports', (user) => user.call(report, { body: keyed(complaint) })],
    [200, 'upload URLs', (user) => user.call(createAvatarUpload, { body: keyed() })],
  ])("%i %s are the most, and a neighbour's are not counted", async ([most, , call]) => {
    const user = await newCustomer(server);
    const isStopped = async (person) => (await outcome(call(person))) === 'tooManyTries';

    await asIfRepeated(most - 1, () => isStopped(user));
    expect([await isStopped(user), await isStopped(user), await isStopped(helper)]).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('400 files an hour are the most that are decoded, though all go to one upload URL', async () => {
    const user = await newCustomer(server);
    const { uploadUrl } = await user.call(createAvatarUpload, { body: keyed() });
    for (let files = 1; files < 400; files++) await server.context.rates.countDecode(user.id);
    const upload = () => outcome(user.upload(uploadUrl, Buffer.from('no photo')));
    expect([await upload(), await upload()]).toEqual(['notAPhoto', 'tooManyTries']);
  });

  test('1,200 calls a minute are the most', async () => {
    const user = await newCustomer(server);
    for (let calls = 1; calls < 1200; calls++) await server.context.rates.countCall(user.id);
    const tryAs = (person) => outcome(person.call(getMe));
    expect([await tryAs(user), await tryAs(user), await tryAs(helper)]).toEqual(['ok', 'tooManyTries', 'ok']);
  });

  test("a stranger's guesses sign nobody out, and a reset lets the owner in at once", async () => {
    const owner = await newCustomer(server);
    const tryWith = (password) =>
      outcome(server.nobody.call(signIn, { body: { email: owner.email, password } }));
    await asIfRepeated(10, () => tryWith('a wrong guess'));
    expect([await tryWith(password), await outcome(owner.call(getMe))]).toEqual(['tooManyTries', 'ok']);

    await server.nobody.call(resetPassword, {
      body: { email: owner.email, code: await mailedCode(server, owner), newPassword: password },
    });
    expect(await tryWith(password)).toBe('ok');
  });
});

describe('by address', () => {
  async function isStopped({ nobody }, address) {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': address };
    const body = JSON.stringify({ email: `${randomUUID()}@example.com` });
    return (await nobody.send('/auth/reset-password', { method: 'POST', headers, body })).status === 429;
  }

  test.for([
    ['203.0.113.7', '203.0.113.7', '203.0.113.8'],
    ['203.0.113.7', '::ffff:203.0.113.7', '::ffff:203.0.113.8'],
    ['203.0.113.7', '198.51.100.1, 203.0.113.7', '203.0.113.7, 198.51.100.1'],
    ['2001:db8:0:1::7', '2001:DB8:0:1:abcd:0:0:9', '2001:db8:0:2::7'],
    ['unknown', 'unknown', '203.0.113.7'],
  ])(
    'after 1,000 writes from %s, a trusted proxy gets %s stopped but not %s',
    async ([first, same, other]) => {
      await asIfRepeated(999, () => isStopped(proxied, first));
      expect(await isStopped(proxied, first)).toBe(false);
      expect([await isStopped(proxied, same), await isStopped(proxied, other)]).toEqual([true, false]);
    },
  );

  test('with no trusted proxy the header changes nothing, and those who are signed in carry on', async () => {
    await asIfRepeated(1000, () => isStopped(server, '203.0.113.7'));
    expect(await isStopped(server, '203.0.113.8')).toBe(true);
    expect(await outcome(helper.call(createAvatarUpload, { body: keyed() }))).toBe('ok');
  });
});
