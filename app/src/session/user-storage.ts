import type { StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import type { Device } from '../device/device';
import type { Session } from './session';

/** Storage for the signed-in user. Work that ends after they have signed out leaves nothing for the next. */
export function userStorage(storage: Device['storage'], session: StoreApi<Session>): StateStorage {
  const { token } = session.getState();
  const isSignedIn = () => token !== null && session.getState().token === token;
  return {
    getItem: (key) => (isSignedIn() ? storage.getItem(key) : null),
    // On a full disk the app still works, from memory.
    setItem: (key, value) => isSignedIn() && storage.setItem(key, value).catch(() => undefined),
    removeItem: (key) => storage.removeItem(key),
  };
}
