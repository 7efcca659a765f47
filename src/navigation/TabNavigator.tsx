import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { LapsScreen } from '../features/laps/screens/LapsScreen';
import { LiveScreen } from '../features/live/screens/LiveScreen';
import { RidesScreen } from '../features/rides/screens/RidesScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { TabBar } from './TabBar';

export const TabNavigator = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: { Live: LiveScreen, Laps: LapsScreen, Rides: RidesScreen, Settings: SettingsScreen },
});
