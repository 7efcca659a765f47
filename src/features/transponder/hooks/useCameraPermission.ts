import { useCallback, useEffect, useState } from 'react';

import type { PermissionResult } from '../../../core/device/Permissions';
import { subscribeToForeground } from '../../../core/util/foreground';
import { useRuntime } from '../../../hooks/useRuntime';

/** Prompts on mount unless the permission is granted, and reads it again on return to the app. */
export function useCameraPermission() {
  const { permissions, appState } = useRuntime().services;
  const [permission, setPermission] = useState<'checking' | 'asking' | PermissionResult>(
    'checking',
  );

  const requestPermission = useCallback(async () => {
    if (await permissions.isGranted('camera')) {
      setPermission('granted');
    } else {
      setPermission('asking');
      setPermission(await permissions.request('camera'));
    }
  }, [permissions]);

  useEffect(() => {
    requestPermission();
    // Only a grant needs handling: Android ends the process when a permission is revoked.
    return subscribeToForeground(appState, async () => {
      if (await permissions.isGranted('camera')) {
        setPermission('granted');
      }
    });
  }, [appState, permissions, requestPermission]);

  return { permission, requestPermission };
}
