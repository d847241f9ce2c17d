import type { NotificationKind } from '@oddjobs/core/api/notifications';
import { sql, type Expression, type QueryCreator } from 'kysely';
import type { Context, Tx } from '../../context';
import { prepared, type Slots } from '../../platform/database/prepared';
import type { DB } from '../../platform/database/tables';

export interface Notice {
  userId: string;
  kind: NotificationKind;
  requestId?: string;
  matchId?: string;
  actorId?: string;
  amountPaise?: number;
  note?: string;
}

interface Stored {
  userId: string;
  requestId: string | null;
  pushAt: Date | null;
}

/** A push is due only to someone with a phone to get it. */
const pushAt = (userId: string | Expression<unknown>, now: Date | Expression<Date>) =>
  sql<Date | null>`(select ${now}::timestamptz from devices where user_id = ${userId} limit 1)`;

/** Tells the user's open apps, and the push task, of a notification that has committed. */
export function announce({ signals, nudgePushes }: Context, { userId, requestId, pushAt }: Stored) {
  signals.publish(userId, { type: 'notification', requestId });
  if (pushAt) nudgePushes();
}

/** Money and reports outlive an account, whose notifications must stay erased. The lock waits out a deletion. */
const insertNotices = prepared((db, $: Slots<{ json: string; now: Date }>) =>
  db
    .insertInto('notifications')
    .columns([
      'userId',
      'kind',
      'requestId',
      'matchId',
      'actorId',
      'amountPaise',
      'note',
      'createdAt',
      'pushAt',
    ])
    .expression(
      sql`
        select notice.*, ${$.now}, ${pushAt(sql`"userId"`, $.now)}
        from json_to_recordset(${$.json}) as notice (
          "userId" uuid, kind text, "requestId" uuid, "matchId" uuid, "actorId" uuid, "amountPaise" bigint, note text)
        where (select deleted_at from users where id = "userId" for key share) is null`,
    )
    .returning(['userId', 'requestId', 'pushAt']),
);

export async function notify(tx: Tx, ...notices: Notice[]) {
  if (notices.length === 0) return;
  const stored = await insertNotices(tx.db, { json: JSON.stringify(notices), now: tx.now });
  tx.afterCommitAttempt(() => stored.forEach((notification) => announce(tx, notification)));
}

/** Has open apps read a request again, where the change earns no notification. */
export function signalChange(tx: Tx, requestId: string, userIds: string[]) {
  tx.afterCommitAttempt(() =>
    userIds.forEach((userId) => tx.signals.publish(userId, { type: 'changed', requestId })),
  );
}

/**
 * Adds a message to its thread's one unread entry. It is part of the statement that stores the message,
 * which supplies a `thread` with id, requestId and recipientId. `announce` the result after the commit.
 */
export const countUnreadMessage = (
  db: QueryCreator<DB>,
  senderId: Expression<string>,
  now: Expression<Date>,
) =>
  db
    .insertInto('notifications')
    .columns(['userId', 'kind', 'requestId', 'matchId', 'actorId', 'createdAt', 'pushAt'])
    .expression(
      sql`select recipient_id, 'message', request_id, id, ${senderId}, ${now}, ${pushAt(sql`recipient_id`, now)} from thread`,
    )
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'matchId'])
        .where('kind', '=', sql.lit('message'))
        .where('readAt', 'is', null)
        .doUpdateSet((eb) => ({
          count: eb('notifications.count', '+', eb.lit(1)),
          createdAt: eb.ref('excluded.createdAt'),
          pushAt: eb.ref('excluded.pushAt'),
        })),
    )
    .returning(['userId', 'requestId', 'pushAt']);

export const clearUnreadMessages = ({ db, now }: Tx, userId: string, matchId: string) =>
  db
    .updateTable('notifications')
    .set({ readAt: now, pushAt: null })
    .where('userId', '=', userId)
    .where('matchId', '=', matchId)
    .where('kind', '=', 'message')
    .where('readAt', 'is', null)
    .execute();
