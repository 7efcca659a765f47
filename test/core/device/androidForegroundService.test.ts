import './registerNativeModules';

import { setImmediate } from 'node:timers/promises';

import { AppRegistry } from 'react-native';

import { createAndroidForegroundService } from '../../../src/core/device/android/androidForegroundService';
import NativeSession from '../../../src/core/device/specs/NativeSession';
import { createFakeClock } from '../../fakes/FakeClock';
import { createFakeNativeEvent } from './FakeNativeEvent';

const CONTENT = { title: 'Lap 3', text: 'Last 34.10, best 33.90' };
const NO_STRAP = { usesStrap: false };

/** Behaves as SessionService: one headless task for each instance of the service. */
function setUpService() {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const notificationPress = createFakeNativeEvent();
  const android = {
    isRunning: false,
    activeTaskCount: 0,
    isPressPending: false,
    alert: null as unknown,
  };

  function createService() {
    const [, provideTask] = registerTask.mock.lastCall!;
    android.isRunning = true;
    android.activeTaskCount += 1;
    provideTask()({}).then(() => (android.activeTaskCount -= 1));
  }

  function pressNotification() {
    android.isPressPending = true;
    notificationPress.emit();
  }

  Object.assign(NativeSession, {
    startService: jest.fn(async () => android.isRunning || createService()),
    stopService: () => (android.isRunning = false),
    showAlert: (title: string, text: string) => (android.alert = { title, text }),
    dismissAlert: () => (android.alert = null),
    onNotificationPress: notificationPress.subscribe,
    async consumeNotificationPress() {
      const wasPending = android.isPressPending;
      android.isPressPending = false;
      return wasPending;
    },
  });
  const clock = createFakeClock(0, setImmediate);
  const service = createAndroidForegroundService(clock);
  return { service, android, clock, pressNotification, restartAfterProcessDeath: createService };
}

describe('service', () => {
  it('passes the notification and the use of a strap to Android', async () => {
    const { service } = setUpService();

    await service.start(CONTENT, { usesStrap: true });

    expect(NativeSession.startService).toHaveBeenCalledWith(CONTENT.title, CONTENT.text, true);
  });

  it('keeps its task active for a two-hour session', async () => {
    const { service, android, clock } = setUpService();

    await service.start(CONTENT, NO_STRAP);
    await clock.advance(2 * 3_600_000);

    expect(android).toMatchObject({ isRunning: true, activeTaskCount: 1 });
  });

  it('ends its task when stopped', async () => {
    const { service, android } = setUpService();
    await service.start(CONTENT, NO_STRAP);

    service.stop();
    await setImmediate();

    expect(android).toMatchObject({ isRunning: false, activeTaskCount: 0 });
  });

  it('has one task after a stop and an immediate start', async () => {
    const { service, android, clock } = setUpService();
    await service.start(CONTENT, NO_STRAP);

    service.stop();
    await service.start(CONTENT, NO_STRAP);
    await clock.advance(120_000);

    expect(android).toMatchObject({ isRunning: true, activeTaskCount: 1 });
  });

  it('rejects when Android refuses the start', async () => {
    const { service } = setUpService();
    jest.mocked(NativeSession.startService).mockRejectedValue(new Error('not allowed'));

    await expect(service.start(CONTENT, NO_STRAP)).rejects.toThrow('not allowed');
  });
});

describe('after process death', () => {
  it('stops when no session resumes within 60 s', async () => {
    const { android, clock, restartAfterProcessDeath } = setUpService();

    restartAfterProcessDeath();
    await clock.advance(60_000);

    expect(android).toMatchObject({ isRunning: false, activeTaskCount: 0 });
  });

  it('keeps running when the session resumes', async () => {
    const { service, android, clock, restartAfterProcessDeath } = setUpService();
    restartAfterProcessDeath();
    await clock.advance(20_000);

    await service.start(CONTENT, NO_STRAP);
    await clock.advance(120_000);

    expect(android).toMatchObject({ isRunning: true, activeTaskCount: 1 });
  });
});

describe('alert', () => {
  it('is posted with its title and text', () => {
    const { service, android } = setUpService();

    service.showAlert(CONTENT);

    expect(android.alert).toEqual(CONTENT);
  });

  it.each(['dismissAlert', 'stop'] as const)('is removed by %s', (method) => {
    const { service, android } = setUpService();
    service.showAlert(CONTENT);

    service[method]();

    expect(android.alert).toBeNull();
  });
});

describe('notification press', () => {
  it('reaches each listener once', async () => {
    const { service, pressNotification } = setUpService();
    const listeners = [jest.fn(), jest.fn()];
    listeners.forEach(service.subscribeToNotificationPress);

    pressNotification();
    await setImmediate();

    expect(listeners.map((listener) => listener.mock.calls.length)).toEqual([1, 1]);
  });

  it('is delivered when it came before the subscription', async () => {
    const { service, pressNotification } = setUpService();
    const listener = jest.fn();

    pressNotification();
    service.subscribeToNotificationPress(listener);
    await setImmediate();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is kept for the next listener while none is subscribed', async () => {
    const { service, pressNotification } = setUpService();
    const [unmountedListener, remountedListener] = [jest.fn(), jest.fn()];
    service.subscribeToNotificationPress(unmountedListener)();

    pressNotification();
    service.subscribeToNotificationPress(remountedListener);
    await setImmediate();

    expect(unmountedListener).not.toHaveBeenCalled();
    expect(remountedListener).toHaveBeenCalledTimes(1);
  });
});
