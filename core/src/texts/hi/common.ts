import type { common as english } from '../en/common';
import type { Translation } from '../languages';

export const common: Translation<typeof english> = {
  appName: 'Odd Jobs',
  formerNeighbour: 'एक पुराने पड़ोसी',
  removedRequest: 'हटाया गया अनुरोध',
  operatorNote: 'हमारी टीम की ओर से: {{note}}',
};
