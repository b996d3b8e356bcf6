// Hermes has no Intl.PluralRules, and without it i18next silently skips `_few` and `_many`.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { pl } from './pl';

export type Language = 'en' | 'pl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function selectLanguage(systemLanguageCode: string | null | undefined): Language {
  return systemLanguageCode === 'pl' ? 'pl' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, pl: { translation: pl } },
    initAsync: false,
    // React Native renders text, never HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
