import { hash, randomBytes } from 'node:crypto';
import { after } from '@oddjobs/core/time';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Context, Tx } from '../../context';
import type { DB } from '../../platform/database/tables';
import { transact } from '../../platform/transaction';

export const newToken = () => randomBytes(32).toString('base64url');

/** A token is 256 random bits, so a fast hash is enough to make a stolen table useless. */
export const hashToken = (token: string) => hash('sha256', token, 'buffer');

export async function startSession<User extends { authUid: string }>({ db, now }: Tx, user: User) {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      authUid: user.authUid,
      createdAt: now,
      expiresAt: after('session', now),
    })
    .execute();
  return { token, user };
}

async function endSessions(tx: Tx, which: ExpressionOrFactory<DB, 'sessions', SqlBool>) {
  const ended = await tx.db.deleteFrom('sessions').where(which).returning('id').execute();
  tx.afterCommit(() => ended.forEach(({ id }) => tx.signals.publish(id, { type: 'signedOut' })));
}

export const signOut = (context: Context, sessionId: string) =>
  transact(context, (tx) => endSessions(tx, (eb) => eb('id', '=', sessionId)));

export const signOutEverywhere = (tx: Tx, user: { authUid: string }, keptSessionId: string | null = null) =>
  endSessions(tx, (eb) => eb('authUid', '=', user.authUid).and('id', 'is distinct from', keptSessionId));

export const sweepSessions = (context: Context) =>
  transact(context, (tx) => endSessions(tx, (eb) => eb('expiresAt', '<=', tx.now)));
