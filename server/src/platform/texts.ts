import type { Language } from '@oddjobs/core/texts/languages';
import { createTranslator } from '@oddjobs/core/texts/translator';

const translator = createTranslator('en');

export const textsIn = (language: Language) => translator.getFixedT(language);
