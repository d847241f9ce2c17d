import type * as api from '@oddjobs/core/api/accounts';
import type { Body } from '@oddjobs/core/endpoint';
import { refuseField } from '@oddjobs/core/errors';
import { limits } from '@oddjobs/core/limits';
import { after } from '@oddjobs/core/time';
import type { Context } from '../../context';
import { enqueue } from '../../platform/queue';
import { randomDigits } from '../../platform/random-digits';
import { textsIn } from '../../platform/texts';
import { transact } from '../../platform/transaction';
import { setPassword } from './details';
import { hashNewPassword, hashSecret, isSecret } from './passwords';
import { startSession } from './sessions';
import { findUserByEmail } from './users';

/** Looks nothing up, so that neither the answer nor its time tells whether the account exists. */
export async function requestResetCode({ db, rates }: Context, email: string) {
  await rates.count('resetCodesByAccount', email);
  await enqueue(db, 'mailResetCode', { email });
}

/** The code is made here, not when it is asked for, so that the queue never stores one. */
export async function mailResetCode({ db, clock, mailer }: Context, { email }: { email: string }) {
  const user = await findUserByEmail(db, email);
  if (!user) return;

  const code = randomDigits(limits.resetCodeDigits);
  const reset = { codeHash: await hashSecret(code), tries: 0, expiresAt: after('resetCode', clock.now()) };
  await db
    .insertInto('passwordResets')
    .values({ userId: user.id, ...reset })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(reset))
    .execute();

  const t = textsIn(user.language);
  await mailer.send({
    to: email,
    subject: t('mail.resetCode.subject'),
    text: t('mail.resetCode.text', { code }),
  });
}

/** Counts the try before the code is compared, so that guesses sent together get no more than their five. */
const spendTry = ({ db, clock }: Context, userId: string) =>
  db
    .updateTable('passwordResets')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('userId', '=', userId)
    .where('tries', '<', limits.resetCodeTries)
    .where('expiresAt', '>', clock.now())
    .returning('codeHash')
    .executeTakeFirst();

export async function resetPassword(
  context: Context,
  { email, code, newPassword }: Body<typeof api.resetPassword>,
) {
  const passwordHash = await hashNewPassword(newPassword, 'newPassword');
  const user = await findUserByEmail(context.db, email);
  const reset = user && (await spendTry(context, user.id));
  if (!(await isSecret(reset?.codeHash, code)) || !user) refuseField('code', 'resetCodeWrong');
  await context.rates.forgive('passwordsByAccount', email);

  return transact(context, async (tx) => {
    const spentReset = await setPassword(tx, user.id, passwordHash);
    if (!spentReset) refuseField('code', 'resetCodeWrong');
    return startSession(tx, user);
  });
}
