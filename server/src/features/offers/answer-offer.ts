import type * as api from '@oddjobs/core/api/offers';
import type { Body } from '@oddjobs/core/endpoint';
import { refuse, refuseField } from '@oddjobs/core/errors';
import { otherRole } from '@oddjobs/core/job-flow';
import { limits } from '@oddjobs/core/limits';
import type { Context } from '../../context';
import { transact } from '../../platform/transaction';
import { addressedTo } from '../matching/match';
import { notify } from '../notifications/notify';
import { requireStep } from '../requests/status';
import { endOffer, lockOwnOffer } from './offer';

const endings = {
  Withdrawn: { by: 'helper', action: 'offer', kind: 'offerWithdrawn' },
  Declined: { by: 'customer', action: 'answerOffer', kind: 'offerDeclined' },
} as const;

/** The helper withdraws an offer, or the customer declines it. */
export const dropOffer = (context: Context, userId: string, offerId: string, state: keyof typeof endings) =>
  transact(context, async (tx) => {
    const { by, action, kind } = endings[state];
    const { request, match, offer } = await lockOwnOffer(tx, offerId, userId);
    if (match.role === by && offer.state === state) return offer;
    requireStep(match.role, action, request.status);
    if (offer.state !== 'Active') refuse('offerGone');

    await endOffer(tx, offer, state);
    await notify(tx, { ...addressedTo(otherRole(by), match), kind });
    return { ...offer, state };
  });

export const counterOffer = (
  context: Context,
  userId: string,
  offerId: string,
  body: Body<typeof api.counterOffer>,
) =>
  transact(context, async (tx) => {
    const { request, match, offer } = await lockOwnOffer(tx, offerId, userId);
    const earlier = await tx.db
      .selectFrom('counterOffers')
      .select('key')
      .where('offerId', '=', offerId)
      .execute();
    if (earlier.some(({ key }) => key === body.key)) return offer;

    const { amountPaise } = body;
    requireStep(match.role, 'answerOffer', request.status);
    if (offer.state !== 'Active') refuse('offerGone');
    if (amountPaise === offer.amountPaise) refuseField('amountPaise', 'counterUnchanged');
    if (earlier.length >= limits.offersPerMatch) refuse('tooManyOffers');

    await tx.db
      .insertInto('counterOffers')
      .values({ ...body, offerId, createdAt: tx.now })
      .execute();
    await notify(tx, { ...addressedTo('helper', match), kind: 'countered', amountPaise });
    return { ...offer, counterPaise: amountPaise };
  });
