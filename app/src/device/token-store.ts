import * as SecureStore from 'expo-secure-store';
import type { Device } from './device';

const KEY = 'session-token';

/** A session must not travel to another phone in a backup. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: Device['tokenStore'] = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (token) => SecureStore.setItemAsync(KEY, token, options),
  erase: () => SecureStore.deleteItemAsync(KEY, options),
};
