import { test as base, expect } from '@playwright/test';
import { restartSpots } from '../../support/scenes';
import { startServer } from '../../support/test-server';
import { createConsoleLog } from './console-log';
import { serveApp, storedSignIn } from './serve-app';

export const test = base.extend({
  templateUrl: [process.env.TEMPLATE_DATABASE_URL, { scope: 'worker' }],

  /** Dropping a database waits for a checkpoint, so a worker waits for its drops only once, at its end. */
  servers: [
    async ({ templateUrl }, use) => {
      const closings = [];
      await use({
        start: () => startServer(templateUrl, { devControls: true }),
        close: (server) => closings.push(server.close()),
      });
      await Promise.all(closings);
    },
    { scope: 'worker' },
  ],

  async server({ servers }, use) {
    restartSpots();
    const server = await servers.start();
    await use(server);
    servers.close(server);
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
