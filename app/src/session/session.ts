import type { User } from '@oddjobs/core/api/accounts';
import type { Role } from '@oddjobs/core/job-flow';
import type { Language } from '@oddjobs/core/texts/languages';
import { useState } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useDevice } from '../device/device';
import { requiredContext } from '../required-context';

export interface Session {
  token: string | null;
  userId: string | null;
  role: Role;
  /** Null while the app follows the phone. */
  chosenLanguage: Language | null;
  /** Whether anyone has ever signed in on this install. */
  hasSignedIn: boolean;
  /** The account was created since the app started. */
  isNewcomer: boolean;
  /** The user has asked the server to end this session, so its end is no surprise. */
  isLeaving: boolean;
  signIn: (answer: { token: string; user: User }, options?: { isNewcomer: boolean }) => Promise<void>;
  /** Forgets the user on this phone. It does not tell the server. */
  signOut: () => Promise<void>;
  /** Signs out once the server has ended the session, and stays signed in if that fails. */
  leave: (endOnServer: () => Promise<unknown>) => Promise<void>;
  setRole: (role: Role) => void;
  chooseLanguage: (language: Language) => void;
}

export const [SessionContext, useSessionStore] = requiredContext<StoreApi<Session>>('Session');

export const useSession = <Part>(select: (session: Session) => Part) => useStore(useSessionStore(), select);

/** Gives a check that the session in which the caller mounted has not ended since. */
export function useIsStillSignedIn() {
  const session = useSessionStore();
  const [token] = useState(session.getState().token);
  return () => token !== null && session.getState().token === token;
}

export function useLanguage() {
  const device = useDevice();
  return useSession((session) => session.chosenLanguage) ?? device.language();
}
