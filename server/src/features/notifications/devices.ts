import type { registerDevice } from '@oddjobs/core/api/notifications';
import type { Body } from '@oddjobs/core/endpoint';
import { addMinutes } from 'date-fns';
import type { Context } from '../../context';
import type { Database } from '../../platform/database/database';
import type { Caller } from '../../platform/http/api';
import type { Ticket } from '../../platform/push/push-sender';

const RECEIPT_MINUTES = 15;
const RECEIPTS_PER_CALL = 300;

/** A session has one phone, and a phone's token belongs to whoever signed in on it last. */
export async function saveDevice(db: Database, caller: Caller, device: Body<typeof registerDevice>) {
  await db
    .deleteFrom('devices')
    .where('sessionId', '=', caller.sessionId)
    .where('pushToken', '!=', device.pushToken)
    .execute();
  await db
    .insertInto('devices')
    .values({ ...caller, ...device })
    .onConflict((conflict) => conflict.column('pushToken').doUpdateSet(caller))
    .execute();
}

export async function forgetDevices(db: Database, pushTokens: string[]) {
  if (pushTokens.length > 0) await db.deleteFrom('devices').where('pushToken', 'in', pushTokens).execute();
}

export async function keepTickets(db: Database, tickets: Ticket[], now: Date) {
  if (tickets.length === 0) return;
  await db
    .insertInto('pushTickets')
    .values(tickets.map((ticket) => ({ ...ticket, readAt: addMinutes(now, RECEIPT_MINUTES) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A ticket is tried once. If its receipt is lost, the phone's next push brings another. */
export async function readReceipts({ db, clock, push }: Context) {
  const due = db.selectFrom('pushTickets').select('pushToken').where('readAt', '<=', clock.now());
  for (;;) {
    const tickets = await db
      .deleteFrom('pushTickets')
      .where('pushToken', 'in', due.limit(RECEIPTS_PER_CALL))
      .returning(['id', 'pushToken'])
      .execute();
    if (tickets.length === 0 || !push.readReceipts) return;
    await forgetDevices(db, (await push.readReceipts(tickets)).unregisteredTokens);
  }
}
