import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { createAvatarUpload } from '@oddjobs/core/api/photos';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterEach, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { keyed, outcome } from '../../support/checks';
import { newCustomer, photo } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { dial, openSocket } from '../../support/socket';
import { keptLog } from '../services/support';
import { runs } from './poisons';
import { forPoisons, partsOf, spoiled } from './spoil';

// What is broken before any field is read: URLs, headers, bodies, photos and socket frames.

const { log, lines } = keptLog('error');
const server = await serverForFile({ log });
const user = await newCustomer(server);

afterEach(() => expect(lines.splice(0)).toEqual([]));

/** Not `fetch`, which would mend the path. */
async function statusOf(options, body) {
  const headers = { authorization: `Bearer ${user.token}`, ...options.headers };
  const [response] = await once(
    request(server.url, { ...options, headers, agent: false }).end(body),
    'response',
  );
  return response.resume().statusCode;
}

test('a broken URL is refused, and leads to no file outside the static ones', async () => {
  const ends = [
    '%',
    '%00',
    '%C0%80',
    '%ED%A0%80',
    '../package.json',
    '..%2fpackage.json',
    '%2e%2e/package.json',
    '\\',
    'é',
    'x'.repeat(300),
    'x'.repeat(17_000),
  ];
  for (const start of ['/', '/requests/', '/media/avatars/', '/static/', '/static/mukta/']) {
    for (const end of ends)
      expect(await statusOf({ path: start + end }), start + end.slice(0, 20)).toBeOneOf([400, 403, 404, 431]);
  }
});

test('a broken header is ignored or refused', async () => {
  const names = [
    'authorization',
    'accept-language',
    'cookie',
    'origin',
    'range',
    'if-match',
    'x-forwarded-for',
  ];
  for (const path of ['/me', '/terms', '/static/pages.css', '/backoffice/sign-in']) {
    for (const value of ['', ';=,;q=', '__proto__=%', 'bytes=999999-', 'Bearer ÿ']) {
      const statuses = await Promise.all(names.map((name) => statusOf({ path, headers: { [name]: value } })));
      expect(Math.max(...statuses), `${path} ${value}`).toBeLessThan(500);
    }
  }
});

test.for([
  ['application/json', ''],
  ['application/json', '{"name":'],
  ['application/json', Buffer.from([0xff, 0xfe, 0])],
  ['text/plain', '{}'],
  ['application/x-www-form-urlencoded', 'name=Asha'],
  ['application/octet-stream', '{}'],
  [';', '{}'],
])('a body of %s that holds %j is refused', async ([type, body]) => {
  expect(await statusOf({ method: 'PATCH', path: '/me', headers: { 'content-type': type } }, body)).toBe(400);
});

test.for(['jpeg', 'png', 'webp', 'avif'])('a damaged %s is cleaned or refused', async (format) => {
  const sender = await newCustomer(server);
  const whole = await sharp(photo).toFormat(format).toBuffer();
  const place = fc.nat(whole.length - 1);
  const damaged = fc.oneof(
    place.map((end) => whole.subarray(0, end)),
    fc.tuple(place, fc.nat(255)).map(([at, byte]) => whole.with(at, byte)),
  );
  const property = fc.asyncProperty(damaged, async (bytes) => {
    const { uploadUrl } = await sender.call(createAvatarUpload, { body: keyed() });
    expect(await outcome(sender.upload(uploadUrl, bytes))).toBeOneOf(['ok', 'notAPhoto', 'photoTooLarge']);
  });
  await fc.assert(property, runs);
});

test.for([
  { type: 'auth', token: 'x'.repeat(43) },
  { type: 'subscribe', channel: randomUUID() },
  { type: 'unsubscribe', channel: randomUUID() },
])('a spoiled $type frame closes at most its own socket, and is never called an outage', async (body) => {
  const { token } = await newCustomer(server);
  const bystander = await openSocket(server.url, user.token);
  const input = { query: {}, body };

  for (const part of partsOf('GET /socket', input)) {
    await forPoisons(body.type, input, part, async (poison) => {
      const socket = body.type === 'auth' ? await dial(server.url) : await openSocket(server.url, token);
      socket.raw.send(spoiled('GET /socket', input, part, poison).body);
      expect(await socket.ping().catch(() => socket.closed)).toBeOneOf([
        { type: 'pong' },
        { code: 1009, reason: '' },
        { code: 1013, reason: 'invalidInput' },
        { code: 4401, reason: 'signInRequired' },
      ]);
      socket.close();
    });
  }
  expect(await bystander.ping()).toEqual({ type: 'pong' });
  bystander.close();
});

test.for(['/me', '/health', '/nowhere', '/backoffice'])('a socket to %s is hung up on', async (path) => {
  const socket = new WebSocket(server.url + path).on('error', () => undefined);
  const heard = [];
  socket.on('message', (frame) => heard.push(frame));
  await new Promise((resolve) => socket.on('close', resolve));
  expect(heard).toEqual([]);
});
