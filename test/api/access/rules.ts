// Who may do what, and when. It is written from the product's promises: never mend it to fit an answer.

/** `Cancelled` comes after a booking, since that is when there is most to take back. */
export const moments = ['Open', 'Booked', 'Arrived', 'InProgress', 'Completed', 'Cancelled'];

const between = (first, last) => moments.slice(moments.indexOf(first), moments.indexOf(last) + 1);
const always = moments;
const open = ['Open'];
const untilItEnds = between('Open', 'InProgress');
const each = (...people) => Object.fromEntries(people.map((who) => [who, always]));

/** None of them has a session, so what is not for `anyone` must send them to sign in. */
export const signedOut = ['nobody', 'suspended', 'deleted'];

const noOne = {};
const anyHelper = each('stranger', 'matched', 'losing', 'booked', 'blocked');
const anyUser = { ...each('customer'), ...anyHelper };
const anyone = { ...each(...signedOut), ...anyUser };

export const everybody = Object.keys(anyone);

/**
 * Tried at every moment of a job. A path names the booked helper's thread, offer and order, unless "of" names
 * another's. Repeating a step that is done is no fault, so "I've arrived" is still answered once it is over.
 */
export const jobRules = {
  'GET /requests/{requestId}': each('customer', 'booked', 'matched', 'losing'),
  'GET /media/requests/{subjectId}/{file}': each('customer', 'booked', 'matched', 'losing'),
  'GET /requests/{requestId}/matches': each('customer'),
  'POST /requests/{requestId}/pin': { customer: ['Open', 'Booked'] },
  'POST /requests/{requestId}/reposts': { customer: ['Cancelled'] },

  'GET /matches/{matchId}': each('customer', 'booked'),
  'GET /matches/{matchId} of losing': each('customer', 'losing'),
  'GET /matches/{matchId} of blocked': each('customer', 'blocked'),
  'GET /matches/{matchId}/messages': each('customer', 'booked'),
  'GET /matches/{matchId}/messages of losing': each('customer', 'losing'),
  'GET /matches/{matchId}/messages/{messageId}': each('customer', 'booked'),
  'GET /media/chat/{subjectId}/{file}': each('customer', 'booked'),
  'POST /matches/{matchId}/read': each('customer', 'booked'),
  'POST /matches/{matchId}/messages': { booked: untilItEnds, customer: untilItEnds },
  'POST /matches/{matchId}/messages of losing': { losing: open, customer: open },
  'POST /matches/{matchId}/messages of blocked': noOne,
  'POST /matches/{matchId}/uploads': { booked: untilItEnds, customer: untilItEnds },
  'POST /matches/{matchId}/uploads of losing': { losing: open, customer: open },
  'POST /matches/{matchId}/uploads of blocked': noOne,
  'POST /matches/{matchId}/pass': { booked: open },

  'POST /matches/{matchId}/offers': { booked: open },
  'POST /matches/{matchId}/offers of losing': { losing: open },
  'POST /matches/{matchId}/offers of blocked': noOne,
  'POST /offers/{offerId}/withdrawal': { booked: open },
  'POST /offers/{offerId}/decline': { customer: open },
  'POST /offers/{offerId}/counters': { customer: open },
  'POST /offers/{offerId}/counters of blocked': noOne,

  'POST /offers/{offerId}/orders': each('customer'),
  'POST /offers/{offerId}/orders of losing': { customer: open },
  'POST /offers/{offerId}/orders of blocked': noOne,
  'GET /orders/{orderId}': each('customer'),
  'GET /orders/{orderId}/ways': each('customer'),
  'POST /orders/{orderId}/transfers': each('customer'),
  'POST /orders/{orderId}/confirmation': each('customer'),
  'GET /requests/{requestId}/receipt': each('customer'),

  'POST /requests/{requestId}/time-proposals': { customer: ['Booked'], booked: ['Booked'] },
  'POST /requests/{requestId}/time-answer': { booked: ['Booked'] },
  'POST /requests/{requestId}/arrival': { booked: between('Booked', 'Completed') },
  'POST /requests/{requestId}/start': { booked: between('Arrived', 'Completed') },
  'POST /requests/{requestId}/work-done': { booked: ['InProgress'] },
  'POST /requests/{requestId}/completion': { customer: ['InProgress', 'Completed'] },
  'POST /requests/{requestId}/cancellation': {
    customer: ['Open', 'Booked', 'Cancelled'],
    booked: ['Booked', 'Cancelled'],
  },
  'POST /requests/{requestId}/dispute': {
    customer: ['Arrived', 'InProgress'],
    booked: ['Arrived', 'InProgress'],
  },
  'POST /requests/{requestId}/tips': { customer: ['Completed'] },
  'POST /requests/{requestId}/review': { customer: ['Completed'] },
  'PUT /requests/{requestId}/review': { customer: ['Completed'] },

  'POST /reports': each('customer'),
  'POST /reports of request': each('booked', 'matched', 'losing'),
  'GET /helpers/{helperId} of blocked': anyHelper,

  // Every user is answered. What counts is that the answer holds no secret of another's.
  'GET /helpers/{helperId}': anyUser,
  'GET /helpers/{helperId}/reviews': anyUser,
  'GET /requests': anyUser,
  'GET /requests/{requestId}/transfer': anyUser,
  'GET /matches': anyUser,
  'GET /nearby-jobs': anyUser,
  'GET /notifications': anyUser,
  'GET /blocks': anyUser,
  'GET /me/earnings': anyUser,
  'GET /me/earnings/jobs': anyUser,
  'GET /me/data': anyUser,
};

/** A job's moment makes no difference to these, so they are tried once it is Completed. */
export const otherRules = {
  'GET /health': anyone,
  'GET /ready': anyone,
  'GET /openapi.json': anyone,
  'GET /operator': anyone,
  'POST /crash-reports': anyone,
  'POST /auth/register': anyone,
  'POST /auth/sign-in': anyone,
  'POST /auth/reset-code': anyone,
  'POST /auth/reset-password': anyone,
  'POST /webhooks/razorpay': anyone,

  'GET /geo/search': anyUser,
  'GET /geo/city': anyUser,
  'GET /geo/reverse': anyUser,
  'GET /me': anyUser,
  'PATCH /me': anyUser,
  'PUT /me/password': anyUser,
  'PUT /me/device': anyUser,
  'POST /notifications/read': anyUser,
  'POST /me/uploads': anyUser,
  'GET /media/avatars/{subjectId}/{file}': anyUser,

  // These name a draft of the customer's.
  'POST /requests/uploads': each('customer'),
  'PUT /media/{folder}/{subjectId}/{file}': each('customer'),
  'POST /requests': anyUser,

  'GET /me/helper': anyUser,
  'PUT /me/helper/categories': anyHelper,
  'PUT /me/helper/area': anyHelper,
  'PUT /me/helper/payout': anyHelper,
  'PUT /me/helper/active': anyHelper,
  'PUT /me/helper/about': anyUser,
  // The job suits the stranger and the blocked helper alike.
  'POST /nearby-jobs/{requestId}/matches': each('stranger'),

  // These name the customer.
  'DELETE /blocks/{userId}': anyUser,
  'PUT /blocks/{userId}': each('booked', 'matched', 'losing', 'blocked'),

  'POST /auth/sign-out': anyUser,
  'POST /me/deletion': anyUser,
};

export const rules = { ...jobRules, ...otherRules };
