import type { chat as english } from '../en/chat';
import type { Translation } from '../languages';

export const chat: Translation<typeof english> = {
  title: 'चैट',
  budget: 'बजट {{amount}}',
  viewProfile: 'प्रोफ़ाइल देखें',
  viewJob: 'काम देखें',
  opening: {
    title: 'काम की बात यहाँ करें',
    customer: 'औज़ार, समय और दाम के बारे में पूछें। पैसे ऐप में ही दें, ताकि काम होने तक वे सुरक्षित रहें।',
    helper: 'जो जानना हो पूछ लें, फिर ऑफ़र दें। ऐप में बुकिंग होते ही आपके पैसे सुरक्षित रख लिए जाते हैं।',
  },
  earlier: 'पुराने संदेश',
  toLatest: 'सबसे नए संदेश पर जाएँ',
  message: 'संदेश',
  you: 'आप',
  yourPhoto: 'आपकी भेजी फ़ोटो',
  photoFrom: '{{name}} की भेजी फ़ोटो',
  photoToSend: 'भेजने वाली फ़ोटो',
  removePhoto: 'फ़ोटो हटाएँ',
  removed: 'यह संदेश हटा दिया गया',
  delivery: { sending: 'भेज रहे हैं', failed: 'नहीं गया', sent: 'भेजा', read: 'पढ़ लिया' },
  goesWhenOnline: 'इंटरनेट आते ही हम इसे भेज देंगे',
  copy: 'कॉपी करें',
  report: 'संदेश की शिकायत करें',
  closed: {
    anotherBooked: 'इस काम के लिए दूसरा मददगार बुक हो गया।',
    Completed: 'काम पूरा हो चुका है।',
    Cancelled: 'काम रद्द हो गया।',
    Expired: 'किसी के बुक होने से पहले अनुरोध का समय निकल गया।',
    parted: 'अब आप दोनों इस अनुरोध पर साथ नहीं हैं।',
    stillLive: 'काम जारी है। कुछ गड़बड़ हो तो काम के पेज से हमें बताएँ।',
  },
};
