// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { en } from './en';
import { resolveLanguage, type Language } from './languages';
import { addPluralForms } from './translation';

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
    fallbackLng: false,
    resources: { [language]: addPluralForms(resolveLanguage([language]).resources) },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
