import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { SWRConfig } from 'swr';
import { useDevice } from '../device/device';
import { isInForeground, watchForeground } from '../device/foreground';
import { useOnline } from '../device/online';
import { useIsStillSignedIn, useSessionStore } from '../session/session';
import { showToast } from '../ui/toast';
import { ApiContext, connect } from './connection';
import { LiveUpdates } from './live-updates';
import { createStoredCache, type Entries } from './stored-cache';
import { HoldContext } from './use-read';

interface Props extends PropsWithChildren {
  apiUrl: string;
  token: string | null;
  storedAnswers?: Entries;
}

/** Turns a watcher of a state into one of its returns to true, as SWR wants for focus and reconnects. */
const onReturn = (watch: (listener: (state: boolean) => void) => () => void) => (notify: () => void) => {
  let previous = true;
  return watch((state) => {
    if (state && !previous) notify();
    previous = state;
  });
};

/** One session's client, cache and socket. Key it by the token, so that nothing passes to the next user. */
export function ApiProvider({ apiUrl, token, storedAnswers, children }: Props) {
  const { i18n } = useTranslation();
  const device = useDevice();
  const session = useSessionStore();
  const isSignedIn = useIsStillSignedIn();
  const online = useOnline();

  const [{ api, cache }] = useState(() => {
    function onSessionEnded() {
      if (!isSignedIn()) return;
      const { signOut, isLeaving } = session.getState();
      void signOut();
      if (!isLeaving) showToast.error(i18n.t('errors.signInRequired'));
    }
    return {
      api: connect({ apiUrl, token, photos: device.photos, onSessionEnded }),
      cache: createStoredCache(device, new Map(storedAnswers), isSignedIn),
    };
  });

  // In the background the app may be ended at any moment.
  useEffect(() => watchForeground(cache.save), [cache]);

  const config = useMemo(
    () => ({
      provider: () => cache,
      isVisible: isInForeground,
      isOnline: () => online,
      initFocus: onReturn(watchForeground),
      initReconnect: onReturn(device.watchNetwork),
    }),
    [cache, device, online],
  );

  return (
    <ApiContext value={api}>
      <SWRConfig value={config}>
        <HoldContext value={cache.hold}>
          <LiveUpdates>{children}</LiveUpdates>
        </HoldContext>
      </SWRConfig>
    </ApiContext>
  );
}
