import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, instant, key } from '../fields/common';
import { pageOf, pageQuery } from '../fields/page';
import { problem } from '../fields/problems';
import { optionalText } from '../fields/text';
import { lengths } from '../limits';
import { person } from './accounts';

export const reportReasons = ['unsafe', 'abusive', 'scam', 'inappropriate', 'other'] as const;

const reportSubject = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['person', 'request', 'review']), id }),
  z.object({ kind: z.literal('message'), id, matchId: id }),
]);

export type ReportSubject = z.output<typeof reportSubject>;

export const report = endpoint({
  method: 'POST',
  path: '/reports',
  summary: 'Report a person, request, message or review to the operator',
  body: z.object({
    key,
    subject: reportSubject,
    reason: z.enum(reportReasons, problem('reportReasonRequired')),
    details: optionalText(lengths.comment, 'commentTooLong'),
  }),
  response: z.object({ id }),
});

const block = { path: '/blocks/:userId', params: z.object({ userId: id }) } as const;

export const blockUser = endpoint({
  ...block,
  method: 'PUT',
  summary: "Block a person: the pair's chats close, a Booked job is cancelled, and they never match",
});

export const unblockUser = endpoint({
  ...block,
  method: 'DELETE',
  summary: 'Lift a block. The chats that it closed stay closed',
});

export const listBlocks = endpoint({
  method: 'GET',
  path: '/blocks',
  summary: 'The people whom the signed-in user has blocked',
  query: pageQuery,
  response: pageOf(person.extend({ createdAt: instant })),
});
