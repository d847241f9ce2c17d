import * as z from 'zod';
import { endpoint } from '../endpoint';
import { pricePaise } from '../fields/amount';
import { categoryId, id, instant, point } from '../fields/common';
import { pageOf, pageQuery } from '../fields/page';
import { problem } from '../fields/problems';
import { text } from '../fields/text';
import { statuses } from '../job-flow';
import { lengths, limits } from '../limits';
import { photoUrl } from './photos';

export const requestParams = z.object({ requestId: id });

export const status = z.enum(statuses);

/** A point, and the line that gets a helper to the door: flat, building and landmark. */
export const address = point.extend({
  addressText: text(lengths.address, 'addressRequired', 'addressTooLong'),
});

/** What a customer fills in. */
export const requestFields = address.extend({
  title: text(lengths.title, 'titleLength'),
  description: text(lengths.description, 'descriptionLength'),
  categoryId,
  photoUrls: z
    .array(photoUrl, problem('photoCount'))
    .min(limits.requestPhotos.min, problem('photoCount'))
    .max(limits.requestPhotos.max, problem('photoCount'))
    .overwrite((urls) => [...new Set(urls)]),
  budgetPaise: pricePaise,
  preferredStart: instant.nullable().default(null),
  preferredEnd: instant.nullable().default(null),
});

/** What anyone who may know of a request sees of it. */
export const requestOutline = z.object({
  title: z.string(),
  categoryId,
  locality: z.string(),
  budgetPaise: z.int(),
  preferredStart: instant.nullable(),
  preferredEnd: instant.nullable(),
  createdAt: instant,
});

/** A row of Home or Past jobs, in either role. */
export const jobRow = requestOutline.extend({
  id,
  status,
  photoUrl: z.string().nullable(),
  pricePaise: z.int().nullable().describe('The agreed price, once booked.'),
  scheduledAt: instant.nullable(),
  workDoneAt: instant.nullable(),
});

export const jobListQuery = pageQuery.extend({
  show: z
    .enum(['open', 'live', 'past'])
    .default('open')
    .describe('Open; Booked, Arrived or InProgress; or Completed, Cancelled or Expired.'),
});

export type JobListQuery = z.output<typeof jobListQuery>;

const myRequest = jobRow.extend({
  matchCount: z.int(),
  offerCount: z.int(),
  helperName: z.string().nullable(),
});

export type MyRequest = z.input<typeof myRequest>;

export const listMyRequests = endpoint({
  method: 'GET',
  path: '/requests',
  summary: 'The requests that the signed-in user posted',
  query: jobListQuery,
  response: pageOf(myRequest),
});
