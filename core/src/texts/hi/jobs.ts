import type { jobs as english } from '../en/jobs';
import type { Translation } from '../languages';

export const jobs: Translation<typeof english> = {};
