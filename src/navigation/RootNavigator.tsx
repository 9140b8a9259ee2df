import type { ReactElement } from 'react';

import { FirstSyncScreen } from '../features/auth/FirstSyncScreen';
import { RecoveryScreen } from '../features/auth/RecoveryScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { InterruptedReport } from '../features/incidents/InterruptedReport';
import { NoticeBanner } from '../features/notices/NoticeBanner';
import { useAccounts, useAccountState } from '../sync/AccountProvider';
import { useSyncStatus } from '../sync/hooks';
import { agendaScreens } from './areas/agenda';
import { incidentsScreens } from './areas/incidents';
import { itemsScreens } from './areas/items';
import { materialCheckScreens } from './areas/materialCheck';
import { movementsScreens } from './areas/movements';
import { readerScreens } from './areas/reader';
import { settingsScreens } from './areas/settings';
import { MainTabs } from './MainTabs';
import { Stack } from './navigators';

function SignedInNavigator(): ReactElement {
  const isFirstSyncDone = useSyncStatus((status) => status.isFirstSyncDone);
  if (!isFirstSyncDone) return <FirstSyncScreen />;
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {agendaScreens}
        {materialCheckScreens}
        {readerScreens}
        {itemsScreens}
        {movementsScreens}
        {incidentsScreens}
        {settingsScreens}
      </Stack.Navigator>
      <NoticeBanner />
      <InterruptedReport />
    </>
  );
}

export function RootNavigator(): ReactElement | null {
  const accounts = useAccounts();
  const accountState = useAccountState();
  switch (accountState.kind) {
    case 'restoring':
      return null;
    case 'restoreFailed':
      return <RecoveryScreen cause="storage" onRetry={() => accounts.restore()} />;
    case 'signedOut':
      return <SignInScreen waitingUploads={accountState.waitingUploads} />;
    case 'signedIn':
      return <SignedInNavigator />;
  }
}
