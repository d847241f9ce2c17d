import type { shell as english } from '../en/shell';
import type { Translation } from '../languages';

export const shell: Translation<typeof english> = {};
