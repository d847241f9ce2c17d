import { durationsMs } from '@oddjobs/core/limits';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { SWRConfig } from 'swr';
import { useInForeground } from '../device/foreground';
import { useOnline } from '../device/online';
import { useApi } from './connection';
import { openSocket, type ChannelEvent } from './socket';
import { useReadRetries } from './use-read-retries';
import { useRefresh } from './use-refresh';

type Socket = ReturnType<typeof openSocket>;

/** One step of a job sends several events, which should cost a weak network one round of reads. */
const GATHER_MS = 100;

/** Null while the socket is down. */
const SocketContext = createContext<Socket | null>(null);

/** Keeps every read below it current: by the socket's events, or by polling while there is no socket. */
export function LiveUpdates({ children }: PropsWithChildren) {
  const { socket: settings } = useApi();
  const refresh = useRefresh();
  const online = useOnline();
  const inForeground = useInForeground();
  const [liveSocket, setLiveSocket] = useState<Socket | null>(null);

  useEffect(() => {
    if (!settings || !online || !inForeground) return;
    const stale = new Set<string | null>();
    function refreshSoon(requestId: string | null) {
      if (stale.has(requestId)) return;
      stale.add(requestId);
      setTimeout(() => {
        stale.delete(requestId);
        void (requestId ? refresh.request(requestId) : refresh.everything());
      }, GATHER_MS);
    }

    const socket = openSocket({
      ...settings,
      onDown: () => setLiveSocket(null),
      onEvent(event) {
        if (event.type === 'ready') {
          setLiveSocket(socket);
          void refresh.everything();
        } else if (event.type === 'notification' || event.type === 'changed') {
          refreshSoon(event.requestId);
        }
      },
    });
    return () => socket.close();
  }, [settings, online, inForeground, refresh]);

  const onErrorRetry = useReadRetries();
  const polling = useMemo(
    () => ({ refreshInterval: liveSocket ? 0 : durationsMs.poll, onErrorRetry }),
    [liveSocket, onErrorRetry],
  );

  return (
    <SocketContext value={liveSocket}>
      <SWRConfig value={polling}>{children}</SWRConfig>
    </SocketContext>
  );
}

/** Hears a thread's events. `subscribed` comes first and after each reconnect: catch up on it. */
export function useChannel(channel: string | undefined, onEvent: (event: ChannelEvent) => void) {
  const socket = use(SocketContext);
  const tell = useEffectEvent(onEvent);
  useEffect(() => {
    if (channel) return socket?.subscribe(channel, (event) => tell(event));
  }, [socket, channel]);
}
