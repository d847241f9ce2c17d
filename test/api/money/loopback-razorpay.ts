import { createHmac, randomUUID } from 'node:crypto';
import fastify from 'fastify';

const keys = { keyId: 'rzp_test_key', keySecret: 'key secret', webhookSecret: 'webhook secret' };

function refuse(description, statusCode = 400) {
  throw Object.assign(new Error(description), { statusCode });
}

const newId = (prefix) => `${prefix}_${randomUUID().slice(-12)}`;

/** Payment Links and refunds as Razorpay's documentation describes them. */
export async function startRazorpay(clock) {
  const http = fastify({ forceCloseConnections: true });
  const links = [];
  const refunds = [];
  /** What befalls the next writes: 'lost' or 'slow' once done, or an HTTP status instead of being done. */
  const faults = [];

  http.setErrorHandler(({ statusCode = 500, message }, _request, reply) =>
    reply.code(statusCode).send({ error: { code: 'BAD_REQUEST_ERROR', description: message } }),
  );
  http.addHook('preHandler', async ({ headers, method }) => {
    if (headers.authorization !== `Basic ${btoa(`${keys.keyId}:${keys.keySecret}`)}`)
      refuse('Authentication failed', 401);
    if (method === 'POST' && typeof faults[0] === 'number')
      refuse('Your account does not allow this', faults.shift());
  });
  http.addHook('onSend', ({ method, socket }, reply, _payload, send) => {
    const fault = method === 'POST' && reply.statusCode === 200 && faults.shift();
    if (fault === 'lost') socket.destroy();
    if (fault !== 'slow') send();
  });

  const findLink = ({ params }) =>
    links.find(({ id }) => id === params.id) ?? refuse('The id provided does not exist');
  const withReference = (reference) => links.filter((link) => link.reference_id === reference);

  http.post('/v1/payment_links', ({ body }) => {
    if (body.reference_id.length > 40 || withReference(body.reference_id).length > 0)
      refuse('reference_id is too long or already exists');
    if (body.expire_by * 1000 <= clock.now().getTime() + 15 * 60_000)
      refuse('timestamp must be atleast 15 minutes in future');
    const id = newId('plink');
    links.push({
      ...body,
      id,
      status: 'created',
      amount_paid: 0,
      payments: null,
      short_url: `https://rzp.example/${id}`,
    });
    return links.at(-1);
  });
  http.get('/v1/payment_links', ({ query }) => ({ payment_links: withReference(query.reference_id) }));
  http.get('/v1/payment_links/:id', findLink);
  http.post('/v1/payment_links/:id/cancel', (request) => {
    const link = findLink(request);
    return link.status === 'created' ? Object.assign(link, { status: 'cancelled' }) : refuse('cannot cancel');
  });

  http.get('/v1/payments/:id/refunds', ({ params }) => ({
    entity: 'collection',
    items: refunds.filter((refund) => refund.payment_id === params.id),
  }));
  http.post('/v1/payments/:id/refund', ({ params, body, headers }) => {
    const key = headers['x-refund-idempotency'];
    const earlier = refunds.find((refund) => key && refund.key === key);
    if (!earlier) refunds.push({ ...body, key, id: newId('rfnd'), payment_id: params.id, status: 'pending' });
    return earlier ?? refunds.at(-1);
  });

  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  return { settings: { ...keys, url }, links, refunds, faults, close: () => http.close() };
}

export const eventOf = (event, entities) => ({
  entity: 'event',
  event,
  payload: Object.fromEntries(
    Object.entries(entities).map(([name, entity]) => [name, { entity: { ...entity } }]),
  ),
});

/** The customer pays. Gives the event that Razorpay would send. */
export function pay(link) {
  const payment = { id: newId('pay'), amount: link.amount, status: 'captured' };
  const payments = [{ payment_id: payment.id, amount: link.amount, status: 'captured' }];
  Object.assign(link, { status: 'paid', amount_paid: link.amount, payments });
  return eventOf('payment_link.paid', { payment_link: link, payment });
}

/** Gives the status of the answer. The body is indented, so a signature over re-encoded JSON would not match. */
export async function deliver(server, event, secret = keys.webhookSecret) {
  const body = JSON.stringify(event, null, 1);
  const signature = secret && {
    'x-razorpay-signature': createHmac('sha256', secret).update(body).digest('hex'),
  };
  const headers = { 'content-type': 'application/json', ...signature };
  return (await fetch(`${server.url}/webhooks/razorpay`, { method: 'POST', headers, body })).status;
}
