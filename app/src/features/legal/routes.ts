import type { LegalPage } from '@oddjobs/core/api/legal';
import type { Screens } from '../../navigation/routes';
import { LegalScreen } from './legal-screen';

declare module '../../navigation/routes' {
  interface RouteParams {
    Legal: { page: LegalPage };
  }
}

export const legalScreens: Screens = { Legal: { component: LegalScreen } };
