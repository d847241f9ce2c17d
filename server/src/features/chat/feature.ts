import * as api from '@oddjobs/core/api/chat';
import { createChatUpload } from '@oddjobs/core/api/photos';
import { SOCKET_PATH } from '@oddjobs/core/api/socket';
import type { Feature } from '../../context';
import { findOwnMatch } from '../matching/match';
import { servePhotos } from '../photos/serve';
import { listMessages, markRead, readMessage } from './messages';
import { issueChatUpload, sendMessage } from './send';
import { serveSockets } from './socket';

export const chat: Feature = {
  routes(route, context, http) {
    const { db } = context;
    route(api.sendMessage, ({ userId, params, body }) => sendMessage(context, userId, params.matchId, body));
    route(api.listMessages, ({ userId, params, query }) => listMessages(db, userId, params.matchId, query));
    route(api.getMessage, ({ userId, params }) => readMessage(db, userId, params.matchId, params.messageId));
    route(api.markThreadRead, ({ userId, params, body }) =>
      markRead(context, userId, params.matchId, body.seq),
    );

    route(createChatUpload, ({ userId, params, body }) =>
      issueChatUpload(context, userId, params.matchId, body.key),
    );
    servePhotos(route, context, 'chat', findOwnMatch);

    http.get(SOCKET_PATH, { websocket: true }, serveSockets(context));
  },
};
