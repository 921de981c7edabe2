import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';

import type { Language } from '@typings/api';

import en from './en.json';
import es from './es.json';

export const LANGUAGES = ['en', 'es'] as const;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns the supported language for a BCP 47 `languageTag`, with English as the fallback. */
export function resolveLanguage(languageTag: string): Language {
  return LANGUAGES.find(language => languageTag.toLowerCase().startsWith(language)) ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // Values are rendered by <Text>, which does not interpret markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
