import type { accounts as english } from '../en/accounts';
import type { Translation } from '../languages';

export const accounts: Translation<typeof english> = {};
