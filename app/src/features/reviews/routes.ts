import type { Screens } from '../../navigation/routes';
import { ReviewScreen } from './review-screen';

declare module '../../navigation/routes' {
  interface RouteParams {
    Review: { requestId: string; tipOnly?: boolean };
  }
}

export const reviewsScreens: Screens = { Review: { component: ReviewScreen } };
