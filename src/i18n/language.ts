import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
import { languages, type Language } from '../../core/contract/language';

function supported(tag: string): Language {
  return languages.find(language => tag.startsWith(language)) ?? 'en';
}

export function deviceLanguage(): Language {
  return supported(
    globalThis.navigator?.language ??
      Intl.DateTimeFormat().resolvedOptions().locale,
  );
}

// Hermes has no Intl.PluralRules. i18next then tells one from other, which is
// all that English and Spanish need.
export const i18n = createInstance({
  lng: deviceLanguage(),
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Text is only ever drawn as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});
i18n.init();

export function currentLanguage(): Language {
  return supported(i18n.language);
}

export function setLanguage(language: Language): void {
  i18n.changeLanguage(language);
}

function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** The reader's language. The component renders again when it changes. */
export function useLanguage(): Language {
  return useSyncExternalStore(onLanguageChange, currentLanguage);
}

/** Both languages use US conventions: dollars, a decimal point, a 12-hour clock. */
export function localeOf(language: Language): string {
  return `${language}-US`;
}
