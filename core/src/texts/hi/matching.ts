import type { matching as english } from '../en/matching';
import type { Translation } from '../languages';

export const matching: Translation<typeof english> = {
  title: 'मददगार की खोज',
  searching: 'आपके आसपास मददगार खोज रहे हैं…',
  found_one: '{{count}} मददगार मिला',
  found_other: '{{count}} मददगार मिले',
  next: 'हमने उन्हें आपका अनुरोध भेज दिया है। ऑफ़र आते ही आपको बताएँगे। बुक करने तक कोई पैसा नहीं देना है।',
  offers_one: '{{count}} ऑफ़र आया है। देखने और बुक करने के लिए मददगार पर टैप करें।',
  offers_other: '{{count}} ऑफ़र आए हैं। देखने और बुक करने के लिए किसी मददगार पर टैप करें।',
  nobody: 'अभी आसपास कोई मददगार नहीं है, मिलते ही हम आपको बताएँगे',
  keepLooking: 'आपका अनुरोध डल गया है, और हम 24 घंटे तक खोजते रहेंगे।',
  viewRequest: 'अनुरोध देखें',
  why: {
    customer: {
      title: 'यही मददगार क्यों?',
      askedFor: 'आपने इन्हें चुना',
      volunteered: 'खुद मदद के लिए आगे आए',
      workedTogether: 'पहले साथ काम किया है',
      closeBy: 'पास में',
      wellRated: 'अच्छी रेटिंग',
      experienced: 'अनुभवी',
      doesThisWork: 'ऐसा काम करते हैं',
    },
    helper: {
      title: 'यही काम क्यों?',
      askedFor: 'उन्होंने आपको चुना',
      volunteered: 'आप खुद आगे आए',
      workedTogether: 'पहले साथ काम किया है',
      closeBy: 'पास में',
      wellRated: 'आपकी रेटिंग अच्छी है',
      experienced: 'आप अनुभवी हैं',
      doesThisWork: 'आपके हुनर का काम',
    },
  },
  nearby: {
    title: 'आपके आसपास के काम',
    intro: 'ये पड़ोसी अब भी ऑफ़र का इंतज़ार कर रहे हैं।',
    all: 'सभी',
    volunteer: 'मुझे यह काम करना है',
    empty: 'अभी कोई काम बाकी नहीं है',
    emptyHint: 'जिन अनुरोधों पर ऑफ़र नहीं आया, वे यहाँ दिखते हैं। काम के प्रकार या इलाका बढ़ाने से ज़्यादा काम मिलेंगे।',
  },
};
