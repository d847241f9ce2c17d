import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database/database';

/** Once told to close, the server fails `/ready` but serves on for `drainMs`, so that a balancer can notice. */
export function serveHealth(http: FastifyInstance, db: Database, drainMs = 0) {
  const ok = { status: 'ok' };
  let draining = false;

  http.get('/health', { schema: { summary: 'The process is up', security: [] } }, () => ok);
  http.get(
    '/ready',
    { schema: { summary: 'The server can take calls', security: [] } },
    async (_request, reply) => {
      if (draining) return reply.code(503).send({ status: 'draining' });
      await sql`select 1`.execute(db);
      return ok;
    },
  );

  http.addHook('preClose', async () => {
    draining = true;
    await sleep(drainMs);
  });

  // A connection that was busy when the server closed would otherwise be kept alive, and the process with it.
  http.addHook('onSend', (_request, reply, _payload, done) => {
    if (draining) void reply.header('connection', 'close');
    done();
  });
}
