import { cancelJob } from '@oddjobs/core/api/jobs';
import { getEarnings, listJobEarnings } from '@oddjobs/core/api/money';
import { confirmOrder } from '@oddjobs/core/api/payments';
import { markFailed, markPaid } from '@oddjobs/server/features/money/batches';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '../../support/checks';
import { jobAt } from '../../support/scenes';
import { serverForFile } from '../../support/server-for-file';
import { aboutOrder, batchRowOf, operate, orderTip, settleJob } from './money-scenes';

const server = await serverForFile();

test('a job is held, then owed, and paid only once its tip is paid out too', async () => {
  const job = await jobAt(server, 'Booked');
  const { helper } = job;
  const standing = async () => {
    const { heldPaise, owedPaise, paidPaise } = await helper.call(getEarnings);
    const { items } = await helper.call(listJobEarnings, { query: {} });
    return [items[0].state, heldPaise, owedPaise, paidPaise];
  };
  expect(await standing()).toEqual(['held', 500_00, 0, 0]);

  await operate(server, settleJob, job.requestId, 'complete');
  const row = await batchRowOf(server, helper);
  expect(await standing()).toEqual(['owed', 0, 500_00, 0]);
  await aboutOrder(await orderTip(job, 75_00), confirmOrder);
  await operate(server, markPaid, row.id, 'N1');
  expect(await standing()).toEqual(['owed', 0, 75_00, 500_00]);

  await operate(server, markFailed, (await batchRowOf(server, helper)).id, 'The bank was down');
  await operate(server, markPaid, (await batchRowOf(server, helper)).id, 'N2');
  expect(await standing()).toEqual(['paid', 0, 0, 575_00]);
  expect(await job.customer.call(getEarnings)).toMatchObject({ heldPaise: 0, owedPaise: 0, paidPaise: 0 });
});

test("the list pages newest first, with a split's share and without refunded jobs", async () => {
  const split = await jobAt(server, 'Booked');
  const { helper, customer, spot } = split;
  await operate(server, settleJob, split.requestId, 'complete', 200_00);
  await customer.call(cancelJob, await jobAt(server, 'Booked', { helper, customer, spot }));
  const held = await jobAt(server, 'Booked', { helper, customer, spot });

  const first = await helper.call(listJobEarnings, { query: { limit: 1 } });
  expect(first.items).toMatchObject([{ id: held.requestId, amountPaise: 500_00, categoryId: 'yard' }]);
  expect(await helper.call(listJobEarnings, { query: { cursor: first.nextCursor } })).toMatchObject({
    items: [{ id: split.requestId, amountPaise: 200_00, tipPaise: 0 }],
    nextCursor: null,
  });
});

test("a week turns at India's midnight before Monday", async () => {
  const job = await jobAt(server, 'Booked');
  const weeks = async () => (await job.helper.call(getEarnings)).weeks;
  const { monday } = (await weeks()).at(-1);
  expect(new Date(monday).getUTCDay()).toBe(1);

  server.clock.advance(Date.parse(`${monday}T00:00+05:30`) + 14 * DAY - 5 * MINUTE - server.clock.now());
  await operate(server, settleJob, job.requestId, 'complete');
  server.clock.advance(10 * MINUTE);
  await aboutOrder(await orderTip(job, 75_00), confirmOrder);
  expect((await weeks()).map(({ earnedPaise }) => earnedPaise)).toEqual([0, 0, 0, 0, 0, 0, 500_00, 75_00]);
});
