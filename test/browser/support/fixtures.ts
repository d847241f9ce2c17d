import { test as base, expect } from '@playwright/test';
import { startServer } from '../../support/test-server';
import { createConsoleLog } from './console-log';
import { serveApp, storedSignIn } from './serve-app';

export const test = base.extend({
  /** Set it with `test.use` to replace some of the server's stand-ins. */
  serverParts: [{}, { option: true }],

  async server({ serverParts }, use) {
    const server = await startServer(process.env.TEMPLATE_DATABASE_URL, {
      devControls: true,
      ...serverParts,
    });
    await use(server);
    await server.close();
  },

  /** Fails the test on a console error or warning, unless `consoleLog.expect(pattern)` named it. */
  async consoleLog({ browserName }, use) {
    const log = createConsoleLog();
    await use(log);
    expect(log.unexpected(), `${browserName}'s console`).toEqual([]);
  },

  /** Opens the app on a phone of its own: signed in as `user`, or freshly installed without one. */
  async openApp({ browser, server, consoleLog }, use) {
    const contexts = [];
    await use(
      async (user, { language = 'en', role = 'customer', position, permissions = [], ...options } = {}) => {
        const context = await browser.newContext({
          baseURL: server.url,
          locale: `${language}-IN`,
          geolocation: position && { latitude: position.lat, longitude: position.lng },
          ...options,
        });
        contexts.push(context);
        consoleLog.watch(context);
        // Whatever is not granted is denied. A page that Playwright serves must be let through to our loopback server.
        await context.grantPermissions([
          'local-network-access',
          ...permissions,
          ...(position ? ['geolocation'] : []),
        ]);
        await serveApp(context);
        await context.addInitScript(
          (stored) =>
            location.protocol === 'http:' &&
            sessionStorage.length === 0 &&
            Object.assign(sessionStorage, stored),
          { 'dev.clockOffsetMs': server.clock.now() - Date.now(), ...(user && storedSignIn(user, role)) },
        );
        const page = await context.newPage();
        await page.goto('/');
        return page;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
  },
});
