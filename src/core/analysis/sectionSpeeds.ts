import { greatest, least, sum } from 'd3-array';

import type { Lap, SectionTime } from '../../models/Lap';
import type { RinkLayout, Section } from '../../models/RinkLayout';
import { isValidLap } from '../timing/laps';
import { computeKmh } from '../timing/sections';

/** Equal speeds over different distances can differ by a floating-point rounding error. */
const KMH_TOLERANCE = 1e-9;

export type SpeedRank = 'fastest' | 'slowest';

/**
 * Returns the fastest and the slowest of one lap's sections, by section ID. The earlier section
 * wins a tie. Empty with fewer than two sections, or when all speeds are equal.
 */
export function rankSectionSpeeds(times: SectionTime[]): Map<string, SpeedRank> {
  const fastest = greatest(times, (time) => time.kmh);
  const slowest = least(times, (time) => time.kmh);
  if (!fastest || !slowest || fastest.kmh - slowest.kmh < KMH_TOLERANCE) {
    return new Map();
  }
  return new Map([
    [fastest.sectionId, 'fastest'],
    [slowest.sectionId, 'slowest'],
  ]);
}

/** Total distance over total time of the valid laps' sections of `kind`. Null when none is timed. */
export function computeAverageKmh(
  laps: Lap[],
  layout: RinkLayout,
  kind: Section['kind'],
): number | null {
  const sectionIds = new Set(
    layout.sections.filter((section) => section.kind === kind).map((section) => section.id),
  );
  const times = laps
    .filter(isValidLap)
    .flatMap((lap) => lap.sections)
    .filter((time) => sectionIds.has(time.sectionId));
  const distanceM = sum(times, (time) => time.distanceM);
  const durationMs = sum(times, (time) => time.durationMs);
  return times.length > 0 ? computeKmh(distanceM, durationMs) : null;
}
