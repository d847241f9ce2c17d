import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    Review: { requestId: string };
  }
}

export const reviewsScreens: Screens = {};
