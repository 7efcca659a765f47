import { useAtomValue } from 'jotai';
import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { settingsAtom } from '../atoms/runtimeAtoms';
import { darkTheme, lightTheme } from '../theme/theme';

export function AppThemeProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme();
  const { theme } = useAtomValue(settingsAtom);
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  return (
    <PaperProvider theme={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
