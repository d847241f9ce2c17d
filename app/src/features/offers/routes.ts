import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    MakeOffer: { matchId: string };
    OfferReview: { matchId: string };
  }
}

export const offersScreens: Screens = {};
