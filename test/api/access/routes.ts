import { createHmac } from 'node:crypto';
import { createRazorpay } from '@oddjobs/server/payments/razorpay';
import { systemClock } from '@oddjobs/server/platform/clock';
import { afterAll } from 'vitest';
import { createFakePaymentGateway } from '../../../dev/server/stand-ins/fake-payment-gateway';
import { serverForFile } from '../../support/server-for-file';
import { startRazorpay } from '../money/loopback-razorpay';
import { validInput } from './valid-input';

const WEBHOOK_SECRET = 'known to Razorpay alone';

/** A server with its optional route too: the webhook of a Razorpay on loopback. */
export async function serverWithEveryRoute(parts) {
  const { settings, close } = await startRazorpay(systemClock);
  afterAll(close);
  const razorpay = createRazorpay({ ...settings, webhookSecret: WEBHOOK_SECRET });
  return serverForFile({ gateway: { ...createFakePaymentGateway(), razorpay }, ...parts });
}

/** The OpenAPI document's operations, under names like `GET /orders/{orderId}`. */
export async function documentedRoutes(server) {
  const { paths } = await (await server.nobody.send('/openapi.json')).json();
  return Object.fromEntries(
    Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation]),
    ),
  );
}

export const routeOf = (rule) => rule.split(' of ')[0];

/** Someone with no account sends what the customer would. */
export async function inputFor(rule, scene, who) {
  const [route, of = 'booked'] = rule.split(' of ');
  const { users, threads, requestId, orderId } = scene;
  const input = await validInput[route]?.({ ...scene, of, me: users[who] ?? users.customer });
  const ids = { requestId, orderId, userId: users.customer.id, ...threads[of] };
  return { query: {}, ...input, params: { ...ids, ...input?.params } };
}

/** An input as it goes on the wire. */
export function written(route, { params, query, body, bytes }) {
  const [method, path] = route.split(' ');
  const url = `${path.replace(/\{(\w+)\}/g, (_, name) => params[name])}?${new URLSearchParams(query)}`;
  return { method, url, body: bytes ?? JSON.stringify(body) };
}

export async function send(person, { method, url, body }) {
  const headers = body === undefined ? {} : { 'content-type': 'application/json' };
  if (url.startsWith('/webhooks/'))
    headers['x-razorpay-signature'] = createHmac('sha256', WEBHOOK_SECRET).update(body).digest('hex');
  const response = await person.send(url, { method, headers, body });
  return { status: response.status, text: await response.text() };
}
