import { useCallback, useMemo, useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { usePreferences } from '../preferences/usePreferences';
import { useServices } from '../services/ServicesContext';
import { createFormatter } from './createFormatter';
import { createI18n } from './createI18n';
import { resolveLanguage } from './languages';
import { FormatterContext } from './useFormat';

export function I18nProvider({ children }: PropsWithChildren): ReactElement {
  const { system, appState } = useServices();
  const { language } = usePreferences().preferences;
  // The user can change the language and the clock format outside the app, and Android does not restart it then.
  const subscribe = useCallback((onChange: () => void) => appState.subscribe(onChange), [appState]);
  const systemLanguage = useSyncExternalStore(
    subscribe,
    () => resolveLanguage(system.getLanguageTags()).code,
  );
  const uses24HourClock = useSyncExternalStore(subscribe, () => system.uses24HourClock());
  const code = language === 'system' ? systemLanguage : language;
  const i18n = useMemo(() => createI18n(code), [code]);
  const formatter = useMemo(() => createFormatter(i18n, uses24HourClock), [i18n, uses24HourClock]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
