import type { OnboardingStep } from '@oddjobs/core/api/helpers';
import type { Screens } from '../../navigation/routes';
import { EditHelperStepScreen } from './edit-helper-step-screen';
import { HelperProfileScreen } from './helper-profile-screen';
import { HelperSettingsScreen } from './helper-settings-screen';
import { HelperWizardScreen } from './helper-wizard-screen';

declare module '../../navigation/routes' {
  interface RouteParams {
    /** Without a step, it resumes where it was left. */
    HelperWizard: { step: OnboardingStep } | undefined;
    HelperSettings: undefined;
    EditHelperStep: { step: OnboardingStep };
    /** With a match, the profile offers Chat and View offer. */
    HelperProfile: { helperId: string; matchId?: string };
  }
}

export const helpersScreens: Screens = {
  HelperWizard: { component: HelperWizardScreen },
  HelperSettings: { component: HelperSettingsScreen },
  EditHelperStep: { component: EditHelperStepScreen },
  HelperProfile: { component: HelperProfileScreen },
};
