import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const everyAnswer = {
  'cache-control': 'no-store',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

const guardPage = helmet();

/** A route changes any of these with `reply.header`. */
export function setDefaultHeaders(http: FastifyInstance) {
  http.addHook('onRequest', (request, reply, done) => {
    void reply.headers(everyAnswer).header('x-request-id', request.id);
    done();
  });

  // Helmet's dozen headers only concern a page, and would double the size of most answers.
  http.addHook('onSend', (request, reply, _payload, done) => {
    if (String(reply.getHeader('content-type')).startsWith('text/html'))
      guardPage(request.raw, reply.raw, () => done());
    else done();
  });
}
