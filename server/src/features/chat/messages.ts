import { refuse } from '@oddjobs/core/errors';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../platform/database/database';
import { prepared, type Slots } from '../../platform/database/prepared';
import type { Messages } from '../../platform/database/tables';
import { transact } from '../../platform/transaction';
import { findOwnMatch, hasParty } from '../matching/match';
import { clearUnreadMessages, signalChange } from '../notifications/notify';

export const showMessage = (message: Selectable<Messages>) => ({
  removed: message.text === null && message.photoUrl === null,
  ...message,
});

const ownMessage = prepared((db, $: Slots<{ userId: string; matchId: string; messageId: string }>) =>
  db
    .selectFrom('messages')
    .innerJoin('matches', 'matches.id', 'matchId')
    .selectAll('messages')
    .where('matchId', '=', $.matchId)
    .where('messages.id', '=', $.messageId)
    .where(hasParty($.userId)),
);

export async function findMessage(db: Database, userId: string, matchId: string, messageId: string) {
  const [message] = await ownMessage(db, { userId, matchId, messageId });
  return message && showMessage(message);
}

export const readMessage = async (db: Database, userId: string, matchId: string, messageId: string) =>
  (await findMessage(db, userId, matchId, messageId)) ?? refuse('notFound');

/** Numbers have no gaps, so a page is a range of them. */
const messagesBetween = prepared((db, $: Slots<{ matchId: string; first: number; last: number }>) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where('matchId', '=', $.matchId)
    .where((eb) => eb.between('seq', $.first, $.last))
    .orderBy('seq', 'desc'),
);

export async function listMessages(
  db: Database,
  userId: string,
  matchId: string,
  page: { beforeSeq?: number; limit: number },
) {
  const { messageCount } = await findOwnMatch(db, matchId, userId);
  const last = Math.min(messageCount, (page.beforeSeq ?? Infinity) - 1);
  return (await messagesBetween(db, { matchId, first: last - page.limit + 1, last })).map(showMessage);
}

export const markRead = (context: Context, userId: string, matchId: string, upToSeq: number) =>
  transact(context, async (tx) => {
    const { db, now } = tx;
    await db
      .selectFrom('matches')
      .select('id')
      .where('id', '=', matchId)
      .where(hasParty(userId))
      .forNoKeyUpdate()
      .execute();
    const match = await findOwnMatch(db, matchId, userId);
    const readSeq = `${match.role}ReadSeq` as const;
    const seq = Math.min(upToSeq, match.messageCount);
    if (seq <= match[readSeq]) return;

    await db.updateTable('matches').set(readSeq, seq).where('id', '=', matchId).execute();
    await db
      .updateTable('messages')
      .set({ readAt: now })
      .where('matchId', '=', matchId)
      .where((eb) => eb.between('seq', match[readSeq] + 1, seq))
      .where('senderId', '!=', userId)
      .execute();
    const laterUnread = await db
      .selectFrom('messages')
      .select('id')
      .where('matchId', '=', matchId)
      .where('seq', '>', seq)
      .where('senderId', '!=', userId)
      .limit(1)
      .executeTakeFirst();
    if (!laterUnread) await clearUnreadMessages(tx, userId, matchId);

    const { channel } = match;
    tx.afterCommit(() =>
      tx.signals.publish(channel, { type: 'read', channel, matchId, readerId: userId, seq }),
    );
    signalChange(tx, match.requestId, [userId]);
  });
