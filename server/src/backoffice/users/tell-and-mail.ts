import type { NotificationKind } from '@oddjobs/core/api/notifications';
import { wordNotification } from '@oddjobs/core/texts/word-notification';
import type { Selectable } from 'kysely';
import type { Tx } from '../../context';
import { notify } from '../../features/notifications/notify';
import type { Users } from '../../platform/database/tables';
import { enqueue } from '../../platform/queue';
import { textsIn } from '../../platform/texts';

/** For someone who is signed out everywhere, and so sees no notification. */
export async function tellAndMail(tx: Tx, user: Selectable<Users>, kind: NotificationKind, note: string) {
  await notify(tx, { userId: user.id, kind, note });
  const facts = { kind, note, title: null, name: null, amountPaise: null, count: 1 };
  const { title, body } = wordNotification(textsIn(user.language), facts);
  await enqueue(tx.db, 'sendMail', { to: user.email, subject: `Odd Jobs: ${title}`, text: body });
}
