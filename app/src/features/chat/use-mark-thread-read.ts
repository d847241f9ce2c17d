import { markThreadRead, type Message } from '@oddjobs/core/api/chat';
import { durationsMs } from '@oddjobs/core/limits';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useApi } from '../../api/connection';
import { useInForeground } from '../../device/foreground';
import { useOnline } from '../../device/online';
import { useSession } from '../../session/session';

/** Marks a thread as read while its end is in sight. Gives how many messages are still unread. */
export function useMarkThreadRead(matchId: string, messages: Message[], endInView: boolean) {
  const { call } = useApi();
  const userId = useSession((session) => session.userId);
  const online = useOnline();
  const focused = useIsFocused();
  const inForeground = useInForeground();
  const [markedSeq, setMarkedSeq] = useState(0);

  const unread = messages.filter(
    ({ senderId, readAt, seq }) => senderId !== userId && !readAt && seq > markedSeq,
  );
  const seq = online && focused && inForeground && endInView ? unread[0]?.seq : undefined;

  useEffect(() => {
    if (seq === undefined) return;
    const mark = () =>
      void call(markThreadRead, { params: { matchId }, body: { seq } }).then(
        () => setMarkedSeq((marked) => Math.max(marked, seq)),
        () => undefined,
      );
    mark();
    const retries = setInterval(mark, durationsMs.poll);
    return () => clearInterval(retries);
  }, [call, matchId, seq]);

  return unread.length;
}
