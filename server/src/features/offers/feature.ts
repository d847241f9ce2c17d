import * as api from '@oddjobs/core/api/offers';
import type { Feature } from '../../context';
import { counterOffer, dropOffer } from './answer-offer';
import { expireOffers } from './expiry';
import { makeOffer } from './make-offer';

export const offers: Feature = {
  routes(route, context) {
    route(api.makeOffer, ({ userId, params, body }) => makeOffer(context, userId, params.matchId, body));
    route(api.withdrawOffer, ({ userId, params }) => dropOffer(context, userId, params.offerId, 'Withdrawn'));
    route(api.declineOffer, ({ userId, params }) => dropOffer(context, userId, params.offerId, 'Declined'));
    route(api.counterOffer, ({ userId, params, body }) =>
      counterOffer(context, userId, params.offerId, body),
    );
  },
  sweeps: [expireOffers],
};
