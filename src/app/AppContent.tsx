import { useAtomValue } from 'jotai';

import { launchStateAtom } from '../atoms/runtimeAtoms';
import { SnackbarHost } from '../components/SnackbarHost';
import { LaunchFailedScreen } from '../features/launch/screens/FailureScreens';
import { SplashScreen } from '../features/launch/screens/SplashScreen';
import { NavigationRoot } from '../navigation/NavigationRoot';

export function AppContent() {
  const launchState = useAtomValue(launchStateAtom);
  if (launchState.status === 'loading') {
    return <SplashScreen />;
  }
  if (launchState.status === 'failed') {
    return <LaunchFailedScreen errorMessage={launchState.errorMessage} />;
  }
  return (
    <>
      <NavigationRoot />
      <SnackbarHost />
    </>
  );
}
