import { createStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

export interface Draft {
  text: string;
  photoUri: string | null;
}

export const emptyDraft: Draft = { text: '', photoUri: null };

interface Drafts {
  byThread: Partial<Record<string, Draft>>;
  change: (matchId: string, change: Partial<Draft>) => void;
}

export const createDrafts = (storage: StateStorage) =>
  createStore<Drafts>()(
    persist(
      (set) => ({
        byThread: {},
        change: (matchId, change) =>
          void set(({ byThread: { [matchId]: earlier = emptyDraft, ...others } }) => {
            const draft = { ...earlier, ...change };
            return { byThread: draft.text || draft.photoUri ? { ...others, [matchId]: draft } : others };
          }),
      }),
      { name: 'chat-drafts', storage: createJSONStorage(() => storage) },
    ),
  );
