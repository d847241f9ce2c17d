import { searchPlaces } from '@oddjobs/core/api/places';
import { metresBetween } from '@oddjobs/core/geo';
import { expect } from '@playwright/test';
import { newCustomer } from '../support/scenes';
import { test } from './support/fixtures';
import { alerts, button, field, text } from './support/locators';
import { describeYardJob, pickFiles } from './support/posting';
import { rowsOf } from './support/records';

const NOT_FOUND = "Couldn't find that address, place a pin";

const searchBox = (page) => page.getByLabel('Search for an address');
const map = (page) => page.getByRole('img', { name: 'Map for placing the pin' });

test('with location denied, a typed address places a pin that can be moved', async ({
  server,
  openApp,
  consoleLog,
}) => {
  consoleLog.expect(/ERR_FAILED/);
  const customer = await newCustomer(server);
  const page = await openApp(customer);
  await button(page, 'Request help').click();
  await describeYardJob(page);
  await pickFiles(page);
  await button(page, 'Use my location').click();
  await expect(alerts(page)).toContainText(['Type the address instead']);
  await expect(searchBox(page)).toBeFocused();

  await searchBox(page).fill('Zzyzx Quux Layout, Bengaluru');
  await expect(text(page, NOT_FOUND)).toBeVisible();
  await expect(text(page, 'search by the six-digit PIN code')).toBeVisible();
  await expect(map(page)).toHaveText('10 km');
  await button(page, 'Submit').click();
  await expect(text(page, 'Set the location')).toBeVisible();

  await searchBox(page).fill('560034');
  await expect(button(page, /Bengaluru, Karnataka/).first()).toBeVisible();
  await page.route('**/geo/search*', (route) => route.abort(), { times: 1 });
  await searchBox(page).fill('Koramangala');
  await expect(text(page, NOT_FOUND)).toBeVisible();

  const q = 'MG Road, Bengaluru';
  await searchBox(page).fill(q);
  await button(page, /^MG Road/)
    .first()
    .click();
  await expect(alerts(page)).toHaveCount(0);
  await map(page).click({ position: { x: 179, y: 60 } });
  await button(page, 'Submit').click();
  await expect(field(page, 'Title')).toBeHidden();

  const [found] = await customer.call(searchPlaces, { query: { q } });
  const [job] = await rowsOf(server, 'requests');
  expect(metresBetween(job, { lat: Number(found.lat), lng: Number(found.lon) })).toBeCloseTo(230, -2);
});

test('suggestions are ranked by position, and a slow answer never replaces a newer one', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await newCustomer(server), { position: { lat: 18.5204, lng: 73.8567 } });
  await button(page, 'Request help').click();
  await searchBox(page).fill('Shivajinagar');
  await expect(button(page, /^Shivaji ?nagar/i).first()).toContainText('Pune');

  const slow = new Promise((resolve) => void page.route('**/geo/search?q=Andheri*', resolve));
  await searchBox(page).fill('Andheri');
  const held = await slow;
  await searchBox(page).fill('Koramangala');
  await expect(button(page, /^Koramangala/).first()).toBeVisible();
  await held.continue();
  await (await held.request().response()).finished();
  await button(page, /^Koramangala/)
    .first()
    .click();
  await expect(text(page, 'Bengaluru, Karnataka')).toBeVisible();
  await expect(text(page, 'Andheri')).toBeHidden();
});

test('a position abroad, one that never comes and a missing map each leave a way on', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await newCustomer(server), { position: { lat: 51.5, lng: -0.12 } });
  await button(page, 'Request help').click();
  await button(page, 'Use my location').click();
  await expect(alerts(page)).toContainText(['You seem to be outside India']);
  await expect(map(page)).toBeHidden();

  await page.clock.install();
  await page.evaluate(() => void (navigator.geolocation.getCurrentPosition = () => (window.asked = true)));
  await button(page, 'Use my location').click();
  await page.waitForFunction(() => window.asked);
  await page.clock.fastForward(15_000);
  await expect(alerts(page)).toContainText(['Finding your location took too long']);

  await button(page, 'Place a pin').click();
  await map(page).click();
  await expect(text(page, 'Madhya Pradesh')).toBeVisible();

  await page.evaluate(() => sessionStorage.setItem('dev.map', 'off'));
  await page.reload();
  await button(page, 'Request help').click();
  await expect(text(page, 'Madhya Pradesh')).toBeVisible();
  await expect(map(page)).toBeHidden();
});
