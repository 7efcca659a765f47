import { max, median } from 'd3-array';

import { groupIntervalSets, type IntervalSet, isRestLap } from '../../core/analysis/intervalSets';
import { computeLapDeltaMs } from '../../core/analysis/lapComparison';
import { findBestLap } from '../../core/timing/laps';
import type { Lap } from '../../models/Lap';

/** Keeps the bars short in a ride whose laps are all within a few tenths. */
const MIN_FULL_BAR_MS = 1000;

/** Keeps a few slow warm-up laps from shrinking every other bar to a dot. */
const MAX_FULL_BAR_MEDIAN_RATIO = 3;

export interface LapRowData {
  lap: Lap;
  deltaMs: number | null;
  isRest: boolean;
  /** The length of the delta's bar, from 0 to 1. Null for a lap without a bar. */
  barFraction: number | null;
}

export type LapListItem =
  | { key: string; type: 'lap'; row: LapRowData }
  | { key: string; type: 'set'; intervalSet: IntervalSet }
  | { key: string; type: 'laneChange'; firstLap: Lap };

/** The delta at which a bar has its full length. */
function computeFullBarMs(deltasMs: (number | null)[]): number {
  const limitMs = (median(deltasMs) ?? 0) * MAX_FULL_BAR_MEDIAN_RATIO;
  return Math.max(Math.min(max(deltasMs, (deltaMs) => deltaMs) ?? 0, limitMs), MIN_FULL_BAR_MS);
}

function createLapRows(laps: Lap[]): LapRowData[] {
  const bestLap = findBestLap(laps);
  const rows = laps.map((lap) => ({
    lap,
    deltaMs: computeLapDeltaMs(lap, bestLap),
    isRest: bestLap !== undefined && isRestLap(lap, bestLap),
  }));
  const fullBarMs = computeFullBarMs(rows.map(({ deltaMs, isRest }) => (isRest ? null : deltaMs)));
  return rows.map((row) => ({
    ...row,
    barFraction: row.deltaMs === null || row.isRest ? null : Math.min(row.deltaMs / fullBarMs, 1),
  }));
}

/** Returns the items newest first: a set's heading above its laps, a lane change below its lap. */
export function createLapListItems(laps: Lap[]): LapListItem[] {
  const setsByLastLap = new Map(groupIntervalSets(laps).map((set) => [set.laps.at(-1), set]));
  const items: LapListItem[] = [];
  for (const [index, row] of createLapRows(laps).entries()) {
    const { lap } = row;
    const intervalSet = setsByLastLap.get(lap);
    const previousLap = laps[index - 1];
    if (previousLap && previousLap.lane !== lap.lane) {
      items.push({ key: `laneChange-${lap.endMs}`, type: 'laneChange', firstLap: lap });
    }
    items.push({ key: `lap-${lap.endMs}`, type: 'lap', row });
    if (intervalSet) {
      items.push({ key: `set-${lap.endMs}`, type: 'set', intervalSet });
    }
  }
  return items.reverse();
}
