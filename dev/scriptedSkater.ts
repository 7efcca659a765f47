import { sum } from 'd3-array';

import { orderSections } from '../src/core/timing/layout';
import type { Passing } from '../src/models/Passing';
import type { RinkLayout } from '../src/models/RinkLayout';
import type { FakeClock } from '../test/fakes/FakeClock';
import { SAMPLE_TRANSPONDER_ID } from './sampleData';
import type { ScriptedFeed } from './scriptedFeed';

export type ScriptedSkater = ReturnType<typeof createScriptedSkater>;

export function createSamplePassing(loopId: string, timestampMs: number): Passing {
  const passingId = `${loopId}-${timestampMs}`;
  return { transponderId: SAMPLE_TRANSPONDER_ID, loopId, timestampMs, passingId };
}

/** Moves the clock and sends passings, as a skater on the ice causes them. */
export function createScriptedSkater(clock: FakeClock, feed: ScriptedFeed, layout: RinkLayout) {
  // The rink's clock is not affected when the device clock is changed.
  const rinkOffsetMs = clock.getWallTimeMs() - clock.getMonotonicTimeMs();
  const getRinkTimeMs = () => clock.getMonotonicTimeMs() + rinkOffsetMs;

  async function crossLoop(loopId: string, afterMs = 0): Promise<Passing> {
    await clock.advance(afterMs);
    const passing = createSamplePassing(loopId, getRinkTimeMs());
    feed.send([passing]);
    await clock.advance(0);
    return passing;
  }

  /** Skates from the finish loop through as many sections as `durationsMs` has entries. */
  async function skateSections(durationsMs: number[], finishLoopId = 'finish'): Promise<void> {
    for (const [index, section] of orderSections(layout, finishLoopId).entries()) {
      const durationMs = durationsMs[index];
      if (durationMs !== undefined) {
        await crossLoop(section.toLoopId, durationMs);
      }
    }
  }

  /** Skates whole laps from the finish loop, at an even speed. */
  async function skateLaps(lapDurationsMs: number[], finishLoopId = 'finish'): Promise<void> {
    const distancesM = orderSections(layout, finishLoopId).map(({ distanceM }) => distanceM.inner);
    for (const lapMs of lapDurationsMs) {
      const leadingMs = distancesM
        .slice(0, -1)
        .map((distanceM) => Math.round((lapMs * distanceM) / sum(distancesM)));
      await skateSections([...leadingMs, lapMs - sum(leadingMs)], finishLoopId);
    }
  }

  return { getRinkTimeMs, crossLoop, skateSections, skateLaps };
}
