import type { Screens } from '../../navigation/routes';
import { TutorialScreen } from './tutorial-screen';

declare module '../../navigation/routes' {
  interface RouteParams {
    Tutorial: undefined;
  }
}

export const tutorialScreens: Screens = {
  Tutorial: { component: TutorialScreen, options: { gestureEnabled: false } },
};
