import { hash } from 'node:crypto';
import { refuseField } from '@oddjobs/core/errors';
import { addSeconds } from 'date-fns';
import type { Context } from '../../context';
import { isSecret } from '../../features/accounts/passwords';
import { hashToken, newToken } from '../../features/accounts/sessions';
import { transact } from '../../platform/transaction';

export const SESSION_SECONDS = 12 * 60 * 60;

export interface Operator {
  id: string;
  name: string;
  /** Every form carries it. Only this session's own pages can know it. */
  formToken: string;
}

export async function signIn(context: Context, address: string, given: { email: string; password: string }) {
  const account = `operator:${given.email}`;
  await context.rates.count('publicWritesByAddress', address);
  await context.rates.count('passwordsByAccount', account);
  const found = await context.db
    .selectFrom('operators')
    .select(['id', 'passwordHash', 'disabled'])
    .where((eb) => eb.and({ email: given.email, disabled: false }))
    .executeTakeFirst();
  if (!(await isSecret(found?.passwordHash, given.password)) || !found)
    refuseField('password', 'signInWrong');
  await context.rates.forgive('passwordsByAccount', account);

  return transact(context, async ({ db, now }) => {
    // A reset may have come since the check, and must not miss this session.
    const unchanged = await db
      .selectFrom('operators')
      .select('id')
      .where((eb) => eb.and(found))
      .forShare()
      .executeTakeFirst();
    if (!unchanged) refuseField('password', 'signInWrong');

    const token = newToken();
    const expiresAt = addSeconds(now, SESSION_SECONDS);
    await db
      .insertInto('operatorSessions')
      .values({ tokenHash: hashToken(token), operatorId: found.id, expiresAt })
      .execute();
    return token;
  });
}

export async function findOperator({ db, clock }: Context, token: string): Promise<Operator | null> {
  const operator = await db
    .selectFrom('operatorSessions')
    .innerJoin('operators', 'id', 'operatorId')
    .select(['id', 'name'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  return operator ? { ...operator, formToken: hash('sha256', `form:${token}`, 'base64url') } : null;
}

export const signOut = ({ db }: Context, token: string) =>
  db.deleteFrom('operatorSessions').where('tokenHash', '=', hashToken(token)).execute();

export const sweepSessions = ({ db, clock }: Context) =>
  db.deleteFrom('operatorSessions').where('expiresAt', '<=', clock.now()).execute();
