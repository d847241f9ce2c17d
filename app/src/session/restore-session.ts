import { Image } from 'expo-image';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Device } from '../device/device';
import type { Session } from './session';

const STORAGE_KEY = 'session';

const signedOut = { token: null, userId: null, role: 'customer', isNewcomer: false } as const;

async function eraseUserData({ tokenStore, storage, eraseFiles, push }: Device) {
  const keys = (await storage.getAllKeys()).filter((key) => key !== STORAGE_KEY);
  // One that fails must not spare the rest.
  await Promise.allSettled([
    tokenStore.erase(),
    ...keys.map((key) => storage.removeItem(key)),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    push?.dismissAll(),
  ]);
  eraseFiles();
}

const createSession = (device: Device) =>
  createStore<Session>()(
    persist(
      (set, get): Session => ({
        ...signedOut,
        chosenLanguage: null,
        hasSignedIn: false,
        isLeaving: false,
        async signIn({ token, user }, options) {
          await device.tokenStore.write(token);
          set({
            token,
            userId: user.id,
            role: user.isHelper ? 'helper' : 'customer',
            hasSignedIn: true,
            ...options,
          });
        },
        async signOut() {
          set(signedOut);
          await eraseUserData(device);
        },
        async leave(endOnServer) {
          const { token } = get();
          set({ isLeaving: true });
          await endOnServer().finally(() => set({ isLeaving: false }));
          // The socket may have brought the news first.
          if (get().token === token) await get().signOut();
        },
        setRole: (role) => void set({ role }),
        chooseLanguage: (chosenLanguage) => void set({ chosenLanguage }),
      }),
      {
        name: STORAGE_KEY,
        storage: createJSONStorage(() => device.storage),
        partialize: ({ userId, role, chosenLanguage, hasSignedIn }) => ({
          userId,
          role,
          chosenLanguage,
          hasSignedIn,
        }),
        skipHydration: true,
      },
    ),
  );

export async function restoreSession(device: Device) {
  const session = createSession(device);
  await session.persist.rehydrate();

  // iOS keeps the secure store across a reinstall, so a token counts only beside this install's user id.
  // Android can lose the key to its store, and the way out of that is to sign in again.
  const token = session.getState().userId && (await device.tokenStore.read().catch(() => null));
  if (token) session.setState({ token });
  else void session.getState().signOut();
  return session;
}
