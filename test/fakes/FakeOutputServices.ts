import type { Display } from '../../src/core/device/Display';
import type {
  ForegroundService,
  NotificationContent,
} from '../../src/core/device/ForegroundService';
import type { Speech } from '../../src/core/device/Speech';
import type { Vibration } from '../../src/core/device/Vibration';
import { createEmitter } from '../../src/core/util/emitter';

export function createFakeDisplay() {
  const state = { isKeptOn: false, isFullscreen: false, colorScheme: 'system' };
  const display: Display = {
    setColorScheme(scheme) {
      state.colorScheme = scheme;
    },
    setKeepScreenOn(isEnabled) {
      state.isKeptOn = isEnabled;
    },
    setFullscreen(isEnabled) {
      state.isFullscreen = isEnabled;
    },
  };
  return { ...display, state };
}

export function createFakeSpeech() {
  const state = { hasOfflineVoice: true, utterances: [] as string[] };
  const speech: Speech = {
    hasOfflineVoice: async () => state.hasOfflineVoice,
    async speak(text) {
      state.utterances.push(text);
    },
  };
  return { ...speech, state };
}

export function createFakeVibration() {
  const patterns: number[][] = [];
  const vibration: Vibration = { vibrate: (patternMs) => patterns.push(patternMs) };
  return { ...vibration, patterns };
}

/** As on Android, a start from the background is refused. */
export function createFakeForegroundService(isForeground: () => boolean) {
  const presses = createEmitter();
  const state = {
    startCount: 0,
    usesStrap: false,
    notification: null as NotificationContent | null,
    alert: null as NotificationContent | null,
  };
  const service: ForegroundService = {
    async start(content, { usesStrap }) {
      if (state.notification === null) {
        if (!isForeground()) {
          throw new Error('ForegroundServiceStartNotAllowedException');
        }
        state.startCount += 1;
      }
      state.notification = content;
      state.usesStrap = usesStrap;
    },
    stop() {
      state.notification = null;
      state.alert = null;
    },
    showAlert(content) {
      state.alert = content;
    },
    dismissAlert() {
      state.alert = null;
    },
    subscribeToNotificationPress: presses.subscribe,
  };
  return { ...service, state, pressNotification: presses.emit };
}
