import type { Booking, Job } from '@oddjobs/core/api/jobs';
import type { Match } from '@oddjobs/core/api/matching';
import { can, otherRole, type Action, type Actor, type Role, type Status } from '@oddjobs/core/job-flow';
import type { jobs } from '@oddjobs/core/texts/en/jobs';
import { awaitsReview } from './afterwards';
import { hasActiveOffer } from './comparison';

type Situation = keyof typeof jobs.next;

/** The actions that can be a screen's main one, the most pressing first. */
const mainActions = [
  'book',
  'offer',
  'reschedule',
  'arrive',
  'start',
  'reportWorkDone',
  'complete',
  'review',
  'bookAgain',
  'repost',
] as const satisfies Action[];

export type MainAction = (typeof mainActions)[number];

export interface NextStep {
  situation: Situation;
  /** Who must act for the job to move on. Nobody must, once it is over for this person. */
  turn: Exclude<Actor, 'timer'> | null;
  action: MainAction | null;
}

const isDisputed = (booking: Booking | null) => booking?.dispute?.closedAt === null;

/** Of the actions that the flow allows this role now, the first that has something to do. */
function mainActionOf(job: Job, matches: Match[]) {
  const { role, status, booking, title } = job;
  const isDue: Partial<Record<MainAction, boolean>> = {
    book: matches.some(hasActiveOffer),
    // Accepting the customer's price is making an offer of it.
    offer: !matches.some((match) => hasActiveOffer(match) && match.offer.counterPaise === null),
    reschedule: booking?.proposal?.by === otherRole(role),
    reportWorkDone: !booking?.workDoneAt,
    review: awaitsReview(job),
    // A request that was taken down has no title, and nothing to post again.
    bookAgain: title !== '',
    repost: title !== '',
  };
  return mainActions.find((action) => can(role, action, status) && isDue[action] !== false) ?? null;
}

function customersWait(matches: Match[]): [Situation, Role] {
  if (matches.some(hasActiveOffer)) return ['choosing', 'customer'];
  return [matches.every(({ closed }) => closed) ? 'searching' : 'awaitingOffers', 'helper'];
}

function helpersBid(offer: Match['offer'] | undefined): [Situation, Role] {
  if (!offer) return ['invited', 'helper'];
  if (offer.state !== 'Active')
    return [offer.state === 'Declined' ? 'offerDeclined' : 'offerLapsed', 'helper'];
  return offer.counterPaise === null ? ['offered', 'customer'] : ['countered', 'helper'];
}

function situationOf(job: Job, matches: Match[]): [Situation, NextStep['turn']] {
  const { role, status, booking, timeline } = job;
  const byRole = (situations: Record<Role, Situation>) => situations[role];
  if (isDisputed(booking)) return ['disputed', 'operator'];

  switch (status) {
    case 'Open':
      return role === 'customer' ? customersWait(matches) : helpersBid(matches[0]?.offer);
    case 'Booked':
      if (booking?.proposal?.by === otherRole(role)) return ['answerTime', role];
      return [byRole({ customer: 'awaitingArrival', helper: 'goToJob' }), 'helper'];
    case 'Arrived':
      return [byRole({ customer: 'atTheDoor', helper: 'startWork' }), role];
    case 'InProgress':
      return booking?.workDoneAt
        ? [byRole({ customer: 'checkWork', helper: 'awaitingCompletion' }), 'customer']
        : [byRole({ customer: 'beingDone', helper: 'working' }), 'helper'];
    case 'Completed':
      return [byRole({ customer: awaitsReview(job) ? 'toReview' : 'finished', helper: 'earned' }), null];
    case 'Cancelled': {
      const by = timeline.find((event) => event.status === 'Cancelled')?.by;
      if (by === role) return ['cancelledByYou', null];
      return [by === otherRole(role) ? 'cancelledByOther' : 'cancelled', null];
    }
    case 'Expired':
      return ['expired', null];
  }
}

/** Why a helper who was not booked is off the request, if they are. */
function dismissalOf(status: Status, match: Match | undefined): Situation | undefined {
  if (match?.closed && match.state === 'Withdrawn') return 'passed';
  if (status === 'Cancelled') return 'cancelled';
  if (status === 'Expired') return 'expired';
  if (status !== 'Open') return 'notChosen';
}

/** `matches` are all of the request's for its customer, and a helper's own for a helper. */
export function nextStep(job: Job, matches: Match[], { transferSent = false } = {}): NextStep {
  if (transferSent && job.status === 'Open')
    return { situation: 'transferSent', turn: 'operator', action: null };

  const dismissal = job.role === 'helper' && !job.booking && dismissalOf(job.status, matches[0]);
  if (dismissal) return { situation: dismissal, turn: null, action: null };

  const [situation, turn] = situationOf(job, matches);
  return { situation, turn, action: mainActionOf(job, matches) };
}
