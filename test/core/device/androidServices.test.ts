import './registerNativeModules';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';

import { createAndroidServices } from '../../../src/core/device/android/androidServices';
import NativeClock from '../../../src/core/device/specs/NativeClock';
import NativeVibration from '../../../src/core/device/specs/NativeVibration';
import { createFakeNativeEvent } from './FakeNativeEvent';

// These libraries need their native code as soon as they are imported.
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-ble-plx', () => ({}));
jest.mock('react-native-localize', () => ({
  uses24HourClock: () => true,
  getNumberFormatSettings: () => ({ decimalSeparator: ',', groupingSeparator: '.' }),
}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(NativeClock, { onTimerElapsed: createFakeNativeEvent<number>().subscribe });
  Object.assign(NativeVibration, { vibrate: jest.fn() });
});

it('has no timing feed without a URL', () => {
  expect(createAndroidServices(null).timingFeed).toBeNull();
});

it('has a timing feed with a URL', () => {
  expect(createAndroidServices('https://rink.invalid').timingFeed).not.toBeNull();
});

it("registers the session's headless task before any screen is rendered", () => {
  createAndroidServices(null);

  expect(registerHeadlessTask).toHaveBeenCalledWith('LapboardSession', expect.any(Function));
});

it('opens the settings under their released database name', () => {
  createAndroidServices(null);

  expect(createAsyncStorage).toHaveBeenCalledWith('settings');
});

it("reads the phone's decimal separator", () => {
  expect(createAndroidServices(null).locale.getDecimalSeparator()).toBe(',');
});

it('vibrates through the native module', () => {
  createAndroidServices(null).vibration.vibrate([0, 400]);

  expect(NativeVibration.vibrate).toHaveBeenCalledWith([0, 400]);
});
