import { randomUUID } from 'node:crypto';
import { refuse } from '@oddjobs/core/errors';
import { formatRupees } from '@oddjobs/core/money';
import { lockAnyUser } from '../../features/accounts/users';
import { owedTo } from '../../payments/ledger';
import type { Action } from '../action';
import { ActionForm } from '../ui/form';
import { tellAndMail } from '../users/tell-and-mail';
import { AccountFields, readAccount } from './account-fields';

/** Only for a helper who cannot sign in. Any other changes the account themselves, with their password. */
export const redirectEarnings: Action = {
  name: 'redirectEarnings',
  label: 'Pay to another account',
  async run(tx, { subjectId: userId, note, typed }) {
    const user = await lockAnyUser(tx, userId);
    const owed = await owedTo(tx.db, userId).executeTakeFirst();
    if (!owed || !(user.deletedAt ?? user.suspendedAt)) refuse('wrongState');

    const account = { userId, key: randomUUID(), details: readAccount(typed) };
    const { id: payoutAccountId } = await tx.gateway.createPayoutAccount(tx, account);
    await tx.db.updateTable('helperProfiles').set({ payoutAccountId }).where('userId', '=', userId).execute();
    if (!user.deletedAt) await tellAndMail(tx, user, 'payoutChanged', note);
    return { summary: `Set earnings of ${formatRupees(owed.balancePaise)} to go to another account`, userId };
  },
};

export const RedirectEarningsForm = ({ userId }: { userId: string }) => (
  <ActionForm
    action={redirectEarnings}
    subjectId={userId}
    told="They"
    effect="The next batch pays this account. Make sure who is asking, and say in the reason how you did."
  >
    <AccountFields legend="The helper's account" />
  </ActionForm>
);
