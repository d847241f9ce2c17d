import 'intl-pluralrules';
import { createTranslator } from '@oddjobs/core/texts/translator';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useLanguage } from '../session/session';

export function Translations({ children }: PropsWithChildren) {
  const language = useLanguage();
  const [translator] = useState(() => createTranslator(language));
  useEffect(() => void translator.changeLanguage(language), [translator, language]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
