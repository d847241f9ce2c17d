import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    Earnings: undefined;
    Receipt: { requestId: string };
  }
}

export const moneyScreens: Screens = {};
