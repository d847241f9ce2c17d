import { expect, test } from '@jest/globals';
import { listMessages, sendMessage } from '@oddjobs/core/api/chat';
import { arrive, getJob, startJob } from '@oddjobs/core/api/jobs';
import { getThread, listMyMatches } from '@oddjobs/core/api/matching';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fund, offer } from '../../dev/server/people/errands';
import { deviceOf, fill, launch, moveAppTo, press, pressTab, see, seeScreen } from './support/phone';
import { jobAt } from './support/server';
import { emptyStorage, newDevice } from './support/test-device';

const standingAt = (point) => ({ locate: async () => ({ outcome: 'found', point }) });

test('a newcomer takes a job from Create account to a tipped review, and signs out', async () => {
  const { spot, helper } = await jobAt('Open');
  const device = newDevice(standingAt(spot));
  await launch(device);

  await press('Create account');
  await see('Name is required');
  const email = `${crypto.randomUUID()}@example.com`;
  await fill({ Name: 'Meera Nair', Email: email, Password: 'mango season arrives', Phone: '98450 12345' });
  await press('Create account');
  await press('Next');
  await press('Skip');
  await see('No jobs yet, request your first assist.');

  await press('Request help');
  await fill({
    Title: 'Trim the hedge',
    Description: 'Ten metres of hedge, waist high.',
    'Flat, building and landmark': 'House 12, by the temple',
    Budget: '500',
  });
  await press('Yard', 'radio');
  await press('Add photo');
  await press('Use my location');
  await press('Choose a time', 'radio');
  await press('Submit');

  await press(/Ravi Kumar/);
  await press('Chat');
  await fill({ Message: 'Can you bring shears?' });
  await press('Send');
  await see(/· Sent$/);
  const { items } = await helper.call(listMyMatches, { query: {} });
  const { id: matchId, requestId } = items.find(({ title }) => title === 'Trim the hedge');
  const [asked] = await helper.call(listMessages, { params: { matchId }, query: {} });
  expect(asked.text).toBe('Can you bring shears?');
  await helper.call(sendMessage, { params: { matchId }, body: { key: crypto.randomUUID(), text: 'I can' } });
  await see('I can');

  await offer(helper, matchId, { amountPaise: 500_00 });
  await press('View offer');
  await press('Accept & fund');
  await press('Pay ₹550');
  await see('Booked');
  await see('House 12, by the temple');
  expect(screen.queryByLabelText(/^Map of/)).toBeNull();

  const params = { requestId };
  await helper.call(arrive, { params, body: spot });
  await helper.call(startJob, { params });
  await press('Complete');
  await press('5 stars', 'radio');
  await press('15% · ₹75', 'radio');
  await press('Submit review');
  await press('Pay ₹75');

  await pressTab('Profile');
  await see(email);
  const { booking } = await helper.call(getJob, { params });
  expect(booking).toMatchObject({
    review: { stars: 5 },
    payment: { status: 'Released', tipAmountPaise: 75_00 },
  });

  await press('Sign out');
  await screen.findByRole('button', { name: 'Not now' });
  await press('Sign out');
  await seeScreen('Sign in');
  expect(await device.tokenStore.read()).toBeNull();
  expect(await device.storage.getAllKeys()).toEqual(['session']);
});

test('a helper offers, is booked while the app is in the background, calls and arrives', async () => {
  const { spot, customer, helper, params, matchId } = await jobAt('Open');
  await launch(await deviceOf(helper, standingAt(spot)));
  await press(/Tidy the terrace garden/);
  await press('Make offer');
  await press('Send offer');
  await see('Change offer');

  moveAppTo('background');
  await fund(customer, (await customer.call(getThread, { params: { matchId } })).offer.id);
  expect(screen.queryByText('Flat 304, Lotus Apartments')).toBeNull();
  moveAppTo('active');
  await see('Flat 304, Lotus Apartments');

  await press('Call');
  expect(Linking.openURL).toHaveBeenLastCalledWith(`tel:${customer.phone}`);
  await press("I've arrived");
  await press('Started');
  await see('Work done');
  expect((await customer.call(getJob, { params })).status).toBe('InProgress');
});

test('a token that an earlier install left in the secure store opens Create account, and is erased', async () => {
  const { customer } = await jobAt('Open');
  const reinstalled = { ...(await deviceOf(customer)), storage: emptyStorage() };
  await launch(reinstalled);

  await seeScreen('Create account');
  await waitFor(async () => expect(await reinstalled.tokenStore.read()).toBeNull());
});
