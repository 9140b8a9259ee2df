import type { Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { es as esDateLocale } from 'date-fns/locale/es';
import { ptBR as libraryPtBRDateLocale } from 'date-fns/locale/pt-BR';

import { en } from './en';
import { es } from './es';
import { ptBR } from './pt-BR';

// date-fns omits the accent of the short "sáb".
const ptBRDateLocale: Locale = {
  ...libraryPtBRDateLocale,
  localize: {
    ...libraryPtBRDateLocale.localize,
    day: (day, options) => libraryPtBRDateLocale.localize.day(day, options).replace(/^sab$/, 'sáb'),
  },
};

/** The first entry is the fallback. Each `name` is written in its own language. */
export const LANGUAGES = [
  { code: 'en', name: 'English', dateLocale: enUS, resources: en },
  { code: 'es', name: 'Español', dateLocale: esDateLocale, resources: es },
  { code: 'pt-BR', name: 'Português (Brasil)', dateLocale: ptBRDateLocale, resources: ptBR },
] as const;

export type LanguageDefinition = (typeof LANGUAGES)[number];
export type Language = LanguageDefinition['code'];

function getPrimarySubtag(languageTag: string): string | undefined {
  return languageTag.toLowerCase().split('-')[0];
}

/** Returns the supported language for the first of `languageTags` that has one, whatever its region. */
export function resolveLanguage(languageTags: readonly string[]): LanguageDefinition {
  const matches = languageTags.flatMap((tag) =>
    LANGUAGES.filter(({ code }) => getPrimarySubtag(code) === getPrimarySubtag(tag)),
  );
  return matches[0] ?? LANGUAGES[0];
}
