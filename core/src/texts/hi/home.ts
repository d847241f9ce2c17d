import type { home as english } from '../en/home';
import type { Translation } from '../languages';

export const home: Translation<typeof english> = {
  greeting: 'नमस्ते, {{name}}',
  tagline: { customer: 'आज क्या काम कराना है?', helper: 'हाथ बँटाने को तैयार हैं?' },
  requestHelp: 'मदद माँगें',
  sections: {
    live: 'चालू काम',
    customer: 'आपके अनुरोध',
    helper: 'आपके लिए अनुरोध',
    categories: 'इन कामों में मदद लें',
  },
  empty: {
    firstTime: 'अभी कोई काम नहीं, मदद माँगें।',
    quiet: 'अभी कोई काम चालू नहीं',
    customer: 'फ़ोटो और अपना दाम डालें, हम मदद करने वाले पड़ोसी ढूँढ देंगे।',
    helper: 'पड़ोसियों के अनुरोध आते ही यहाँ दिखेंगे।',
  },
  counterpart: { customer: '{{name}} के साथ', helper: '{{name}} के लिए' },
  whatNext: '{{title}}। {{body}}',
  held: '{{amount}} सुरक्षित',
  request: {
    searching: 'मददगार ढूँढ रहे हैं',
    helpers_one: '{{count}} मददगार',
    helpers_other: '{{count}} मददगार',
    noOffers: 'ऑफ़र का इंतज़ार',
    offers_one: '{{count}} ऑफ़र आया है',
    offers_other: '{{count}} ऑफ़र आए हैं',
  },
  match: {
    invited: 'आपके ऑफ़र का इंतज़ार',
    offered: 'आपका ऑफ़र {{amount}}',
    countered: '{{name}} ने {{amount}} सुझाए',
  },
  owed: 'आपके {{amount}} मिलने बाकी हैं',
  nearby_one: '{{count}} काम पर ऑफ़र का इंतज़ार है',
  nearby_other: '{{count}} कामों पर ऑफ़र का इंतज़ार है',
  nearbyHint: 'पड़ोसी जिन्हें अभी ऑफ़र नहीं मिला',
  paused: { message: 'आपका काम रुका हुआ है, इसलिए नए अनुरोध नहीं आएँगे।', resume: 'फिर शुरू करें' },
  invitation: {
    hint: 'घर के पास कमाएँ। पूरा दाम और हर टिप आपकी',
    resume: 'अपनी मददगार प्रोफ़ाइल पूरी करें',
    progress: '{{total}} में से {{done}} चरण पूरे',
  },
  past: {
    show: 'कौन-से काम दिखाएँ',
    roles: { customer: 'मदद ली', helper: 'मदद की' },
    empty: 'अभी कोई पिछला काम नहीं',
    emptyHint: {
      customer: 'खत्म हो चुके अनुरोध अपनी रसीदों के साथ यहाँ रहेंगे।',
      helper: 'आपके पूरे किए काम और उनकी कमाई यहाँ रहेगी।',
    },
  },
};
