import type { Context, Tx } from '../../context';
import { transact } from '../../platform/transaction';
import { notify, signalChange } from '../notifications/notify';
import type { JobRequest } from '../requests/request';
import { requireStep } from '../requests/status';
import { addressedTo, lockOwnMatch } from './match';
import { rematch } from './match-request';

/**
 * Makes a locked request's threads read-only and ends their offers: one helper's, or else all but the booked
 * helper's. Gives each match that it closed, with whether it had an offer.
 */
export async function closeMatches(
  tx: Tx,
  request: JobRequest,
  state: 'Declined' | 'Withdrawn',
  helperId?: string,
) {
  const closed = await tx.db
    .updateTable('matches')
    .set({ state, closedAt: tx.now })
    .where((eb) => eb.and({ requestId: request.id, helperId }))
    .where('state', '!=', 'Accepted')
    .where('closedAt', 'is', null)
    .returningAll()
    .execute();
  if (closed.length === 0) return [];

  const offers = await tx.db
    .updateTable('offers')
    .set({ state })
    .where(
      'matchId',
      'in',
      closed.map(({ id }) => id),
    )
    .where('state', '=', 'Active')
    .returning('matchId')
    .execute();
  signalChange(tx, request.id, [request.customerId, ...closed.map((match) => match.helperId)]);
  return closed.map((match) => ({ ...match, hadOffer: offers.some(({ matchId }) => matchId === match.id) }));
}

/** Takes one helper off a locked, Open request, and matches the next best in their place. */
export async function replaceHelper(tx: Tx, request: JobRequest, helperId: string) {
  const closed = await closeMatches(tx, request, 'Withdrawn', helperId);
  if (closed.length > 0) await rematch(tx, request);
}

export const pass = (context: Context, userId: string, matchId: string) =>
  transact(context, async (tx) => {
    const { request, match } = await lockOwnMatch(tx, matchId, userId);
    if (match.role === 'helper' && match.closedAt && match.state === 'Withdrawn') return;
    requireStep(match.role, 'pass', request.status);
    if (match.state === 'Offered')
      await notify(tx, { ...addressedTo('customer', match), kind: 'offerWithdrawn' });
    await replaceHelper(tx, request, userId);
  });
