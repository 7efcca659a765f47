import './registerNativeModules';

import { createAndroidDisplay } from '../../../src/core/device/android/androidDisplay';
import NativeDisplay from '../../../src/core/device/specs/NativeDisplay';
import { createFakeAppState } from '../../fakes/FakeSystemServices';

function setUpDisplay() {
  const window = { isScreenKeptOn: false, isFullscreen: false };
  Object.assign(NativeDisplay, {
    setKeepScreenOn: (isEnabled: boolean) => (window.isScreenKeptOn = isEnabled),
    setFullscreen: (isEnabled: boolean) => (window.isFullscreen = isEnabled),
  });
  const appState = createFakeAppState();

  function recreateActivity() {
    appState.setForeground(false);
    Object.assign(window, { isScreenKeptOn: false, isFullscreen: false });
    appState.setForeground(true);
  }

  return { display: createAndroidDisplay(appState), window, recreateActivity };
}

it('keeps the screen on when fullscreen ends', () => {
  const { display, window } = setUpDisplay();
  display.setKeepScreenOn(true);
  display.setFullscreen(true);

  display.setFullscreen(false);

  expect(window).toEqual({ isScreenKeptOn: true, isFullscreen: false });
});

it('applies its settings to a recreated activity', () => {
  const { display, window, recreateActivity } = setUpDisplay();
  display.setKeepScreenOn(true);
  display.setFullscreen(true);

  recreateActivity();

  expect(window).toEqual({ isScreenKeptOn: true, isFullscreen: true });
});
