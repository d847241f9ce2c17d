import { getJob } from '@oddjobs/core/api/jobs';
import { listMyMatches } from '@oddjobs/core/api/matching';
import { listMyRequests } from '@oddjobs/core/api/requests';
import { durationsMs } from '@oddjobs/core/limits';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { offer } from '../../dev/server/people/errands';
import { freshSpot, jobAt, newCustomer, newHelper, northOf } from '../support/scenes';
import { test } from './support/fixtures';
import { alerts, button, field, fill, heading, radio, tab, text } from './support/locators';
import { describeYardJob, draftYardJob, jpeg, pickFiles, pinOwnPosition, takePhoto } from './support/posting';
import { countTaps } from './support/taps';

async function openRequests(customer) {
  const { items } = await customer.call(listMyRequests, { query: {} });
  return Promise.all(items.map(({ id }) => customer.call(getJob, { params: { requestId: id } })));
}

async function openForm({ server, openApp }) {
  const customer = await newCustomer(server);
  const page = await openApp(customer, { position: freshSpot() });
  await button(page, 'Request help').click();
  return { customer, page };
}

async function fillAllButPhotos(page) {
  await describeYardJob(page);
  await pinOwnPosition(page);
}

test('eight taps post a request, and Matching shows its helper and then their offer', async ({
  server,
  openApp,
}) => {
  const spot = freshSpot();
  const customer = await newCustomer(server);
  const helper = await newHelper(server, northOf(spot, 2200));
  const page = await openApp(customer, { position: spot, permissions: ['camera'] });
  const taps = await countTaps(page);
  // With the first read left unanswered, the cards can come only from the posting's own answer.
  await page.route('**/requests/*/matches', () => {}, { times: 1 });

  await button(page, 'Request help').click();
  await field(page, 'Title').click();
  await page.keyboard.type('Tidy the terrace garden\n');
  await expect(field(page, 'Description')).toBeFocused();
  await page.keyboard.type('Twenty pots need weeding.');
  await radio(page, 'Yard').click();
  await takePhoto(page);
  await pinOwnPosition(page);
  await field(page, 'Flat, building and landmark').click();
  await page.keyboard.type('Flat 304, Lotus Apartments\n');
  await expect(field(page, 'Budget')).toBeFocused();
  await page.keyboard.type('Rs. 1,500/-');
  await button(page, 'Submit').click();

  const card = button(page, /Ravi Kumar/);
  await expect(card).toContainText(/New0 jobs · 2(\.5)? kmWhy this helper\?/);
  expect(await taps()).toBe(8);
  expect(await openRequests(customer)).toMatchObject([
    { ...spot, description: 'Twenty pots need weeding.', budgetPaise: 1500_00, preferredStart: null },
  ]);

  const [match] = (await helper.call(listMyMatches, { query: {} })).items;
  await offer(helper, match.id, { amountPaise: 1400_00 });
  await expect(card).toContainText('Offered ₹1,400');

  await button(page, 'Back').click();
  await button(page, 'Repairs').click();
  await expect(field(page, 'Title')).toBeEmpty();
  await expect(radio(page, 'Repairs')).toBeChecked();
  await expect(field(page, 'Flat, building and landmark')).toHaveValue('Flat 304, Lotus Apartments');
});

