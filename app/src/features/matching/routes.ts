import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    Matching: { requestId: string };
    NearbyJobs: undefined;
  }
}

export const matchingScreens: Screens = {};
