import { existsSync } from 'node:fs';

import packageJson from '../../package.json';
import { captureAll, captureFirst, PHONE, readManifest, readProjectFile } from './projectFiles';

function listPermissionElements(manifest: string): string[] {
  return captureAll(manifest, /(<uses-permission[^>]+>)/g);
}

function getPermissionName(element: string): string {
  return captureFirst(element, /android:name="(.+?)"/).replace('android.permission.', '');
}

const phoneElements = listPermissionElements(readManifest(PHONE));
const requestedElements = phoneElements.filter(
  (element) => !element.includes('tools:node="remove"'),
);

it('requests only the permissions that its features need', () => {
  expect(requestedElements.map(getPermissionName).sort()).toEqual([
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'FOREGROUND_SERVICE_HEALTH',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

it('requests location only up to Android 11', () => {
  const locationElements = requestedElements.filter((element) => element.includes('_LOCATION'));

  expect(locationElements).toEqual([expect.stringContaining('android:maxSdkVersion="30"')]);
});

it("requests or removes each permission in a dependency's manifest", () => {
  const handledNames = phoneElements.map(getPermissionName);
  const libraryNames = Object.keys(packageJson.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) => listPermissionElements(readProjectFile(file)).map(getPermissionName));

  expect(libraryNames).toContain('ACCESS_NETWORK_STATE');
  expect(libraryNames.filter((name) => !handledNames.includes(name))).toEqual([]);
});
