import { refuse } from '@oddjobs/core/errors';
import { can, isLive } from '@oddjobs/core/job-flow';
import type { Context } from '../../context';
import { findPayment } from '../../payments/payment';
import type { Database } from '../../platform/database/database';
import { notBlocked } from '../accounts/blocks';
import { helperCard } from '../helpers/profile';
import { customerAsSeenBy } from '../matching/views';
import { findAsParty } from '../requests/request';
import type { OwnJob } from './booking';

const readTimeline = (db: Database, requestId: string) =>
  db
    .selectFrom('requestEvents')
    .select(['status', 'actor as by', 'createdAt as at'])
    .where('requestId', '=', requestId)
    .orderBy('status')
    .execute();

const readOpenProposal = ({ db, clock }: Context, requestId: string) =>
  db
    .selectFrom('timeProposals')
    .select(['id', 'proposedBy as by', 'startsAt'])
    .where((eb) => eb.and({ requestId, state: 'Open' }))
    .where('startsAt', '>', clock.now())
    .executeTakeFirst();

async function readBooking(context: Context, job: OwnJob, helperId: string) {
  const { db } = context;
  const booking = await db
    .selectFrom('bookings')
    .selectAll()
    .select((eb) => [
      helperCard(eb.val(helperId)).as('helper'),
      eb
        .selectFrom('users')
        .select('phone')
        .where('id', '=', job.role === 'customer' ? helperId : job.customerId)
        .where(notBlocked(helperId, job.customerId))
        .as('phone'),
    ])
    .where('requestId', '=', job.id)
    .executeTakeFirstOrThrow();
  const dispute = await db
    .selectFrom('disputes')
    .selectAll()
    .select('openedBy as by')
    .where('requestId', '=', job.id)
    .executeTakeFirst();
  const review = await db
    .selectFrom('reviews')
    .selectAll()
    .where('requestId', '=', job.id)
    .$if(job.role === 'helper', (own) => own.where('removedAt', 'is', null))
    .executeTakeFirst();
  const proposal = can(job.role, 'reschedule', job.status)
    ? await readOpenProposal(context, job.id)
    : undefined;

  return {
    ...booking,
    ...(!isLive(job.status) && { phone: null, doorCode: null }),
    payment: (await findPayment(db, job.id)) ?? refuse('notFound'),
    proposal: proposal ?? null,
    dispute: dispute ?? null,
    review: review ?? null,
  };
}

/** A request as this user may see it. All that is kept back from a helper is kept back here. */
export async function readJob(context: Context, userId: string, requestId: string) {
  const { db } = context;
  const job = await findAsParty(db, requestId, userId);
  const isInPair = job.role === 'customer' || job.bookedHelperId === userId;
  const knowsAddress = job.role === 'customer' || (isInPair && isLive(job.status));
  const booking = isInPair && job.bookedHelperId ? await readBooking(context, job, job.bookedHelperId) : null;

  return {
    ...job,
    ...(!knowsAddress && { addressText: null, lat: job.areaLat, lng: job.areaLng }),
    customer: await customerAsSeenBy(db, userId, job),
    bookedHelperId: isInPair ? job.bookedHelperId : null,
    matchId: job.ownMatchId ?? booking?.matchId ?? null,
    timeline: isInPair ? await readTimeline(db, requestId) : [],
    booking,
  };
}
