// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { en } from './en';
import { LANGUAGES, type Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources and `initAsync: false`, `init` completes before it returns.
  void instance.init({
    lng: language,
    fallbackLng: LANGUAGES[0].code,
    resources: Object.fromEntries(LANGUAGES.map(({ code, resources }) => [code, resources])),
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
