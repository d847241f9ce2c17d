import type { Database } from '../../platform/database/database';
import { actedAs, matchIdsOf } from './involvement';

// What a user's download holds. Every column is named, so that a new one is not given out unseen.

export const accountRecords = (db: Database, userId: string) => ({
  account: db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'phone', 'birthday', 'photoUrl', 'language', 'createdAt', 'suspendedAt'])
    .where('id', '=', userId),
  helperProfile: db
    .selectFrom('helperProfiles')
    .select(['bio', 'categories', 'homeLat', 'homeLng', 'homeArea', 'radiusKm', 'onboardingStep', 'active'])
    .select(['adultConfirmed', 'idChecked', 'ratingAvg', 'ratingCount', 'jobsCompleted'])
    .where('userId', '=', userId),
  signIns: db
    .selectFrom('sessions')
    .innerJoin('users', 'users.authUid', 'sessions.authUid')
    .select(['sessions.createdAt', 'expiresAt'])
    .where('users.id', '=', userId),
  devices: db.selectFrom('devices').select('platform').where('userId', '=', userId),
  photos: db
    .selectFrom('uploads')
    .select(['url', 'storedAt'])
    .where('ownerId', '=', userId)
    .where('storedAt', 'is not', null),
  notifications: db
    .selectFrom('notifications')
    .select(['kind', 'requestId', 'amountPaise', 'count', 'note', 'createdAt', 'readAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt'),
  blocks: db.selectFrom('blocks').select(['blockedId', 'createdAt']).where('blockerId', '=', userId),
  reportsMade: db
    .selectFrom('reports')
    .select(['kind', 'subjectId', 'reason', 'details', 'createdAt', 'closedAt'])
    .where('reporterId', '=', userId),
});

const review = ['requestId', 'stars', 'comment', 'reviews.createdAt'] as const;

export const jobRecords = (db: Database, userId: string) => ({
  requests: db
    .selectFrom('requests')
    .select(['id', 'status', 'title', 'description', 'categoryId', 'budgetPaise', 'photoUrls', 'createdAt'])
    .select(['addressText', 'locality', 'lat', 'lng', 'postedLat', 'postedLng'])
    .select(['preferredStart', 'preferredEnd', 'askedForHelperId', 'bookedHelperId'])
    .where('customerId', '=', userId)
    .orderBy('createdAt'),
  matches: db
    .selectFrom('matches')
    .innerJoin('requests', 'requests.id', 'requestId')
    .select(['matches.id', 'requestId', 'title', 'helperId', 'state', 'matches.createdAt'])
    .where('matches.id', 'in', matchIdsOf(db, userId)),
  bookings: db
    .selectFrom('bookings')
    .select(['requestId', 'pricePaise', 'scheduledAt', 'workDoneAt', 'createdAt'])
    .where('matchId', 'in', matchIdsOf(db, userId)),
  jobTimelines: db
    .selectFrom('requestEvents as event')
    .innerJoin('bookings', 'bookings.requestId', 'event.requestId')
    .select(['event.requestId', 'status', 'actor', 'event.createdAt'])
    .where('matchId', 'in', matchIdsOf(db, userId))
    .orderBy('event.createdAt'),
  messagesSent: db
    .selectFrom('messages')
    .select(['matchId', 'text', 'photoUrl', 'sentAt', 'readAt'])
    .where('matchId', 'in', matchIdsOf(db, userId))
    .where('senderId', '=', userId)
    .orderBy('sentAt'),
  offersMade: db
    .selectFrom('offers')
    .innerJoin('matches', 'matches.id', 'matchId')
    .select(['requestId', 'amountPaise', 'note', 'startsAt', 'offers.state', 'offers.createdAt'])
    .where('helperId', '=', userId),
  pricesSuggested: db
    .selectFrom('counterOffers as counter')
    .innerJoin('offers', 'offers.id', 'offerId')
    .innerJoin('matches', 'matches.id', 'matchId')
    .select(['requestId', 'counter.amountPaise', 'counter.createdAt'])
    .where('matchId', 'in', matchIdsOf(db, userId))
    .where('customerId', '=', userId),
  timesProposed: db
    .selectFrom('timeProposals')
    .select(['requestId', 'startsAt', 'state', 'createdAt'])
    .where(actedAs(db, userId, 'proposedBy')),
  disputesOpened: db
    .selectFrom('disputes')
    .select(['requestId', 'reason', 'createdAt', 'closedAt'])
    .where(actedAs(db, userId, 'openedBy')),
  reviewsWritten: db
    .selectFrom('reviews')
    .innerJoin('requests', 'requests.id', 'requestId')
    .select([...review, 'reviews.removedAt'])
    .where('customerId', '=', userId),
  reviewsReceived: db
    .selectFrom('reviews')
    .select(review)
    .where('helperId', '=', userId)
    .where('removedAt', 'is', null),
});

export const moneyRecords = (db: Database, userId: string) => ({
  payments: db
    .selectFrom('orders')
    .select(['id', 'kind', 'requestId', 'status', 'amountPaise', 'feePaise', 'refundedPaise', 'createdAt'])
    .where('customerId', '=', userId),
  transfersClaimed: db
    .selectFrom('transferClaims as claim')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select(['orderId', 'reference', 'state', 'reason', 'claim.createdAt'])
    .where('customerId', '=', userId),
  moneyReceived: db
    .selectFrom('receipts')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select([
      'orderId',
      'source',
      'reference',
      'receipts.amountPaise',
      'payerEncrypted as account',
      'receivedAt',
    ])
    .where('customerId', '=', userId),
  earnings: db
    .selectFrom('orders')
    .select(['kind', 'requestId', 'releasedPaise', 'resolvedAt'])
    .where('helperId', '=', userId)
    .where('status', '=', 'Released'),
  payoutAccounts: db
    .selectFrom('payoutAccounts')
    .select(['masked as account', 'createdAt'])
    .where('userId', '=', userId),
  payouts: db
    .selectFrom('payouts')
    .select(['kind', 'requestId', 'amountPaise', 'destinationEncrypted as account', 'state', 'reference'])
    .select(['note', 'createdAt', 'resolvedAt'])
    .where('userId', '=', userId),
});
