import { pairs } from 'd3-array';

import type { RidePassing } from '../../models/Passing';
import type { RideRecord } from '../../models/Ride';
import type { Section } from '../../models/RinkLayout';
import { computeDeltaMs } from './format';
import { getLaneAt } from './layout';
import { dropDuplicateReads } from './passings';
import { computeSectionTime } from './sections';

export const LIVE_SPEED_MAX_AGE_MS = 60_000;

export interface LiveProgress {
  /** Null before the first finish passing. */
  lapStartMs: number | null;
  /** The section that starts at the loop read last. */
  currentSection: Section | null;
  /** The speed of the latest timed section, and when that section ended. */
  latestSpeed: { kmh: number; timestampMs: number } | null;
  /** The lap in progress against the best lap at the loop read last; null at the finish loop. */
  splitDeltaMs: number | null;
}

function findLatestSpeed({ ride }: RideRecord, reads: RidePassing[]): LiveProgress['latestSpeed'] {
  for (const pair of pairs(reads).reverse()) {
    const { timestampMs } = pair[1];
    const sectionTime = computeSectionTime(pair, ride.layout, getLaneAt(ride, timestampMs));
    if (sectionTime) {
      return { kmh: sectionTime.kmh, timestampMs };
    }
  }
  return null;
}

function computeSplitDeltaMs({ laps }: RideRecord, reads: RidePassing[]): number | null {
  const bestLap = laps.find((lap) => lap.isBest);
  const lastLap = laps.at(-1);
  const lastRead = reads.at(-1);
  if (!bestLap || !lastLap || !lastRead) {
    return null;
  }
  const referenceRead = reads.find(
    ({ loopId, timestampMs }) =>
      loopId === lastRead.loopId && timestampMs > bestLap.startMs && timestampMs < bestLap.endMs,
  );
  if (!referenceRead) {
    return null;
  }
  return computeDeltaMs(
    lastRead.timestampMs - lastLap.endMs,
    referenceRead.timestampMs - bestLap.startMs,
  );
}

export function computeLiveProgress(record: RideRecord): LiveProgress {
  const { layout, finishLoopId } = record.ride;
  const reads = dropDuplicateReads(record.passings);
  const lastLoopId = reads.at(-1)?.loopId;
  return {
    lapStartMs: reads.filter(({ loopId }) => loopId === finishLoopId).at(-1)?.timestampMs ?? null,
    currentSection: layout.sections.find(({ fromLoopId }) => fromLoopId === lastLoopId) ?? null,
    latestSpeed: findLatestSpeed(record, reads),
    splitDeltaMs: computeSplitDeltaMs(record, reads),
  };
}
