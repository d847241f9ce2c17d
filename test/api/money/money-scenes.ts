import { randomUUID } from 'node:crypto';
import { claimTransfer } from '@oddjobs/core/api/money';
import { createTipOrder } from '@oddjobs/core/api/payments';
import { advance } from '@oddjobs/server/features/jobs/advance';
import { readBatch, startBatch } from '@oddjobs/server/features/money/batches';
import { stuckRefunds } from '@oddjobs/server/features/money/stuck-refunds';
import { recordStatementLine } from '@oddjobs/server/features/money/transfers';
import { lockRequest } from '@oddjobs/server/features/requests/request';
import { transact } from '@oddjobs/server/platform/transaction';
import { accept } from '../../../dev/server/people/errands';
import { jobAt } from '../../support/scenes';

export const payer = {
  method: 'bank',
  holderName: 'Asha Rao',
  accountNumber: '000123456789012345',
  ifsc: 'HDFC0001234',
};

let references = 400_000_000_000;

export const freshReference = () => String(references++);

/** Runs one of the operator's actions in a transaction of its own. */
export const operate = (server, action, ...values) => transact(server.context, (tx) => action(tx, ...values));

export const settleJob = async (tx, requestId, action, sharePaise) =>
  advance(tx, await lockRequest(tx, requestId), { actor: 'operator', action, sharePaise });

/** An offer of ₹500 that the customer has accepted and not yet paid for. */
export async function orderedJob(server, given) {
  const job = await jobAt(server, 'Offered', given);
  return { ...job, orderId: (await accept(job.customer, job.offerId)).id };
}

/** The same job, with its tip's order in place of its booking's. */
export async function orderTip(job, amountPaise) {
  const { order } = await job.customer.call(createTipOrder, {
    params: job.params,
    body: { key: randomUUID(), amountPaise },
  });
  return { ...job, orderId: order.id };
}

export const aboutOrder = ({ customer, orderId }, endpoint, body) =>
  customer.call(endpoint, { params: { orderId }, body });

export const claim = (job, reference = freshReference(), key = randomUUID()) =>
  aboutOrder(job, claimTransfer, { key, reference });

export const record = (server, { orderId }, reference, amountPaise = 550_00) =>
  operate(server, recordStatementLine, orderId, { reference, amountPaise, payer });

export const payByTransfer = async (server, job, amountPaise) =>
  record(server, job, (await claim(job)).reference, amountPaise);

export const stuckRefundOf = (server, { requestId }) =>
  stuckRefunds(server.context).select('refundFailure').where('requestId', '=', requestId).executeTakeFirst();

/** Starts a batch, and gives the person's row in it. */
export async function batchRowOf(server, person) {
  const batch = await operate(server, startBatch, randomUUID());
  return batch && (await readBatch(server.context, batch.id)).rows.find(({ userId }) => userId === person.id);
}
