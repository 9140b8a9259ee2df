import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Preferences } from './preferenceStorage';

export interface PreferencesValue {
  preferences: Preferences;
  /** Applies `changes` once they are stored, and rejects if the write fails. */
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export const PreferencesContext = createContext<PreferencesValue | null>(null);
PreferencesContext.displayName = 'PreferencesContext';

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext);
}
