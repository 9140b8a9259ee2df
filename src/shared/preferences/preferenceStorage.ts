import { LANGUAGES, type Language } from '../i18n/languages';
import type { KeyValueStore } from '../services/types';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** Settings of the phone, shared by everyone who signs in on it. */
export interface Preferences {
  language: Language | 'system';
  theme: (typeof THEME_PREFERENCES)[number];
  isSoundOn: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = { language: 'system', theme: 'system', isSoundOn: true };

/** An absent or unrecognised value reads as its default. */
export async function readPreferences(store: KeyValueStore): Promise<Preferences> {
  const stored = await store.getMany(Object.keys(DEFAULT_PREFERENCES));
  return {
    language: LANGUAGES.find(({ code }) => code === stored.language)?.code ?? DEFAULT_PREFERENCES.language,
    theme: THEME_PREFERENCES.find((theme) => theme === stored.theme) ?? DEFAULT_PREFERENCES.theme,
    isSoundOn: stored.isSoundOn !== 'false',
  };
}

export function writePreferences(store: KeyValueStore, changes: Partial<Preferences>): Promise<void> {
  return store.setMany(
    Object.fromEntries(Object.entries(changes).map(([key, value]) => [key, String(value)])),
  );
}
