import { sort, sum } from 'd3-array';

import type { Lap, SectionTime } from '../../models/Lap';
import type { Ride } from '../../models/Ride';
import { isRestLap } from '../analysis/intervalSets';
import { computeBestSectionTimes, computeTheoreticalBestMs } from '../analysis/sectionBests';
import type { SqlExecutor } from '../device/Database';
import { computeDeltaMs } from '../timing/format';
import {
  computeLapTotals,
  findBestLap,
  findFastest,
  isValidLap,
  type LapTotals,
} from '../timing/laps';
import { orderSections } from '../timing/layout';
import { type HeartRateSummary, summariseHeartRate } from './heartRateSummary';
import { type RideDetail, selectRideDetail } from './rideDetail';

const CONSECUTIVE_LAP_COUNT = 5;
const FASTEST_LAP_COUNT = 20;

export type Pair<Value> = [Value, Value];

export interface TimedDistance {
  durationMs: number;
  distanceM: number;
}

export interface RideStatistics {
  ride: Ride;
  totals: LapTotals;
  bestLap: TimedDistance | null;
  theoreticalBest: TimedDistance | null;
  bestConsecutiveLaps: TimedDistance | null;
  /** Ascending, without rest laps. */
  fastestLapsMs: number[];
  bestSectionTimes: Map<string, SectionTime>;
  heartRate: HeartRateSummary | null;
}

/** Returns the fastest run of five valid laps, or null when the ride has none. */
function findBestConsecutiveLaps(laps: Lap[]): TimedDistance | null {
  const windows = laps
    .map((_, index) => laps.slice(index, index + CONSECUTIVE_LAP_COUNT))
    .filter((window) => window.length === CONSECUTIVE_LAP_COUNT && window.every(isValidLap))
    .map((window) => ({
      durationMs: sum(window, (lap) => lap.durationMs),
      distanceM: sum(window, (lap) => lap.distanceM),
    }));
  return findFastest(windows) ?? null;
}

export function computeRideStatistics({ record, samples }: RideDetail): RideStatistics {
  const { ride, laps } = record;
  const bestLap = findBestLap(laps) ?? null;
  const theoreticalBestMs = computeTheoreticalBestMs(record);
  const effortLaps = laps.filter((lap) => bestLap && isValidLap(lap) && !isRestLap(lap, bestLap));
  return {
    ride,
    totals: computeLapTotals(laps),
    bestLap,
    theoreticalBest:
      bestLap && theoreticalBestMs !== null
        ? { durationMs: theoreticalBestMs, distanceM: bestLap.distanceM }
        : null,
    bestConsecutiveLaps: findBestConsecutiveLaps(laps),
    fastestLapsMs: sort(effortLaps.map((lap) => lap.durationMs)).slice(0, FASTEST_LAP_COUNT),
    bestSectionTimes: computeBestSectionTimes(record),
    heartRate: summariseHeartRate(samples),
  };
}

/** Returns the later ride first, or null when either ride does not exist. */
export async function selectComparison(
  sql: SqlExecutor,
  [firstId, secondId]: Pair<string>,
): Promise<Pair<RideStatistics> | null> {
  const first = await selectRideDetail(sql, firstId);
  const second = await selectRideDetail(sql, secondId);
  if (!first || !second) {
    return null;
  }
  const isFirstLater = first.record.ride.startedAt >= second.record.ride.startedAt;
  return mapPair(isFirstLater ? [first, second] : [second, first], computeRideStatistics);
}

export function mapPair<Value, Result>(
  [first, second]: Pair<Value>,
  transform: (value: Value, index: 0 | 1) => Result,
): Pair<Result> {
  return [transform(first, 0), transform(second, 1)];
}

/** Lists each section that either ride timed. The rides may have different layouts. */
export function compareSections(statistics: Pair<RideStatistics>) {
  const sections = statistics.flatMap(({ ride }) => orderSections(ride.layout, ride.finishLoopId));
  return sections
    .filter(({ id }, index) => sections.findIndex((section) => section.id === id) === index)
    .map(({ id, name }) => ({
      id,
      name,
      times: mapPair(statistics, ({ bestSectionTimes }) => bestSectionTimes.get(id) ?? null),
    }))
    .filter(({ times }) => times.some((time) => time !== null));
}

export function haveDifferentDistances([first, second]: Pair<TimedDistance | null>): boolean {
  return first !== null && second !== null && first.distanceM !== second.distanceM;
}

/** Returns null unless both times exist, cover one distance and differ as displayed. */
export function findFasterTime(
  times: Pair<TimedDistance | null>,
): { index: 0 | 1; leadMs: number } | null {
  const [first, second] = times;
  if (!first || !second || haveDifferentDistances(times)) {
    return null;
  }
  const deltaMs = computeDeltaMs(first.durationMs, second.durationMs);
  return deltaMs === 0 ? null : { index: deltaMs < 0 ? 0 : 1, leadMs: Math.abs(deltaMs) };
}
