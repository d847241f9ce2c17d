import { refuse } from '@oddjobs/core/errors';
import { liveStatuses } from '@oddjobs/core/job-flow';
import type { Context, Tx } from '../../context';
import { transact } from '../../platform/transaction';
import { requirePassword } from '../accounts/passwords';
import { lockUser } from '../accounts/users';
import { discardPhotos } from '../photos/uploads';
import { statusIn } from '../requests/status';
import { withdrawUser } from '../safety/withdraw-user';
import { actedAs, matchIdsOf } from './involvement';

/** What the user wrote and where they live. A job's title and area stay, as part of its helper's record. */
async function eraseContent(tx: Tx, userId: string) {
  const { db } = tx;
  await discardPhotos(tx, { ownerId: userId });
  await db
    .updateTable('requests')
    .set({ description: '', addressText: '', photoUrls: [] })
    .set((eb) => ({
      lat: eb.ref('areaLat'),
      lng: eb.ref('areaLng'),
      postedLat: eb.ref('areaLat'),
      postedLng: eb.ref('areaLng'),
    }))
    .where('customerId', '=', userId)
    .execute();
  await db
    .updateTable('messages')
    .set({ text: null, photoUrl: null })
    .where('matchId', 'in', matchIdsOf(db, userId))
    .where('senderId', '=', userId)
    .execute();
  await db
    .updateTable('offers')
    .set({ note: null })
    .where('matchId', 'in', db.selectFrom('matches').select('id').where('helperId', '=', userId))
    .execute();
  await db
    .updateTable('disputes')
    .set({ reason: '' })
    .where(actedAs(db, userId, 'openedBy'))
    .execute();
}

async function eraseIdentity({ db, now }: Tx, userId: string) {
  // Waits for notifications that are being written. Taken any sooner, this lock would deadlock with a booking.
  await db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
  await db.deleteFrom('notifications').where('userId', '=', userId).execute();
  await db.deleteFrom('passwordResets').where('userId', '=', userId).execute();
  await db.deleteFrom('blocks').where('blockerId', '=', userId).execute();
  await db
    .updateTable('helperProfiles')
    .set({ bio: '', homeLat: null, homeLng: null, homeArea: null })
    .where('userId', '=', userId)
    .execute();
  await db
    .updateTable('users')
    .set({ name: '', email: '', phone: '', birthday: null, photoUrl: null, passwordHash: '' })
    .set({ isHelper: false, deletedAt: now })
    .where('id', '=', userId)
    .execute();
}

/** Deletes a locked user's account. Payout details outlive this until all that is owed has been paid. */
export async function eraseAccount(tx: Tx, user: { id: string; authUid: string }) {
  // Withdrawing locks every request that could still be booked, so the check below cannot be overtaken.
  await withdrawUser(tx, user, 'customer');
  const liveJob = await tx.db
    .selectFrom('requests')
    .select('id')
    .where(statusIn(liveStatuses))
    .where((eb) => eb.or({ customerId: user.id, bookedHelperId: user.id }))
    .executeTakeFirst();
  if (liveJob) refuse('hasLiveJobs');

  await eraseContent(tx, user.id);
  await eraseIdentity(tx, user.id);
}

export async function deleteAccount(context: Context, userId: string, password: string) {
  await requirePassword(context, userId, password);
  await transact(context, async (tx) => eraseAccount(tx, await lockUser(tx, userId)));
}
