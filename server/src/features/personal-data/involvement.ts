import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';

/** Selects the ids of the matches that a user is in, in either role. */
export const matchIdsOf = (db: Database, userId: string) =>
  db
    .selectFrom('matches')
    .innerJoin('requests', 'requests.id', 'requestId')
    .select('matches.id')
    .where('requests.customerId', '=', userId)
    .unionAll(db.selectFrom('matches').select('id').where('helperId', '=', userId));

/** Whether the user was the one who acted, where a row of a job names only the role that did. */
export const actedAs = (db: Database, userId: string, roleColumn: 'openedBy' | 'proposedBy') =>
  sql<boolean>`(request_id, ${sql.ref(roleColumn)}::text) in (
    select request_id, case helper_id when ${userId} then 'helper' else 'customer' end
    from matches where state = 'Accepted' and id in ${matchIdsOf(db, userId)})`;
