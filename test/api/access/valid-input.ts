import { randomUUID } from 'node:crypto';
import { createAvatarUpload, createRequestUpload } from '@oddjobs/core/api/photos';
import { writeReview } from '@oddjobs/core/api/reviews';
import { draftRequest } from '../../../dev/server/people/errands';
import { DAY, fromNow, keyed, mailedCode } from '../../support/checks';
import { newCustomer, PASSWORD as password, photo, yardJob } from '../../support/scenes';
import { eventOf } from '../money/loopback-razorpay';
import { payer } from '../money/money-scenes';
import { uploaded } from './cast';

const page = { limit: 20, cursor: `2999-01-01T00:00:00.000Z_${randomUUID()}` };
const place = { lat: 12.9716, lng: 77.5946 };
const review = { stars: 5, comment: 'Careful work' };
const details = { name: 'Asha Rao', phone: '9876543210', birthday: '1990-05-01', language: 'en' };
const lists = { Open: 'open', Completed: 'past', Cancelled: 'past' };

const keyOnly = () => ({ body: keyed() });
const paged = () => ({ query: page });
const jobList = ({ moment }) => ({ query: { ...page, show: lists[moment] ?? 'live' } });
const placeSearch = () => ({ query: { q: 'MG Road, Bengaluru', ...place } });

function photoAt(url) {
  const [folder, subjectId, file] = url.split('/').slice(2);
  return { params: { folder, subjectId, file }, query: { size: 'thumbnail' } };
}

const newDraft = ({ customer }) => customer.call(createRequestUpload, keyOnly());

