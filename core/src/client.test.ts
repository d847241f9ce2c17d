import { expect, test } from 'vitest';
import { signIn, signOut } from './api/accounts';
import { createClient } from './client';
import { urlOf } from './endpoint';

const answering = (body, status) => createClient(async () => new Response(body, { status }));
const input = { body: { email: 'asha@example.com', password: 'mango season' } };

test("users' text stays text in a path and a query, and absent values are left out", () => {
  const url = urlOf('/places/:id', {
    params: { id: '../me' },
    query: { q: '#4 & 5%', lat: 0, lng: undefined },
  });
  expect(url).toBe('/places/..%2Fme?q=%234%20%26%205%25&lat=0');
});

test("the server's refusal is thrown with its fields", async () => {
  const refusal = { code: 'invalidInput', fields: { password: 'signInWrong' } };
  await expect(answering(JSON.stringify(refusal), 400)(signIn, input)).rejects.toMatchObject(refusal);
});

test.each([
  ['<h1>Bad gateway</h1>', 502],
  ['{"code":"constructor"}', 401],
  ['<h1>Sign in to this Wi-Fi</h1>', 200],
])("%s with status %i is someone else's answer, so the server is unavailable", async (body, status) => {
  await expect(answering(body, status)(signIn, input)).rejects.toMatchObject({ code: 'unavailable' });
});

test('an empty answer is no error', async () => {
  expect(await answering(null, 204)(signOut)).toBeUndefined();
});
