import type * as api from '@oddjobs/core/api/chat';
import type { Body } from '@oddjobs/core/endpoint';
import { refuse } from '@oddjobs/core/errors';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { violates } from '../../platform/database/errors';
import { prepared, type Slots } from '../../platform/database/prepared';
import { transact } from '../../platform/transaction';
import { findOwnMatch, hasParty } from '../matching/match';
import { announce, countUnreadMessage } from '../notifications/notify';
import { issueUpload, keepPhotos } from '../photos/uploads';
import { findMessage, showMessage } from './messages';

type Draft = Body<typeof api.sendMessage> & { senderId: string; matchId: string; now: Date };

/**
 * The busiest write, so it is one statement. Updating the match authorises the sender, takes the lock that
 * orders the thread, and numbers the message. It gives no row if the thread is closed or is someone else's.
 */
const insertMessage = prepared((db, $: Slots<Draft>) =>
  db
    .with('thread', () =>
      db
        .updateTable('matches')
        .set({
          messageCount: sql`message_count + 1`,
          state: sql`case state when 'Suggested' then 'Chatting' else state end`,
        })
        .where('id', '=', $.matchId)
        .where(hasParty($.senderId))
        .where('closedAt', 'is', null)
        .returning(['id', 'requestId', 'channel', 'messageCount'])
        .returning(
          sql`case helper_id when ${$.senderId} then customer_id else helper_id end`.as('recipientId'),
        ),
    )
    .with('message', () =>
      db
        .insertInto('messages')
        .columns(['matchId', 'seq', 'id', 'senderId', 'text', 'photoUrl', 'sentAt'])
        .expression(
          sql`select id, message_count, ${$.key}, ${$.senderId}, ${$.text}, ${$.photoUrl}, ${$.now} from thread`,
        )
        .returningAll(),
    )
    .with('notification', () => countUnreadMessage(db, $.senderId, $.now))
    .selectFrom(['message', 'thread', 'notification'])
    .selectAll(['message', 'notification'])
    .select('channel'),
);

async function store(context: Context, draft: Draft) {
  const { photoUrl } = draft;
  if (!photoUrl) return insertMessage(context.db, draft);
  return transact(context, async (tx) => {
    const stored = await insertMessage(tx.db, draft);
    const album = { ownerId: draft.senderId, folder: 'chat', subjectId: draft.matchId } as const;
    if (stored.length > 0) await keepPhotos(tx, album, [photoUrl], 'photoUrl');
    return stored;
  });
}

/** Nothing was stored: this is a repeat, or the thread takes no message from this sender. */
async function repeatOrRefuse({ db }: Context, { senderId, matchId, key }: Draft) {
  const earlier = await findMessage(db, senderId, matchId, key);
  if (earlier) return earlier.senderId === senderId ? earlier : refuse('keyReused');
  await findOwnMatch(db, matchId, senderId);
  return refuse('threadClosed');
}

export async function sendMessage(
  context: Context,
  senderId: string,
  matchId: string,
  body: Body<typeof api.sendMessage>,
) {
  const draft = { ...body, senderId, matchId, now: context.clock.now() };
  const [stored] = await store(context, draft).catch((error: unknown) => {
    if (violates(error, 'messages_pkey')) return [];
    throw error;
  });
  if (!stored) return repeatOrRefuse(context, draft);

  const { channel } = stored;
  context.signals.publish(channel, { type: 'message', channel, matchId, messageId: stored.id });
  announce(context, stored);
  return showMessage(stored);
}

export async function issueChatUpload(context: Context, ownerId: string, matchId: string, key: string) {
  const match = await findOwnMatch(context.db, matchId, ownerId);
  if (match.closedAt) refuse('threadClosed');
  return issueUpload(context, { ownerId, folder: 'chat', subjectId: matchId }, key);
}
