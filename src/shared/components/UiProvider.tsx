import type { PropsWithChildren, ReactElement } from 'react';

import { I18nProvider } from '../i18n/I18nProvider';
import { PreferencesProvider } from '../preferences/PreferencesProvider';
import { ThemeProvider } from '../theme/ThemeProvider';
import { DialogProvider } from './DialogProvider';
import { ToastProvider } from './ToastProvider';

/** Provides everything that the shared components need. Requires `ServicesContext` above it. */
export function UiProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <PreferencesProvider>
      <I18nProvider>
        <ThemeProvider>
          <ToastProvider>
            <DialogProvider>{children}</DialogProvider>
          </ToastProvider>
        </ThemeProvider>
      </I18nProvider>
    </PreferencesProvider>
  );
}
