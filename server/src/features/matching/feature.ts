import * as api from '@oddjobs/core/api/matching';
import type { Feature } from '../../context';
import { pass } from './closing';
import { listMatches } from './lists';
import { listNearby, volunteer } from './nearby';
import { postRequest, repostRequest } from './post';
import { matchHelper, rematchUnmatched } from './rematching';
import { compareMatches, readThread } from './views';

export const matching: Feature = {
  routes(route, context) {
    route(api.postRequest, ({ userId, body }) => postRequest(context, userId, body));
    route(api.repostRequest, ({ userId, params, body }) =>
      repostRequest(context, userId, params.requestId, body.key),
    );
    route(api.listRequestMatches, ({ userId, params }) => compareMatches(context, userId, params.requestId));

    route(api.listMyMatches, ({ userId, query }) => listMatches(context.db, userId, query));
    route(api.getThread, ({ userId, params }) => readThread(context, userId, params.matchId));
    route(api.passMatch, ({ userId, params }) => pass(context, userId, params.matchId));

    route(api.listNearbyJobs, ({ userId, query }) => listNearby(context, userId, query.categoryId));
    route(api.volunteer, ({ userId, params, body }) =>
      volunteer(context, userId, params.requestId, body.key),
    );
  },
  tasks: { matchHelper },
  sweeps: [rematchUnmatched],
};
