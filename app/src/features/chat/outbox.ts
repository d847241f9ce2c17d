import { sendMessage, type Message } from '@oddjobs/core/api/chat';
import { createChatUpload } from '@oddjobs/core/api/photos';
import type { ErrorCode } from '@oddjobs/core/errors';
import { createStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import type { Api } from '../../api/connection';
import { codeOf, isTemporary } from '../../api/failure';

export interface Outgoing {
  /** The key of every try, and so the id of the stored message. */
  id: string;
  matchId: string;
  text: string | null;
  photoUri: string | null;
  sentAt: string;
  uploaded?: number;
  failure?: { code: ErrorCode; temporary: boolean };
}

interface Parts {
  api: Pick<Api, 'call' | 'upload'>;
  storage: StateStorage;
  discardPhoto: (keptUri: string) => void;
  onStored: (message: Message) => unknown;
}

/** Holds messages until the server has them. Each thread's go one at a time, so that they keep their order. */
export function createOutbox({ api, storage, discardPhoto, onStored }: Parts) {
  const store = createStore<{ queue: Outgoing[] }>()(
    persist((): { queue: Outgoing[] } => ({ queue: [] }), {
      name: 'outbox',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  const restored = store.persist.rehydrate();
  const busyThreads = new Set<string>();

  const update = (id: string, change: Partial<Outgoing>) =>
    void store.setState(({ queue }) => ({
      queue: queue.map((each) => (each.id === id ? { ...each, ...change } : each)),
    }));

  function remove({ id, photoUri }: Outgoing) {
    store.setState(({ queue }) => ({ queue: queue.filter((each) => each.id !== id) }));
    if (photoUri) discardPhoto(photoUri);
  }

  async function uploadPhoto({ id, matchId }: Outgoing, uri: string) {
    const { uploadUrl } = await api.call(createChatUpload, { params: { matchId }, body: { key: id } });
    await api.upload(uri, uploadUrl, (uploaded) => update(id, { uploaded }));
    return uploadUrl;
  }

  /** Gives whether the thread's next message may go. */
  async function deliver(outgoing: Outgoing) {
    const { id, matchId, text, photoUri } = outgoing;
    update(id, { failure: undefined, uploaded: 0 });
    try {
      const photoUrl = photoUri && (await uploadPhoto(outgoing, photoUri));
      await onStored(await api.call(sendMessage, { params: { matchId }, body: { key: id, text, photoUrl } }));
      remove(outgoing);
      return true;
    } catch (error) {
      const temporary = isTemporary(error);
      update(id, { failure: { code: codeOf(error), temporary } });
      return !temporary;
    }
  }

  const nextIn = (matchId: string) =>
    store.getState().queue.find((each) => each.matchId === matchId && each.failure?.temporary !== false);

  async function drain(matchId: string) {
    if (busyThreads.has(matchId)) return;
    busyThreads.add(matchId);
    let next = nextIn(matchId);
    while (next && (await deliver(next))) next = nextIn(matchId);
    busyThreads.delete(matchId);
  }

  async function flush() {
    await restored;
    await Promise.all(store.getState().queue.map(({ matchId }) => drain(matchId)));
  }

  return {
    store,
    flush,
    giveUp: (outgoing: Outgoing) => {
      remove(outgoing);
      void drain(outgoing.matchId);
    },
    send: async (outgoing: Outgoing) => {
      await restored;
      store.setState(({ queue }) => ({ queue: [...queue, outgoing] }));
      await drain(outgoing.matchId);
    },
    retry: ({ id, matchId }: Outgoing) => {
      update(id, { failure: undefined });
      return drain(matchId);
    },
  };
}
