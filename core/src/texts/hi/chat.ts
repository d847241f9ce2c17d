import type { chat as english } from '../en/chat';
import type { Translation } from '../languages';

export const chat: Translation<typeof english> = {};
