import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { createNavigationTheme } from '../shared/theme/libraryThemes';
import { useTheme } from '../shared/theme/useTheme';

function createQueryClient(): QueryClient {
  // An offline request fails at once instead of pausing, so that its screen can offer a retry.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Holds the navigation state and the query cache. */
export function NavigationRoot({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        {children}
      </NavigationContainer>
    </QueryClientProvider>
  );
}
