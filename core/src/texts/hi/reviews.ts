import type { reviews as english } from '../en/reviews';
import type { Translation } from '../languages';

export const reviews: Translation<typeof english> = {
  list: {
    title: 'रिव्यू',
    count_one: '{{count}} रिव्यू',
    count_other: '{{count}} रिव्यू',
    share: '{{stars}}: {{reviews}}',
    emptyTitle: 'अभी कोई रिव्यू नहीं',
    emptyMessage: 'रिव्यू सिर्फ़ वही पड़ोसी लिखते हैं जिनका काम इस मददगार ने पूरा किया हो।',
    report: '{{name}} के रिव्यू की शिकायत करें',
  },
  title: 'रिव्यू और टिप',
  paid: '{{amount}} दे दिए गए',
  stars: '{{name}} का काम कैसा रहा?',
  verdicts: { poor: 'खराब', fair: 'खास नहीं', okay: 'ठीक-ठाक', good: 'अच्छा', excellent: 'बहुत बढ़िया' },
  comment: 'आपकी राय',
  commentHint: 'पड़ोसियों को यह आपके पहले नाम के साथ दिखेगी',
  editableUntil: 'आप अपना रिव्यू {{when}} तक बदल सकते हैं',
  submit: 'रिव्यू भेजें',
  save: 'रिव्यू सेव करें',
  thanks: 'रिव्यू के लिए धन्यवाद',
  tip: {
    label: 'टिप दें',
    hint: 'पूरी टिप {{name}} को मिलेगी',
    none: 'टिप नहीं',
    preset: '{{percent}}% · {{amount}}',
    custom: 'दूसरी रकम',
    amount: 'टिप की रकम',
    upTo: 'ज़्यादा से ज़्यादा {{amount}}',
    next: 'इसके बाद {{amount}} की टिप देनी होगी',
    send: 'टिप भेजें',
    sent: 'आपकी {{amount}} की टिप {{name}} को मिल गई',
    onItsWay: 'ट्रांसफ़र की जाँच होते ही आपकी टिप {{name}} को मिल जाएगी',
    unpaid: 'आपका रिव्यू सेव हो गया है। टिप का भुगतान अभी नहीं हुआ',
  },
};
