import { durationsMs } from '@oddjobs/core/limits';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useApi } from '../../api/connection';
import { useDevice } from '../../device/device';
import { useOnline } from '../../device/online';
import { requiredContext } from '../../required-context';
import { useUserStorage } from '../../session/user-storage';
import { useAddMessage } from './data';
import { createDrafts } from './drafts';
import { createOutbox } from './outbox';

interface Unsent {
  outbox: ReturnType<typeof createOutbox>;
  drafts: ReturnType<typeof createDrafts>;
}

const [UnsentContext, useUnsent] = requiredContext<Unsent>('Unsent');

export { useUnsent };

/** Stands above the screens, so that a message still goes when its chat is no longer open. */
export function UnsentProvider({ children }: PropsWithChildren) {
  const api = useApi();
  const { photos } = useDevice();
  const storage = useUserStorage();
  const online = useOnline();
  const onStored = useAddMessage();

  const [unsent] = useState(() => ({
    outbox: createOutbox({ api, storage, discardPhoto: photos.discard, onStored }),
    drafts: createDrafts(storage),
  }));

  useEffect(() => {
    if (!online) return;
    const flush = () => void unsent.outbox.flush();
    flush();
    const timer = setInterval(flush, durationsMs.poll);
    return () => clearInterval(timer);
  }, [online, unsent]);

  return <UnsentContext value={unsent}>{children}</UnsentContext>;
}
