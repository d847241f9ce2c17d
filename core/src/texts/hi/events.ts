import type { events as english } from '../en/events';
import type { Translation } from '../languages';

export const events: Translation<typeof english> = {
  matched: { title: 'आपके आसपास नया काम', body: '{{name}} को “{{title}}” में मदद चाहिए, बजट {{amount}}' },
  helpersFound: { title: 'मददगार मिल गया', body: 'देखें कि “{{title}}” में कौन मदद कर सकता है' },
  message: {
    title_one: '{{name}} ने संदेश भेजा',
    title_other: '{{name}} ने {{count}} संदेश भेजे',
    body: '“{{title}}” के बारे में',
  },
  offered: { title: '{{name}} ने {{amount}} का ऑफ़र दिया', body: '“{{title}}” का ऑफ़र देखें' },
  countered: { title: '{{name}} ने {{amount}} का दाम सुझाया', body: '“{{title}}” के लिए इसे मानें या दूसरा दाम दें' },
  counterAccepted: {
    title: '{{name}} ने {{amount}} का दाम मान लिया',
    body: '“{{title}}” बुक करने के लिए भुगतान करें',
  },
  offerWithdrawn: { title: '{{name}} ने ऑफ़र वापस ले लिया', body: '“{{title}}” अभी भी खुला है' },
  offerDeclined: { title: '{{name}} ने आपका ऑफ़र नहीं माना', body: 'आप “{{title}}” के लिए फिर से ऑफ़र दे सकते हैं' },
  offerExpired: { title: '{{amount}} के ऑफ़र का समय निकल गया', body: '“{{title}}” अभी भी खुला है' },
  notChosen: { title: 'दूसरा मददगार बुक हो गया', body: '“{{title}}” पर ऑफ़र देने के लिए धन्यवाद' },
  booked: { title: '{{name}} के साथ बुकिंग पक्की', body: '“{{title}}” {{amount}} में तय हुआ। पैसे हमारे पास सुरक्षित हैं' },
  pinMoved: { title: '{{name}} ने पता ठीक किया', body: '“{{title}}” के लिए निकलने से पहले नक्शा देख लें' },
  timeProposed: { title: '{{name}} ने दूसरा समय सुझाया', body: '“{{title}}” के लिए हाँ या ना कहें' },
  timeAccepted: { title: '{{name}} ने नया समय मान लिया', body: '“{{title}}” का समय बदल गया है' },
  timeDeclined: { title: '{{name}} ने नया समय नहीं माना', body: '“{{title}}” पहले से तय समय पर ही रहेगा' },
  startsSoon: { title: 'एक घंटे के अंदर शुरू', body: '{{name}} के साथ “{{title}}”' },
  arrived: { title: '{{name}} आपके पते पर हैं', body: '“{{title}}” का डोर कोड पूछें' },
  started: { title: '{{name}} ने काम शुरू कर दिया', body: '“{{title}}” हो जाने पर “पूरा हुआ” दबाएँ' },
  workDone: {
    title: '{{name}} के मुताबिक काम हो गया है',
    body: '“{{title}}” देख लें और भुगतान के लिए “पूरा हुआ” दबाएँ',
  },
  completeReminder: {
    title: 'क्या काम हो गया?',
    body: '“{{title}}” पूरा करें या विवाद दर्ज करें, वरना यह अपने आप पूरा हो जाएगा',
  },
  completed: { title: 'आपने {{amount}} कमाए', body: '“{{title}}” पूरा हो गया' },
  completedForYou: { title: 'काम पूरा हुआ', body: '“{{title}}” के लिए {{name}} को {{amount}} दिए गए' },
  cancelled: { title: 'काम रद्द हुआ', body: '“{{title}}” अब नहीं होगा' },
  expired: { title: 'अनुरोध का समय निकल गया', body: '“{{title}}” के लिए समय रहते कोई बुक नहीं हुआ' },
  refunded: { title: '{{amount}} लौटाए जा रहे हैं', body: '“{{title}}” के पैसे वहीं लौटेंगे जहाँ से आपने दिए थे' },
  moneyReturned: {
    title: '{{amount}} वापस भेजे जा रहे हैं',
    body: '“{{title}}” के ये पैसे देर से, दो बार या गलत रकम में आए, इसलिए वहीं लौटेंगे जहाँ से आए थे',
  },
  refundSent: { title: '{{amount}} वापस भेज दिए गए', body: '“{{title}}” का रिफ़ंड आपके बैंक को भेज दिया गया है' },
  refundFailed: {
    title: 'हम {{amount}} वापस नहीं भेज पाए',
    body: '“{{title}}” का रिफ़ंड अब भी आपका है और हम फिर कोशिश करेंगे',
  },
  transferRejected: { title: 'आपका ट्रांसफ़र हमें नहीं मिला', body: '“{{title}}” का रेफ़रेंस जाँचकर फिर से भेजें' },
  tipped: { title: '{{name}} ने आपको {{amount}} की टिप दी', body: '“{{title}}” के लिए' },
  reviewed: { title: '{{name}} ने रिव्यू लिखा', body: 'देखें कि उन्होंने “{{title}}” के बारे में क्या कहा' },
  disputeOpened: { title: '{{name}} ने विवाद दर्ज किया', body: 'जाँच होने तक “{{title}}” के पैसे सुरक्षित रखे रहेंगे' },
  payoutSent: { title: '{{amount}} भेज दिए गए', body: 'पैसे आपके खाते में पहुँच रहे हैं' },
  payoutFailed: {
    title: '{{amount}} नहीं भेजे जा सके',
    body: 'अपने खाते की जानकारी जाँच लें। पैसे आपके ही हैं और हम फिर कोशिश करेंगे',
  },
  payoutChanged: {
    title: 'आपके भुगतान खाते की जानकारी बदली गई',
    body: 'अगर यह आपने नहीं किया, तो पासवर्ड बदलें और हमसे संपर्क करें',
  },
  idChecked: { title: 'आपकी पहचान जाँच ली गई', body: 'ग्राहकों को अब आपकी प्रोफ़ाइल पर बैज दिखेगा' },
  idUnchecked: { title: 'आपका पहचान बैज हटा दिया गया', body: 'पहचान फिर से जँचवाने के लिए हमसे संपर्क करें' },
  contentRemoved: { title: 'आपकी डाली एक चीज़ हमने हटा दी', body: 'वह इस्तेमाल की शर्तों के खिलाफ़ थी' },
  reportClosed: { title: 'हमने आपकी शिकायत देख ली', body: 'हमें बताने के लिए धन्यवाद' },
  suspended: {
    title: 'आपका खाता रोक दिया गया है',
    body: 'आप अभी साइन इन नहीं कर सकते। आपके बकाया पैसे आपके ही रहेंगे',
  },
  reinstated: { title: 'आपका खाता फिर से चालू है', body: 'आप पहले की तरह साइन इन कर सकते हैं' },
};
