import { fileURLToPath } from 'node:url';
import { signIn } from '@oddjobs/core/api/accounts';
import { dateInIndia } from '@oddjobs/core/time';
import { createTranslator } from '@oddjobs/core/texts/translator';
import { markPaid } from '@oddjobs/server/features/money/batches';
import { expect } from '@playwright/test';
import { sql } from 'kysely';
import { centre, DEMO_PASSWORD, emailOf } from '../../dev/server/demo/neighbourhood';
import { drawHouse } from '../../dev/server/demo/pictures';
import { seedDemo } from '../../dev/server/demo/seed';
import { batchRowOf, freshReference, operate } from '../api/money/money-scenes';
import { test } from '../browser/support/fixtures';
import { alerts, button, heading, radio, row, tab } from '../browser/support/locators';
import { mainJob } from '../browser/support/main-job';
import { jpeg } from '../browser/support/posting';
import { newCustomer } from '../support/scenes';
import { PHONE, SCALE, writeStrip } from './strip';

const BETWEEN_STEPS_MS = 20 * 60_000;
const STRIP = fileURLToPath(new URL('../../docs/images/screens.png', import.meta.url));

async function photograph(page) {
  await expect(alerts(page)).toHaveCount(0);
  for (const image of await page.locator('img:visible').all()) {
    await image.evaluate((lazy) => Object.assign(lazy, { loading: 'eager' }).decode());
  }
  await page.evaluate(() => document.activeElement.blur());
  return page.screenshot({ animations: 'disabled' });
}

test("the README's strip", async ({ server, openApp }) => {
  const morning = new Date(`${dateInIndia(server.clock.now())}T09:05+05:30`);
  server.clock.advance(morning - server.clock.now());
  await seedDemo(server.url, server.clock);
  await server.db
    .updateTable('users')
    .set({ name: sql`replace(name, ' (demo)', '')` })
    .execute();

  const { user, token } = await server.nobody.call(signIn, {
    body: { email: emailOf('Ravi'), password: DEMO_PASSWORD },
  });
  await operate(server, markPaid, (await batchRowOf(server, user)).id, freshReference());

  const phone = { position: centre, viewport: PHONE, deviceScaleFactor: SCALE };
  const customer = await openApp(await newCustomer(server, { name: 'Divya Nair' }), phone);
  const helper = await openApp({ ...user, token }, { ...phone, role: 'helper' });
  const job = mainJob({ customer, helper, helperName: 'Ravi Kumar', files: [jpeg(await drawHouse())] });
  const screens = [];

  await expect(row(customer, 'Become a helper')).toBeVisible();
  screens.push(await photograph(customer));

  for (const steps of [
    [job.draft, job.post],
    [job.chat, job.offer],
    [job.fund, job.arrive],
  ]) {
    for (const step of steps) {
      server.clock.advance(BETWEEN_STEPS_MS);
      await step();
    }
    screens.push(await photograph(customer));
  }

  for (const step of [job.start, job.complete, job.rate, job.tip]) await step();
  const { t } = createTranslator('hi');
  await helper.emulateMedia({ colorScheme: 'dark' });
  await button(helper, 'Back').click();
  await tab(helper, 'Profile').click();
  await radio(helper, 'हिन्दी').click();
  await button(helper, t('money.earnings.title')).click();
  await expect(heading(helper, t('money.earnings.byWeek'))).toBeVisible();
  screens.push(await photograph(helper));

  await writeStrip(screens, STRIP);
});
