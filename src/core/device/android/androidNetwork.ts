import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../NetworkMonitor';

export function createAndroidNetwork(): NetworkMonitor {
  // The reachability probe would send requests to a Google server.
  configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasConnected: boolean | null = null;
      // netinfo also fires for details such as signal strength, and reports null while it does not know.
      return addEventListener(({ isConnected }) => {
        if (isConnected !== null && isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
