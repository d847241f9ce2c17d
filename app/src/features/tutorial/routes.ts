import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    Tutorial: undefined;
  }
}

export const tutorialScreens: Screens = {};
