import { bisector, range, sum } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

import { loadRinkConfig } from '../../src/core/rinkConfig';
import { orderSections, resolveFinishLoop } from '../../src/core/timing/layout';
import type { HeartRateSample } from '../../src/models/HeartRateSample';
import type { RidePassing } from '../../src/models/Passing';
import type { Ride } from '../../src/models/Ride';
import type { RinkLayout } from '../../src/models/RinkLayout';
import { SAMPLE_START_MS, SAMPLE_TRANSPONDER_ID } from '../sampleData';

export interface RideParameters {
  startMs?: number;
  lapCount?: number;
  /** Spread evenly over the ride. Defaults to one sample a second; 0 is no heart rate. */
  sampleCount?: number;
  layout?: RinkLayout;
  /** The approximate time of the fastest laps. */
  fastLapMs?: number;
  /** False reads the finish loop only. */
  hasSections?: boolean;
  randomSeed?: number;
  rideFields?: Partial<Ride>;
}

export interface GeneratedRide {
  ride: Ride;
  passings: RidePassing[];
  samples: HeartRateSample[];
}

const PHASES = {
  warmUp: { paceRatio: 1.42, targetBpm: 134 },
  interval: { paceRatio: 1, targetBpm: 176 },
  rest: { paceRatio: 2.2, targetBpm: 120 },
  resurfacing: { paceRatio: 18, targetBpm: 96 },
};
type Phase = keyof typeof PHASES;

const WARM_UP_LAP_COUNT = 6;
const INTERVAL_LAP_COUNT = 5;
const CYCLE_LAP_COUNT = INTERVAL_LAP_COUNT + 2;
const SLOWDOWN_PER_INTERVAL_LAP = 0.012;
const CORNER_PACE_RATIO = 0.985;
const SECTION_NOISE_RATIO = 0.012;
const INITIAL_BPM = 98;
const HEART_RATE_TIME_CONSTANT_MS = 50_000;
const MARGIN_MS = 20_000;

interface PlannedLap {
  phase: Phase;
  paceRatio: number;
}

/** A warm-up, then interval sets with rests. The rest nearest the middle is a resurfacing. */
function planLaps(lapCount: number): PlannedLap[] {
  const warmUpLapCount = Math.min(WARM_UP_LAP_COUNT, Math.floor(lapCount / 7));
  const resurfacingOffset = Math.floor(lapCount / 2 / CYCLE_LAP_COUNT) * CYCLE_LAP_COUNT - 1;
  return range(-warmUpLapCount, lapCount - warmUpLapCount).map((offset) => {
    const cycleIndex = offset % CYCLE_LAP_COUNT;
    if (offset >= 0 && cycleIndex < INTERVAL_LAP_COUNT) {
      return { phase: 'interval', paceRatio: 1 + cycleIndex * SLOWDOWN_PER_INTERVAL_LAP };
    }
    const restPhase = offset === resurfacingOffset ? 'resurfacing' : 'rest';
    const phase = offset < 0 ? 'warmUp' : restPhase;
    return { phase, paceRatio: PHASES[phase].paceRatio };
  });
}

interface LoopCrossing {
  loopId: string;
  timestampMs: number;
  /** The phase of the section that ends here. */
  phase: Phase;
}

function generateCrossings(
  { layout, finishLoopId, startedAt }: Ride,
  plannedLaps: PlannedLap[],
  fastLapMs: number,
  getNoise: () => number,
): LoopCrossing[] {
  const sections = orderSections(layout, finishLoopId);
  const lapDistanceM = sum(sections, ({ distanceM }) => distanceM.inner);
  let timestampMs = startedAt + MARGIN_MS;
  const crossings: LoopCrossing[] = [{ loopId: finishLoopId, timestampMs, phase: 'warmUp' }];
  for (const { phase, paceRatio } of plannedLaps) {
    for (const { toLoopId, kind, distanceM } of sections) {
      const kindRatio = kind === 'corner' ? CORNER_PACE_RATIO : 2 - CORNER_PACE_RATIO;
      const expectedMs = (fastLapMs * paceRatio * kindRatio * distanceM.inner) / lapDistanceM;
      timestampMs += Math.round(expectedMs * (1 + SECTION_NOISE_RATIO * getNoise()));
      crossings.push({ loopId: toLoopId, timestampMs, phase });
    }
  }
  return crossings;
}

const crossingBisector = bisector((crossing: LoopCrossing) => crossing.timestampMs);

/** The heart rate approaches the target of the current phase exponentially. */
function generateSamples(
  { startedAt, isTest, recordedBy }: Ride,
  crossings: LoopCrossing[],
  sampleCount: number,
  intervalMs: number,
  getNoise: () => number,
): HeartRateSample[] {
  const sensor = recordedBy === 'watch' ? 'watch' : 'strap';
  const smoothing = 1 - Math.exp(-intervalMs / HEART_RATE_TIME_CONSTANT_MS);
  let bpm = INITIAL_BPM;
  return range(sampleCount).map((index) => {
    const timestampMs = Math.round(startedAt + index * intervalMs);
    const phase = crossings[crossingBisector.left(crossings, timestampMs)]?.phase ?? 'rest';
    bpm += smoothing * (PHASES[phase].targetBpm - bpm);
    return {
      timestampMs,
      bpm: Math.round(bpm + getNoise() / 2),
      source: isTest ? 'simulated' : sensor,
    };
  });
}

/** The same parameters always give the same finished ride. */
export function generateRide(parameters: RideParameters = {}): GeneratedRide {
  const { startMs = SAMPLE_START_MS, lapCount = 52, fastLapMs = 34_300 } = parameters;
  const { layout = loadRinkConfig().layout, hasSections = true, randomSeed = 1 } = parameters;
  const getNoise = randomNormal.source(randomLcg(randomSeed))();
  const ride: Ride = {
    id: `ride-${startMs}`,
    transponderId: parameters.rideFields?.isTest ? null : SAMPLE_TRANSPONDER_ID,
    startedAt: startMs,
    endedAt: null,
    state: 'finished',
    lane: 'inner',
    laneChanges: [],
    finishLoopId: resolveFinishLoop(layout, 'finish').id,
    layout,
    excludedLapEndsMs: [],
    note: '',
    iceQuality: null,
    isTest: false,
    needsBackfill: false,
    recordedBy: 'phone',
    ...parameters.rideFields,
  };
  const crossings = generateCrossings(ride, planLaps(lapCount), fastLapMs, getNoise);
  const durationMs = crossings.at(-1)!.timestampMs + MARGIN_MS - startMs;
  const { sampleCount = Math.floor(durationMs / 1000) } = parameters;
  return {
    ride: { ...ride, endedAt: startMs + durationMs },
    passings: crossings
      .filter(({ loopId }) => hasSections || loopId === ride.finishLoopId)
      .map(({ loopId, timestampMs }) => ({
        loopId,
        timestampMs,
        passingId: `${loopId}-${timestampMs}`,
      })),
    samples: generateSamples(ride, crossings, sampleCount, durationMs / sampleCount, getNoise),
  };
}