test('each problem shows under its field, and a window must lie ahead', async ({ server, openApp }) => {
  const { customer, page } = await openForm({ server, openApp });
  await fill(page, { Budget: '15,00' });
  await button(page, 'Submit').click();
  await expect(alerts(page)).toHaveText([
    'Give a title of 5 to 80 characters',
    'Describe the job in 10 to 1000 characters',
    'Choose a category',
    'Add 1 to 4 photos',
    'Set the location',
    'Add the flat, building or a landmark',
    /A comma is out of place/,
  ]);
  await expect(field(page, 'Title')).toBeFocused();

  await fillAllButPhotos(page);
  await pickFiles(page);
  await expect(button(page, 'Photo 1')).toBeVisible();
  await page.setViewportSize({ width: 320, height: 568 });
  await fill(page, { Budget: '' });
  await field(page, 'Budget').evaluate((box) => box.scrollIntoView({ block: 'end' }));
  await button(page, 'Submit').click();
  await expect(text(page, 'Enter an amount')).toBeInViewport({ ratio: 1 });

  await fill(page, { Budget: '500' });
  await radio(page, 'Tomorrow morning').click();
  await expect(text(page, 'Tomorrow, 9:00 am – 12:00 pm')).toBeVisible();
  await radio(page, 'Choose a time').click();
  const endTime = page.getByRole('group', { name: 'Until' }).locator('[type=time]');
  await endTime.fill('08:00');
  await expect(alerts(page)).toHaveText(['The end must be after the start']);
  await endTime.fill('13:30');
  await button(page, 'Submit').click();

  await expect(text(page, "No helpers nearby yet, we'll notify you")).toBeVisible();
  const [{ preferredStart, preferredEnd }] = await openRequests(customer);
  expect([preferredStart.slice(11, 16), preferredEnd.slice(11, 16)]).toEqual(['03:30', '08:00']);
  await button(page, 'View request').click();
  await expect(text(page, 'Twenty pots need weeding and fresh soil.')).toBeVisible();
});

