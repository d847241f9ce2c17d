import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    EditDetails: undefined;
    ChangePassword: undefined;
    DeleteAccount: undefined;
  }
}

export const profileScreens: Screens = {};
