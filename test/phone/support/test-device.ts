import { watchCrashes } from '@oddjobs/app/src/device/crashes';
import type { Device } from '@oddjobs/app/src/device/device';
import { eraseFiles } from '@oddjobs/app/src/device/files';
import { openUrl } from '@oddjobs/app/src/device/links';
import { shareFile, shareText } from '@oddjobs/app/src/device/sharing';
import { Platform } from 'react-native';
import { photoUri } from './server';

export function emptyStorage(): Device['storage'] {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** A phone that is online, with no map and no push, on which the camera and the location are denied. */
export function newDevice(parts: Partial<Device> = {}): Device {
  const keychain = emptyStorage();
  return {
    platform: Platform.OS,
    appVersion: 'test',
    now: () => new Date(),
    language: () => 'en',
    tokenStore: {
      read: () => keychain.getItem('token'),
      write: (token) => keychain.setItem('token', token),
      erase: () => keychain.removeItem('token'),
    },
    storage: emptyStorage(),
    watchNetwork: () => () => undefined,
    locate: async () => ({ outcome: 'denied' }),
    Map: null,
    DateTimeInput: () => null,
    picker: {
      askForCamera: async () => false,
      chooseFiles: async () => [{ uri: photoUri, width: 64, height: 48 }],
      resize: async ({ uri }) => uri,
    },
    photos: {
      keep: async (uri) => uri,
      discard: () => undefined,
      async upload(uri, { url, headers }) {
        const response = await fetch(url, { method: 'PUT', headers, body: await (await fetch(uri)).blob() });
        return { status: response.status, body: await response.text() };
      },
    },
    eraseFiles,
    push: null,
    shareFile,
    shareText,
    openUrl,
    watchCrashes,
    ...parts,
  };
}