test('photos are resized, refused, retried and removed, and Submit waits for them', async ({
  server,
  openApp,
  consoleLog,
}) => {
  consoleLog.expect(/ERR_FAILED/);
  const { customer, page } = await openForm({ server, openApp });
  await fillAllButPhotos(page);
  await pickFiles(page, [jpeg(Buffer.from('a shopping list'))]);
  await expect(alerts(page)).toContainText(["That file isn't a photo we can read"]);
  const blank = (width, height) => ({
    name: 'blank.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"/>`),
  });
  await pickFiles(page, [blank(20_000, 20_000)]);
  await expect(alerts(page)).toContainText(['That photo is too large']);

  await page.route('**/media/**', (route) => route.abort());
  const sideways = await sharp({ create: { width: 2000, height: 1500, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await pickFiles(page, [jpeg(sideways), jpeg()]);
  await expect(button(page, /^Retry photo/)).toHaveCount(2);
  await expect(button(page, 'Submit')).toBeDisabled();
  const picture = button(page, 'Photo 1').locator('img');
  await expect
    .poll(() => picture.evaluate((image) => [image.naturalWidth, image.naturalHeight]))
    .toEqual([1200, 1600]);

  await page.unroute('**/media/**');
  await button(page, 'Remove photo 2').click();
  await button(page, 'Retry photo 1').click();
  await expect(button(page, 'Submit')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(button(page, 'Submit')).toBeDisabled();
  await pickFiles(page, [jpeg(), jpeg(), jpeg(), jpeg()]);
  await expect(text(page, 'There was room for only 3 photos')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Uploading photo' })).toHaveCount(3);
  await expect(button(page, 'Add photo')).toBeHidden();
  await page.context().setOffline(false);
  await button(page, 'Submit').click();
  await expect(button(page, 'View request')).toBeVisible();
  expect((await openRequests(customer))[0].photoUrls).toHaveLength(4);
});

test('a draft outlives a restart and its swept uploads, and a lost answer posts once', async ({
  server,
  openApp,
  consoleLog,
}) => {
  consoleLog.expect(/ERR_FAILED/);
  const { customer, page } = await openForm({ server, openApp });
  const loseNextAnswer = () =>
    page.route('**/requests', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  async function restart() {
    await page.reload();
    await button(page, 'Request help').click();
  }
  async function draft() {
    await fillAllButPhotos(page);
    await pickFiles(page);
    await expect(button(page, 'Photo 1')).toBeVisible();
    await expect(button(page, 'Submit')).toBeEnabled();
  }

  await fill(page, { Title: 'A passing thought' });
  await restart();
  await button(page, 'Start afresh').click();
  await button(page, 'Discard draft').click();
  await expect(field(page, 'Title')).toBeEmpty();

  await draft();
  await restart();
  await expect(field(page, 'Title')).toHaveValue('Tidy the terrace garden');
  await server.passTime(durationsMs.unusedUpload + 1);
  await button(page, 'Submit').click();
  await expect(text(page, 'we are uploading them again')).toBeVisible();

  await loseNextAnswer();
  await button(page, 'Submit').click();
  await expect(text(page, "We couldn't reach Odd Jobs")).toBeVisible();
  await button(page, 'Submit').dblclick();
  await expect(field(page, 'Title')).toBeHidden();
  expect(await openRequests(customer)).toHaveLength(1);

  await restart();
  await draft();
  await loseNextAnswer();
  await button(page, 'Submit').click();
  await expect(text(page, "We couldn't reach Odd Jobs")).toBeVisible();
  await restart();
  await expect(field(page, 'Title')).toBeEmpty();
  expect(await openRequests(customer)).toHaveLength(2);

  await draft();
  await loseNextAnswer();
  await button(page, 'Submit').click();
  await expect(text(page, "We couldn't reach Odd Jobs")).toBeVisible();
  await fill(page, { Budget: '900' });
  await button(page, 'Submit').click();
  await expect(text(page, 'Your request was posted before these changes')).toBeInViewport();
  await button(page, 'View request').click();
  await button(page, 'Cancel request').click();
  await button(page, 'Yes, cancel').click();
  await button(page, 'Back').click();
  await button(page, 'Submit').click();
  await expect(field(page, 'Title')).toBeHidden();
  expect((await openRequests(customer)).map(({ budgetPaise }) => budgetPaise).sort()).toEqual([
    500_00, 500_00, 900_00,
  ]);
});

test('the search spins for 10 s at most, and then offers Retry', async ({ server, openApp }) => {
  const page = await openApp(await newCustomer(server), { position: freshSpot() });
  await draftYardJob(page);
  const posting = new Promise((hold) => void page.route('/requests', hold, { times: 1 }));
  await page.clock.pauseAt(Date.now() + 60_000);

  await button(page, 'Submit').click();
  await posting;
  await page.clock.runFor(9999);
  await expect(text(page, 'Finding helpers near you')).toBeVisible();
  await page.clock.runFor(1);
  await expect(text(page, 'Finding helpers near you')).toBeHidden();

  await page.clock.resume();
  await button(page, 'Retry').click();
  await expect(heading(page, 'Matching')).toBeVisible();
});

test('Book again fills in the past job, photos too, and puts its helper first', async ({
  server,
  openApp,
}) => {
  const spot = freshSpot();
  const helper = await newHelper(server, northOf(spot, 4000));
  const { customer } = await jobAt(server, 'Completed', { spot, helper, offer: { amountPaise: 650_50 } });
  await newHelper(server, spot, { name: 'Imran Shaikh' });
  const page = await openApp(customer);
  await tab(page, 'Past jobs').click();
  await button(page, /Tidy the terrace garden/).click();
  await button(page, /^Book again/).click();

  await expect(text(page, "We'll ask Ravi Kumar again")).toBeVisible();
  await expect(field(page, 'Budget')).toHaveValue('650.50');
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(button(page, /Why this helper/)).toHaveText([
    /Ravi Kumar.*You asked for them/,
    /Imran Shaikh/,
  ]);
  expect(await openRequests(customer)).toMatchObject([
    { ...spot, addressText: 'Flat 304, Lotus Apartments' },
  ]);

  const helpersPage = await openApp(helper, { role: 'helper' });
  await button(helpersPage, /Tidy the terrace garden/).click();
  await expect(text(helpersPage, 'They asked for you')).toBeVisible();
});
