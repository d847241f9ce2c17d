import type { Screens } from '../../navigation/routes';
import { MatchingScreen } from './matching-screen';
import { NearbyJobsScreen } from './nearby-jobs-screen';

declare module '../../navigation/routes' {
  interface RouteParams {
    Matching: { requestId: string };
    NearbyJobs: undefined;
  }
}

export const matchingScreens: Screens = {
  Matching: { component: MatchingScreen },
  NearbyJobs: { component: NearbyJobsScreen },
};
