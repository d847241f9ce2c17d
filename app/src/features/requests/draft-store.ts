import { createJSONStorage, type StateStorage } from 'zustand/middleware';
import type { Device } from '../../device/device';
import { newDraft, type Draft } from './draft';

const LAST_ADDRESS = 'last-address';

/** Each job that is booked again has a draft of its own, so that none replaces a half-written request. */
export function draftStore(userStorage: StateStorage, photos: Device['photos'], bookAgainFrom = 'new') {
  const name = `request-draft-${bookAgainFrom}`;
  const storage = createJSONStorage<Partial<Draft>>(() => userStorage);
  return {
    async read() {
      const stored = await storage?.getItem(name);
      return stored ? { ...newDraft(), ...stored.state } : null;
    },

    save: (draft: Draft) => void storage?.setItem(name, { state: draft }),

    readLastAddress: async () => (await storage?.getItem(LAST_ADDRESS))?.state,

    keepAddress: ({ location, addressText }: Draft) =>
      void storage?.setItem(LAST_ADDRESS, { state: { location, addressText } }),

    async discard(draft: Draft) {
      await storage?.removeItem(name);
      for (const { uri } of draft.photos) photos.discard(uri);
    },
  };
}
