import { dequal } from 'dequal';

import { createState, type Store, type WritableState } from '../util/state';
import type { BluetoothProblem } from './bluetoothAccess';

/**
 * Why there is no bpm.
 * - `off`: the source is not in use.
 * - `noPulse`: the strap is connected, and its packets hold no usable bpm.
 * - `watchSilent`: the watch is recording, and its latest sample is too old.
 */
export type NoReadingStatus =
  | 'off'
  | 'unpaired'
  | BluetoothProblem
  | 'connecting'
  | 'reconnecting'
  | 'noPulse'
  | 'watchNotRecording'
  | 'watchSilent';

export type HeartRateReading =
  { status: 'live'; bpm: number } | { status: NoReadingStatus; bpm?: undefined };

/** Ignores a reading that equals the current one, so a steady pulse causes no render. */
export function createReadingState(
  store: Store,
  initialStatus: NoReadingStatus,
): WritableState<HeartRateReading> {
  const state = createState<HeartRateReading>(store, { status: initialStatus });
  return {
    ...state,
    set(reading) {
      if (!dequal(reading, state.get())) {
        state.set(reading);
      }
    },
  };
}
