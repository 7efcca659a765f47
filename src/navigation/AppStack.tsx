import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';

import { settingsAtom } from '../atoms/runtimeAtoms';
import { BackupScreen } from '../features/backup/screens/BackupScreen';
import { PairStrapScreen } from '../features/heartRate/screens/PairStrapScreen';
import { LapDetailScreen } from '../features/laps/screens/LapDetailScreen';
import { FullscreenLapScreen } from '../features/live/screens/FullscreenLapScreen';
import { CompareRidesScreen } from '../features/rides/screens/CompareRidesScreen';
import { RideDetailScreen } from '../features/rides/screens/RideDetailScreen';
import { AboutScreen } from '../features/settings/screens/AboutScreen';
import { LicencesScreen } from '../features/settings/screens/LicencesScreen';
import { PrivacyScreen } from '../features/settings/screens/PrivacyScreen';
import { EditTransponderScreen } from '../features/transponder/screens/EditTransponderScreen';
import { FirstRunScreen } from '../features/transponder/screens/FirstRunScreen';
import { ScanTransponderScreen } from '../features/transponder/screens/ScanTransponderScreen';
import { WatchScreen } from '../features/watch/screens/WatchScreen';
import { TabNavigator } from './TabNavigator';

function useIsFirstRunComplete(): boolean {
  return useAtomValue(settingsAtom).isFirstRunComplete;
}

function useIsFirstRun(): boolean {
  return !useIsFirstRunComplete();
}

const AppStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    FirstRun: { screen: FirstRunScreen, if: useIsFirstRun },
    Tabs: { screen: TabNavigator, if: useIsFirstRunComplete },
    EditTransponder: EditTransponderScreen,
    ScanTransponder: ScanTransponderScreen,
    FullscreenLap: FullscreenLapScreen,
    LapDetail: LapDetailScreen,
    RideDetail: RideDetailScreen,
    CompareRides: CompareRidesScreen,
    PairStrap: PairStrapScreen,
    Watch: WatchScreen,
    Backup: BackupScreen,
    About: AboutScreen,
    Privacy: PrivacyScreen,
    Licences: LicencesScreen,
  },
});

type AppStackType = typeof AppStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends AppStackType {}
}

export const AppNavigation = createStaticNavigation(AppStack);
