import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, instant, key, queryNumber } from '../fields/common';
import { pageSize } from '../fields/page';
import { problem } from '../fields/problems';
import { optionalText } from '../fields/text';
import { lengths } from '../limits';
import { matchParams } from './matching';
import { photoUrl } from './photos';

const seq = z.int32().min(0);

const message = z.object({
  id,
  matchId: id,
  seq: seq.describe('Its place in the thread: 1, 2, 3, with no gaps.'),
  senderId: id,
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  removed: z.boolean().describe('Taken down or erased, which leaves no text or photo.'),
  sentAt: instant,
  readAt: instant.nullable(),
});

export type Message = z.input<typeof message>;

export const sendMessage = endpoint({
  method: 'POST',
  path: '/matches/:matchId/messages',
  summary: 'Send text, a photo or both. The key becomes the id of the message',
  params: matchParams,
  body: z
    .object({
      key,
      text: optionalText(lengths.message, 'messageTooLong'),
      photoUrl: photoUrl.nullable().default(null),
    })
    .refine((body) => body.text ?? body.photoUrl, { ...problem('messageRequired'), path: ['text'] }),
  response: message,
});

export const listMessages = endpoint({
  method: 'GET',
  path: '/matches/:matchId/messages',
  summary: "A thread's messages, newest first. There are older ones while the last has a seq above 1",
  params: matchParams,
  query: z.object({ beforeSeq: queryNumber(seq).optional(), limit: pageSize }),
  response: z.array(message),
});

export const getMessage = endpoint({
  method: 'GET',
  path: '/matches/:matchId/messages/:messageId',
  summary: 'The message that a socket event named',
  params: matchParams.extend({ messageId: id }),
  response: message,
});

export const markThreadRead = endpoint({
  method: 'POST',
  path: '/matches/:matchId/read',
  summary: "Mark the other person's messages as read, up to and including one",
  params: matchParams,
  body: z.object({ seq }),
});
