import type { Screens } from '../../navigation/routes';
import { CreateAccountScreen } from './create-account-screen';
import { ForgotPasswordScreen } from './forgot-password-screen';
import { ResetPasswordScreen } from './reset-password-screen';
import { SignInScreen } from './sign-in-screen';

declare module '../../navigation/routes' {
  interface RouteParams {
    CreateAccount: undefined;
    SignIn: undefined;
    ForgotPassword: { email: string };
    ResetPassword: { email: string };
  }
}

export const accountsScreens: Screens = {
  CreateAccount: { component: CreateAccountScreen },
  SignIn: { component: SignInScreen },
  ForgotPassword: { component: ForgotPasswordScreen },
  ResetPassword: { component: ResetPasswordScreen },
};
