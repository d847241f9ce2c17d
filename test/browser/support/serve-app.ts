import { join } from 'node:path';
import type { Role } from '@oddjobs/core/job-flow';
import type { BrowserContext } from '@playwright/test';

const APP_FILES = /^\/($|_expo\/|assets\/|.*\.bundle$)/;
const METRO_SOCKETS = /\/(hot|message)$/;

/** What the browser device holds once this user has signed in. */
export function storedSignIn({ id, token }: { id: string; token: string }, role: Role) {
  const state = { userId: id, role, hasSignedIn: true };
  return { 'app.token': token, 'app.session': JSON.stringify({ state }) };
}

/** Puts the app's files at the API's own origin. Like an installed app's, they load with no network. */
export async function serveApp(context: BrowserContext) {
  const source = process.env.WEB_APP ?? '';
  const fromMetro = source.startsWith('http');

  await context.route(
    (url) => APP_FILES.test(url.pathname),
    async (route) => {
      const { pathname, search } = new URL(route.request().url());
      if (!fromMetro)
        return route.fulfill({
          path: join(source, pathname === '/' ? 'index.html' : decodeURIComponent(pathname)),
        });
      const answer = await fetch(new URL(pathname + search, source));
      const body = Buffer.from(await answer.arrayBuffer());
      if (!answer.ok) throw new Error(`Metro refused ${pathname}: ${body.toString().slice(0, 1000)}`);
      return route.fulfill({ contentType: answer.headers.get('content-type') ?? undefined, body });
    },
  );
  // An edit must not reload the page in the middle of a test.
  if (fromMetro) await context.routeWebSocket(METRO_SOCKETS, () => {});
}
