import { refuse } from '@oddjobs/core/errors';
import type { Role } from '@oddjobs/core/job-flow';
import type { Selectable } from 'kysely';
import type { Tx } from '../../context';
import type { Database } from '../../platform/database/database';
import { prepared, type Slots } from '../../platform/database/prepared';
import type { Requests } from '../../platform/database/tables';
import { notBlocked } from '../accounts/blocks';

export type JobRequest = Selectable<Requests>;

const lockById = prepared((db, $: Slots<{ requestId: string }>) =>
  db.selectFrom('requests').selectAll().where('id', '=', $.requestId).forNoKeyUpdate(),
);

/** Every change to a request, its offers, its booking or its money holds this lock. */
export async function lockRequest({ db }: Tx, requestId: string): Promise<JobRequest> {
  const [request] = await lockById(db, { requestId });
  return request ?? refuse('notFound');
}

const requestWithOwnMatch = prepared((db, $: Slots<{ requestId: string; userId: string }>) =>
  db
    .selectFrom('requests')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('matches')
        .select('matches.id')
        .whereRef('requestId', '=', 'requests.id')
        .where('helperId', '=', $.userId)
        // A block shuts a helper out, but not from the job that they were booked for and are paid for.
        .where((eb) => eb('state', '=', 'Accepted').or(notBlocked($.userId, eb.ref('requests.customerId'))))
        .as('ownMatchId'),
    )
    .where('id', '=', $.requestId),
);

/** A request and the user's part in it. To anyone with no part, it does not exist. */
export async function findAsParty(db: Database, requestId: string, userId: string) {
  const [request] = await requestWithOwnMatch(db, { requestId, userId });
  if (!request || (request.customerId !== userId && !request.ownMatchId)) refuse('notFound');
  const role: Role = request.customerId === userId ? 'customer' : 'helper';
  return { ...request, role };
}

export async function lockAsParty(tx: Tx, requestId: string, userId: string) {
  await lockRequest(tx, requestId);
  return findAsParty(tx.db, requestId, userId);
}
