import type { Thread } from '@oddjobs/core/api/matching';
import { makeOffer, type Offer } from '@oddjobs/core/api/offers';
import type { Input } from '@oddjobs/core/endpoint';
import { pricePaise, typedRupees } from '@oddjobs/core/fields/amount';
import { reject } from '@oddjobs/core/fields/problems';
import { can } from '@oddjobs/core/job-flow';
import { plannedTimeProblem } from '@oddjobs/core/time';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import * as z from 'zod';

export type Terms = Omit<Input<typeof makeOffer>['body'], 'key'>;

export const typedPrice = typedRupees.pipe(pricePaise);

export const plannedTime = (now: () => Date) =>
  z.date().transform((time, context) => {
    const problem = plannedTimeProblem(time, now());
    return problem ? reject(context, problem) : time.toISOString();
  });

export const termsForm = (now: () => Date) =>
  z.object({
    amountPaise: typedPrice,
    note: makeOffer.body.shape.note,
    startsAt: plannedTime(now).nullable(),
  });

export const activeOffer = ({ offer }: Thread) => (offer?.state === 'Active' ? offer : null);

export const stands = ({ state }: Offer) => state === 'Active' || state === 'Accepted';

export const canOffer = ({ role, request, closed }: Thread) => !closed && can(role, 'offer', request.status);

export const ifAhead = (time: string | null | undefined, now: Date) =>
  time && new Date(time) > now ? new Date(time) : null;

export const suggestedTime = (preferred: string | null, now: Date) =>
  ifAhead(preferred, now) ?? startOfHour(addHours(now, 2));

/** A first offer starts at the budget, and a later one where the last left off. */
export const startingTerms = ({ offer, request }: Thread, now: Date) => ({
  amountPaise: String((offer?.amountPaise ?? request.budgetPaise) / 100),
  note: offer?.note ?? '',
  startsAt: ifAhead(offer?.startsAt, now),
});

/** The same offer at another price. A time that has passed would be refused, so it is left out. */
export const repriced = (offer: Offer, amountPaise: number, now: Date): Terms => ({
  amountPaise,
  note: offer.note,
  startsAt: ifAhead(offer.startsAt, now)?.toISOString() ?? null,
});
