import type { ui as english } from '../en/ui';
import type { Translation } from '../languages';

export const ui: Translation<typeof english> = {};
