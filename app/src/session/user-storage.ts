import { useState } from 'react';
import type { StateStorage } from 'zustand/middleware';
import { useDevice } from '../device/device';
import { useIsStillSignedIn } from './session';

/** Storage for the signed-in user. Work that ends after they have signed out cannot touch the next one's. */
export function useUserStorage() {
  const { storage } = useDevice();
  const isSignedIn = useIsStillSignedIn();
  const [userStorage] = useState<StateStorage>({
    getItem: (key) => (isSignedIn() ? storage.getItem(key) : null),
    // On a full disk the app still works, from memory.
    setItem: (key, value) => isSignedIn() && storage.setItem(key, value).catch(() => undefined),
    removeItem: (key) => isSignedIn() && storage.removeItem(key),
  });
  return userStorage;
}
