import './registerNativeModules';

import { createAndroidClock } from '../../../src/core/device/android/androidClock';
import NativeClock from '../../../src/core/device/specs/NativeClock';
import { createFakeClock } from '../../fakes/FakeClock';
import { createFakeAppState } from '../../fakes/FakeSystemServices';
import { createFakeNativeEvent } from './FakeNativeEvent';

/** As on Android, timers count uptime, while elapsedRealtime also counts deep sleep. */
function setUpClock() {
  const uptime = createFakeClock(0, async () => undefined);
  const timerElapsed = createFakeNativeEvent<number>();
  const cancelByTimerId = new Map<number, () => void>();
  Object.assign(NativeClock, {
    getElapsedRealtimeMs: uptime.getWallTimeMs,
    onTimerElapsed: timerElapsed.subscribe,
    cancelTimer: (timerId: number) => cancelByTimerId.get(timerId)?.(),
    startTimer(timerId: number, delayMs: number) {
      cancelByTimerId.get(timerId)?.();
      cancelByTimerId.set(
        timerId,
        uptime.startTimer(Math.trunc(delayMs), () => timerElapsed.emit(timerId)),
      );
    },
  });
  const appState = createFakeAppState();
  const clock = createAndroidClock(appState);
  return {
    clock,
    appState,
    timerElapsed,
    advance: uptime.advance,
    sleepDeeply: uptime.shiftWallTime,
  };
}

afterEach(() => jest.useRealTimers());

it('fires timers in order while JavaScript timers are suspended', async () => {
  jest.useFakeTimers();
  const { clock, advance } = setUpClock();
  const firedNames: string[] = [];
  clock.startTimer(2_000, () => firedNames.push('later'));
  clock.startTimer(1_000, () => firedNames.push('earlier'));

  await advance(2_000);

  expect(firedNames).toEqual(['earlier', 'later']);
});

it('does not fire early for a fractional delay', async () => {
  const { clock, advance } = setUpClock();
  const onElapsed = jest.fn();
  clock.startTimer(10.5, onElapsed);

  await advance(10);

  expect(onElapsed).not.toHaveBeenCalled();
});

it('ignores an event that was already queued when its timer was cancelled', () => {
  const { clock, timerElapsed } = setUpClock();
  const onElapsed = jest.fn();
  const cancel = clock.startTimer(0, onElapsed);

  cancel();
  timerElapsed.emit(1);

  expect(onElapsed).not.toHaveBeenCalled();
});

it('counts deep sleep toward a timer once the app is in the foreground', async () => {
  const { clock, appState, advance, sleepDeeply } = setUpClock();
  const onElapsed = jest.fn();
  clock.startTimer(60_000, onElapsed);

  sleepDeeply(50_000);
  appState.setForeground(true);
  await advance(10_000);

  expect(onElapsed).toHaveBeenCalledTimes(1);
});

it('does not repeat an elapsed timer when the app returns to the foreground', async () => {
  const { clock, appState, advance } = setUpClock();
  const onElapsed = jest.fn();
  clock.startTimer(1_000, onElapsed);
  await advance(1_000);

  appState.setForeground(true);
  await advance(1_000);

  expect(onElapsed).toHaveBeenCalledTimes(1);
});

it('includes deep sleep in the monotonic time', () => {
  const { clock, sleepDeeply } = setUpClock();

  sleepDeeply(5_000);

  expect(clock.getMonotonicTimeMs()).toBe(5_000);
});
