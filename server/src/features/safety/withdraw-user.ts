import type { Tx } from '../../context';
import { signOutEverywhere } from '../accounts/sessions';
import { advance } from '../jobs/advance';
import { replaceHelper } from '../matching/closing';
import { lockRequest } from '../requests/request';

/**
 * Takes a locked user out of the marketplace, on deletion or suspension: signs them out, stops their matching,
 * cancels their Open requests and withdraws their offers. Booked jobs are left as they are.
 */
export async function withdrawUser(
  tx: Tx,
  user: { id: string; authUid: string },
  actor: 'customer' | 'operator',
) {
  const { db } = tx;
  const involvements = await db
    .selectFrom('requests')
    .select('id as requestId')
    .where((eb) => eb.and({ customerId: user.id, status: 'Open' }))
    .union(
      db
        .selectFrom('matches')
        .select('requestId')
        .where('helperId', '=', user.id)
        .where('closedAt', 'is', null),
    )
    .orderBy('requestId')
    .execute();

  for (const { requestId } of involvements) {
    const request = await lockRequest(tx, requestId);
    if (request.status !== 'Open') continue;
    if (request.customerId === user.id) await advance(tx, request, { actor, action: 'cancel' });
    else await replaceHelper(tx, request, user.id);
  }
  await db.updateTable('helperProfiles').set({ active: false }).where('userId', '=', user.id).execute();
  await signOutEverywhere(tx, user);
}
