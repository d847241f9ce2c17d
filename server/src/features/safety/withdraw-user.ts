import type { Tx } from '../../context';
import { signOutEverywhere } from '../accounts/sessions';
import { advance } from '../jobs/advance';
import { replaceHelper } from '../matching/closing';
import { lockRequest } from '../requests/request';

type Actor = 'customer' | 'operator';

async function leaveOpenRequests(tx: Tx, userId: string, actor: Actor) {
  const { db } = tx;
  const involvements = await db
    .selectFrom('requests')
    .select('id as requestId')
    .where((eb) => eb.and({ customerId: userId, status: 'Open' }))
    .union(
      db
        .selectFrom('matches')
        .select('requestId')
        .where('helperId', '=', userId)
        .where('closedAt', 'is', null),
    )
    .orderBy('requestId')
    .execute();

  for (const { requestId } of involvements) {
    const request = await lockRequest(tx, requestId);
    if (request.status !== 'Open') continue;
    if (request.customerId === userId) await advance(tx, request, { actor, action: 'cancel' });
    else await replaceHelper(tx, request, userId);
  }
}

/** Unlike the update alone, `for update` waits for the rankings that have chosen this helper. */
async function stopMatching({ db }: Tx, userId: string) {
  await db.selectFrom('helperProfiles').select('userId').where('userId', '=', userId).forUpdate().execute();
  await db.updateTable('helperProfiles').set({ active: false }).where('userId', '=', userId).execute();
}

/**
 * Takes a locked user out of the marketplace, on deletion or suspension: signs them out, stops their matching,
 * cancels their Open requests and withdraws their offers. Booked jobs are left as they are.
 */
export async function withdrawUser(tx: Tx, user: { id: string; authUid: string }, actor: Actor) {
  // Requests are always locked before profiles, so a second round leaves those that were matched meanwhile.
  await leaveOpenRequests(tx, user.id, actor);
  await stopMatching(tx, user.id);
  await leaveOpenRequests(tx, user.id, actor);
  await signOutEverywhere(tx, user);
}
