import { email } from '@oddjobs/core/fields/person';
import type { Tx } from '../../context';
import { lockAnyUser } from '../../features/accounts/users';
import { notify } from '../../features/notifications/notify';
import { eraseAccount } from '../../features/personal-data/deletion';
import { withdrawUser } from '../../features/safety/withdraw-user';
import { enqueue } from '../../platform/queue';
import { textsIn } from '../../platform/texts';
import type { Action } from '../action';
import { fieldRefusal, Refusal } from '../refusal';
import { tellAndMail } from './tell-and-mail';

async function lockLivingAccount(tx: Tx, userId: string) {
  const user = await lockAnyUser(tx, userId);
  if (user.deletedAt) throw new Refusal('This account has been deleted');
  return user;
}

export const suspend: Action = {
  name: 'suspend',
  label: 'Suspend',
  isDestructive: true,
  async run(tx, { subjectId: userId, note }) {
    const user = await lockLivingAccount(tx, userId);
    if (user.suspendedAt) throw new Refusal('This account is already suspended');
    await tx.db.updateTable('users').set({ suspendedAt: tx.now }).where('id', '=', userId).execute();
    await withdrawUser(tx, user, 'operator');
    await tellAndMail(tx, user, 'suspended', note);
    return { summary: 'Suspended the account', userId };
  },
};

export const reinstate: Action = {
  name: 'reinstate',
  label: 'Reinstate',
  async run(tx, { subjectId: userId, note }) {
    const user = await lockLivingAccount(tx, userId);
    if (!user.suspendedAt) throw new Refusal('This account is not suspended');
    await tx.db.updateTable('users').set({ suspendedAt: null }).where('id', '=', userId).execute();
    await tellAndMail(tx, user, 'reinstated', note);
    return { summary: 'Reinstated the account', userId };
  },
};

export const deleteAccount: Action = {
  name: 'deleteAccount',
  label: 'Delete the account',
  isDestructive: true,
  async run(tx, { subjectId: userId, note, typed }) {
    const user = await lockLivingAccount(tx, userId);
    if (email.safeParse(typed.email).data !== user.email)
      throw fieldRefusal({ email: "That is not this account's email" });
    await eraseAccount(tx, user);
    const t = textsIn(user.language);
    const text = `${t('mail.accountDeleted.text')}\n${t('common.operatorNote', { note })}`;
    await enqueue(tx.db, 'sendMail', { to: user.email, subject: t('mail.accountDeleted.subject'), text });
    return { summary: 'Deleted the account', userId };
  },
};

const setBadge =
  (idChecked: boolean): Action['run'] =>
  async (tx, { subjectId: userId, note }) => {
    await lockLivingAccount(tx, userId);
    const changed = await tx.db
      .updateTable('helperProfiles')
      .set({ idChecked })
      .where((eb) => eb.and({ userId, idChecked: !idChecked }))
      .returning('userId')
      .executeTakeFirst();
    if (!changed) throw new Refusal(`This is not a helper ${idChecked ? 'without' : 'with'} the badge`);
    await notify(tx, { userId, kind: idChecked ? 'idChecked' : 'idUnchecked', note });
    return { summary: idChecked ? 'Marked the ID as checked' : 'Removed the ID badge', userId };
  };

export const giveBadge: Action = { name: 'giveBadge', label: 'Mark ID as checked', run: setBadge(true) };

export const removeBadge: Action = {
  name: 'removeBadge',
  label: 'Remove the ID badge',
  run: setBadge(false),
};
