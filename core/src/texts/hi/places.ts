import type { places as english } from '../en/places';
import type { Translation } from '../languages';

export const places: Translation<typeof english> = {};
