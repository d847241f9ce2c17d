import { randomUUID } from 'node:crypto';
import { listMessages, sendMessage } from '@oddjobs/core/api/chat';
import { getHelperProfile } from '@oddjobs/core/api/helpers';
import { arrive, completeJob, getJob, startJob } from '@oddjobs/core/api/jobs';
import { getThread, listMyMatches } from '@oddjobs/core/api/matching';
import { listNotifications } from '@oddjobs/core/api/notifications';
import { confirmOrder, createTipOrder } from '@oddjobs/core/api/payments';
import { listMyRequests } from '@oddjobs/core/api/requests';
import { listHelperReviews, writeReview } from '@oddjobs/core/api/reviews';
import { expect, test } from 'vitest';
import { fund, offer } from '../../dev/server/people/errands';
import { balancesOf } from '../support/books';
import { jobAt } from '../support/scenes';
import { serverForFile } from '../support/server-for-file';

const server = await serverForFile();

test('a job goes from posting to a tipped review', async () => {
  const { customer, helper, requestId, matchId, params, spot } = await jobAt(server, 'Open');
  const thread = { params: { matchId } };
  const profile = { params: { helperId: helper.id }, query: {} };

  await customer.call(sendMessage, { ...thread, body: { key: randomUUID(), text: 'Can you come today?' } });
  expect(await helper.call(listMessages, { ...thread, query: {} })).toMatchObject([
    { seq: 1, text: 'Can you come today?' },
  ]);
  expect(await helper.call(getThread, thread)).toMatchObject({ state: 'Chatting', unreadCount: 1 });

  const made = await offer(helper, matchId, { amountPaise: 500_00 });
  expect(made).toMatchObject({ feePaise: 50_00, totalPaise: 550_00 });
  expect((await customer.call(listMyRequests, { query: {} })).items).toMatchObject([
    { id: requestId, offerCount: 1 },
  ]);
  expect((await helper.call(listMyMatches, { query: {} })).items).toMatchObject([
    { id: matchId, offerPaise: 500_00 },
  ]);

  expect(await fund(customer, made.id)).toMatchObject({ status: 'Held' });
  await helper.call(arrive, { params, body: spot });
  await helper.call(startJob, { params });
  await customer.call(completeJob, { params });
  await customer.call(writeReview, { params, body: { key: randomUUID(), stars: 5, comment: 'Lovely work' } });
  const { order } = await customer.call(createTipOrder, {
    params,
    body: { key: randomUUID(), amountPaise: 75_00 },
  });
  await customer.call(confirmOrder, { params: { orderId: order.id } });

  const job = await customer.call(getJob, { params });
  expect(job.timeline.map(({ status }) => status)).toEqual([
    'Open',
    'Booked',
    'Arrived',
    'InProgress',
    'Completed',
  ]);
  expect(job.booking.payment).toMatchObject({ status: 'Released', tipAmountPaise: 75_00 });
  expect(await balancesOf(server, requestId)).toEqual({ outside: -625_00, owed: 575_00, fees: 50_00 });
  expect(await customer.call(getHelperProfile, profile)).toMatchObject({
    ratingAvg: 5,
    jobsCompleted: 1,
    starCounts: [0, 0, 0, 0, 1],
  });
  expect((await customer.call(listHelperReviews, profile)).items).toMatchObject([
    { authorName: 'Asha', comment: 'Lovely work' },
  ]);

  const { items } = await helper.call(listNotifications, { query: {} });
  expect(items.map(({ kind }) => kind).reverse()).toEqual([
    'matched',
    'message',
    'booked',
    'completed',
    'reviewed',
    'tipped',
  ]);
});
