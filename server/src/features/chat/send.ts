import type * as api from '@oddjobs/core/api/chat';
import type { Body } from '@oddjobs/core/endpoint';
import { refuse } from '@oddjobs/core/errors';
import { otherRole } from '@oddjobs/core/job-flow';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { violates } from '../../platform/database/errors';
import { prepared, type Slots } from '../../platform/database/prepared';
import { transact } from '../../platform/transaction';
import { addressedTo, findOwnMatch, hasParty } from '../matching/match';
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
        ),
    )
    .with('notification', () => countUnreadMessage(db, $.senderId, $.now))
    .selectFrom(['thread', 'notification'])
    .selectAll('notification')
    .select(['channel', 'messageCount as seq']),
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

function signalMessage(
  context: Context,
  { matchId, key }: Draft,
  stored: { channel: string } & Parameters<typeof announce>[1],
) {
  const { channel } = stored;
  context.signals.publish(channel, { type: 'message', channel, matchId, messageId: key });
  announce(context, stored);
}

/** Nothing was stored: this is a repeat, or the thread takes no message from this sender. */
async function repeatOrRefuse(context: Context, draft: Draft) {
  const { senderId, matchId, key } = draft;
  const match = await findOwnMatch(context.db, matchId, senderId);
  const earlier = (await findMessage(context.db, senderId, matchId, key)) ?? refuse('threadClosed');
  if (earlier.senderId !== senderId) refuse('keyReused');

  // The server that stored it may never have learnt so, and then nobody was told.
  signalMessage(context, draft, { ...match, ...addressedTo(otherRole(match.role), match), pushAt: null });
  return earlier;
}

export async function sendMessage(
  context: Context,
  senderId: string,
  matchId: string,
  body: Body<typeof api.sendMessage>,
) {
  const draft = { senderId, matchId, now: context.clock.now(), ...body };
  const [stored] = await store(context, draft).catch((error: unknown) => {
    if (violates(error, 'messages_pkey')) return [];
    throw error;
  });
  if (!stored) return repeatOrRefuse(context, draft);

  signalMessage(context, draft, stored);
  const { key: id, text, photoUrl, now: sentAt } = draft;
  return showMessage({ id, matchId, seq: stored.seq, senderId, text, photoUrl, sentAt, readAt: null });
}

export async function issueChatUpload(context: Context, ownerId: string, matchId: string, key: string) {
  const match = await findOwnMatch(context.db, matchId, ownerId);
  if (match.closedAt) refuse('threadClosed');
  return issueUpload(context, { ownerId, folder: 'chat', subjectId: matchId }, key);
}
