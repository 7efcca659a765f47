import { least, pairs, rollup, sum } from 'd3-array';

import type { InvalidReason, Lap, SectionTime } from '../../models/Lap';
import type { RidePassing } from '../../models/Passing';
import type { RideConfig } from '../../models/Ride';
import type { Lane, RinkLayout, Section } from '../../models/RinkLayout';
import { truncateToHundredths } from './format';
import { computeLapDistanceM, getLaneAt, orderSections } from './layout';
import { dropDuplicateReads } from './passings';
import { computeKmh, computeSectionTime } from './sections';

const MIN_LAP_DURATION_MS = 20_000;
const MAX_LAP_DURATION_MS = 300_000;

interface LapSpan {
  startMs: number;
  endMs: number;
  /** From the opening to the closing finish passing, both included. */
  passings: RidePassing[];
}

export function isValidLap(lap: Lap): boolean {
  return lap.invalidReason === null;
}

/** Compares truncated times. The first of equal candidates wins. */
export function findFastest<Timed extends { durationMs: number }>(
  candidates: Timed[],
): Timed | undefined {
  return least(candidates, (candidate) => truncateToHundredths(candidate.durationMs));
}

export function findBestLap(laps: Lap[]): Lap | undefined {
  return findFastest(laps.filter(isValidLap));
}

function splitIntoLapSpans(passings: RidePassing[], finishLoopId: string): LapSpan[] {
  const finishReads = passings.flatMap(({ loopId, timestampMs }, index) =>
    loopId === finishLoopId ? [{ timestampMs, index }] : [],
  );
  return pairs(finishReads, (start, end) => ({
    startMs: start.timestampMs,
    endMs: end.timestampMs,
    passings: passings.slice(start.index, end.index + 1),
  }));
}

function hasMissedFinish(span: LapSpan, layout: RinkLayout): boolean {
  const readCounts = rollup(
    span.passings.slice(1, -1),
    (reads) => reads.length,
    (passing) => passing.loopId,
  );
  const repeatedLoopCount = [...readCounts.values()].filter((count) => count >= 2).length;
  return repeatedLoopCount > (layout.loops.length - 1) / 2;
}

function findInvalidReason(span: LapSpan, config: RideConfig): InvalidReason | null {
  const durationMs = span.endMs - span.startMs;
  if (durationMs < MIN_LAP_DURATION_MS) {
    return 'tooShort';
  }
  if (durationMs > MAX_LAP_DURATION_MS) {
    return 'tooLong';
  }
  if (hasMissedFinish(span, config.layout)) {
    return 'missedFinish';
  }
  return config.excludedLapEndsMs.includes(span.endMs) ? 'excluded' : null;
}

/** A section that was skated twice within the span keeps its first time. */
function computeSectionTimes(
  span: LapSpan,
  layout: RinkLayout,
  orderedSections: Section[],
  lane: Lane,
): SectionTime[] {
  const times = pairs(span.passings).map((pair) => computeSectionTime(pair, layout, lane));
  return orderedSections.flatMap(({ id }) => times.find((time) => time?.sectionId === id) ?? []);
}

/** `sortedPassings` is a result of `mergePassings`. */
export function computeLaps(sortedPassings: RidePassing[], config: RideConfig): Lap[] {
  const { layout, finishLoopId } = config;
  const orderedSections = orderSections(layout, finishLoopId);
  const spans = splitIntoLapSpans(dropDuplicateReads(sortedPassings), finishLoopId);
  const laps = spans.map((span, spanIndex): Lap => {
    const durationMs = span.endMs - span.startMs;
    const lane = getLaneAt(config, span.endMs);
    const distanceM = computeLapDistanceM(layout, lane);
    const invalidReason = findInvalidReason(span, config);
    return {
      index: spanIndex + 1,
      startMs: span.startMs,
      endMs: span.endMs,
      durationMs,
      lane,
      distanceM,
      avgKmh: computeKmh(distanceM, durationMs),
      isBest: false,
      invalidReason,
      sections:
        invalidReason === 'missedFinish'
          ? []
          : computeSectionTimes(span, layout, orderedSections, lane),
    };
  });
  const bestLap = findBestLap(laps);
  return laps.map((lap) => (lap === bestLap ? { ...lap, isBest: true } : lap));
}

export interface LapTotals {
  /** Invalid laps included. The other fields cover valid laps only. */
  lapCount: number;
  bestLapMs: number | null;
  distanceM: number;
  avgKmh: number | null;
}

export function computeLapTotals(laps: Lap[]): LapTotals {
  const validLaps = laps.filter(isValidLap);
  const distanceM = sum(validLaps, (lap) => lap.distanceM);
  const durationMs = sum(validLaps, (lap) => lap.durationMs);
  return {
    lapCount: laps.length,
    bestLapMs: findFastest(validLaps)?.durationMs ?? null,
    distanceM,
    avgKmh: validLaps.length > 0 ? computeKmh(distanceM, durationMs) : null,
  };
}
