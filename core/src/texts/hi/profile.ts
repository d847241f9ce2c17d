import type { profile as english } from '../en/profile';
import type { Translation } from '../languages';

export const profile: Translation<typeof english> = {
  sections: { helping: 'मदद करना', account: 'खाता', language: 'भाषा', about: 'सहायता और नियम' },
  role: {
    label: 'भूमिका बदलें',
    customer: 'ग्राहक',
    helper: 'मददगार',
    hints: {
      customer: 'होम पर पहले आपके अपने अनुरोध दिखेंगे।',
      helper: 'होम पर पहले पड़ोसियों के अनुरोध दिखेंगे।',
    },
  },
  helperSettingsHint: 'काम के प्रकार, इलाका, भुगतान खाता और काम रोकना',
  publicProfile: 'ग्राहकों को दिखने वाली प्रोफ़ाइल',
  replayTutorial: 'ट्यूटोरियल फिर से देखें',
  download: { title: 'मेरा डेटा डाउनलोड करें', busy: 'आपका डेटा इकट्ठा हो रहा है…' },
  details: {
    title: 'जानकारी बदलें',
    passwordHint: 'नए ईमेल के लिए पासवर्ड चाहिए',
  },
  password: {
    title: 'पासवर्ड बदलें',
    current: 'अभी का पासवर्ड',
    consequence: 'इससे आपके बाकी डिवाइस साइन आउट हो जाएँगे',
  },
  signOut: {
    title: 'साइन आउट करें?',
    message: 'आपके काम चलते रहेंगे। अलर्ट बंद होंगे, और ड्राफ़्ट और बिना भेजे संदेश इस फ़ोन से मिट जाएँगे।',
    offline: 'साइन आउट के लिए इंटरनेट चाहिए, ताकि हम इस फ़ोन पर अलर्ट बंद कर सकें।',
  },
  deletion: {
    title: 'खाता हटाएँ',
    warning: 'यह तुरंत होगा और वापस नहीं हो सकेगा।',
    seeJobs: 'मेरे काम देखें',
    passwordHint: 'ताकि हमें पता रहे कि यह आप ही हैं',
    confirm: 'मेरा खाता हटाएँ',
    done: 'आपका खाता हटा दिया गया',
  },
};
