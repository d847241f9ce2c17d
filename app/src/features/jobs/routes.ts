import type { Screens } from '../../navigation/routes';
import { CorrectPinScreen } from './correct-pin-screen';
import { DisputeScreen } from './dispute-screen';
import { JobScreen } from './job-screen';

declare module '../../navigation/routes' {
  interface RouteParams {
    /** The request while it is Open, and the job from then on. A helper's `matchId` saves a round trip. */
    Job: { requestId: string; matchId?: string | null };
    CorrectPin: { requestId: string };
    Dispute: { requestId: string };
  }
}

export const jobsScreens: Screens = {
  Job: { component: JobScreen },
  CorrectPin: { component: CorrectPinScreen },
  Dispute: { component: DisputeScreen },
};
