import { refuse } from '@oddjobs/core/errors';
import type { Database } from '../../platform/database/database';
import { findUser } from '../accounts/users';

/** Someone whom the user can have met in the app: any helper, or anyone they were matched with. */
export async function findAcquaintance(db: Database, userId: string, otherId: string) {
  if (otherId === userId) refuse('notAllowed');
  const other = await findUser(db, otherId);
  const match = await db
    .selectFrom('matches')
    .select('id')
    .where('helperId', 'in', [userId, otherId])
    .where('customerId', 'in', [userId, otherId])
    .limit(1)
    .executeTakeFirst();
  return other.isHelper || match ? other : refuse('notFound');
}
