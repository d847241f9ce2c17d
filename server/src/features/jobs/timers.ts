import { after } from '@oddjobs/core/time';
import type { Database } from '../../platform/database/database';
import { requestTimer } from '../requests/timer';
import { advance } from './advance';
import { findBooking, tellPair, updateBooking } from './booking';

const bookingsPast =
  (deadline: 'startReminderAt' | 'completeReminderAt' | 'autoCompleteAt') => (db: Database, now: Date) =>
    db.selectFrom('bookings').select('requestId').where(deadline, '<=', now);

const expireRequests = requestTimer({
  due: (db, now) => db.selectFrom('requests').select('id as requestId').where('expiresAt', '<=', now),
  fire: (tx, request) => advance(tx, request, { actor: 'timer', action: 'expire' }),
});

const autoComplete = requestTimer({
  due: bookingsPast('autoCompleteAt'),
  fire: (tx, request) => advance(tx, request, { actor: 'timer', action: 'complete' }),
});

const remindToComplete = requestTimer({
  due: bookingsPast('completeReminderAt'),
  async fire(tx, request) {
    // Reminders keep to whole days from the start, and any that a stopped server missed are not sent late.
    const { completeReminderAt, autoCompleteAt } = await findBooking(tx.db, request.id);
    let next = completeReminderAt ?? tx.now;
    while (next <= tx.now) next = after('completeReminder', next);
    const isLast = !autoCompleteAt || next >= autoCompleteAt;
    await updateBooking(tx, request.id, { completeReminderAt: isLast ? null : next });
    await tellPair(tx, request, { customer: 'completeReminder' });
  },
});

const remindOfStart = requestTimer({
  due: bookingsPast('startReminderAt'),
  async fire(tx, request) {
    const { scheduledAt } = await findBooking(tx.db, request.id);
    await updateBooking(tx, request.id, { startReminderAt: null });
    if (scheduledAt && scheduledAt > tx.now)
      await tellPair(tx, request, { customer: 'startsSoon', helper: 'startsSoon' });
  },
});

export const jobTimers = [expireRequests, autoComplete, remindToComplete, remindOfStart];
