import {
  getMe,
  register,
  requestResetCode,
  resetPassword,
  signIn,
  signOut,
  updateMe,
} from '@oddjobs/core/api/accounts';
import type { Body } from '@oddjobs/core/endpoint';
import { useEffect } from 'react';
import { useApi } from '../../api/connection';
import { useRead } from '../../api/use-read';
import { useRefresh } from '../../api/use-refresh';
import { useWrite, type WriteOptions } from '../../api/use-write';
import { useOnline } from '../../device/online';
import { useLanguage, useSession } from '../../session/session';

export const useMe = () => useRead(getMe);

export function useCreateAccount(options: WriteOptions) {
  const startSession = useSession((session) => session.signIn);
  const language = useLanguage();
  return useWrite(async ({ call }, details: Omit<Body<typeof register>, 'language'>) => {
    await startSession(await call(register, { body: { ...details, language } }), { isNewcomer: true });
  }, options);
}

export function useSignIn(options: WriteOptions) {
  const startSession = useSession((session) => session.signIn);
  return useWrite(async ({ call }, body: Body<typeof signIn>) => {
    await startSession(await call(signIn, { body }));
  }, options);
}

export const useRequestResetCode = (options: WriteOptions<Body<typeof requestResetCode>>) =>
  useWrite(async ({ call }, body: Body<typeof requestResetCode>) => {
    await call(requestResetCode, { body });
    return body;
  }, options);

export function useResetPassword(options: WriteOptions) {
  const startSession = useSession((session) => session.signIn);
  return useWrite(async ({ call }, body: Body<typeof resetPassword>) => {
    await startSession(await call(resetPassword, { body }));
  }, options);
}

/** A write like any other: a phone that only looked signed out would go on getting the user's pushes. */
export function useSignOut() {
  const leave = useSession((session) => session.leave);
  return useWrite(({ call }) => leave(() => call(signOut)));
}

/** Keeps the account in the app's language, since the server words push and mail in that. */
export function useLanguageOnAccount() {
  const { call } = useApi();
  const refresh = useRefresh();
  const online = useOnline();
  const language = useLanguage();
  const savedLanguage = useMe().data?.language;

  useEffect(() => {
    if (!online || !savedLanguage || savedLanguage === language) return;
    call(updateMe, { body: { language } }).then(
      (me) => refresh.put(getMe, me),
      // The next start or reconnect tries again.
      () => undefined,
    );
  }, [online, savedLanguage, language, call, refresh]);
}
