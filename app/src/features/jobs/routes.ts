import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    /** The request while it is Open, and the job from then on. */
    Job: { requestId: string };
    CorrectPin: { requestId: string };
    Dispute: { requestId: string };
  }
}

export const jobsScreens: Screens = {};
