import type { helpers as english } from '../en/helpers';
import type { Translation } from '../languages';

export const helpers: Translation<typeof english> = {};
