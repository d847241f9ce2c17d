import type { notifications as english } from '../en/notifications';
import type { Translation } from '../languages';

export const notifications: Translation<typeof english> = {};
