import { durationsMs, lengths, limits } from '../../limits';
import type { accounts as english } from '../en/accounts';
import type { Translation } from '../languages';

export const accounts: Translation<typeof english> = {
  tagline: 'अपने पड़ोसियों से मदद',
  fields: {
    name: 'नाम',
    email: 'ईमेल',
    password: 'पासवर्ड',
    newPassword: 'नया पासवर्ड',
    passwordHint: `कम से कम ${lengths.password.min} अक्षर`,
    phone: 'फ़ोन',
    phoneHint: 'सिर्फ़ उसी को दिखेगा जिसके साथ काम बुक हो',
    birthday: 'जन्मतिथि',
    birthdayHint: 'दिन, महीना और साल, जैसे 25/12/1990',
    code: 'कोड',
  },
  create: {
    title: 'खाता बनाएँ',
    haveAccount: 'पहले से खाता है?',
    agreement: 'खाता बनाकर आप इनसे सहमत होते हैं:',
    terms: 'शर्तें',
    privacy: 'निजता सूचना',
  },
  signIn: {
    title: 'साइन इन करें',
    forgotPassword: 'पासवर्ड भूल गए?',
    newHere: 'Odd Jobs पर नए हैं?',
  },
  reset: {
    title: 'पासवर्ड रीसेट करें',
    explanation: 'अपने खाते का ईमेल लिखें, हम आपको एक कोड भेजेंगे।',
    sendCode: 'कोड भेजें',
    codeSent: `अगर {{email}} का खाता है, तो हमने उस पर ${limits.resetCodeDigits} अंकों का कोड भेजा है। यह ${durationsMs.resetCode / 60_000} मिनट तक चलेगा।`,
    sendAgain: 'नया कोड भेजें',
    sentAgain: 'हमने नया कोड भेज दिया है',
    setPassword: 'नया पासवर्ड सेट करें',
    done: 'पासवर्ड बदल गया। आपके बाकी डिवाइस साइन आउट हो गए हैं',
  },
  signOut: 'साइन आउट करें',
};
