import { refuse } from '@oddjobs/core/errors';
import type { Database } from '../../platform/database/database';
import { findUser } from '../accounts/users';

/** Someone whom the user can have met in the app: any helper, or a customer they were matched to. */
export async function findAcquaintance(db: Database, userId: string, otherId: string) {
  if (otherId === userId) refuse('notAllowed');
  const other = await findUser(db, otherId);
  const match = await db
    .selectFrom('matches')
    .select('id')
    .where((eb) => eb.and({ helperId: userId, customerId: otherId }))
    .limit(1)
    .executeTakeFirst();
  return other.isHelper || match ? other : refuse('notFound');
}
