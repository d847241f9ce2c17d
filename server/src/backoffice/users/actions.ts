import { refuse } from '@oddjobs/core/errors';
import { wordNotification } from '@oddjobs/core/texts/word-notification';
import type { Context, Tx } from '../../context';
import { findUser } from '../../features/accounts/users';
import { notify } from '../../features/notifications/notify';
import { withdrawUser } from '../../features/safety/withdraw-user';
import { enqueue, type Tasks } from '../../platform/queue';
import { textsIn } from '../../platform/texts';
import type { Action } from '../action';
import { Refusal } from '../refusal';

declare module '../../platform/queue' {
  interface Tasks {
    mailStanding: { userId: string; kind: 'suspended' | 'reinstated'; note: string };
  }
}

/** The lock that a user's own writes take, but one that a suspension does not refuse. */
export async function lockAccount({ db }: Tx, userId: string) {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return user ?? refuse('notFound');
}

async function lockLivingAccount(tx: Tx, userId: string) {
  const user = await lockAccount(tx, userId);
  if (user.deletedAt) throw new Refusal('This account has been deleted');
  return user;
}

/** Someone who is signed out everywhere sees no notification, so these go by mail as well. */
async function tellOfStanding(tx: Tx, notice: Tasks['mailStanding']) {
  await notify(tx, notice);
  await enqueue(tx.db, 'mailStanding', notice);
}

export async function mailStanding({ db, mailer }: Context, { userId, ...notice }: Tasks['mailStanding']) {
  const { email, language, deletedAt } = await findUser(db, userId);
  if (deletedAt) return;
  const facts = { ...notice, title: null, name: null, amountPaise: null, count: 1 };
  const { title, body } = wordNotification(textsIn(language), facts);
  await mailer.send({ to: email, subject: `Odd Jobs: ${title}`, text: body });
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
    await tellOfStanding(tx, { userId, kind: 'suspended', note });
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
    await tellOfStanding(tx, { userId, kind: 'reinstated', note });
    return { summary: 'Reinstated the account', userId };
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
