import type * as api from '@oddjobs/core/api/jobs';
import type { Body } from '@oddjobs/core/endpoint';
import { refuse } from '@oddjobs/core/errors';
import { otherRole } from '@oddjobs/core/job-flow';
import type { Tx } from '../../context';
import { requirePlannable } from '../requests/planned-time';
import { requireStep } from '../requests/status';
import { scheduleFor, tellPair, updateBooking, type OwnJob } from './booking';

const findProposal = ({ db }: Tx, job: OwnJob, by: { id: string } | { key: string }) =>
  db
    .selectFrom('timeProposals')
    .selectAll()
    .where((eb) => eb.and({ requestId: job.id, ...by }))
    .executeTakeFirst();

export async function proposeTime(tx: Tx, job: OwnJob, { key, startsAt }: Body<typeof api.proposeTime>) {
  if (await findProposal(tx, job, { key })) return;
  requireStep(job.role, 'reschedule', job.status);
  requirePlannable(startsAt, tx.now);

  await tx.db
    .updateTable('timeProposals')
    .set({ state: 'Replaced' })
    .where('requestId', '=', job.id)
    .where('state', '=', 'Open')
    .execute();
  await tx.db
    .insertInto('timeProposals')
    .values({ requestId: job.id, key, startsAt, proposedBy: job.role, createdAt: tx.now })
    .execute();
  await tellPair(tx, job, { [otherRole(job.role)]: 'timeProposed' });
}

export async function answerProposal(
  tx: Tx,
  job: OwnJob,
  { proposalId, accept }: Body<typeof api.answerTimeProposal>,
) {
  const proposal = (await findProposal(tx, job, { id: proposalId })) ?? refuse('proposalGone');
  if (proposal.proposedBy === job.role) refuse('notAllowed');
  const state = accept ? 'Accepted' : 'Declined';
  if (proposal.state === state) return;
  requireStep(job.role, 'reschedule', job.status);
  if (proposal.state !== 'Open' || proposal.startsAt <= tx.now) refuse('proposalGone');

  await tx.db.updateTable('timeProposals').set({ state }).where('id', '=', proposalId).execute();
  if (accept) await updateBooking(tx, job.id, scheduleFor(proposal.startsAt, proposal.startsAt, tx.now));
  await tellPair(tx, job, { [proposal.proposedBy]: `time${state}` as const });
}
