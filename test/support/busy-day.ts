import { randomUUID } from 'node:crypto';
import { sendMessage } from '@oddjobs/core/api/chat';
import { reportCrash } from '@oddjobs/core/api/diagnostics';
import { arrive, openDispute } from '@oddjobs/core/api/jobs';
import { claimTransfer } from '@oddjobs/core/api/money';
import { createBookingOrder } from '@oddjobs/core/api/payments';
import { report } from '@oddjobs/core/api/safety';
import { browse, OPERATOR_PASSWORD } from './operator';
import { jobAt } from './scenes';

/** The operator who works this day. Add them to the server first. */
export const account = { email: 'meera@example.com', password: OPERATOR_PASSWORD };

let references = 412_345_678_900;

const send = (person, endpoint, params, body) =>
  person.call(endpoint, { params, body: { key: randomUUID(), ...body } });

async function signedInClerk(server) {
  const clerk = browse(server.url);
  await clerk.signIn(account);
  return clerk;
}

async function claimedJob(server, title) {
  const job = await jobAt(server, 'Offered', { request: { title } });
  const { id: orderId } = await send(job.customer, createBookingOrder, { offerId: job.offerId });
  await send(job.customer, claimTransfer, { orderId }, { reference: String(references++) });
  return { ...job, path: `/backoffice/jobs/${job.requestId}`, orderPath: `/backoffice/orders/${orderId}` };
}

/** A ₹500 job, paid by transfer, whose helper has arrived. */
export async function arrivedJob(server, title) {
  const job = await claimedJob(server, title);
  const statement = { amount: '550', holderName: 'Asha Rao', upiId: 'asha@okbank' };
  await (await signedInClerk(server)).act(job.orderPath, 'recordTransfer', statement);
  await job.helper.call(arrive, { params: job.params, body: job.spot });
  return job;
}

/** Gives every kind of page something to show, and returns their addresses. */
export async function busyDay(server) {
  const clerk = await signedInClerk(server);
  const settled = await arrivedJob(server, 'Clear the back yard');
  await clerk.act(settled.path, 'refund');
  const startBatch = async () => (await clerk.act('/backoffice/payouts', 'startBatch')).link('Batch of');
  await clerk.act(await startBatch(), 'markFailed', { reason: 'The bank knows no such UPI ID' });
  await clerk.act((await arrivedJob(server, 'Trim the hedge')).path, 'split', { share: '300' });
  const batch = await startBatch();
  await clerk.act(batch, 'markPaid', { reference: 'HDFCN52027010712' });
  await clerk.act((await arrivedJob(server, 'Repot the ferns')).path, 'refund');
  await clerk.act(await startBatch(), 'markFailed', { reason: 'The account is closed' });

  const { customer, helper, matchId, ...disputed } = await arrivedJob(server, 'Tidy the terrace garden');
  await send(customer, sendMessage, { matchId }, { text: 'Please bring your own trowel.' });
  const { id } = await send(helper, sendMessage, { matchId }, { text: 'ठीक है, पर ₹200 नकद अलग से लगेंगे।' });
  await send(customer, openDispute, disputed.params, {
    reason: 'He wants ₹200 more in cash before he starts.',
  });
  const complaint = await send(
    customer,
    report,
    {},
    { subject: { kind: 'message', id, matchId }, reason: 'scam' },
  );
  const crash = {
    errorName: 'TypeError',
    frames: ['JobScreen:1:204'],
    platform: 'android',
    appVersion: '1.0.0',
  };
  await customer.call(reportCrash, { body: crash });

  const lists = [
    'disputes',
    'transfers',
    'stuck-jobs',
    'reports',
    'refunds',
    'overdue-refunds',
    'jobs',
    'users',
    'payouts',
    'crashes',
    'audit',
  ];
  const others = [
    'search?q=ravi',
    'search?q=nobody',
    `jobs/chats/${matchId}`,
    `users/${helper.id}`,
    `reports/${complaint.id}`,
    'nowhere',
    'sign-in',
  ];
  return [
    '/backoffice',
    disputed.path,
    settled.path,
    (await claimedJob(server, 'Water the plants')).orderPath,
    batch,
    (await clerk.open('/backoffice/refunds')).link('Asha Rao'),
    ...[...lists, ...others].map((end) => `/backoffice/${end}`),
  ];
}
