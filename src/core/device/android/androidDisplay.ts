import { Appearance } from 'react-native';

import { subscribeToForeground } from '../../util/foreground';
import type { AppStateMonitor } from '../AppStateMonitor';
import type { Display } from '../Display';
import NativeDisplay from '../specs/NativeDisplay';

export function createAndroidDisplay(appState: AppStateMonitor): Display {
  let isScreenKeptOn = false;
  let isFullscreen = false;

  // Both settings belong to the activity's window, which Android can replace in the background.
  subscribeToForeground(appState, () => {
    NativeDisplay.setKeepScreenOn(isScreenKeptOn);
    NativeDisplay.setFullscreen(isFullscreen);
  });

  return {
    setColorScheme: (scheme) =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    setKeepScreenOn(isEnabled) {
      isScreenKeptOn = isEnabled;
      NativeDisplay.setKeepScreenOn(isEnabled);
    },
    setFullscreen(isEnabled) {
      isFullscreen = isEnabled;
      NativeDisplay.setFullscreen(isEnabled);
    },
  };
}
