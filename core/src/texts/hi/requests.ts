import type { requests as english } from '../en/requests';
import type { Translation } from '../languages';

export const requests: Translation<typeof english> = {};
