import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    Legal: { page: 'terms' | 'privacy' | 'contact' | 'deletion' };
  }
}

export const legalScreens: Screens = {};
