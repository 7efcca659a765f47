import { setImmediate } from 'node:timers/promises';

import { Linking, PermissionsAndroid, type PermissionStatus } from 'react-native';

import { createAndroidPermissions } from '../../../src/core/device/android/androidPermissions';

const CAMERA = 'android.permission.CAMERA';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const SCAN = 'android.permission.BLUETOOTH_SCAN';

/** As on Android, a request during another prompt is cancelled, which reads as never_ask_again. */
function setUpPermissions(apiLevel: number, statuses: Record<string, PermissionStatus> = {}) {
  const requestedPermissions: string[] = [];
  let isPromptOpen = false;
  const getStatus = (permission: string) => statuses[permission] ?? 'granted';
  Object.assign(PermissionsAndroid, {
    check: async (permission: string) => getStatus(permission) === 'granted',
    async requestMultiple(permissions: string[]) {
      const isCancelled = isPromptOpen;
      requestedPermissions.push(...permissions);
      isPromptOpen = true;
      await setImmediate();
      isPromptOpen = false;
      return Object.fromEntries(
        permissions.map((name) => [name, isCancelled ? 'never_ask_again' : getStatus(name)]),
      );
    },
  });
  return { permissions: createAndroidPermissions(apiLevel), requestedPermissions };
}

it.each([
  ['camera', 26, [CAMERA]],
  ['bluetooth', 30, ['android.permission.ACCESS_FINE_LOCATION']],
  ['bluetooth', 31, [SCAN, CONNECT]],
  ['notifications', 32, []],
  ['notifications', 33, ['android.permission.POST_NOTIFICATIONS']],
] as const)('requests %s on API %i as %j', async (name, apiLevel, expectedPermissions) => {
  const { permissions, requestedPermissions } = setUpPermissions(apiLevel);

  expect(await permissions.request(name)).toBe('granted');
  expect(requestedPermissions).toEqual(expectedPermissions);
});

it.each([
  ['denied', 'denied'],
  ['never_ask_again', 'blocked'],
] as const)('reports one %s permission of two as %s', async (status, expectedResult) => {
  const { permissions } = setUpPermissions(36, { [CONNECT]: status });

  expect(await permissions.request('bluetooth')).toBe(expectedResult);
});

it('does not count Bluetooth as granted with one permission of two', async () => {
  const { permissions } = setUpPermissions(36, { [SCAN]: 'denied' });

  expect(await permissions.isGranted('bluetooth')).toBe(false);
});

it('counts notifications as granted before Android 13', async () => {
  const { permissions } = setUpPermissions(32, {
    'android.permission.POST_NOTIFICATIONS': 'denied',
  });

  expect(await permissions.isGranted('notifications')).toBe(true);
});

it('shows concurrent prompts one after the other', async () => {
  const { permissions } = setUpPermissions(36);

  const results = await Promise.all([
    permissions.request('notifications'),
    permissions.request('bluetooth'),
  ]);

  expect(results).toEqual(['granted', 'granted']);
});

it("opens the app's settings page", async () => {
  await createAndroidPermissions(36).openSystemSettings('app');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
  ['speech', 'com.android.settings.TTS_SETTINGS'],
] as const)('opens the %s settings through %s', async (page, expectedAction) => {
  await createAndroidPermissions(36).openSystemSettings(page);

  expect(Linking.sendIntent).toHaveBeenLastCalledWith(expectedAction);
});
