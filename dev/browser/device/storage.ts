import type { Device } from '@oddjobs/app/src/device/device';

const PREFIX = 'app.';

/** sessionStorage gives each tab a sign-in of its own, and outlives a reload. */
export const storage: Device['storage'] = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(PREFIX + key)),
  setItem: (key, value) => Promise.resolve().then(() => sessionStorage.setItem(PREFIX + key, value)),
  removeItem: (key) => Promise.resolve().then(() => sessionStorage.removeItem(PREFIX + key)),
  getAllKeys: () =>
    Promise.resolve(
      Object.keys(sessionStorage).flatMap((key) => (key.startsWith(PREFIX) ? key.slice(PREFIX.length) : [])),
    ),
};

export const tokenStore: Device['tokenStore'] = {
  read: () => storage.getItem('token'),
  write: (token) => storage.setItem('token', token),
  erase: () => storage.removeItem('token'),
};
