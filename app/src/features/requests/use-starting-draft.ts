import { getJob, type Job } from '@oddjobs/core/api/jobs';
import type { Client } from '@oddjobs/core/client';
import { useEffect, useEffectEvent, useState } from 'react';
import { useApi } from '../../api/connection';
import { useDevice } from '../../device/device';
import { useSessionStore } from '../../session/session';
import { newDraft, withoutUploads, type Draft } from './draft';
import { draftStore } from './draft-store';

/** A post whose answer was lost leaves its draft behind. Rewritten and sent, that would count as a repeat. */
const wasPosted = async (call: Client, { album }: Draft) =>
  album?.submitted && call(getJob, { params: { requestId: album.requestId } }).then(Boolean, () => false);

/** The draft that the form opens with: the one that was left, or else a new one. */
export function useStartingDraft(past: Job | undefined) {
  const device = useDevice();
  const session = useSessionStore();
  const { call } = useApi();
  const [store] = useState(() => draftStore(device, session, past?.id));
  const [start, setStart] = useState<{ draft: Draft; restored: boolean }>();

  async function startAfresh(old: Draft | null) {
    if (old) await store.discard(old);
    setStart({ draft: newDraft(past), restored: false });
  }

  const open = useEffectEvent(async (left: Draft | null) => {
    if (!left || (await wasPosted(call, left))) return startAfresh(left);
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

  return start && { ...start, store, startAfresh };
}
