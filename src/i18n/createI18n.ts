import { languageSchema, type Language } from '@belfry/core/model/primitives';
import { createInstance, type i18n } from 'i18next';

import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources, `init` completes synchronously.
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, de: { translation: de } },
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** The first of `languageTags` that the app is translated into; otherwise English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const languages = languageTags.map((tag) => languageSchema.safeParse(tag.split('-')[0]).data);
  return languages.find((language) => language !== undefined) ?? 'en';
}
