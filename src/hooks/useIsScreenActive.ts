import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useRuntime } from './useRuntime';

/** True while the calling screen has focus and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { appState } = useRuntime().services;
  const isForeground = useSyncExternalStore(appState.subscribe, appState.isForeground);
  return useIsFocused() && isForeground;
}
