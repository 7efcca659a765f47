import { createSamplePassing } from '../../dev/scriptedSkater';
import { loadRinkConfig } from '../../src/core/rinkConfig';
import { computeLaps } from '../../src/core/timing/laps';
import { mergePassings } from '../../src/core/timing/passings';
import type { RidePassing } from '../../src/models/Passing';
import type { RideConfig } from '../../src/models/Ride';

export const defaultRideConfig: RideConfig = {
  layout: loadRinkConfig().layout,
  finishLoopId: 'finish',
  lane: 'inner',
  laneChanges: [],
  excludedLapEndsMs: [],
};

export function createFinishPassings(timestampsMs: number[]) {
  return timestampsMs.map((timestampMs) => createSamplePassing('finish', timestampMs));
}

/** `passings` are in arrival order. */
export function computeLapsFromArrivals(
  passings: RidePassing[],
  changes: Partial<RideConfig> = {},
) {
  const config = { ...defaultRideConfig, ...changes };
  return computeLaps(mergePassings([], passings, config.layout), config);
}
