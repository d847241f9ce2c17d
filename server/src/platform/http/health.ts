import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database/database';

export function serveHealth(http: FastifyInstance, db: Database) {
  const ok = { status: 'ok' };
  http.get('/health', { schema: { summary: 'The process is up', security: [] } }, () => ok);
  http.get('/ready', { schema: { summary: 'The database answers too', security: [] } }, async () => {
    await sql`select 1`.execute(db);
    return ok;
  });
}
