import type { Message } from '@oddjobs/core/api/chat';
import type { Offer } from '@oddjobs/core/api/offers';
import { isSameDay } from 'date-fns/isSameDay';
import type { Outgoing } from './outbox';

export type Entry = { id: string; at: string } & (
  | { kind: 'message'; message: Message }
  | { kind: 'outgoing'; outgoing: Outgoing }
  | { kind: 'offer'; offer: Offer }
  | { kind: 'day' }
);

/** All that a thread shows, newest first. Offers from before the loaded messages wait for their page. */
export function entriesOf(messages: Message[], offers: Offer[], queue: Outgoing[]) {
  const entries: Entry[] = messages.map((message) => ({
    kind: 'message',
    id: message.id,
    at: message.sentAt,
    message,
  }));

  const reachesStart = (messages.at(-1)?.seq ?? 1) === 1;
  for (const offer of offers) {
    const entry: Entry = { kind: 'offer', id: offer.id, at: offer.createdAt, offer };
    const place = entries.findIndex(({ at }) => at <= entry.at);
    if (place >= 0) entries.splice(place, 0, entry);
    else if (reachesStart) entries.push(entry);
  }

  // A message whose answer was lost can be both stored and still queued.
  for (const outgoing of queue.filter(({ id }) => !messages.some((message) => message.id === id))) {
    entries.unshift({ kind: 'outgoing', id: outgoing.id, at: outgoing.sentAt, outgoing });
  }

  return entries.flatMap((entry, index): Entry[] => {
    const before = entries[index + 1];
    const opensDay = !before || !isSameDay(before.at, entry.at);
    return opensDay ? [entry, { kind: 'day', id: `day-${entry.id}`, at: entry.at }] : [entry];
  });
}
