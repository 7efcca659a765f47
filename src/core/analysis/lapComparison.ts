import { greatest } from 'd3-array';

import type { Lap, SectionTime } from '../../models/Lap';
import type { RideRecord } from '../../models/Ride';
import type { Loop, Section } from '../../models/RinkLayout';
import { computeDeltaMs } from '../timing/format';
import { isValidLap } from '../timing/laps';
import { orderSections } from '../timing/layout';
import { rankSectionSpeeds, type SpeedRank } from './sectionSpeeds';

export interface SectionResult {
  section: Section;
  /** Null when the section was not timed. */
  time: SectionTime | null;
  rank: SpeedRank | null;
  /** Against the same section of the reference lap. Null unless both laps have a time. */
  deltaMs: number | null;
}

/** Returns the lap that `lap` is compared with: none for an invalid lap or the best lap itself. */
export function selectReferenceLap(lap: Lap, bestLap: Lap | undefined): Lap | null {
  return bestLap && isValidLap(lap) && !lap.isBest ? bestLap : null;
}

export function findSectionTime(lap: Lap | null, section: Section): SectionTime | null {
  return lap?.sections.find(({ sectionId }) => sectionId === section.id) ?? null;
}

/** Returns one result for each of `sections`, timed or not. */
export function computeSectionResults(
  sections: Section[],
  lap: Lap,
  referenceLap: Lap | null,
): SectionResult[] {
  const ranks = rankSectionSpeeds(lap.sections);
  return sections.map((section) => {
    const time = findSectionTime(lap, section);
    const referenceTime = findSectionTime(referenceLap, section);
    return {
      section,
      time,
      rank: ranks.get(section.id) ?? null,
      deltaMs: time && referenceTime && computeDeltaMs(time.durationMs, referenceTime.durationMs),
    };
  });
}

/**
 * Returns the section with the largest positive delta. The earlier section wins a tie. Null with
 * fewer than two deltas, since there is then nothing to compare.
 */
export function findLargestLoss(
  results: SectionResult[],
): { section: Section; deltaMs: number } | null {
  const deltas = results.flatMap(({ section, deltaMs }) =>
    deltaMs === null ? [] : [{ section, deltaMs }],
  );
  const largest = greatest(deltas, ({ deltaMs }) => deltaMs);
  return largest && largest.deltaMs > 0 && deltas.length >= 2 ? largest : null;
}

/** Returns the loops that have no passing within `lap`, in skating order. */
export function findMissedLoops({ ride, passings }: RideRecord, lap: Lap): Loop[] {
  const readLoopIds = new Set(
    passings
      .filter(({ timestampMs }) => timestampMs >= lap.startMs && timestampMs <= lap.endMs)
      .map((passing) => passing.loopId),
  );
  return orderSections(ride.layout, ride.finishLoopId)
    .flatMap((section) => ride.layout.loops.filter((loop) => loop.id === section.fromLoopId))
    .filter((loop) => !readLoopIds.has(loop.id));
}

/** Null for an invalid lap and for the best lap itself. */
export function computeLapDeltaMs(lap: Lap, bestLap: Lap | undefined): number | null {
  const referenceLap = selectReferenceLap(lap, bestLap);
  return referenceLap && computeDeltaMs(lap.durationMs, referenceLap.durationMs);
}
