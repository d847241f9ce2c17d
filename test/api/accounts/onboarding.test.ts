import { getMe } from '@oddjobs/core/api/accounts';
import * as api from '@oddjobs/core/api/helpers';
import { createAvatarUpload } from '@oddjobs/core/api/photos';
import { expect, test } from 'vitest';
import { post } from '../../../dev/server/people/errands';
import { keyed, notices, outcome, repeatedly } from '../../support/checks';
import { freshSpot, newCustomer, newHelper, photo, yardJob } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

const details = {
  method: 'bank',
  holderName: 'Ravi Kumar',
  accountNumber: '001234567890',
  ifsc: 'HDFC0001234',
};
const save = (person, step, body) => outcome(person.call(step, { body }));

async function about(person, more) {
  const { uploadUrl } = await person.call(createAvatarUpload, { body: keyed() });
  await person.upload(uploadUrl, photo);
  return save(person, api.saveHelperAbout, { photoUrl: uploadUrl, bio: 'Gardens, mostly.', ...more });
}

test('the wizard goes in order, resumes where it was left, and turns helper mode on at the end', async () => {
  const [user, customer, spot] = [await newCustomer(server), await newCustomer(server), freshSpot()];
  const progress = async () => (await user.call(api.getHelperSettings)).onboardingStep;
  const profile = () => outcome(customer.call(api.getHelperProfile, { params: { helperId: user.id } }));

  expect(await progress()).toBe(0);
  expect(await save(user, api.saveHelperCategories, { categories: ['yard'] })).toBe('earlierStepMissing');
  await about(user, { adultConfirmed: true });
  expect(await save(user, api.saveHelperPayout, keyed({ details }))).toBe('earlierStepMissing');
  await save(user, api.saveHelperCategories, { categories: ['yard'] });
  await save(user, api.saveHelperArea, { ...spot, radiusKm: 5 });
  expect(await about(user)).toBe('ok');
  expect(await progress()).toBe(3);

  expect(await save(user, api.setHelperActive, { active: true })).toBe('earlierStepMissing');
  expect(await user.call(getMe)).toMatchObject({ isHelper: false });
  expect(await profile()).toBe('notFound');
  expect((await post(customer, yardJob(spot))).matches).toEqual([]);

  const body = keyed({ details });
  expect(await repeatedly(() => user.call(api.saveHelperPayout, { body }))).toMatchObject({
    onboardingStep: 4,
    active: true,
  });
  expect(await user.call(getMe)).toMatchObject({ isHelper: true });
  expect(await profile()).toBe('ok');
  expect((await post(customer, yardJob(spot))).matches).toMatchObject([{ helperId: user.id }]);
});

test('only a helper who gave no birthday must confirm being 18', async () => {
  expect(await about(await newCustomer(server))).toEqual({ adultConfirmed: 'adultUnconfirmed' });
  expect(await about(await newCustomer(server, { birthday: '1990-08-05' }))).toBe('ok');
});

test('a bio has up to 500 characters, a radius 1 to 25 km, and home is in India', async () => {
  const spot = freshSpot();
  const helper = await newHelper(server, spot);
  const area = (radiusKm, home = spot) => save(helper, api.saveHelperArea, { ...home, radiusKm });

  expect(await about(helper, { bio: '🌱'.repeat(500) })).toBe('ok');
  expect(await about(helper, { bio: 'a'.repeat(501) })).toEqual({ bio: 'bioTooLong' });
  for (const km of [1, 25]) expect(await area(km)).toBe('ok');
  for (const km of [0, 26, 2.5]) expect(await area(km)).toEqual({ radiusKm: 'radiusRange' });
  expect(await area(5, { lat: 51.5, lng: -0.12 })).toEqual({ lat: 'pointOutsideIndia' });
  expect(await save(helper, api.saveHelperCategories, { categories: [] })).toEqual({
    categories: 'categoriesRequired',
  });
});

test('the exact home is never stored', async () => {
  const helper = await newHelper(server, { lat: 12.97163, lng: 77.59461 });
  const stored = await server.db
    .selectFrom('helperProfiles')
    .selectAll()
    .where('userId', '=', helper.id)
    .execute();
  expect(stored).toMatchObject([{ homeLat: 12.97, homeLng: 77.595 }]);
});

test('new payout details need the password, are sealed and masked, and leave paused work paused', async () => {
  const helper = await newHelper(server, freshSpot());
  await helper.call(api.setHelperActive, { body: { active: false } });
  const body = keyed({ details, password: helper.password });

  expect(await save(helper, api.saveHelperPayout, { ...body, password: undefined })).toEqual({
    password: 'passwordRequired',
  });
  expect(await save(helper, api.saveHelperPayout, { ...body, password: 'wrong' })).toEqual({
    password: 'passwordWrong',
  });
  const settings = await repeatedly(() => helper.call(api.saveHelperPayout, { body }));
  expect(settings).toMatchObject({ payoutMasked: 'HDFC ••••7890', active: false });
  expect(await notices(helper, 'payoutChanged')).toHaveLength(1);

  const [{ detailsEncrypted }] = await server.db
    .selectFrom('payoutAccounts')
    .selectAll()
    .where('id', '=', settings.payoutAccountId)
    .execute();
  expect(detailsEncrypted.includes(details.accountNumber)).toBe(false);
  expect(JSON.parse(server.cipher.open(detailsEncrypted))).toEqual(details);
});
