import type * as api from '@oddjobs/core/api/jobs';
import type { Body } from '@oddjobs/core/endpoint';
import { refuse } from '@oddjobs/core/errors';
import { isAtJob, isPinCorrection, type Point } from '@oddjobs/core/geo';
import { jobFlow, otherRole, type Action } from '@oddjobs/core/job-flow';
import type { Tx } from '../../context';
import { addressedTo } from '../matching/match';
import { rematch } from '../matching/match-request';
import { notify } from '../notifications/notify';
import { locate } from '../requests/create';
import { requireStep } from '../requests/status';
import { advance } from './advance';
import { findBooking, tellPair, updateBooking, type OwnJob } from './booking';

/** Whether the job already reached the status that this person's action leads to. A repeat then does nothing. */
async function isDone({ db }: Tx, job: OwnJob, action: Action) {
  const status = jobFlow.find((step) => step.action === action && step.by.includes(job.role))?.to;
  const timeline = await db
    .selectFrom('requestEvents')
    .select('status')
    .where('requestId', '=', job.id)
    .execute();
  return timeline.some((event) => event.status === status);
}

export const takeStep = (action: 'start' | 'complete' | 'cancel') => async (tx: Tx, job: OwnJob) => {
  if (!(await isDone(tx, job, action))) await advance(tx, job, { actor: job.role, action });
};

export async function arrive(tx: Tx, job: OwnJob, position: Point) {
  if (await isDone(tx, job, 'arrive')) return;
  requireStep(job.role, 'arrive', job.status);
  if (!isAtJob(position, job)) refuse('notAtJob');
  await advance(tx, job, { actor: job.role, action: 'arrive' });
}

export async function reportWorkDone(tx: Tx, job: OwnJob) {
  if (job.role === 'helper' && (await findBooking(tx.db, job.id)).workDoneAt) return;
  requireStep(job.role, 'reportWorkDone', job.status);
  await updateBooking(tx, job.id, { workDoneAt: tx.now });
  await tellPair(tx, job, { customer: 'workDone' });
}

/** Tells the helpers who priced the old place, and fills any free places from the new one. */
async function moveOpenRequest(tx: Tx, job: OwnJob) {
  const offering = await tx.db
    .selectFrom('matches')
    .selectAll()
    .where((eb) => eb.and({ requestId: job.id, state: 'Offered' }))
    .execute();
  await notify(
    tx,
    ...offering.map((match) => ({ ...addressedTo('helper', match), kind: 'pinMoved' as const })),
  );
  await rematch(tx, job);
}

export async function correctPin(tx: Tx, job: OwnJob, { addressText, ...pin }: Body<typeof api.correctPin>) {
  const isUnchanged = pin.lat === job.lat && pin.lng === job.lng && addressText === job.addressText;
  if (job.role === 'customer' && isUnchanged) return;
  requireStep(job.role, 'correctPin', job.status);
  if (!isPinCorrection(pin, { lat: job.postedLat, lng: job.postedLng })) refuse('pinTooFar');

  const place = await locate(tx.db, pin);
  await tx.db
    .updateTable('requests')
    .set({ ...place, addressText })
    .where('id', '=', job.id)
    .execute();
  if (job.bookedHelperId) return tellPair(tx, job, { helper: 'pinMoved' });
  // Helpers who are not booked know only the area, so a move within it is nothing to them.
  if (place.areaLat !== job.areaLat || place.areaLng !== job.areaLng) await moveOpenRequest(tx, job);
}

export async function openDispute(tx: Tx, job: OwnJob, body: Body<typeof api.openDispute>) {
  const earlier = await tx.db
    .selectFrom('disputes')
    .select('key')
    .where('requestId', '=', job.id)
    .executeTakeFirst();
  if (earlier?.key === body.key) return;
  requireStep(job.role, 'dispute', job.status);
  if (earlier) refuse('alreadyDisputed');

  await tx.db
    .insertInto('disputes')
    .values({ ...body, requestId: job.id, openedBy: job.role, createdAt: tx.now })
    .execute();
  await updateBooking(tx, job.id, { completeReminderAt: null, autoCompleteAt: null });
  await tellPair(tx, job, { [otherRole(job.role)]: 'disputeOpened' });
}
