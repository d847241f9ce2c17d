import type { Screens } from '../../navigation/routes';
import { MakeOfferScreen } from './make-offer-screen';
import { OfferReviewScreen } from './offer-review-screen';

declare module '../../navigation/routes' {
  interface RouteParams {
    MakeOffer: { matchId: string };
    OfferReview: { matchId: string };
  }
}

export const offersScreens: Screens = {
  MakeOffer: { component: MakeOfferScreen },
  OfferReview: { component: OfferReviewScreen },
};
