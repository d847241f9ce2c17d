import type { Database } from '../../platform/database/database';

/** Selects the ids of the matches that a user is in, in either role. */
export const matchIdsOf = (db: Database, userId: string) =>
  db
    .selectFrom('matches')
    .innerJoin('requests', 'requests.id', 'requestId')
    .select('matches.id')
    .where('requests.customerId', '=', userId)
    .unionAll(db.selectFrom('matches').select('id').where('helperId', '=', userId));
