import type { Job } from '@oddjobs/core/api/jobs';
import type { CategoryId } from '@oddjobs/core/categories';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApi } from '../../api/connection';
import { useDevice } from '../../device/device';
import { useUserStorage } from '../../session/user-storage';
import { editedSinceSubmit, findPosted } from './data';
import { newDraft, withoutUploads, type Draft } from './draft';
import { draftStore } from './draft-store';

interface Start {
  draft: Draft;
  restored: boolean;
  /** The request that was posted from this draft before its latest edits. */
  postedAs?: string;
}

/** The draft that the form opens with: the one that was left, or else a new one. */
export function useStartingDraft(past: Job | undefined, categoryId: CategoryId | undefined) {
  const device = useDevice();
  const storage = useUserStorage();
  const { call } = useApi();
  const [store] = useState(() => draftStore(storage, device.photos, past?.id));
  const [start, setStart] = useState<Start>();

  async function startAfresh(old: Draft | null) {
    if (old) await store.discard(old);
    // Most people ask for help at home, time after time.
    const address = past ? undefined : await store.readLastAddress().catch(() => undefined);
    setStart({ draft: { ...newDraft(past, categoryId), ...address }, restored: false });
  }

  /** Under its old key and id, the server would take the edited draft for a repeat. */
  function keepEdits(edited: Draft, postedAs: string) {
    const draft = { ...withoutUploads(edited), key: crypto.randomUUID() };
    store.save(draft);
    setStart({ draft, restored: true, postedAs });
  }

  const open = useEffectEvent(async (left: Draft | null) => {
    if (!left) return startAfresh(null);
    const posted = await findPosted(call, left).catch(() => undefined);
    if (posted) return editedSinceSubmit(left) ? keepEdits(left, posted.id) : startAfresh(left);
    const wasSwept = left.album && new Date(left.album.expiresAt) <= device.now();
    setStart({ draft: wasSwept ? withoutUploads(left) : left, restored: true });
  });

  useEffect(
    () =>
      void store
        .read()
        .catch(() => null)
        .then((left) => open(left)),
    [store],
  );

  return start && { ...start, store, startAfresh, keepEdits };
}

export type StartingDraft = NonNullable<ReturnType<typeof useStartingDraft>>;
