import { range } from 'd3-array';

import { loadRinkConfig } from '../src/core/rinkConfig';
import type { WatchRide, WatchSample } from '../src/core/watch/protocol';
import type { SharedSettings } from '../src/core/watch/sharedSettings';
import type { RidePassing } from '../src/models/Passing';
import { sortLoops } from '../src/models/RinkLayout';
import { SAMPLE_TRANSPONDER_ID } from './sampleData';
import { createSamplePassing } from './scriptedSkater';

export const SAMPLE_LAP_MS = 40_000;

/** Returns the passings of `lapCount` laps of 40 s over every loop, from the finish at `startMs`. */
export function createLapPassings(startMs: number, lapCount: number): RidePassing[] {
  const loops = sortLoops(loadRinkConfig().layout);
  return range(lapCount * loops.length + 1).map((index) => {
    const timestampMs = startMs + (index * SAMPLE_LAP_MS) / loops.length;
    const { transponderId, ...passing } = createSamplePassing(
      loops[index % loops.length]!.id,
      timestampMs,
    );
    return passing;
  });
}

/** Returns one sample a second, with both bounds included. */
export function createWatchSamples(startMs: number, endMs: number, bpm = 150): WatchSample[] {
  return range(startMs, endMs + 1, 1000).map((timestampMs) => ({ timestampMs, bpm }));
}

/** Returns a ride that starts and ends on the finish loop, without heart rate. */
export function createWatchRide(
  startedAt: number,
  lapCount: number,
  overrides: Partial<WatchRide> = {},
): WatchRide {
  return {
    id: `watch-${startedAt}`,
    transponderId: SAMPLE_TRANSPONDER_ID,
    startedAt,
    endedAt: startedAt + lapCount * SAMPLE_LAP_MS,
    lane: 'inner',
    laneChanges: [],
    finishLoopId: 'finish',
    layout: loadRinkConfig().layout,
    isTest: false,
    passings: createLapPassings(startedAt, lapCount),
    heartRateSamples: [],
    ...overrides,
  };
}

export function encodeRideMessage(ride: WatchRide, revision = 1): string {
  return JSON.stringify({ version: 1, type: 'ride', revision, ride });
}

/** A setting that `edits` omits has its default value and was never edited. */
export function encodeSettingsMessage(edits: Partial<SharedSettings> = {}): string {
  return JSON.stringify({
    version: 1,
    type: 'settings',
    transponderId: { value: null, editedAt: 0 },
    lane: { value: 'inner', editedAt: 0 },
    finishLoopId: { value: 'finish', editedAt: 0 },
    ...edits,
  });
}
