import type { tutorial as english } from '../en/tutorial';
import type { Translation } from '../languages';

export const tutorial: Translation<typeof english> = {};
