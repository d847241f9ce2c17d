import type { NotificationKind } from '@oddjobs/core/api/notifications';
import { refuse } from '@oddjobs/core/errors';
import type { Role } from '@oddjobs/core/job-flow';
import { after, before } from '@oddjobs/core/time';
import type { Updateable } from 'kysely';
import type { Tx } from '../../context';
import type { Database } from '../../platform/database/database';
import type { Bookings } from '../../platform/database/tables';
import { addressedTo } from '../matching/match';
import { notify, type Notice } from '../notifications/notify';
import { lockAsParty, type JobRequest } from '../requests/request';

/** A locked request, and the part in it of the person who is acting. */
export type OwnJob = JobRequest & { role: Role };

/** Admits the customer and the booked helper. Other matched helpers may read a job but not act on it. */
export async function lockOwnJob(tx: Tx, requestId: string, userId: string): Promise<OwnJob> {
  const job = await lockAsParty(tx, requestId, userId);
  return job.role === 'customer' || job.bookedHelperId === userId ? job : refuse('notAllowed');
}

export const findBooking = (db: Database, requestId: string) =>
  db.selectFrom('bookings').selectAll().where('requestId', '=', requestId).executeTakeFirstOrThrow();

export const updateBooking = ({ db }: Tx, requestId: string, changes: Updateable<Bookings>) =>
  db.updateTable('bookings').set(changes).where('requestId', '=', requestId).execute();

/** A booking's time and the deadlines that follow from it. A time agreed within the hour needs no reminder. */
export function scheduleFor(start: Date | null, end: Date | null, now: Date) {
  const reminderAt = start && before('startReminder', start);
  return {
    scheduledAt: start,
    startReminderAt: reminderAt && reminderAt > now ? reminderAt : null,
    stuckAt: end ? after('stuckAfterItsTime', end) : after('stuckAfterBooking', now),
  };
}

/** Notifies either or both of the booked pair, each about the other. */
export async function tellPair(
  tx: Tx,
  request: JobRequest,
  kinds: Partial<Record<Role, NotificationKind>>,
  facts: Pick<Notice, 'amountPaise' | 'note'> = {},
) {
  const pair = await tx.db
    .selectFrom('matches')
    .select(['id', 'requestId', 'customerId', 'helperId'])
    .where('requestId', '=', request.id)
    .where('state', '=', 'Accepted')
    .executeTakeFirstOrThrow();
  const noticeFor = (role: Role) =>
    kinds[role] ? [{ ...addressedTo(role, pair), ...facts, kind: kinds[role] }] : [];
  await notify(tx, ...noticeFor('customer'), ...noticeFor('helper'));
}
