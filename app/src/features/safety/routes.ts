import type { ReportSubject } from '@oddjobs/core/api/safety';
import type { Screens } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface RouteParams {
    Report: { subject: ReportSubject };
    BlockedPeople: undefined;
  }
}

export const safetyScreens: Screens = {};
