import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { BottomNavigation } from 'react-native-paper';

import { AppIcon } from '../components/AppIcon';
import { AppText } from '../components/AppText';

const TABS = {
  Live: { icon: 'timer-outline', labelKey: 'common.tabs.live' },
  Laps: { icon: 'format-list-numbered', labelKey: 'common.tabs.laps' },
  Rides: { icon: 'history', labelKey: 'common.tabs.rides' },
  Settings: { icon: 'cog-outline', labelKey: 'common.tabs.settings' },
} as const;

function getTab(route: { name: string }) {
  return TABS[route.name as keyof typeof TABS];
}

export function TabBar({ navigation, state, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <BottomNavigation.Bar
      navigationState={state}
      safeAreaInsets={insets}
      getAccessibilityLabel={({ route }) => t(getTab(route).labelKey)}
      onTabPress={({ route }) => navigation.navigate(route.name)}
      renderIcon={({ route, focused }) => (
        <AppIcon name={getTab(route).icon} color={focused ? 'primary' : 'onSurfaceVariant'} />
      )}
      renderLabel={({ route, focused }) => (
        <AppText
          variant="labelMedium"
          color={focused ? 'onSurface' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.3}
          isCentered
        >
          {t(getTab(route).labelKey)}
        </AppText>
      )}
    />
  );
}
