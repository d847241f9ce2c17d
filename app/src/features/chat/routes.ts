import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    Chat: { matchId: string };
  }
}

export const chatScreens: Screens = {};
