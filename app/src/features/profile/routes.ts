import type { Screens } from '../../navigation/routes';
import { ChangePasswordScreen } from './change-password-screen';
import { DeleteAccountScreen } from './delete-account-screen';
import { EditDetailsScreen } from './edit-details-screen';

declare module '../../navigation/routes' {
  interface RouteParams {
    EditDetails: undefined;
    ChangePassword: undefined;
    DeleteAccount: undefined;
  }
}

export const profileScreens: Screens = {
  EditDetails: { component: EditDetailsScreen },
  ChangePassword: { component: ChangePasswordScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};
