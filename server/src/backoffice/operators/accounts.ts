import { hashNewPassword } from '../../features/accounts/passwords';
import type { Database } from '../../platform/database/database';
import { Refusal } from '../refusal';

export interface NewOperator {
  email: string;
  name: string;
  password: string;
}

export async function addOperator(db: Database, { password, ...operator }: NewOperator) {
  const added = await db
    .insertInto('operators')
    .values({ ...operator, passwordHash: await hashNewPassword(password, 'password') })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw new Refusal(`${operator.email} is already an operator`);
}

const changeAndSignOut = (
  db: Database,
  email: string,
  changes: { disabled: boolean; passwordHash?: string },
) =>
  db.transaction().execute(async (db) => {
    const operator = await db
      .updateTable('operators')
      .set(changes)
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirst();
    if (!operator) throw new Refusal(`${email} is not an operator`);
    await db.deleteFrom('operatorSessions').where('operatorId', '=', operator.id).execute();
  });

/** This also lets a disabled operator back in. */
export const resetOperator = async (db: Database, email: string, password: string) =>
  changeAndSignOut(db, email, { disabled: false, passwordHash: await hashNewPassword(password, 'password') });

export const disableOperator = (db: Database, email: string) =>
  changeAndSignOut(db, email, { disabled: true });
