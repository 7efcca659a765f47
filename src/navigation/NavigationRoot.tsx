import { DefaultTheme, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { useRuntime } from '../hooks/useRuntime';
import { useAppTheme } from '../theme/theme';
import { AppNavigation } from './AppStack';

export function NavigationRoot() {
  const { foregroundService } = useRuntime().services;
  const { colors, dark } = useAppTheme();
  const navigationRef = useNavigationContainerRef();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, dark],
  );

  useEffect(
    () =>
      foregroundService.subscribeToNotificationPress(() =>
        navigationRef.current?.navigate('Tabs', { screen: 'Live' }, { pop: true }),
      ),
    [foregroundService, navigationRef],
  );

  return (
    <AppNavigation ref={navigationRef} theme={navigationTheme} documentTitle={{ enabled: false }} />
  );
}
