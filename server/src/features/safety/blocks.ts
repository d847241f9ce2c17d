import type { PageQuery } from '@oddjobs/core/fields/page';
import { can, liveStatuses } from '@oddjobs/core/job-flow';
import type { Context, Tx } from '../../context';
import type { Database } from '../../platform/database/database';
import { pagedQuery } from '../../platform/database/page';
import type { Slots } from '../../platform/database/prepared';
import { transact } from '../../platform/transaction';
import { asStranger, isStrangerTo } from '../accounts/strangers';
import { advance } from '../jobs/advance';
import { replaceHelper } from '../matching/closing';
import type { Match } from '../matching/match';
import { signalChange } from '../notifications/notify';
import { lockRequest } from '../requests/request';
import { statusIn } from '../requests/status';
import { findAcquaintance } from './acquaintance';

/** Ends what a pair has going on one request. After Arrived, money is at stake, so only the chat closes. */
async function separate(tx: Tx, blockerId: string, match: Match) {
  const request = await lockRequest(tx, match.requestId);
  if (request.status === 'Open') return replaceHelper(tx, request, match.helperId);
  if (request.bookedHelperId !== match.helperId) return;

  const actor = blockerId === match.customerId ? 'customer' : 'helper';
  if (can(actor, 'cancel', request.status)) return advance(tx, request, { actor, action: 'cancel' });
  await tx.db.updateTable('matches').set({ closedAt: tx.now }).where('id', '=', match.id).execute();
  signalChange(tx, request.id, [match.customerId, match.helperId]);
}

/** Waits for a posting or a re-matching for either of the two, which could otherwise match them unseen. */
async function holdOffMatching({ db }: Tx, pair: string[]) {
  await db.selectFrom('users').select('id').where('id', 'in', pair).orderBy('id').forShare().execute();
  await db
    .selectFrom('requests')
    .select('id')
    .where('customerId', 'in', pair)
    .where((eb) => eb.or([statusIn(['Open']), statusIn(liveStatuses)]))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export const block = (context: Context, blockerId: string, blockedId: string) =>
  transact(context, async (tx) => {
    const { db, now } = tx;
    const pair = [blockerId, blockedId];
    await findAcquaintance(db, blockerId, blockedId);
    await holdOffMatching(tx, pair);
    await db
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();

    const shared = await db
      .selectFrom('matches')
      .selectAll()
      .where('helperId', 'in', pair)
      .where('customerId', 'in', pair)
      .where('closedAt', 'is', null)
      .orderBy('requestId')
      .execute();
    for (const match of shared) await separate(tx, blockerId, match);
  });

export const unblock = (db: Database, blockerId: string, blockedId: string) =>
  db
    .deleteFrom('blocks')
    .where((eb) => eb.and({ blockerId, blockedId }))
    .execute();

const pageOfBlocks = pagedQuery((db, $: Slots<{ blockerId: string }>) =>
  db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['users.id', 'name', 'photoUrl', 'blocks.createdAt', isStrangerTo($.blockerId)])
    .where('blockerId', '=', $.blockerId),
);

/** Blocking a customer must not reveal more of them than their request did. */
export async function listBlocks(db: Database, blockerId: string, query: PageQuery) {
  const page = await pageOfBlocks(db, { blockerId }, query);
  return { ...page, items: page.items.map((user) => (user.isStranger ? asStranger(user) : user)) };
}
