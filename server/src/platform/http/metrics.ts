import { hash, timingSafeEqual } from 'node:crypto';
import { refuse } from '@oddjobs/core/errors';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

const digest = (text = '') => hash('sha256', text, 'buffer');

/** Prometheus metrics of this process, for whoever has the token. */
export function serveMetrics(http: FastifyInstance, pool: pg.Pool, token: string) {
  const register = new Registry();
  collectDefaultMetrics({ register });

  const gauge = (name: string, help: string, read: () => number) =>
    new Gauge({
      name,
      help,
      registers: [register],
      collect() {
        this.set(read());
      },
    });
  gauge('sockets_open', 'Open sockets', () => http.websocketServer.clients.size);
  gauge('database_connections_busy', 'Connections in use', () => pool.totalCount - pool.idleCount);
  gauge('database_calls_waiting', 'Calls waiting for a connection', () => pool.waitingCount);

  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    durations.observe(
      { method, route: routeOptions.url ?? '', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  http.get('/metrics', { schema: { hide: true } }, async ({ headers }, reply) => {
    if (!timingSafeEqual(digest(headers.authorization), digest(`Bearer ${token}`))) refuse('notFound');
    return reply.type(register.contentType).send(await register.metrics());
  });
}
