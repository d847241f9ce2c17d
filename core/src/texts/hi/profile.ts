import type { profile as english } from '../en/profile';
import type { Translation } from '../languages';

export const profile: Translation<typeof english> = {};
