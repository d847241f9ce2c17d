import { getMessage, listMessages, type Message } from '@oddjobs/core/api/chat';
import { useState } from 'react';
import { useSWRConfig, type Cache } from 'swr';
import { useApi } from '../../api/connection';
import { keyOf } from '../../api/keys';
import { useChannel } from '../../api/live-updates';
import { useRead } from '../../api/use-read';
import { useWrite } from '../../api/use-write';
import { useSession } from '../../session/session';
import { joinPages, PAGE_SIZE, withLatestOf, withMessage } from './message-pages';

const pageOf = (matchId: string, beforeSeq?: number) => ({
  params: { matchId },
  query: { limit: PAGE_SIZE, beforeSeq },
});

/** Adds a stored message to its thread's newest page, or reads that page again if something is missing. */
export function useAddMessage() {
  const { cache, mutate } = useSWRConfig();
  return async (message: Message) => {
    const key = keyOf(listMessages, pageOf(message.matchId));
    const { data, isValidating } = (cache as Cache<Message[]>).get(key) ?? {};
    const page = data && withMessage(data, message);
    // A change makes SWR drop the read that is under way, which may have held later messages.
    await (page ? mutate(key, page, { revalidate: Boolean(isValidating) }) : mutate(key));
  };
}

/** A thread's messages, newest first and with no gaps. Only the newest page is cached, polled and read again. */
export function useMessages(matchId: string, channel: string | undefined) {
  const { call } = useApi();
  const userId = useSession((session) => session.userId);
  const addMessage = useAddMessage();
  const newest = useRead(listMessages, pageOf(matchId));
  const [heardReadSeq, setHeardReadSeq] = useState(0);

  const [{ page, messages }, setHeld] = useState({ page: newest.data, messages: newest.data ?? [] });
  if (newest.data !== page) setHeld({ page: newest.data, messages: joinPages(newest.data ?? [], messages) });

  const oldestSeq = messages.at(-1)?.seq ?? 1;
  const older = useWrite(() => call(listMessages, pageOf(matchId, oldestSeq)), {
    onDone: (found) => setHeld((held) => ({ ...held, messages: joinPages(held.messages, found) })),
  });

  function receive(message: Message) {
    setHeld((held) => ({ ...held, messages: withLatestOf(held.messages, message) }));
    return addMessage(message);
  }

  useChannel(channel, (event) => {
    if (event.type === 'subscribed') void newest.refresh();
    if (event.type === 'read' && event.readerId !== userId)
      setHeardReadSeq((seq) => Math.max(seq, event.seq));
    if (event.type === 'message') {
      void call(getMessage, { params: { matchId, messageId: event.messageId } }).then(
        receive,
        newest.refresh,
      );
    }
  });

  const lastRead = messages.find(({ senderId, readAt }) => senderId === userId && readAt);
  return {
    ...newest,
    data: newest.data && messages,
    /** The other person has read up to here. */
    readSeq: Math.max(heardReadSeq, lastRead?.seq ?? 0),
    hasOlder: oldestSeq > 1,
    older,
  };
}

export type Messages = ReturnType<typeof useMessages>;
