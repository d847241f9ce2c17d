import { randomUUID } from 'node:crypto';
import { sendMessage } from '@oddjobs/core/api/chat';
import { arrive, completeJob, openDispute, startJob } from '@oddjobs/core/api/jobs';
import { claimTransfer } from '@oddjobs/core/api/money';
import { writeReview } from '@oddjobs/core/api/reviews';
import type { CategoryId } from '@oddjobs/core/categories';
import { accept, fund, offer, post } from '../people/errands';
import type { Person } from '../people/person';
import { centre, jobTitles } from './neighbourhood';
import { drawHouse } from './pictures';

interface Job {
  customer: Person;
  helper: Person;
  categoryId: CategoryId;
  amountPaise: number;
}

async function getOffer({ customer, helper, categoryId, amountPaise }: Job) {
  const { id: requestId, matches } = await post(customer, {
    ...centre,
    title: jobTitles[categoryId],
    description: 'Demo data: a made-up job, so that there is something to look at.',
    categoryId,
    addressText: '12, Demo Apartments, 5th Cross',
    budgetPaise: amountPaise,
    photo: await drawHouse(),
  });
  const matchId = matches.find(({ helperId }) => helperId === helper.id)?.id ?? '';
  await helper.call(sendMessage, {
    params: { matchId },
    body: { key: randomUUID(), text: 'I can come this afternoon.' },
  });
  return { requestId, offerId: (await offer(helper, matchId, { amountPaise })).id };
}

async function startWork(job: Job) {
  const { offerId, ...params } = await getOffer(job);
  await fund(job.customer, offerId);
  await job.helper.call(arrive, { params, body: centre });
  await job.helper.call(startJob, { params });
  return params;
}

export async function reviewedJob(job: Job, stars: number, comment: string) {
  const params = await startWork(job);
  await job.customer.call(completeJob, { params });
  await job.customer.call(writeReview, { params, body: { key: randomUUID(), stars, comment } });
}

export async function disputedJob(job: Job, reason: string) {
  await job.customer.call(openDispute, { params: await startWork(job), body: { key: randomUUID(), reason } });
}

export async function jobPaidByTransfer(job: Job, reference: string) {
  const { id: orderId } = await accept(job.customer, (await getOffer(job)).offerId);
  await job.customer.call(claimTransfer, { params: { orderId }, body: { key: randomUUID(), reference } });
}
