import { lockUser } from '@oddjobs/server/features/accounts/users';
import { notify } from '@oddjobs/server/features/notifications/notify';
import { eraseAccount } from '@oddjobs/server/features/personal-data/deletion';
import { transact } from '@oddjobs/server/platform/transaction';
import { expect, test } from 'vitest';
import { waitingForLocks } from '../../support/checks';
import { newCustomer } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

const steps = {
  notification: (tx, userId) => notify(tx, { userId, kind: 'refundSent', amountPaise: 550_00 }),
  deletion: async (tx, userId) => eraseAccount(tx, await lockUser(tx, userId)),
};

test.for([
  ['notification', 'deletion'],
  ['deletion', 'notification'],
])(
  'a %s that has not committed as the %s starts leaves the account no notification',
  async ([first, second]) => {
    const { id } = await newCustomer(server);
    let overtaking;
    await transact(server.context, async (tx) => {
      await steps[first](tx, id);
      overtaking = transact(server.context, (other) => steps[second](other, id));
      await Promise.race([overtaking, waitingForLocks(server, 1)]);
    });
    await overtaking;

    expect(
      await server.db.selectFrom('notifications').select('kind').where('userId', '=', id).execute(),
    ).toEqual([]);
  },
);
