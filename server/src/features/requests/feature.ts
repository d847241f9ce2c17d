import { createRequestUpload } from '@oddjobs/core/api/photos';
import { listMyRequests } from '@oddjobs/core/api/requests';
import type { Feature } from '../../context';
import { servePhotos } from '../photos/serve';
import { issueRequestUpload } from './create';
import { listRequests } from './lists';
import { findAsParty } from './request';

export const requests: Feature = {
  routes(route, context) {
    route(createRequestUpload, ({ userId, body }) => issueRequestUpload(context, userId, body));
    route(listMyRequests, ({ userId, query }) => listRequests(context.db, userId, query));
    servePhotos(route, context, 'requests', findAsParty);
  },
};
