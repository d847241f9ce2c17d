import type { reviews as english } from '../en/reviews';
import type { Translation } from '../languages';

export const reviews: Translation<typeof english> = {};
