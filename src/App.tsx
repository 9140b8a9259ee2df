import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { AppProviders } from './AppProviders';
import { RecoveryScreen } from './features/auth/RecoveryScreen';
import { NavigationRoot } from './navigation/NavigationRoot';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './shared/services/types';
import { FONT_ASSETS } from './shared/theme/fonts';
import { useAccountState } from './sync/AccountProvider';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts are loaded and the stored account is read. */
function SplashGate({ children }: PropsWithChildren): ReactElement | null {
  // If the fonts fail to load, the app starts with the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { kind } = useAccountState();
  const isReady = (areFontsLoaded || fontError !== null) && kind !== 'restoring';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? <>{children}</> : null;
}

/** `children` render inside all providers, for an entry point that observes the app. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>): ReactElement {
  return (
    <AppProviders services={services}>
      <StatusBar style="light" />
      <SplashGate>
        {/* The session is above the boundary, so uploads continue after a render error. */}
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => (
            <RecoveryScreen cause="render" onRetry={resetErrorBoundary} />
          )}
        >
          <NavigationRoot>
            <RootNavigator />
            {children}
          </NavigationRoot>
        </ErrorBoundary>
      </SplashGate>
    </AppProviders>
  );
}
