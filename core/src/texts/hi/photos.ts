import type { photos as english } from '../en/photos';
import type { Translation } from '../languages';

export const photos: Translation<typeof english> = {
  add: 'फ़ोटो जोड़ें',
  change: 'फ़ोटो बदलें',
  camera: 'कैमरा',
  take: 'फ़ोटो खींचें',
  gallery: 'गैलरी',
  flip: 'कैमरा पलटें',
  notTaken: 'फ़ोटो नहीं खिंची। फिर कोशिश करें',
  notKept: 'फ़ोटो सेव नहीं हुई। फ़ोन में थोड़ी जगह खाली करके फिर कोशिश करें',
  tooLarge: 'यह फ़ोटो बहुत बड़ी है। 108 मेगापिक्सल तक की फ़ोटो चुनें',
  tooMany_one: 'सिर्फ़ {{count}} फ़ोटो की जगह थी',
  tooMany_other: 'सिर्फ़ {{count}} फ़ोटो की जगह थी',
  uploading: 'फ़ोटो अपलोड हो रही है',
  uploadFailed: 'फ़ोटो अपलोड नहीं हुई। {{reason}}',
  numbered: 'फ़ोटो {{position}}',
  remove: 'फ़ोटो {{position}} हटाएँ',
  sendAgain: 'फिर भेजें',
  retry: 'फ़ोटो {{position}} फिर भेजें',
};