/** Every field that a route takes, from the scene and `me`, the caller. Ids in the path default to the job's. */
export const validInput = {
  'POST /auth/register': () => ({ body: { ...details, email: `${randomUUID()}@example.com`, password } }),
  'POST /auth/sign-in': async ({ server }) => ({
    body: { email: (await newCustomer(server)).email, password },
  }),
  'POST /auth/reset-code': () => ({ body: { email: `${randomUUID()}@example.com` } }),
  'POST /auth/reset-password': async ({ server }) => {
    const { email } = await newCustomer(server);
    return { body: { email, code: await mailedCode(server, { email }), newPassword: password } };
  },
  'POST /crash-reports': () => ({
    body: { errorName: 'TypeError', frames: ['JobScreen:1:204'], platform: 'android', appVersion: '1.0.0' },
  }),
  'POST /webhooks/razorpay': () => ({
    body: eventOf('refund.failed', { refund: { id: 'rfnd_1', receipt: randomUUID(), status: 'failed' } }),
  }),
  'GET /geo/search': placeSearch,
  'GET /geo/city': placeSearch,
  'GET /geo/reverse': () => ({ query: place }),

  'PATCH /me': ({ me: { name, email, phone, birthday, photoUrl, language } }) => ({
    body: { name, email, phone, birthday, photoUrl, language, password },
  }),
  'PUT /me/password': () => ({ body: { password, newPassword: password } }),
  'PUT /me/device': ({ me }) => ({ body: { pushToken: me.pushToken, platform: 'android' } }),
  'POST /me/uploads': keyOnly,
  'POST /me/deletion': () => ({ body: { password } }),
  'GET /me/earnings/jobs': paged,
  'GET /notifications': paged,
  'POST /notifications/read': ({ requestId }) => ({ body: { id: randomUUID(), requestId } }),

  'PUT /me/helper/about': async ({ me }) => ({
    body: { photoUrl: await uploaded(me, createAvatarUpload), bio: 'Gardens', adultConfirmed: true },
  }),
  'PUT /me/helper/categories': ({ me }) => ({ body: { categories: me.categories ?? ['yard'] } }),
  'PUT /me/helper/area': ({ me, spot }) => ({ body: { ...(me.home ?? spot), radiusKm: 10 } }),
  'PUT /me/helper/payout': () => ({ body: keyed({ details: payer, password }) }),
  'PUT /me/helper/active': () => ({ body: { active: true } }),
  'GET /helpers/{helperId}/reviews': paged,

  'POST /requests/uploads': async ({ users }) => ({
    body: keyed({ requestId: (await newDraft(users)).requestId }),
  }),
  'PUT /media/{folder}/{subjectId}/{file}': async ({ users }) => ({
    ...photoAt((await newDraft(users)).uploadUrl),
    bytes: photo,
  }),
  'GET /media/avatars/{subjectId}/{file}': ({ users }) => photoAt(users.booked.photoUrl),
  'GET /media/requests/{subjectId}/{file}': ({ photoUrl }) => photoAt(photoUrl),
  'GET /media/chat/{subjectId}/{file}': ({ threads }) => photoAt(threads.booked.photoUrl),

  'GET /requests': jobList,
  'POST /requests': async ({ server, me, users, spot, requestId }) => ({
    body: {
      ...(await draftRequest(me, yardJob(spot))),
      preferredStart: fromNow(server, DAY),
      preferredEnd: fromNow(server, 2 * DAY),
      bookAgainFrom: me === users.customer ? requestId : undefined,
    },
  }),
  'POST /requests/{requestId}/reposts': keyOnly,
  'GET /matches': jobList,
  'GET /nearby-jobs': () => ({ query: { categoryId: 'events' } }),
  'POST /nearby-jobs/{requestId}/matches': ({ nearbyId }) => ({
    params: { requestId: nearbyId },
    ...keyOnly(),
  }),

  'GET /matches/{matchId}/messages': () => ({ query: { beforeSeq: 50, limit: 20 } }),
  'POST /matches/{matchId}/messages': ({ me, users, threads }) => ({
    body: keyed({ text: 'Is ten good?', photoUrl: me === users.booked ? threads.booked.photoUrl : null }),
  }),
  'POST /matches/{matchId}/read': () => ({ body: { seq: 1 } }),
  'POST /matches/{matchId}/uploads': keyOnly,
  'POST /matches/{matchId}/offers': ({ server }) => ({
    body: keyed({ amountPaise: 450_00, note: 'With my tools', startsAt: fromNow(server, DAY) }),
  }),
  'POST /offers/{offerId}/counters': () => ({ body: keyed({ amountPaise: 400_00 }) }),
  'POST /offers/{offerId}/orders': keyOnly,
  'POST /orders/{orderId}/transfers': () => ({ body: keyed({ reference: '512345678901' }) }),

  'POST /requests/{requestId}/pin': ({ spot }) => ({
    body: { ...spot, addressText: 'Lotus Apartments, B wing' },
  }),
  'POST /requests/{requestId}/time-proposals': ({ server }) => ({
    body: keyed({ startsAt: fromNow(server, DAY) }),
  }),
  'POST /requests/{requestId}/time-answer': ({ proposalId = randomUUID() }) => ({
    body: { proposalId, accept: true },
  }),
  'POST /requests/{requestId}/arrival': ({ spot }) => ({ body: spot }),
  'POST /requests/{requestId}/dispute': () => ({ body: keyed({ reason: 'Half of it is not done' }) }),
  'POST /requests/{requestId}/tips': () => ({ body: keyed({ amountPaise: 75_00 }) }),
  'POST /requests/{requestId}/review': () => ({ body: keyed(review) }),
  'PUT /requests/{requestId}/review': async ({ moment, users, requestId }) => {
    const first = { params: { requestId }, body: { ...review, key: requestId } };
    if (moment === 'Completed') await users.customer.call(writeReview, first);
    return { body: review };
  },

  'GET /blocks': paged,
  'POST /reports': ({ of, requestId, threads: { booked } }) => {
    const message = { kind: 'message', id: booked.messageId, matchId: booked.matchId };
    const subject = of === 'request' ? { kind: 'request', id: requestId } : message;
    return { body: keyed({ subject, reason: 'scam', details: 'Asks for cash' }) };
  },
};

/** What is no longer as it was once a route has succeeded: the job, or the people too. */
export function spentBy(route) {
  if (/^PUT \/blocks|nearby-jobs\/|\/(about|sign-out|deletion)$/.test(route)) return 'cast';
  if (/^(POST|PUT) \/requests\/\{|\/(pass|offers|withdrawal|decline|confirmation)$/.test(route)) return 'job';
}
