import type { PropsWithChildren, ReactElement } from 'react';

import { I18nProvider } from '../i18n/I18nProvider';
import { PreferencesProvider } from '../preferences/PreferencesProvider';
import { ThemeProvider } from '../theme/ThemeProvider';
import { DialogProvider } from './DialogProvider';
import { ToastProvider } from './ToastProvider';

interface UiProviderProps extends PropsWithChildren {
  /** A change discards the toast, the dialog and the state of `children`, and keeps the preferences. */
  resetKey?: string;
}

/** Provides everything that the shared components need. Requires `ServicesContext` above it. */
export function UiProvider({ resetKey, children }: UiProviderProps): ReactElement {
  return (
    <PreferencesProvider>
      <I18nProvider>
        <ThemeProvider>
          <ToastProvider key={resetKey}>
            <DialogProvider>{children}</DialogProvider>
          </ToastProvider>
        </ThemeProvider>
      </I18nProvider>
    </PreferencesProvider>
  );
}
