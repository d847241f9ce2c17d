import { refuse } from '@oddjobs/core/errors';
import type { Tx } from '../../context';
import type { Database } from '../../platform/database/database';
import { prepared, type Slots } from '../../platform/database/prepared';

const userById = prepared((db, $: Slots<{ userId: string }>) =>
  db.selectFrom('users').selectAll().where('id', '=', $.userId),
);

export async function findUser(db: Database, userId: string) {
  const [user] = await userById(db, { userId });
  return user ?? refuse('notFound');
}

export const findUserByEmail = (db: Database, email: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();

/** Locks a user whatever their standing. Take it before any request's lock. */
export async function lockAnyUser({ db }: Tx, userId: string) {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return user ?? refuse('notFound');
}

/** Makes a user's own writes take turns, so that none slips in behind their deletion or suspension. */
export async function lockUser(tx: Tx, userId: string) {
  const user = await lockAnyUser(tx, userId);
  if (user.deletedAt) refuse('signInRequired');
  return user.suspendedAt ? refuse('accountSuspended') : user;
}
