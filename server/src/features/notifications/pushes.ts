import { wordNotification } from '@oddjobs/core/texts/word-notification';
import { addMinutes, subDays } from 'date-fns';
import type { Context } from '../../context';
import type { Database } from '../../platform/database/database';
import { textsIn } from '../../platform/texts';
import { forgetDevices, keepTickets } from './devices';
import { selectNotifications, underFirstName } from './inbox';

const BATCH = 100;

/** Claims due pushes by putting them off, so that no lock is held while sending and a crash loses none. */
const claim = (db: Database, now: Date, retryAt: Date) =>
  db
    .with(
      (cte) => cte('due').materialized(),
      (db) =>
        db
          .selectFrom('notifications')
          .select('id')
          .where('pushAt', '<=', now)
          .orderBy('pushAt')
          .limit(BATCH)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable('notifications')
    .set({ pushAt: retryAt })
    .where('id', 'in', (eb) => eb.selectFrom('due').select('id'))
    .returning('id')
    .execute();

async function wordPushes(db: Database, ids: string[], now: Date) {
  const rows = await selectNotifications(db)
    .innerJoin('devices', 'devices.userId', 'notifications.userId')
    .innerJoin('users as recipient', 'recipient.id', 'notifications.userId')
    .select(['pushToken', 'recipient.language'])
    .where('notifications.id', 'in', ids)
    .where('notifications.createdAt', '>', subDays(now, 1))
    .orderBy('notifications.createdAt')
    .execute();
  return rows.map((row) => ({
    to: row.pushToken,
    ...wordNotification(textsIn(row.language), underFirstName(row)),
    data: { requestId: row.requestId },
  }));
}

export async function sendPushes({ db, clock, push }: Context) {
  for (;;) {
    const now = clock.now();
    const retryAt = addMinutes(now, 1);
    const ids = (await claim(db, now, retryAt)).map(({ id }) => id);
    if (ids.length === 0) return;

    const { unregisteredTokens, tickets = [] } = await push.send(await wordPushes(db, ids, now));
    await db
      .updateTable('notifications')
      .set({ pushAt: null })
      .where('id', 'in', ids)
      .where('pushAt', '=', retryAt)
      .execute();
    await forgetDevices(db, unregisteredTokens);
    await keepTickets(db, tickets, now);
  }
}
