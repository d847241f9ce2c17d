import { createInstance } from 'i18next';
import { en } from './en';
import { hi } from './hi';
import type { Language, Translation } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources = {
  en: { translation: en },
  hi: { translation: hi },
} satisfies Record<Language, { translation: Translation<typeof en> }>;

export function createTranslator(language: Language) {
  const translator = createInstance();
  // Texts become React Native text, push or plain mail. Pages escape them when they render.
  void translator.init({ resources, lng: language, initAsync: false, interpolation: { escapeValue: false } });
  return translator;
}
