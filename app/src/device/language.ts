import { languages } from '@oddjobs/core/texts/languages';
import { getLocales } from 'expo-localization';

/** The first of the phone's languages that the app speaks. */
export const language = () =>
  getLocales().flatMap(({ languageCode }) => languages.filter((ours) => ours === languageCode))[0] ?? 'en';
