import { sum } from 'd3-array';

import type { RideConfig } from '../../models/Ride';
import {
  type Lane,
  type Loop,
  type RinkLayout,
  type Section,
  sortLoops,
} from '../../models/RinkLayout';

/** Returns the loop with `finishLoopId`, or the first loop when the layout has no such loop. */
export function resolveFinishLoop(layout: RinkLayout, finishLoopId: string): Loop {
  const loop = layout.loops.find(({ id }) => id === finishLoopId) ?? sortLoops(layout)[0];
  if (!loop) {
    throw new Error('layout.loops is empty');
  }
  return loop;
}

/** Returns the sections in skating order, starting at the finish loop. */
export function orderSections(layout: RinkLayout, finishLoopId: string): Section[] {
  const loops = sortLoops(layout);
  const finishIndex = loops.indexOf(resolveFinishLoop(layout, finishLoopId));
  return [...loops.slice(finishIndex), ...loops.slice(0, finishIndex)].flatMap((loop) =>
    layout.sections.filter((section) => section.fromLoopId === loop.id),
  );
}

/** Rounded to millimetres, so that the result does not depend on the order of summation. */
export function computeLapDistanceM(layout: RinkLayout, lane: Lane): number {
  return Math.round(sum(layout.sections, (section) => section.distanceM[lane]) * 1000) / 1000;
}

export function getLaneAt({ lane, laneChanges }: RideConfig, timestampMs: number): Lane {
  return laneChanges.filter((change) => change.timestampMs <= timestampMs).at(-1)?.lane ?? lane;
}
