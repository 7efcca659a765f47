import { AppState } from 'react-native';

import type { AppStateMonitor } from '../AppStateMonitor';

export function createAndroidAppState(): AppStateMonitor {
  return {
    isForeground: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
