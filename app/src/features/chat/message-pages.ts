import type { Message } from '@oddjobs/core/api/chat';

// Every list here is newest first.

export const PAGE_SIZE = 30;

/** Continues `newer` with as much of `older` as follows it without a gap. Scrolling fetches the rest again. */
export function joinPages(newer: Message[], older: Message[]) {
  const next = (newer.at(-1)?.seq ?? 1) - 1;
  return [...newer, ...older.filter(({ seq }) => seq <= next).filter(({ seq }, at) => seq === next - at)];
}

/** A message comes a second time when it has been taken down. */
export const withLatestOf = (messages: Message[], message: Message) =>
  messages.map((held) => (held.seq === message.seq && message.removed ? message : held));

/** The newest page with a message added, or undefined if some that came before it are still unknown. */
export function withMessage(page: Message[], message: Message) {
  const newest = page[0]?.seq ?? 0;
  if (message.seq > newest + 1) return undefined;
  return message.seq <= newest ? withLatestOf(page, message) : [message, ...page].slice(0, PAGE_SIZE);
}
