import type { photos as english } from '../en/photos';
import type { Translation } from '../languages';

export const photos: Translation<typeof english> = {};
