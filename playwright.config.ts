import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';
import which from 'which';
import './dev/server/environment';

const chromium =
  process.env.CHROMIUM_PATH ||
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!chromium) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.');

const inProject = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  testDir: 'test/browser',
  // A run empties its folder first, so each has its own. Workers inherit the name.
  outputDir: (process.env.BROWSER_RESULTS ??= inProject(`test-results/${process.pid}`)),
  globalSetup: inProject('test/browser/support/set-up.ts'),
  fullyParallel: true,
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromium,
      args: [
        '--use-fake-device-for-media-stream',
        // Each context would otherwise start pages for an address bar that nobody sees, and a spare renderer.
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,SpareRendererForSitePerProcess',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
