import type { offers as english } from '../en/offers';
import type { Translation } from '../languages';

export const offers: Translation<typeof english> = {};
