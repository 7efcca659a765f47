import { sum } from 'd3-array';
import { randomLcg, randomUniform } from 'd3-random';

import type { RidePassing } from '../../models/Passing';
import type { Ride } from '../../models/Ride';
import { orderSections } from '../timing/layout';

export const TEST_SESSION_DURATION_MS = 30 * 60_000;

const MIN_LAP_MS = 32_000;
const MAX_LAP_MS = 38_000;
const SECTION_NOISE_RATIO = 0.04;
const MIN_BPM = 120;
const MAX_BPM = 175;
const HEART_RATE_PERIOD_MS = 240_000;

type TestRide = Pick<Ride, 'startedAt' | 'layout' | 'finishLoopId'>;

/** Seeded by `startedAt`, so a test ride that resumes after process death gets the same passings. */
export function generateTestPassings({ startedAt, layout, finishLoopId }: TestRide): RidePassing[] {
  const createDistribution = randomUniform.source(randomLcg(startedAt));
  const drawLapMs = createDistribution(MIN_LAP_MS, MAX_LAP_MS);
  const drawNoise = createDistribution(1 - SECTION_NOISE_RATIO, 1 + SECTION_NOISE_RATIO);
  const sections = orderSections(layout, finishLoopId);
  const passings = [{ loopId: finishLoopId, timestampMs: startedAt, passingId: 'test-0' }];

  for (let lapStartMs = startedAt; lapStartMs < startedAt + TEST_SESSION_DURATION_MS;) {
    const lapMs = Math.round(drawLapMs());
    // The noise only divides the lap among its sections, so the lap stays within its limits.
    const weights = sections.map((section) => section.distanceM.inner * drawNoise());
    for (const [index, section] of sections.entries()) {
      const fraction = sum(weights.slice(0, index + 1)) / sum(weights);
      passings.push({
        loopId: section.toLoopId,
        timestampMs: lapStartMs + Math.round(lapMs * fraction),
        passingId: `test-${passings.length}`,
      });
    }
    lapStartMs += lapMs;
  }
  return passings;
}

/** Rises from 120 to 175 bpm and falls back every four minutes. */
export function simulateHeartRateBpm(elapsedMs: number): number {
  const effort = (1 - Math.cos((2 * Math.PI * elapsedMs) / HEART_RATE_PERIOD_MS)) / 2;
  return Math.round(MIN_BPM + (MAX_BPM - MIN_BPM) * effort);
}
