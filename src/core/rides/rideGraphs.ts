import { bisector, max, min } from 'd3-array';

import type { HeartRateSample } from '../../models/HeartRateSample';
import type { Lap } from '../../models/Lap';
import type { RideRecord } from '../../models/Ride';
import type { RinkLayout } from '../../models/RinkLayout';
import { isValidLap } from '../timing/laps';
import { splitIntoRuns } from '../util/runs';
import { downsamplePolylines, type Polyline } from './downsample';

/** Samples further apart than this mean that the signal was lost. */
const MAX_SAMPLE_INTERVAL_MS = 15_000;

interface TimeSpan {
  startMs: number;
  endMs: number;
}

interface SpeedSpan extends TimeSpan {
  kmh: number;
}

export interface RideGraphs {
  timeDomain: [number, number];
  /** Downsampled; `x` is epoch ms and `y` is km/h. */
  speedPolylines: Polyline[];
  /** Downsampled; `x` is epoch ms and `y` is bpm. */
  heartRatePolylines: Polyline[];
  maxKmh: number | null;
  /** Reads the stored values, not the downsampled ones. */
  getReadout(timeMs: number): GraphReadout;
}

/** A field is null where the ride has no such value at `timeMs`. */
export interface GraphReadout {
  timeMs: number;
  lap: Lap | null;
  kmh: number | null;
  bpm: number | null;
}

/** One span for each section; for a lap with an untimed section, one span at its average speed. */
function computeSpeedSpans(lap: Lap, layout: RinkLayout): SpeedSpan[] {
  if (lap.sections.length < layout.sections.length) {
    return [{ startMs: lap.startMs, endMs: lap.endMs, kmh: lap.avgKmh }];
  }
  let endMs = lap.startMs;
  return lap.sections.map(({ durationMs, kmh }) => {
    endMs += durationMs;
    return { startMs: endMs - durationMs, endMs, kmh };
  });
}

function createSpeedPolylines(spans: SpeedSpan[]): Polyline[] {
  return splitIntoRuns(spans, (previous, next) => next.startMs > previous.endMs).map((run) =>
    run.flatMap(({ startMs, endMs, kmh }) => [
      { x: startMs, y: kmh },
      { x: endMs, y: kmh },
    ]),
  );
}

function createHeartRatePolylines(samples: HeartRateSample[]): Polyline[] {
  const points = samples.map(({ timestampMs, bpm }) => ({ x: timestampMs, y: bpm }));
  return splitIntoRuns(points, (previous, next) => next.x - previous.x > MAX_SAMPLE_INTERVAL_MS);
}

const spanBisector = bisector((span: TimeSpan) => span.endMs);
const sampleBisector = bisector((sample: HeartRateSample) => sample.timestampMs);

function findSpanAt<Span extends TimeSpan>(spans: Span[], timeMs: number): Span | null {
  const span = spans[spanBisector.left(spans, timeMs)];
  return span && span.startMs <= timeMs ? span : null;
}

function findBpmAt(samples: HeartRateSample[], timeMs: number): number | null {
  const sample = samples[sampleBisector.center(samples, timeMs)];
  return sample && Math.abs(sample.timestampMs - timeMs) <= MAX_SAMPLE_INTERVAL_MS / 2
    ? sample.bpm
    : null;
}

/** `samples` are in ascending time order. An invalid lap is a gap in the speed graph. */
export function computeRideGraphs(
  { ride, laps }: RideRecord,
  samples: HeartRateSample[],
): RideGraphs {
  const speedSpans = laps.filter(isValidLap).flatMap((lap) => computeSpeedSpans(lap, ride.layout));
  const endedAt = ride.endedAt ?? laps.at(-1)?.endMs ?? ride.startedAt;
  const timeDomain: [number, number] = [
    Math.min(ride.startedAt, samples[0]?.timestampMs ?? Infinity),
    Math.max(endedAt, samples.at(-1)?.timestampMs ?? -Infinity),
  ];
  return {
    timeDomain,
    speedPolylines: downsamplePolylines(createSpeedPolylines(speedSpans), timeDomain),
    heartRatePolylines: downsamplePolylines(createHeartRatePolylines(samples), timeDomain),
    maxKmh: max(speedSpans, ({ kmh }) => kmh) ?? null,
    getReadout: (timeMs) => ({
      timeMs,
      lap: findSpanAt(laps, timeMs),
      kmh: findSpanAt(speedSpans, timeMs)?.kmh ?? null,
      bpm: findBpmAt(samples, timeMs),
    }),
  };
}

/** Returns the middle of the lap after (`step` 1) or before (`step` -1) `timeMs`, if there is one. */
export function findAdjacentLapMs(laps: Lap[], timeMs: number, step: 1 | -1): number | undefined {
  const midpointsMs = laps.map(({ startMs, endMs }) => (startMs + endMs) / 2);
  return step === 1
    ? min(midpointsMs.filter((midpointMs) => midpointMs > timeMs))
    : max(midpointsMs.filter((midpointMs) => midpointMs < timeMs));
}
