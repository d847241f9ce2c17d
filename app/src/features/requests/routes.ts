import type { Screens } from '../../navigation/routes';
import { NewRequestScreen } from './new-request-screen';

declare module '../../navigation/routes' {
  interface RouteParams {
    NewRequest: { bookAgainFrom: string } | undefined;
  }
}

export const requestsScreens: Screens = { NewRequest: { component: NewRequestScreen } };
