import type { changePassword, updateMe } from '@oddjobs/core/api/accounts';
import type { Body } from '@oddjobs/core/endpoint';
import { refuseField } from '@oddjobs/core/errors';
import { birthdayProblem } from '@oddjobs/core/time';
import type { Context, Tx } from '../../context';
import { violates } from '../../platform/database/errors';
import type { Caller } from '../../platform/http/api';
import { transact } from '../../platform/transaction';
import { discardPhotos, keepPhotos } from '../photos/uploads';
import { hashNewPassword, requirePassword } from './passwords';
import { signOutEverywhere } from './sessions';
import { findUser, lockUser } from './users';

export function requireAdult(birthday: string | null | undefined, now: Date) {
  const problem = birthday && birthdayProblem(birthday, now);
  if (problem) refuseField('birthday', problem);
}

export function refuseTakenEmail(error: unknown): never {
  if (violates(error, 'users_by_email')) refuseField('email', 'emailTaken');
  throw error;
}

export async function setPhoto(tx: Tx, user: { id: string; photoUrl: string | null }, photoUrl: string) {
  if (photoUrl === user.photoUrl) return;
  await keepPhotos(tx, { ownerId: user.id, folder: 'avatars', subjectId: user.id }, [photoUrl], 'photoUrl');
  if (user.photoUrl) await discardPhotos(tx, { url: user.photoUrl });
  await tx.db.updateTable('users').set({ photoUrl }).where('id', '=', user.id).execute();
}

export async function updateDetails(context: Context, userId: string, body: Body<typeof updateMe>) {
  const { password, photoUrl, ...details } = body;
  requireAdult(details.birthday, context.clock.now());
  // Whoever controls the email can reset the password.
  const movesEmail = details.email && details.email !== (await findUser(context.db, userId)).email;
  if (movesEmail) await requirePassword(context, userId, password);

  return transact(context, async (tx) => {
    const user = await lockUser(tx, userId);
    if (photoUrl) await setPhoto(tx, user, photoUrl);
    if (movesEmail) await tx.db.deleteFrom('passwordResets').where('userId', '=', userId).execute();
    return tx.db
      .updateTable('users')
      .set({ name: user.name, ...details })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(refuseTakenEmail);
  });
}

/** Also ends all else that the old password could have opened. */
export async function setPassword(tx: Tx, userId: string, passwordHash: string, keptSessionId?: string) {
  const user = await lockUser(tx, userId);
  await tx.db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await signOutEverywhere(tx, user, keptSessionId);
  return tx.db
    .deleteFrom('passwordResets')
    .where('userId', '=', userId)
    .returning('codeHash')
    .executeTakeFirst();
}

export async function replacePassword(context: Context, caller: Caller, body: Body<typeof changePassword>) {
  await requirePassword(context, caller.userId, body.password);
  const passwordHash = await hashNewPassword(body.newPassword, 'newPassword');
  await transact(context, (tx) => setPassword(tx, caller.userId, passwordHash, caller.sessionId));
}
