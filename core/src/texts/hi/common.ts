import type { common as english } from '../en/common';
import type { Translation } from '../languages';

export const common: Translation<typeof english> = {
  appName: 'Odd Jobs',
  formerNeighbour: 'एक पुराने पड़ोसी',
  removedRequest: 'हटाया गया अनुरोध',
  operatorNote: 'हमारी टीम की ओर से: {{note}}',
  back: 'वापस',
  close: 'बंद करें',
  continue: 'आगे बढ़ें',
  done: 'हो गया',
  more: 'और विकल्प',
  next: 'आगे',
  notNow: 'अभी नहीं',
  remove: 'हटाएँ',
  retry: 'फिर कोशिश करें',
  save: 'सेव करें',
  saved: 'सेव हो गया',
  send: 'भेजें',
  skip: 'छोड़ें',
  submit: 'अनुरोध भेजें',
  km: '{{km}} किमी',
};
