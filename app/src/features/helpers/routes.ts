import type { OnboardingStep } from '@oddjobs/core/api/helpers';
import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    HelperWizard: undefined;
    HelperSettings: undefined;
    EditHelperStep: { step: OnboardingStep };
    /** With a match, the profile offers Chat and View offer. */
    HelperProfile: { helperId: string; matchId?: string };
  }
}

export const helpersScreens: Screens = {};
