import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, instant, key, point } from '../fields/common';
import { text } from '../fields/text';
import { actors, roles } from '../job-flow';
import { lengths } from '../limits';
import { person } from './accounts';
import { helperCard } from './helpers';
import { payment } from './payments';
import { address, requestOutline, requestParams, status } from './requests';
import { review } from './reviews';

const role = z.enum(roles);

/** What the booked pair alone see. */
const booking = z.object({
  helper: helperCard,
  phone: z.string().nullable().describe("The other person's, until the job ends."),
  doorCode: z.string().nullable().describe('The same four digits for both, until the job ends.'),
  scheduledAt: instant.nullable(),
  proposal: z.object({ id, by: role, startsAt: instant }).nullable(),
  workDoneAt: instant.nullable(),
  autoCompleteAt: instant.nullable(),
  payment,
  dispute: z
    .object({ by: role, reason: z.string(), createdAt: instant, closedAt: instant.nullable() })
    .nullable(),
  review: review.nullable(),
});

export type Booking = z.input<typeof booking>;

/** A request at any point of its life, as far as the caller may see it. */
const job = requestOutline.extend({
  id,
  role: role.describe("The caller's part in it."),
  status,
  description: z.string(),
  photoUrls: z.array(z.string()),
  currency: z.string(),
  ...point.shape,
  addressText: z.string().nullable().describe('Null while it is kept back, and then the point is snapped.'),
  expiresAt: instant.nullable(),
  customerId: id,
  customer: person,
  bookedHelperId: id.nullable(),
  matchId: id.nullable().describe("The helper's own thread, or the customer's with the booked helper."),
  timeline: z.array(z.object({ status, by: z.enum(actors), at: instant })),
  booking: booking.nullable(),
});

export type Job = z.input<typeof job>;

export const getJob = endpoint({
  method: 'GET',
  path: '/requests/:requestId',
  summary: 'A request or job, for its customer or a matched helper',
  params: requestParams,
  response: job,
});

/** Each action answers with the job as it then stands. */
const action = (name: string, summary: string) =>
  ({ ...getJob, method: 'POST', path: `/requests/:requestId/${name}`, summary }) as const;

export const arrive = endpoint({
  ...action('arrival', '"I\'ve arrived", from a position within 500 m of the job'),
  body: point,
});

export const startJob = endpoint(action('start', '"Started"'));

export const reportWorkDone = endpoint(action('work-done', '"Work done": ask the customer to complete'));

export const completeJob = endpoint(action('completion', '"Complete", which pays the helper'));

export const cancelJob = endpoint(action('cancellation', 'Cancel before Arrived, with a full refund'));

export const correctPin = endpoint({
  ...action('pin', 'Move the pin up to 5 km from where it was posted, and mend the address, until Arrived'),
  body: address,
});

export const openDispute = endpoint({
  ...action('dispute', 'Ask the operator to settle the job, which stops auto-complete'),
  body: z.object({ key, reason: text(lengths.reason, 'reasonLength') }),
});

export const proposeTime = endpoint({
  ...action('time-proposals', 'Propose another time for a Booked job, replacing any open proposal'),
  body: z.object({ key, startsAt: instant }),
});

export const answerTimeProposal = endpoint({
  ...action('time-answer', "Accept or decline the other person's proposed time"),
  body: z.object({ proposalId: id, accept: z.boolean() }),
});
