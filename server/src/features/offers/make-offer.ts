import type * as api from '@oddjobs/core/api/offers';
import type { Body } from '@oddjobs/core/endpoint';
import { refuse } from '@oddjobs/core/errors';
import { limits } from '@oddjobs/core/limits';
import { after } from '@oddjobs/core/time';
import type { Context } from '../../context';
import { transact } from '../../platform/transaction';
import { addressedTo, lockOwnMatch } from '../matching/match';
import { offerAt, selectOffers } from '../matching/offer-view';
import { notify } from '../notifications/notify';
import { requirePlannable } from '../requests/planned-time';
import { requireStep } from '../requests/status';

export const makeOffer = (
  context: Context,
  userId: string,
  matchId: string,
  body: Body<typeof api.makeOffer>,
) =>
  transact(context, async (tx) => {
    const { db, now } = tx;
    const { request, match } = await lockOwnMatch(tx, matchId, userId);
    const earlier = (await selectOffers(db).where('matchId', '=', matchId).execute()).map((offer) =>
      offerAt(now, offer),
    );
    const repeated = earlier.find(({ key }) => key === body.key);
    if (repeated) return repeated;

    requireStep(match.role, 'offer', request.status);
    if (match.closedAt) refuse('threadClosed');
    if (earlier.length >= limits.offersPerMatch) refuse('tooManyOffers');
    if (body.startsAt) requirePlannable(body.startsAt, now);

    await db
      .updateTable('offers')
      .set({ state: 'Replaced' })
      .where('matchId', '=', matchId)
      .where('state', '=', 'Active')
      .execute();
    await db.updateTable('matches').set({ state: 'Offered' }).where('id', '=', matchId).execute();
    const offer = await db
      .insertInto('offers')
      .values({ ...body, matchId, createdAt: now, expiresAt: after('offer', now) })
      .returningAll()
      .executeTakeFirstOrThrow();

    const { amountPaise } = offer;
    const meetsCounter = earlier.some(
      ({ state, counterPaise }) => state === 'Active' && counterPaise === amountPaise,
    );
    await notify(tx, {
      ...addressedTo('customer', match),
      kind: meetsCounter ? 'counterAccepted' : 'offered',
      amountPaise,
    });
    return offerAt(now, { ...offer, counterPaise: null });
  });
