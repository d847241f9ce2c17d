import type { CategoryId } from '@oddjobs/core/categories';
import type { Screens } from '../../navigation/routes';
import { NewRequestScreen } from './new-request-screen';

declare module '../../navigation/routes' {
  interface RouteParams {
    NewRequest: { bookAgainFrom?: string; categoryId?: CategoryId } | undefined;
  }
}

export const requestsScreens: Screens = { NewRequest: { component: NewRequestScreen } };
