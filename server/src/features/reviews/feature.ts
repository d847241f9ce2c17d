import * as api from '@oddjobs/core/api/reviews';
import type { Feature } from '../../context';
import { listReviews } from './list';
import { editReview, writeReview } from './write';

export const reviews: Feature = {
  routes(route, context) {
    route(api.writeReview, ({ userId, params, body }) =>
      writeReview(context, userId, params.requestId, body),
    );
    route(api.editReview, ({ userId, params, body }) => editReview(context, userId, params.requestId, body));
    route(api.listHelperReviews, ({ userId, params, query }) =>
      listReviews(context.db, userId, params.helperId, query),
    );
  },
};
