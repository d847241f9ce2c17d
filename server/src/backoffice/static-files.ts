import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { serverFile } from '../platform/server-file';

const require = createRequire(import.meta.url);

const folders = {
  '/static': serverFile('static'),
  '/static/eczar': dirname(require.resolve('@fontsource/eczar')),
  '/static/mukta': dirname(require.resolve('@fontsource/mukta')),
};

/** The stylesheet and its fonts. They need no sign-in, and the public pages use them too. */
export function serveStaticFiles(http: FastifyInstance) {
  for (const [prefix, root] of Object.entries(folders)) {
    void http.register(staticFiles, { prefix, root, decorateReply: false, maxAge: '1h' });
  }
}
