import type * as api from '@oddjobs/core/api/accounts';
import type { Body } from '@oddjobs/core/endpoint';
import { refuseField } from '@oddjobs/core/errors';
import type { Context } from '../../context';
import { transact } from '../../platform/transaction';
import { refuseTakenEmail, requireAdult } from './details';
import { hashNewPassword, isSecret } from './passwords';
import { startSession } from './sessions';
import { findUserByEmail, lockUser } from './users';

export async function register(context: Context, { password, ...details }: Body<typeof api.register>) {
  requireAdult(details.birthday, context.clock.now());
  const passwordHash = await hashNewPassword(password, 'password');

  return transact(context, async (tx) => {
    const user = await tx.db
      .insertInto('users')
      .values({ ...details, passwordHash, createdAt: tx.now })
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(refuseTakenEmail);
    return startSession(tx, user);
  });
}

export async function signIn(context: Context, { email, password }: Body<typeof api.signIn>) {
  await context.rates.count('passwordsByAccount', email);
  const found = await findUserByEmail(context.db, email);
  if (!(await isSecret(found?.passwordHash, password)) || !found) refuseField('password', 'signInWrong');
  await context.rates.forgive('passwordsByAccount', email);

  return transact(context, async (tx) => {
    const user = await lockUser(tx, found.id);
    // A reset may have come between the check and the lock.
    if (user.passwordHash !== found.passwordHash) refuseField('password', 'signInWrong');
    return startSession(tx, user);
  });
}
