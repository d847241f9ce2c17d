import { readBooks } from '@oddjobs/server/features/money/books';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { centre } from '../../dev/server/demo/neighbourhood';
import { drawHouse } from '../../dev/server/demo/pictures';
import { seedDemo } from '../../dev/server/demo/seed';
import { balancesOf } from '../support/books';
import { newCustomer, newHelper, PASSWORD } from '../support/scenes';
import { test } from './support/fixtures';
import { button, checkbox, fill, link, row, text } from './support/locators';
import { ANSWER, mainJob, QUESTION } from './support/main-job';
import { pickFiles, pinOwnPosition } from './support/posting';
import { rowsOf } from './support/records';
import { weakenNetwork } from './support/weak-network';

test.slow();

/** As a phone held upright saves it: 12 megapixels on their side, with where it was taken. */
async function cameraFile() {
  const path = test.info().outputPath('IMG_2041.jpg');
  await sharp(await drawHouse())
    .resize(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 56/1 7/1' } })
    .toFile(path);
  return path;
}

async function signUp(page, details) {
  await fill(page, { ...details, Password: PASSWORD });
  await button(page, 'Create account').click();
  await button(page, 'Skip').click();
}

async function finishWizard(page) {
  const goOn = () => button(page, 'Continue').click();
  await row(page, 'Become a helper').click();

  await pickFiles(page);
  await fill(page, { Bio: 'Gardens and small repairs.' });
  await checkbox(page, 'I am 18 or older').click();
  await expect(button(page, 'Change photo')).toBeVisible();
  await goOn();

  await checkbox(page, 'Yard').click();
  await goOn();

  await pinOwnPosition(page);
  await goOn();

  await fill(page, { 'UPI ID': 'kiran@okbank' });
  await button(page, 'Start helping').click();
  await expect(row(page, 'Jobs near you')).toBeVisible();
}

async function walk(steps) {
  for (const [name, step] of Object.entries(steps)) await test.step(name, step);
}

async function expectEverythingOnce(server, customerId, helperId) {
  const requests = await rowsOf(server, 'requests', { customerId });
  expect(requests).toMatchObject([
    { status: 'Completed', bookedHelperId: helperId, photoUrls: [expect.any(String)] },
  ]);
  const requestId = requests[0].id;
  const [{ id: matchId }] = await rowsOf(server, 'matches', { requestId, helperId });
  const messages = await rowsOf(server, 'messages', { matchId });

  expect(messages.sort((one, other) => one.seq - other.seq)).toMatchObject([
    { text: QUESTION },
    { text: ANSWER },
  ]);
  expect(await rowsOf(server, 'offers', { matchId })).toMatchObject([{ state: 'Accepted' }]);
  expect(await rowsOf(server, 'orders', { requestId })).toMatchObject([
    { status: 'Released' },
    { status: 'Released' },
  ]);
  expect(await rowsOf(server, 'helperProfiles', { userId: helperId })).toMatchObject([
    { ratingAvg: 5, ratingCount: 1, jobsCompleted: 1 },
  ]);
  expect(await balancesOf(server, requestId)).toEqual({ outside: -625_00, owed: 575_00, fees: 50_00 });
}

test('two newcomers to the demo neighbourhood take a job from sign-up to a tipped review', async ({
  server,
  openApp,
}) => {
  await seedDemo(server.url, server.clock);
  const before = await readBooks(server.context);
  const customer = await openApp(undefined, { position: centre });
  const helper = await openApp(undefined, { position: centre });

  await signUp(helper, { Name: 'Kiran Shetty', Email: 'kiran@example.com', Phone: '98450 12345' });
  await finishWizard(helper);
  await signUp(customer, { Name: 'Divya Nair', Email: 'divya@example.com', Phone: '98765 43210' });
  await walk(mainJob({ customer, helper, helperName: 'Kiran Shetty', files: [await cameraFile()] }));

  await link(helper, 'Earnings').click();
  await expect(row(helper, /₹575.*Owed to you/)).toBeVisible();
  const [divya] = await rowsOf(server, 'users', { email: 'divya@example.com' });
  const [kiran] = await rowsOf(server, 'users', { email: 'kiran@example.com' });
  await expectEverythingOnce(server, divya.id, kiran.id);
  expect(await readBooks(server.context)).toMatchObject({
    balanced: true,
    owedPaise: before.owedPaise + 575_00,
    feesPaise: before.feesPaise + 50_00,
  });
});

test('on a weak network that drops the answer to every write, nothing is lost or doubled', async ({
  server,
  openApp,
}) => {
  const asha = await newCustomer(server);
  const ravi = await newHelper(server, centre);
  const customer = await openApp(asha, { position: centre });
  const helper = await openApp(ravi, { position: centre, role: 'helper' });
  const networks = new Map();
  for (const page of [customer, helper]) {
    await expect(page.getByRole('tablist')).toBeVisible();
    networks.set(page, await weakenNetwork(page));
  }

  async function write(control, endpoint, ifUnanswered) {
    const network = networks.get(control.page());
    await network.cutAfterTap(control, endpoint);
    await network.restore();
    await ifUnanswered?.click();
  }
  const steps = mainJob({ customer, helper, helperName: ravi.name, files: [await cameraFile()], write });

  await walk({
    ...steps,
    // The helper is out of reach when the booking is announced.
    async fund() {
      await networks.get(helper).cut();
      await steps.fund();
      await networks.get(helper).restore();
      await expect(text(helper, /^Accepted$/)).toBeVisible();
    },
  });

  await expectEverythingOnce(server, asha.id, ravi.id);
});
