import { limits } from '../../limits';
import type { tutorial as english } from '../en/tutorial';
import type { Translation } from '../languages';

export const tutorial: Translation<typeof english> = {
  title: 'ऐसे होता है काम',
  finish: 'शुरू करें',
  cards: {
    post: {
      title: 'फ़ोटो लें, काम बताएँ',
      body: 'काम की फ़ोटो लें और अपना दाम बताएँ। कुछ ही सेकंड में हम मदद करने वाले पड़ोसी ढूँढ देंगे।',
    },
    agree: {
      title: 'अपना मददगार चुनें',
      body: 'रिव्यू पढ़ें, चैट करें और ऑफ़र की तुलना करें। आपका पता सिर्फ़ उसे मिलेगा जिसे आप बुक करें।',
    },
    pay: {
      title: 'आपके पैसे सुरक्षित',
      body: `बुक करते समय आप दाम और ${limits.feePercent}% शुल्क देते हैं। काम पूरा होने तक पैसे हमारे पास रहते हैं।`,
    },
    earn: {
      title: 'हाथ बँटाएँ और कमाएँ',
      body: 'जब चाहें मददगार बनें। पूरा दाम और हर टिप आपकी होगी।',
    },
  },
};
