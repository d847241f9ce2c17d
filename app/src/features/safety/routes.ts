import type { Person } from '@oddjobs/core/api/accounts';
import type { ReportSubject } from '@oddjobs/core/api/safety';
import type { Screens } from '../../navigation/routes';
import { BlockedPeopleScreen } from './blocked-people-screen';
import { ReportScreen } from './report-screen';

declare module '../../navigation/routes' {
  interface RouteParams {
    /** With the person behind the subject, it ends by offering to block them. */
    Report: { subject: ReportSubject; person?: Person };
    BlockedPeople: undefined;
  }
}

export const safetyScreens: Screens = {
  Report: { component: ReportScreen },
  BlockedPeople: { component: BlockedPeopleScreen },
};
