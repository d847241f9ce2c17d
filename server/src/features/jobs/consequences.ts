import type { Actor, Role, Status } from '@oddjobs/core/job-flow';
import { after } from '@oddjobs/core/time';
import type { Tx } from '../../context';
import type { Order } from '../../payments/orders';
import { enqueue } from '../../platform/queue';
import { closeMatches } from '../matching/closing';
import { addressedTo } from '../matching/match';
import { notify } from '../notifications/notify';
import type { JobRequest } from '../requests/request';
import { tellPair, updateBooking } from './booking';

interface Cause {
  actor: Actor;
  note?: string;
  /** As the step left it, if the step moved money. */
  order?: Order;
}

type Consequence = (tx: Tx, request: JobRequest, cause: Cause) => Promise<unknown>;

/** Closes the threads of the helpers who were not booked, and tells those who had made an offer. */
async function dismissHelpers(tx: Tx, request: JobRequest, kind: 'notChosen' | 'cancelled' | 'expired') {
  const offering = (await closeMatches(tx, request, 'Declined')).filter(({ hadOffer }) => hadOffer);
  await notify(tx, ...offering.map((match) => ({ ...addressedTo('helper', match), kind })));
}

/** Stops a booking's timers, closes what was open on it, and frees its helper for other work. */
async function endBooking(tx: Tx, requestId: string, helperId: string) {
  const { db, now } = tx;
  await updateBooking(tx, requestId, {
    startReminderAt: null,
    stuckAt: null,
    completeReminderAt: null,
    autoCompleteAt: null,
  });
  for (const table of ['matches', 'disputes'] as const) {
    await db
      .updateTable(table)
      .set({ closedAt: now })
      .where('requestId', '=', requestId)
      .where('closedAt', 'is', null)
      .execute();
  }
  await enqueue(db, 'matchHelper', { helperId });
}

/** What follows when a job enters each status, besides the money. */
export const consequences: Record<Exclude<Status, 'Open'>, Consequence> = {
  async Booked(tx, request, { order }) {
    await dismissHelpers(tx, request, 'notChosen');
    await tellPair(
      tx,
      request,
      { customer: 'booked', helper: 'booked' },
      { amountPaise: order?.amountPaise },
    );
  },

  async Arrived(tx, request) {
    await updateBooking(tx, request.id, { startReminderAt: null });
    await tellPair(tx, request, { customer: 'arrived' });
  },

  async InProgress(tx, request) {
    const dispute = await tx.db
      .selectFrom('disputes')
      .select('key')
      .where('requestId', '=', request.id)
      .executeTakeFirst();
    await updateBooking(tx, request.id, {
      stuckAt: null,
      completeReminderAt: dispute ? null : after('completeReminder', tx.now),
      autoCompleteAt: dispute ? null : after('autoComplete', tx.now),
    });
    await tellPair(tx, request, { customer: 'started' });
  },

  async Completed(tx, request, { actor, note, order }) {
    if (!order) throw new Error('A job completes only by a release');
    // The profile's row before the queue's, in the order that saving a helper's settings locks them.
    await tx.db
      .updateTable('helperProfiles')
      .set((eb) => ({ jobsCompleted: eb('jobsCompleted', '+', 1) }))
      .where('userId', '=', order.helperId)
      .execute();
    await endBooking(tx, request.id, order.helperId);
    const customer = actor === 'customer' ? undefined : 'completedForYou';
    await tellPair(
      tx,
      request,
      { customer, helper: 'completed' },
      { amountPaise: order.releasedPaise, note },
    );
  },

  async Cancelled(tx, request, { actor, note, order }) {
    const unlessBy = (role: Role) => (actor === role ? undefined : 'cancelled');
    if (order) {
      await endBooking(tx, request.id, order.helperId);
      return tellPair(tx, request, { customer: unlessBy('customer'), helper: unlessBy('helper') }, { note });
    }
    await dismissHelpers(tx, request, 'cancelled');
    if (actor !== 'customer')
      await notify(tx, { userId: request.customerId, kind: 'cancelled', requestId: request.id, note });
  },

  async Expired(tx, request) {
    await dismissHelpers(tx, request, 'expired');
    await notify(tx, { userId: request.customerId, kind: 'expired', requestId: request.id });
  },
};
