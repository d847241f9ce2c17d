import { expect, test } from 'vitest';
import { serverForFile } from '../support/server-for-file';

const server = await serverForFile({ devControls: true });

const fromPhone = (request) => server.http.inject({ remoteAddress: '192.168.1.20', ...request });

test('a phone on the network reaches the API', async () => {
  expect((await fromPhone({ url: '/health' })).statusCode).toBe(200);
});

test.each(['/dev/state', '/%64ev/state', '/backoffice/sign-in'])(
  'only this computer reaches %s',
  async (url) => {
    expect((await server.http.inject({ url, remoteAddress: '127.0.0.1' })).statusCode).toBe(200);
    expect((await fromPhone({ url })).statusCode).toBe(404);
    expect((await fromPhone({ url, headers: { 'x-forwarded-for': '127.0.0.1' } })).statusCode).toBe(404);
  },
);

test.each([
  ['PUT', '/dev/payment-outcome', { outcome: 'failure' }],
  ['POST', '/dev/clock', { advanceMs: 1000 }],
  ['POST', '/backoffice/sign-in', {}],
])('a phone cannot %s %s', async (method, url, body) => {
  expect(server.http.hasRoute({ method, url })).toBe(true);
  expect((await fromPhone({ method, url, body })).statusCode).toBe(404);
});
