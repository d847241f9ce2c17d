import { durationsMs, lengths, limits } from '../../limits';

export const accounts = {
  tagline: 'Help from your neighbours',
  fields: {
    name: 'Name',
    email: 'Email',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: `At least ${lengths.password.min} characters`,
    phone: 'Phone',
    phoneHint: 'Shared only with the other person on a booked job',
    birthday: 'Birthday',
    birthdayHint: 'Day, month and year, like 25/12/1990',
    code: 'Code',
  },
  create: {
    title: 'Create account',
    haveAccount: 'Already have an account?',
    agreement: 'By creating an account you agree to these:',
    terms: 'Terms',
    privacy: 'Privacy notice',
  },
  signIn: {
    title: 'Sign in',
    forgotPassword: 'Forgot password?',
    newHere: 'New to Odd Jobs?',
  },
  reset: {
    title: 'Reset password',
    explanation: "Enter your account's email and we'll send you a code.",
    sendCode: 'Send code',
    codeSent: `If {{email}} has an account, we have sent it a code of ${limits.resetCodeDigits} digits. It works for ${durationsMs.resetCode / 60_000} minutes.`,
    sendAgain: 'Send a new code',
    sentAgain: 'We have sent a new code',
    setPassword: 'Set new password',
    done: 'Password changed. Your other devices are signed out',
  },
  signOut: 'Sign out',
} as const;
