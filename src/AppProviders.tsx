import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ReaderProvider } from './rfid/ReaderProvider';
import { UiProvider } from './shared/components/UiProvider';
import { ServicesContext } from './shared/services/ServicesContext';
import type { Services } from './shared/services/types';
import { createAccountManager } from './sync/accountManager';
import { AccountProvider, useAccountState } from './sync/AccountProvider';

/** Discards the toast, the dialog, the navigation state and the query cache when the user changes. */
function UserScope({ children }: PropsWithChildren): ReactElement {
  const accountState = useAccountState();
  const userId = accountState.kind === 'signedIn' ? accountState.session.user.id : undefined;
  return <UiProvider resetKey={userId}>{children}</UiProvider>;
}

/** The providers above `UserScope` stay mounted across a sign-out. */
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
            <ReaderProvider>
              <UserScope>{children}</UserScope>
            </ReaderProvider>
          </AccountProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
