import type { matching as english } from '../en/matching';
import type { Translation } from '../languages';

export const matching: Translation<typeof english> = {};
