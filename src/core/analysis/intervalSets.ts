import { sum } from 'd3-array';

import type { Lap } from '../../models/Lap';
import { truncateToHundredths } from '../timing/format';
import { findBestLap, isValidLap } from '../timing/laps';
import { splitIntoRuns } from '../util/runs';

const REST_LAP_FACTOR = 1.5;
const MIN_SET_LAP_COUNT = 2;

export interface IntervalSet {
  /** Starts at 1. */
  index: number;
  laps: Lap[];
  totalMs: number;
  averageMs: number;
}

export function isRestLap(lap: Lap, bestLap: Lap): boolean {
  const limitMs = truncateToHundredths(bestLap.durationMs) * REST_LAP_FACTOR;
  return isValidLap(lap) && truncateToHundredths(lap.durationMs) > limitMs;
}

/** Returns each run of two or more consecutive laps that are valid and not rest laps. */
export function groupIntervalSets(laps: Lap[]): IntervalSet[] {
  const bestLap = findBestLap(laps);
  if (!bestLap) {
    return [];
  }
  const intervalLaps = laps.filter((lap) => isValidLap(lap) && !isRestLap(lap, bestLap));
  return splitIntoRuns(intervalLaps, (previous, next) => next.index !== previous.index + 1)
    .filter((run) => run.length >= MIN_SET_LAP_COUNT)
    .map((run, runIndex) => {
      const totalMs = sum(run, (lap) => lap.durationMs);
      return { index: runIndex + 1, laps: run, totalMs, averageMs: totalMs / run.length };
    });
}
