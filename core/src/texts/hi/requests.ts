import type { requests as english } from '../en/requests';
import type { Translation } from '../languages';

export const requests: Translation<typeof english> = {
  new: 'नया अनुरोध',
  title: 'काम का नाम',
  titleExample: 'जैसे “छत के बगीचे की सफ़ाई”',
  description: 'काम का ब्योरा',
  descriptionExample: 'क्या करना है, काम कितना बड़ा है, और क्या औज़ार लाने होंगे?',
  category: 'काम का प्रकार',
  photos: 'फ़ोटो',
  photosHint: 'काम की {{min}} से {{max}} फ़ोटो से सही दाम मिलने में मदद मिलती है।',
  location: 'जगह',
  address: 'फ़्लैट, बिल्डिंग और पास की पहचान',
  addressHint: 'आपका पूरा पता सिर्फ़ उसी मददगार को दिखेगा जिसे आप बुक करेंगे।',
  budget: 'बजट',
  budgetHint: 'मददगार दूसरा दाम भी बता सकते हैं। पैसे बुक करते समय ही देने हैं, {{percent}}% सेवा शुल्क के साथ।',
  when: {
    label: 'पसंद का समय',
    any: 'कभी भी',
    thisAfternoon: 'आज दोपहर',
    thisEvening: 'आज शाम',
    tomorrowMorning: 'कल सुबह',
    tomorrowAfternoon: 'कल दोपहर',
    tomorrowEvening: 'कल शाम',
    custom: 'समय चुनें',
    until: 'कब तक',
    from: 'कब से',
  },
  waitingForPhotos: 'फ़ोटो अपलोड होने के बाद अनुरोध भेजें।',
  sendingPhotosAgain: 'आपकी फ़ोटो का समय निकल गया था, हम उन्हें फिर अपलोड कर रहे हैं। उसके बाद “अनुरोध भेजें” दबाएँ',
  draft: {
    kept: 'आपका अधूरा अनुरोध सेव है।',
    discard: 'नया शुरू करें',
    confirmTitle: 'यह अधूरा अनुरोध हटाएँ?',
    confirmMessage: 'आपका लिखा हुआ और जोड़ी गई फ़ोटो हट जाएँगी।',
    confirm: 'हाँ, हटाएँ',
  },
  postedEarlier: {
    title: 'आपका अनुरोध इन बदलावों से पहले ही जा चुका था',
    message: 'बदलाव चाहिए तो उसे रद्द करें, फिर इसे भेजें।',
  },
  bookAgain: {
    title: 'हम {{name}} से फिर पूछेंगे',
    message: 'अगर वे इस काम के लिए खाली हैं, तो उनका नाम सबसे ऊपर दिखेगा।',
  },
};
