import * as api from '@oddjobs/core/api/notifications';
import type { Feature } from '../../context';
import { readReceipts, saveDevice } from './devices';
import { markRead, readInbox } from './inbox';
import { sendPushes } from './pushes';

export const notifications: Feature = {
  routes(route, context) {
    route(api.listNotifications, ({ userId, query }) => readInbox(context.db, userId, query));
    route(api.markNotificationsRead, ({ userId, body }) => markRead(context, userId, body));
    route(api.registerDevice, ({ userId, sessionId, body }) =>
      saveDevice(context.db, { userId, sessionId }, body),
    );
  },
  tasks: { sendPushes },
  sweeps: [sendPushes, readReceipts],
};
