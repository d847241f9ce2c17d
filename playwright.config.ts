import { defineConfig } from '@playwright/test';
import which from 'which';
import './dev/server/environment';

const chromium =
  process.env.CHROMIUM_PATH ||
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!chromium) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.');

export default defineConfig({
  testDir: 'test/browser',
  // A run empties its folder first, so each has its own. Workers inherit the name.
  outputDir: (process.env.BROWSER_RESULTS ??= `test-results/${process.pid}`),
  globalSetup: ['./test/browser/support/template-database.ts', './test/browser/support/export-app.ts'],
  fullyParallel: true,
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
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
