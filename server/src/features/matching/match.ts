import { refuse } from '@oddjobs/core/errors';
import type { Role } from '@oddjobs/core/job-flow';
import { sql, type Expression, type Selectable } from 'kysely';
import type { Tx } from '../../context';
import type { Database } from '../../platform/database/database';
import { prepared, type Slots } from '../../platform/database/prepared';
import type { Matches } from '../../platform/database/tables';
import { lockRequest } from '../requests/request';

export type Match = Selectable<Matches>;

export const hasParty = (userId: string | Expression<string>) =>
  sql<boolean>`${userId} in (matches.customer_id, matches.helper_id)`;

const ownMatch = prepared((db, $: Slots<{ matchId: string; userId: string }>) =>
  db.selectFrom('matches').selectAll().where('id', '=', $.matchId).where(hasParty($.userId)),
);

/** A match and the user's part in it. To anyone but its two people, it does not exist. */
export async function findOwnMatch(db: Database, matchId: string, userId: string) {
  const [match] = await ownMatch(db, { matchId, userId });
  if (!match) refuse('notFound');
  const role: Role = match.customerId === userId ? 'customer' : 'helper';
  return { ...match, role };
}

/** Locks the match's request, and reads the match as it stands under that lock. */
export async function lockOwnMatch(tx: Tx, matchId: string, userId: string) {
  const { requestId } = await findOwnMatch(tx.db, matchId, userId);
  const request = await lockRequest(tx, requestId);
  return { request, match: await findOwnMatch(tx.db, matchId, userId) };
}

type Pair = Pick<Match, 'id' | 'requestId' | 'customerId' | 'helperId'>;

/** Addresses a notification to one of a match's two people, about the other. */
export const addressedTo = (role: Role, { id, requestId, customerId, helperId }: Pair) => ({
  requestId,
  matchId: id,
  userId: role === 'customer' ? customerId : helperId,
  actorId: role === 'customer' ? helperId : customerId,
});
