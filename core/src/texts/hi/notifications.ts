import type { notifications as english } from '../en/notifications';
import type { Translation } from '../languages';

export const notifications: Translation<typeof english> = {
  markAllRead: 'सब पढ़ लिया',
  unread: 'नई',
  empty: 'कुछ नया नहीं',
  emptyHint: 'नए काम, ऑफ़र, संदेश और आपके कामों की खबरें यहाँ दिखेंगी।',
  push: {
    invitation: {
      customer: 'मददगार के ऑफ़र देने या पहुँचने पर अलर्ट पाएँ।',
      helper: 'किसी पड़ोसी को आपकी ज़रूरत हो तो अलर्ट पाएँ।',
    },
    turnOn: 'चालू करें',
    refused: 'अलर्ट बंद हैं, इसलिए ऐप बंद रहने पर आपको कोई खबर नहीं मिलेगी।',
    openSettings: 'सेटिंग खोलें',
  },
};
