import type { StoreApi } from 'zustand';
import { createJSONStorage } from 'zustand/middleware';
import type { Device } from '../../device/device';
import type { Session } from '../../session/session';
import { userStorage } from '../../session/user-storage';
import { newDraft, withoutUploads, type Draft } from './draft';

/** Each job that is booked again has a draft of its own, so that none replaces a half-written request. */
export function draftStore(device: Device, session: StoreApi<Session>, bookAgainFrom = 'new') {
  const name = `request-draft-${bookAgainFrom}`;
  const storage = createJSONStorage<Draft>(() => userStorage(device.storage, session));
  return {
    async read() {
      const stored = await storage?.getItem(name);
      if (!stored) return null;
      const draft = { ...newDraft(), ...stored.state };
      return draft.album && new Date(draft.album.expiresAt) <= device.now() ? withoutUploads(draft) : draft;
    },

    save: (draft: Draft) => void storage?.setItem(name, { state: draft }),

    async discard(draft: Draft) {
      await storage?.removeItem(name);
      for (const { uri } of draft.photos) device.photos.discard(uri);
    },
  };
}

export type DraftStore = ReturnType<typeof draftStore>;
