import type { money as english } from '../en/money';
import type { Translation } from '../languages';

export const money: Translation<typeof english> = {};
