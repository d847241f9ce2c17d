import { getMe, updateMe } from '@oddjobs/core/api/accounts';
import { getMessage, sendMessage } from '@oddjobs/core/api/chat';
import { getHelperProfile, saveHelperArea, saveHelperCategories } from '@oddjobs/core/api/helpers';
import { getThread, postRequest } from '@oddjobs/core/api/matching';
import { markNotificationsRead } from '@oddjobs/core/api/notifications';
import { createBookingOrder } from '@oddjobs/core/api/payments';
import { report, unblockUser } from '@oddjobs/core/api/safety';
import { expect, test } from 'vitest';
import { draftRequest, offer } from '../../../dev/server/people/errands';
import { keyed, notices, outcome } from '../../support/checks';
import { northOf, yardJob } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { createStage } from './scene';

// Calls that the rules allow, which reach for what is someone else's.

const server = await serverForFile();
const { users, threads, spot, requestId, photoUrl } = await createStage(server).at('Open');
const { customer, booked, losing, blocked } = users;
const ownThread = { matchId: threads.losing.matchId };

test("one's own thread does not lead to another's message", async () => {
  const { messageId } = threads.booked;
  const body = keyed({ subject: { kind: 'message', id: messageId, ...ownThread }, reason: 'scam' });
  expect(await outcome(losing.call(getMessage, { params: { ...ownThread, messageId } }))).toBe('notFound');
  expect(await outcome(losing.call(report, { body }))).toBe('notFound');
});

test("another's photo cannot be sent, worn, posted or opened under another folder", async () => {
  const draft = await draftRequest(losing, yardJob(spot));
  for (const url of [photoUrl, threads.booked.photoUrl, booked.photoUrl]) {
    const tries = [
      losing.call(sendMessage, { params: ownThread, body: keyed({ photoUrl: url }) }),
      losing.call(updateMe, { body: { photoUrl: url } }),
      losing.call(postRequest, { body: { ...draft, id: requestId, photoUrls: [url] } }),
    ];
    const problems = (await Promise.all(tries.map(outcome))).flatMap(Object.values);
    expect(problems).toEqual(Array(3).fill('photoNotUploaded'));
  }

  const { matchId, photoUrl: url } = threads.booked;
  for (const moved of [url.replace('chat', 'avatars'), url.replace(matchId, ownThread.matchId)])
    expect((await losing.send(moved)).status).toBe(404);
  expect((await losing.send(url, { method: 'HEAD' })).status).toBe(404);
});

test("nobody marks another's notification as read, or lifts another's block", async () => {
  const [notice] = await notices(customer, 'offered');
  await losing.call(markNotificationsRead, { body: { id: notice.id } });
  await losing.call(markNotificationsRead, { body: { requestId } });
  expect(await notices(customer, 'offered')).toContainEqual({ ...notice, readAt: null });

  await blocked.call(unblockUser, { params: { userId: customer.id } });
  await blocked.call(unblockUser, { params: { userId: blocked.id } });
  expect((await blocked.send(photoUrl)).status).toBe(404);
});

test('a field that a route does not name sets nothing', async () => {
  await customer.call(updateMe, { body: { id: booked.id, isHelper: true, passwordHash: '' } });
  expect(await customer.call(getMe)).toMatchObject({ id: customer.id, isHelper: false });

  await losing.call(saveHelperCategories, { body: { categories: ['yard'], ratingAvg: 5, idChecked: true } });
  const profile = await customer.call(getHelperProfile, { params: threads.losing });
  expect(profile).toMatchObject({ ratingAvg: 0, idChecked: false });

  const { id, state } = await offer(losing, ownThread.matchId, { amountPaise: 700_00, state: 'Accepted' });
  const body = keyed({ amountPaise: 100, feePaise: 0, status: 'Held' });
  const order = await customer.call(createBookingOrder, { params: { offerId: id }, body });
  expect([state, order.status, order.totalPaise]).toEqual(['Active', 'Pending', 770_00]);
});

test("a closed thread's distance does not follow its helper to a new home", async () => {
  const distanceTo = async (who) => (await customer.call(getThread, { params: threads[who] })).distanceKm;
  await blocked.call(saveHelperArea, { body: { ...northOf(spot, 20_000), radiusKm: 1 } });
  expect([await distanceTo('booked'), await distanceTo('blocked')]).toEqual([0.5, null]);
});
