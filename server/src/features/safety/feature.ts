import * as api from '@oddjobs/core/api/safety';
import type { Feature } from '../../context';
import { block, listBlocks, unblock } from './blocks';
import { fileReport } from './reports';

export const safety: Feature = {
  routes(route, context) {
    route(api.report, ({ userId, body }) => fileReport(context, userId, body));
    route(api.blockUser, ({ userId, params }) => block(context, userId, params.userId));
    route(api.unblockUser, ({ userId, params }) => unblock(context.db, userId, params.userId));
    route(api.listBlocks, ({ userId, query }) => listBlocks(context.db, userId, query));
  },
};
