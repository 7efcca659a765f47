import { Mutex } from 'async-mutex';
import { Linking, type Permission, PermissionsAndroid } from 'react-native';

import type { PermissionName, PermissionResult, Permissions } from '../Permissions';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_13_API_LEVEL = 33;

const SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  speech: 'com.android.settings.TTS_SETTINGS',
};

function listRuntimePermissions(name: PermissionName, apiLevel: number): Permission[] {
  switch (name) {
    case 'camera':
      return ['android.permission.CAMERA'];
    case 'bluetooth':
      return apiLevel >= ANDROID_12_API_LEVEL
        ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
        : ['android.permission.ACCESS_FINE_LOCATION'];
    case 'notifications':
      return apiLevel >= ANDROID_13_API_LEVEL ? ['android.permission.POST_NOTIFICATIONS'] : [];
  }
}

async function requestAll(permissions: Permission[]): Promise<PermissionResult> {
  const statuses = Object.values(await PermissionsAndroid.requestMultiple(permissions));
  if (statuses.includes('never_ask_again')) {
    return 'blocked';
  }
  return statuses.includes('denied') ? 'denied' : 'granted';
}

export function createAndroidPermissions(apiLevel: number): Permissions {
  // Android cancels a request that is made while another prompt is open.
  const promptMutex = new Mutex();

  return {
    async isGranted(name) {
      const permissions = listRuntimePermissions(name, apiLevel);
      const grants = await Promise.all(
        permissions.map((permission) => PermissionsAndroid.check(permission)),
      );
      return grants.every(Boolean);
    },
    request: (name) =>
      promptMutex.runExclusive(() => requestAll(listRuntimePermissions(name, apiLevel))),
    openSystemSettings: (page) =>
      page === 'app' ? Linking.openSettings() : Linking.sendIntent(SETTINGS_ACTIONS[page]),
  };
}
