import type { home as english } from '../en/home';
import type { Translation } from '../languages';

export const home: Translation<typeof english> = {};
