import * as z from 'zod';
import { endpoint } from '../endpoint';
import { categoryId, id, instant, key, point } from '../fields/common';
import { pageOf } from '../fields/page';
import { roles } from '../job-flow';
import { person } from './accounts';
import { helperCard } from './helpers';
import { offer } from './offers';
import { jobListQuery, jobRow, requestFields, requestOutline, requestParams, status } from './requests';

export const matchParams = z.object({ matchId: id });

const matchState = z.enum(['Suggested', 'Chatting', 'Offered', 'Declined', 'Accepted', 'Withdrawn']);

const matchReason = z.enum([
  'askedFor',
  'volunteered',
  'workedTogether',
  'closeBy',
  'wellRated',
  'experienced',
  'doesThisWork',
]);

export type MatchReason = z.output<typeof matchReason>;

const distanceKm = z
  .number()
  .nullable()
  .describe("From the helper's home area to the job's, to half a km, until the thread closes.");

const match = z.object({
  id,
  requestId: id,
  helperId: id,
  state: matchState,
  helper: helperCard,
  distanceKm,
  reasons: z.array(matchReason),
  offer: offer.nullable().describe('The latest offer, whatever its state.'),
  unreadCount: z.int(),
  closed: z.boolean().describe('The thread is read-only and takes no offer.'),
  createdAt: instant,
});

export type Match = z.input<typeof match>;

const posted = z.object({ id, status, matches: z.array(match) });

export const postRequest = endpoint({
  method: 'POST',
  path: '/requests',
  summary: 'Post a request and get its matches, best first',
  body: requestFields.extend({
    key,
    id: id.describe('The id that came with the upload URLs.'),
    bookAgainFrom: id.optional().describe('A completed job, whose helper gets the first place if eligible.'),
  }),
  response: posted,
});

export const repostRequest = endpoint({
  method: 'POST',
  path: '/requests/:requestId/reposts',
  summary: 'Post an Expired or Cancelled request again, as a new one',
  params: requestParams,
  body: z.object({ key }),
  response: posted,
});

export const listRequestMatches = endpoint({
  method: 'GET',
  path: '/requests/:requestId/matches',
  summary: "A request's helpers and their offers, best match first, for its customer",
  params: requestParams,
  response: z.array(match),
});

const thread = match.extend({
  role: z.enum(roles),
  customer: person,
  request: requestOutline.extend({ status }),
  channel: id.describe("Subscribe to it on the socket for this thread's events."),
  offers: z.array(offer).describe('Every offer, oldest first.'),
});

export type Thread = z.input<typeof thread>;

export const getThread = endpoint({
  method: 'GET',
  path: '/matches/:matchId',
  summary: 'One match, with all that its chat shows besides the messages',
  params: matchParams,
  response: thread,
});

const myMatch = jobRow.extend({
  requestId: id,
  state: matchState,
  customerName: z.string(),
  distanceKm,
  offerPaise: z.int().nullable().describe("The helper's active offer."),
  counterPaise: z.int().nullable(),
});

export type MyMatch = z.input<typeof myMatch>;

export const listMyMatches = endpoint({
  method: 'GET',
  path: '/matches',
  summary: "A helper's incoming requests, booked jobs or past jobs. A row's id is the match's",
  query: jobListQuery,
  response: pageOf(myMatch),
});

export const passMatch = endpoint({
  method: 'POST',
  path: '/matches/:matchId/pass',
  summary: 'As the helper, pass on a request. The next best helper is matched',
  params: matchParams,
});

const nearbyJob = requestOutline.extend({ id, ...point.shape, distanceKm: z.number() });

export type NearbyJob = z.input<typeof nearbyJob>;

export const listNearbyJobs = endpoint({
  method: 'GET',
  path: '/nearby-jobs',
  summary: 'The nearest requests that still lack an offer and suit this helper, at snapped points',
  query: z.object({ categoryId: categoryId.optional() }),
  response: z.array(nearbyJob),
});

export const volunteer = endpoint({
  method: 'POST',
  path: '/nearby-jobs/:requestId/matches',
  summary: '"I can help": be matched to a nearby job',
  params: requestParams,
  body: z.object({ key }),
  response: thread,
});
