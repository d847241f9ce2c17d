import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { serverFile } from '../server-file';

const require = createRequire(import.meta.url);

const folders = {
  '/static': serverFile('static'),
  '/static/eczar': dirname(require.resolve('@fontsource/eczar')),
  '/static/mukta': dirname(require.resolve('@fontsource/mukta')),
};

/** The stylesheet and fonts of the back office and the public pages. */
export function serveStaticFiles(http: FastifyInstance) {
  for (const [prefix, root] of Object.entries(folders)) {
    void http.register(staticFiles, { prefix, root, decorateReply: false, maxAge: '1h' });
  }
}
