import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    NewRequest: { bookAgainFrom: string } | undefined;
    Camera: undefined;
  }
}

export const requestsScreens: Screens = {};
