import type { categories as english } from '../en/categories';
import type { Translation } from '../languages';

export const categories: Translation<typeof english> = {
  events: 'समारोह',
  yard: 'बगीचा',
  moving: 'सामान ढोना',
  cleaning: 'सफ़ाई',
  assembly: 'फ़िटिंग',
  repairs: 'मरम्मत',
  other: 'अन्य',
};
