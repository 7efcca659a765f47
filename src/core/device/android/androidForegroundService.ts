import { AppRegistry } from 'react-native';

import { createEmitter } from '../../util/emitter';
import { createTimer } from '../../util/timer';
import type { Clock } from '../Clock';
import type { ForegroundService } from '../ForegroundService';
import NativeSession from '../specs/NativeSession';

/** Equals HEADLESS_TASK_KEY in SessionService.kt. */
const HEADLESS_TASK_KEY = 'LapboardSession';
/** How long a service that Android restarted after process death waits for a session to resume. */
const RESUME_TIMEOUT_MS = 60_000;

/** Also registers the service's headless task, so call it once, while the bundle loads. */
export function createAndroidForegroundService(clock: Clock): ForegroundService {
  const stops = createEmitter();
  const resumeTimer = createTimer(clock);
  let isRequested = false;

  function stop(): void {
    isRequested = false;
    resumeTimer.cancel();
    NativeSession.stopService();
    NativeSession.dismissAlert();
    stops.emit();
  }

  /** Never rejects: React Native does not finish a rejected task. */
  function runHeadlessTask(): Promise<void> {
    if (!isRequested) {
      resumeTimer.start(RESUME_TIMEOUT_MS, stop);
    }
    return new Promise((resolve) => {
      const unsubscribe = stops.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  AppRegistry.registerHeadlessTask(HEADLESS_TASK_KEY, () => runHeadlessTask);

  return {
    start({ title, text }, { usesStrap }) {
      isRequested = true;
      resumeTimer.cancel();
      return NativeSession.startService(title, text, usesStrap);
    },
    stop,
    showAlert: ({ title, text }) => NativeSession.showAlert(title, text),
    dismissAlert: () => NativeSession.dismissAlert(),
    subscribeToNotificationPress: createPressSubscriber(),
  };
}

/** A press is held natively until a listener exists, which covers a press that starts the app. */
function createPressSubscriber(): ForegroundService['subscribeToNotificationPress'] {
  const presses = createEmitter();

  async function deliverPendingPress(): Promise<void> {
    if (await NativeSession.consumeNotificationPress()) {
      presses.emit();
    }
  }

  return (listener) => {
    const unsubscribe = presses.subscribe(listener);
    const subscription = NativeSession.onNotificationPress(deliverPendingPress);
    deliverPendingPress();
    return () => {
      unsubscribe();
      subscription.remove();
    };
  };
}
