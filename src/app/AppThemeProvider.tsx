import { useAtomValue } from 'jotai';
import { type PropsWithChildren, useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { settingsAtom } from '../atoms/runtimeAtoms';
import { useRuntime } from '../hooks/useRuntime';
import { darkTheme, lightTheme } from '../theme/theme';

export function AppThemeProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme();
  const { theme } = useAtomValue(settingsAtom);
  const { display } = useRuntime().services;
  useEffect(() => display.setColorScheme(theme), [display, theme]);

  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  return (
    <PaperProvider theme={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
