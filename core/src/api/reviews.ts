import * as z from 'zod';
import { endpoint } from '../endpoint';
import { categoryId, id, instant, key } from '../fields/common';
import { pageOf, pageQuery } from '../fields/page';
import { problem } from '../fields/problems';
import { text } from '../fields/text';
import { lengths, limits } from '../limits';
import { requestParams } from './requests';

export const reviewFields = z.object({
  stars: z
    .int(problem('starsRequired'))
    .min(limits.stars.min, problem('starsRequired'))
    .max(limits.stars.max, problem('starsRequired')),
  comment: text(lengths.comment, 'commentTooLong').default(''),
});

const publicReview = z.object({ id, stars: z.int(), comment: z.string(), createdAt: instant });

export const review = publicReview.extend({
  requestId: id,
  authorId: id,
  helperId: id,
  editableUntil: instant,
});

export type Review = z.input<typeof review>;

export const writeReview = endpoint({
  method: 'POST',
  path: '/requests/:requestId/review',
  summary: 'Review the helper of a completed job',
  params: requestParams,
  body: reviewFields.extend({ key }),
  response: review,
});

export const editReview = endpoint({
  method: 'PUT',
  path: '/requests/:requestId/review',
  summary: 'Change a review within 7 days of first writing it',
  params: requestParams,
  body: reviewFields,
  response: review,
});

export const listHelperReviews = endpoint({
  method: 'GET',
  path: '/helpers/:helperId/reviews',
  summary: "A helper's reviews, under their authors' first names",
  params: z.object({ helperId: id }),
  query: pageQuery,
  response: pageOf(publicReview.extend({ authorName: z.string(), categoryId })),
});
