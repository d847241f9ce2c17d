import { sendMessage } from '@oddjobs/core/api/chat';
import { arrive, cancelJob, completeJob, proposeTime, startJob } from '@oddjobs/core/api/jobs';
import { postRequest } from '@oddjobs/core/api/matching';
import { confirmOrder, createBookingOrder } from '@oddjobs/core/api/payments';
import { createChatUpload } from '@oddjobs/core/api/photos';
import { blockUser, unblockUser } from '@oddjobs/core/api/safety';
import { isLive } from '@oddjobs/core/job-flow';
import { draftRequest, offer } from '../../../dev/server/people/errands';
import { DAY, fromNow, keyed } from '../../support/checks';
import { yardJob } from '../../support/scenes';
import { claim, operate, settleJob } from '../money/money-scenes';
import { newCast, uploaded } from './cast';

async function openThread(helper, matchId, photoUrl) {
  const body = keyed({ text: `A message from ${helper.name}`, photoUrl });
  const message = await helper.call(sendMessage, { params: { matchId }, body });
  const { id } = await offer(helper, matchId, { amountPaise: 500_00, note: `A note from ${helper.name}` });
  return { helperId: helper.id, matchId, messageId: message.id, offerId: id, photoUrl };
}

/** Four helpers are matched and three make offers. Then one is blocked, and another's offer is ordered. */
async function openJob({ users, spot }) {
  const { customer, blocked } = users;
  await customer.call(unblockUser, { params: { userId: blocked.id } });
  const draft = await draftRequest(customer, yardJob(spot));
  const { id: requestId, matches } = await customer.call(postRequest, { body: draft });

  const threads = {};
  for (const who of ['booked', 'losing', 'blocked']) {
    const { id: matchId } = matches.find(({ helperId }) => helperId === users[who].id);
    const photoUrl = who === 'booked' ? await uploaded(users[who], createChatUpload, { matchId }) : null;
    threads[who] = await openThread(users[who], matchId, photoUrl);
  }
  await customer.call(blockUser, { params: { userId: blocked.id } });

  const { id: orderId } = await customer.call(createBookingOrder, { params: threads.booked, body: keyed() });
  const { reference } = await claim({ customer, orderId });
  return { requestId, orderId, reference, threads, photoUrl: draft.photoUrls[0] };
}

async function playUntil(moment, server, cast) {
  const scene = { server, moment, ...cast, ...(await openJob(cast)) };
  if (moment === 'Open') return scene;

  const { customer, booked } = cast.users;
  const input = { params: scene };
  await customer.call(confirmOrder, input);
  const job = await customer.call(proposeTime, { ...input, body: keyed({ startsAt: fromNow(server, DAY) }) });
  const work = [
    () => booked.call(arrive, { ...input, body: cast.spot }),
    () => booked.call(startJob, input),
    () => customer.call(completeJob, input),
  ];
  if (moment === 'Cancelled') await booked.call(cancelJob, input);
  for (const step of work.slice(0, ['Arrived', 'InProgress', 'Completed'].indexOf(moment) + 1)) await step();
  return { ...scene, proposalId: job.booking.proposal.id };
}

/** Keeps one job at the moment that is asked for, and sets up another only once a call has spent it. */
export function createStage(server) {
  let cast;
  let scene;

  const readJob = () =>
    server.db.selectFrom('requests').selectAll().where('id', '=', scene.requestId).executeTakeFirst();

  async function discard(what) {
    // A helper who holds three jobs is matched to no more.
    if (scene && isLive((await readJob()).status))
      await operate(server, settleJob, scene.requestId, 'cancel');
    scene = undefined;
    if (what === 'cast') cast = undefined;
  }

  async function at(moment) {
    if (scene?.moment !== moment) await discard('job');
    cast ??= await newCast(server);
    scene ??= await playUntil(moment, server, cast);
    scene.job ??= await readJob();
    return scene;
  }

  return { at, discard, readJob };
}
