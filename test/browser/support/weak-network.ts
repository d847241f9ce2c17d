import { expect } from '@playwright/test';
import { text } from './locators';

const BYTES_A_SECOND = 400_000 / 8;
const WEAK = { latency: 400, downloadThroughput: BYTES_A_SECOND, uploadThroughput: BYTES_A_SECOND };

/** Slows a page's network to 400 kbit/s with 400 ms of delay. */
export async function weakenNetwork(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');

  // These conditions replace Playwright's own, whose `setOffline` then only tells the page.
  const emulate = (offline) =>
    devTools.send('Network.emulateNetworkConditionsByRule', {
      offline,
      matchedNetworkConditions: [{ urlPattern: '', ...WEAK }],
    });
  await emulate(false);

  async function cut() {
    await emulate(true);
    await page.context().setOffline(true);
    await expect(page.evaluate(() => fetch('/health'))).rejects.toThrow('Failed to fetch');
    await expect(text(page, "You're offline")).toBeVisible();
  }

  return {
    cut,

    async restore() {
      await emulate(false);
      await page.context().setOffline(false);
      await expect(text(page, "You're offline")).toBeHidden();
    },

    /** Taps a control, lets its call reach the server, and cuts the network before the answer is back. */
    async cutAfterTap(control, { method, path }) {
      const pattern = path.replace(/:\w+/g, '*');
      let hold;
      const held = new Promise((resolve) => (hold = resolve));
      await page.route(pattern, (route) =>
        route.request().method() === method ? hold(route) : route.fallback(),
      );
      await control.click();
      const call = await held;
      await cut();
      await expect(await call.fetch()).toBeOK();
      await call.abort('internetdisconnected');
      await page.unroute(pattern);
    },
  };
}
