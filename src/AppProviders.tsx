import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ReaderProvider } from './rfid/ReaderProvider';
import { UiProvider } from './shared/components/UiProvider';
import { ServicesContext } from './shared/services/ServicesContext';
import type { Services } from './shared/services/types';
import { createAccountManager } from './sync/accountManager';
import { AccountProvider } from './sync/AccountProvider';

/** The providers that outlive a sign-out. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [accounts] = useState(() => createAccountManager(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <AccountProvider accounts={accounts}>
            <UiProvider>
              <ReaderProvider>{children}</ReaderProvider>
            </UiProvider>
          </AccountProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
