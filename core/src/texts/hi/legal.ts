import type { legal as english } from '../en/legal';
import type { Translation } from '../languages';

export const legal: Translation<typeof english> = {};
