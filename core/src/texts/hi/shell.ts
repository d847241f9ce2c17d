import type { shell as english } from '../en/shell';
import type { Translation } from '../languages';

export const shell: Translation<typeof english> = {
  tabs: { Home: 'होम', PastJobs: 'पिछले काम', Notifications: 'सूचनाएँ', Profile: 'प्रोफ़ाइल' },
  unreadNotifications: 'सूचनाएँ, {{unread}} नई',
  offline: 'इंटरनेट नहीं है। अभी कुछ नहीं जाएगा',
  pushChannel: 'काम और संदेश',
  crash: {
    title: 'कुछ गड़बड़ हो गई',
    message: 'ऐप में कोई दिक्कत आ गई। आपके काम और पैसों पर इसका कोई असर नहीं है।',
    restart: 'फिर से शुरू करें',
  },
  permissionReasons: {
    camera: 'Odd Jobs काम की और आपकी प्रोफ़ाइल की फ़ोटो लेने के लिए कैमरा इस्तेमाल करता है।',
    photos: 'Odd Jobs आपकी चुनी हुई फ़ोटो काम दिखाने और आपकी प्रोफ़ाइल के लिए इस्तेमाल करता है।',
    location:
      'Odd Jobs काम का पता या आपके काम का इलाका तय करने, और आपके पहुँचने की पुष्टि के लिए लोकेशन इस्तेमाल करता है।',
  },
};
