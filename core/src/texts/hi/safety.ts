import type { safety as english } from '../en/safety';
import type { Translation } from '../languages';

export const safety: Translation<typeof english> = {};
