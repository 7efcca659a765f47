import { least, rollup, sum } from 'd3-array';

import type { SectionTime } from '../../models/Lap';
import type { RideRecord } from '../../models/Ride';
import { findBestLap, isValidLap } from '../timing/laps';

/**
 * Returns each section's shortest time over the valid laps in the best lap's lane, by section ID.
 * Times from other lanes cover other distances. A section that was never timed has no entry.
 */
export function computeBestSectionTimes({
  laps,
}: Pick<RideRecord, 'laps'>): Map<string, SectionTime> {
  const lane = findBestLap(laps)?.lane;
  return rollup(
    laps.filter((lap) => isValidLap(lap) && lap.lane === lane).flatMap((lap) => lap.sections),
    (times) => least(times, (time) => time.durationMs)!,
    (time) => time.sectionId,
  );
}

/** The sum of the best section times. Null unless every section has one. */
export function computeTheoreticalBestMs(record: Pick<RideRecord, 'ride' | 'laps'>): number | null {
  const bestTimes = computeBestSectionTimes(record);
  return bestTimes.size === record.ride.layout.sections.length
    ? sum(bestTimes.values(), (time) => time.durationMs)
    : null;
}
