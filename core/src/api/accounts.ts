import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, instant } from '../fields/common';
import { birthday, currentPassword, email, name, newPassword, phone, resetCode } from '../fields/person';
import { languages } from '../texts/languages';
import { photoUrl } from './photos';

const language = z.enum(languages);

const user = z.object({
  id,
  authUid: id,
  name: z.string(),
  email: z.string(),
  phone: z.string(),
  birthday: z.string().nullable(),
  photoUrl: z.string().nullable(),
  isHelper: z.boolean(),
  language,
  createdAt: instant,
});

export type User = z.input<typeof user>;

/** All that one user sees of another. The name is empty once the account is deleted. */
export const person = z.object({ id, name: z.string(), photoUrl: z.string().nullable() });

export type Person = z.input<typeof person>;

const session = z.object({ token: z.string(), user });

export const register = endpoint({
  method: 'POST',
  path: '/auth/register',
  summary: 'Create an account and sign in',
  public: true,
  body: z.object({
    name,
    email,
    password: newPassword,
    phone,
    birthday: birthday.optional(),
    language: language.default('en'),
  }),
  response: session,
});

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/sign-in',
  summary: 'Sign in. A wrong password is a field error, not a 401',
  public: true,
  body: z.object({ email, password: currentPassword }),
  response: session,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this session, with its socket and its push token',
});

export const requestResetCode = endpoint({
  method: 'POST',
  path: '/auth/reset-code',
  summary: 'Email a password reset code. The answer is the same for an unknown address',
  public: true,
  body: z.object({ email }),
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/reset-password',
  summary: 'Set a new password with the emailed code, sign out every device, and sign in here',
  public: true,
  body: z.object({ email, code: resetCode, newPassword }),
  response: session,
});

export const getMe = endpoint({ method: 'GET', path: '/me', summary: 'The signed-in user', response: user });

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the details that are given. A new email needs the password',
  body: z.object({ name, email, phone, birthday, photoUrl, language, password: currentPassword }).partial(),
  response: user,
});

export const changePassword = endpoint({
  method: 'PUT',
  path: '/me/password',
  summary: 'Change the password and sign out every other device',
  body: z.object({ password: currentPassword, newPassword }),
});
