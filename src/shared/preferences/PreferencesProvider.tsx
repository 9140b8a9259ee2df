import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useServices } from '../services/ServicesContext';
import {
  DEFAULT_PREFERENCES,
  readPreferences,
  writePreferences,
  type Preferences,
} from './preferenceStorage';
import { PreferencesContext } from './usePreferences';

const STORE_NAME = 'preferences';

/** Renders nothing until the preferences are read, so the first frame has the right theme and language. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const store = useMemo(() => services.openStore(STORE_NAME), [services]);
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    // An unreadable store must not keep the app from starting.
    readPreferences(store).then(setPreferences, () => setPreferences(DEFAULT_PREFERENCES));
  }, [store]);

  const value = useMemo(() => {
    async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
      await writePreferences(store, changes);
      setPreferences((current) => current && { ...current, ...changes });
    }
    return preferences && { preferences, updatePreferences };
  }, [preferences, store]);

  return value && <PreferencesContext value={value}>{children}</PreferencesContext>;
}
