import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, instant } from '../fields/common';
import { pageOf, pageQuery } from '../fields/page';
import { events } from '../texts/en/events';

/** There is one kind of notification for each text. */
export type NotificationKind = keyof typeof events;

const notification = z.object({
  id,
  kind: z.enum(Object.keys(events) as NotificationKind[]),
  requestId: id.nullable(),
  matchId: id.nullable(),
  title: z.string().nullable().describe("The request's title."),
  name: z.string().nullable().describe('The first name of the person who acted.'),
  amountPaise: z.int().nullable(),
  count: z.int().describe('How many unread messages a `message` entry stands for.'),
  note: z.string().nullable().describe("The operator's reason."),
  createdAt: instant,
  readAt: instant.nullable(),
});

export type Notification = z.input<typeof notification>;

export const listNotifications = endpoint({
  method: 'GET',
  path: '/notifications',
  summary: "The signed-in user's notifications",
  query: pageQuery,
  response: pageOf(notification).extend({ unreadCount: z.int().describe('Counted up to 100.') }),
});

export const markNotificationsRead = endpoint({
  method: 'POST',
  path: '/notifications/read',
  summary: 'Mark one notification as read, or those of one request but for its messages, or else all',
  body: z.object({ id: id.optional(), requestId: id.optional() }),
});

export const registerDevice = endpoint({
  method: 'PUT',
  path: '/me/device',
  summary: 'Send push notifications to this phone for as long as this session lasts',
  body: z.object({
    pushToken: z.string().regex(/^[!-~]{1,500}$/),
    platform: z.enum(['android', 'ios', 'web']),
  }),
});
