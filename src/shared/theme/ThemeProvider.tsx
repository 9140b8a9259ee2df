import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { usePreferences } from '../preferences/usePreferences';
import { createPaperTheme } from './libraryThemes';
import { darkTheme, lightTheme } from './themes';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { preferences } = usePreferences();
  const systemScheme = useColorScheme();
  const scheme = preferences.theme === 'system' ? systemScheme : preferences.theme;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
