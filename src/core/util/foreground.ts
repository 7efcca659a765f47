import type { AppStateMonitor } from '../device/AppStateMonitor';
import type { Unsubscribe } from './state';

/** Calls `listener` each time the app returns to the foreground. */
export function subscribeToForeground(
  appState: AppStateMonitor,
  listener: () => void,
): Unsubscribe {
  return appState.subscribe((isForeground) => {
    if (isForeground) {
      listener();
    }
  });
}

/** Resolves at once when the app is in the foreground. */
export async function waitForForeground(appState: AppStateMonitor): Promise<void> {
  if (!appState.isForeground()) {
    await new Promise<void>((resolve) => {
      const unsubscribe = subscribeToForeground(appState, () => {
        unsubscribe();
        resolve();
      });
    });
  }
}
