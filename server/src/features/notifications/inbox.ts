import type { markNotificationsRead } from '@oddjobs/core/api/notifications';
import type { Body } from '@oddjobs/core/endpoint';
import type { PageQuery } from '@oddjobs/core/fields/page';
import { firstName } from '@oddjobs/core/names';
import type { Context } from '../../context';
import type { Database } from '../../platform/database/database';
import { pagedQuery } from '../../platform/database/page';
import { prepared, type Slots } from '../../platform/database/prepared';

const MOST_COUNTED = 100;

export const selectNotifications = (db: Database) =>
  db
    .selectFrom('notifications')
    .selectAll('notifications')
    .select((eb) => [
      eb.selectFrom('requests').select('title').whereRef('id', '=', 'notifications.requestId').as('title'),
      eb.selectFrom('users').select('name').whereRef('id', '=', 'notifications.actorId').as('name'),
    ]);

export const underFirstName = <Row extends { name: string | null }>(row: Row) => ({
  ...row,
  name: row.name && firstName(row.name),
});

const pageOfNotifications = pagedQuery((db, $: Slots<{ userId: string }>) =>
  selectNotifications(db).where('userId', '=', $.userId),
);

const someUnread = prepared((db, $: Slots<{ userId: string }>) =>
  db
    .selectFrom('notifications')
    .select('count')
    .where('userId', '=', $.userId)
    .where('readAt', 'is', null)
    .limit(MOST_COUNTED),
);

export async function readInbox(db: Database, userId: string, query: PageQuery) {
  const page = await pageOfNotifications(db, { userId }, query);
  const unread = await someUnread(db, { userId });
  return { ...page, items: page.items.map(underFirstName), unreadCount: unread.length };
}

export async function markRead(
  { db, clock }: Context,
  userId: string,
  { id, requestId }: Body<typeof markNotificationsRead>,
) {
  await db
    .updateTable('notifications')
    .set({ readAt: clock.now() })
    .where((eb) => eb.and({ userId, id, requestId }))
    .where('readAt', 'is', null)
    .$if(requestId !== undefined, (update) => update.where('kind', '!=', 'message'))
    .execute();
}
