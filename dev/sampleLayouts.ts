import type { RinkLayout, Section } from '../src/models/RinkLayout';

const SIDE_LENGTH_M = 100;
const SIDE_KINDS = ['corner', 'straight', 'corner', 'straight'] as const;

/** Lane distances as a multiple of the inner lane's. */
const OUTER_CORNER_RATIO = 1.15;
const WARMUP_RATIO = 0.8325;

export interface SectionOutline {
  kind: Section['kind'];
  /** In the inner lane. */
  distanceM: number;
  name?: string;
}

/** Returns the ID of the loop at which section `index` (from 0) starts. The first is `finish`. */
function getSampleLoopId(index: number): string {
  return index === 0 ? 'finish' : `loop${index + 1}`;
}

/** Builds a closed ring of `outlines`, in skating order. Section IDs are `section1` and so on. */
export function createLayout(outlines: SectionOutline[]): RinkLayout {
  return {
    loops: outlines.map((_, index) => ({
      id: getSampleLoopId(index),
      name: index === 0 ? 'Finish line' : `Loop ${index + 1}`,
      order: index,
    })),
    sections: outlines.map(({ kind, distanceM, name }, index) => ({
      id: `section${index + 1}`,
      name: name ?? `Section ${index + 1}`,
      fromLoopId: getSampleLoopId(index),
      toLoopId: getSampleLoopId((index + 1) % outlines.length),
      kind,
      distanceM: {
        inner: distanceM,
        outer: kind === 'corner' ? distanceM * OUTER_CORNER_RATIO : distanceM,
        warmup: distanceM * WARMUP_RATIO,
      },
    })),
  };
}

/** A 400 m lap with 1 to 16 evenly spaced loops. A section has the kind of the side it starts on. */
export function createEvenLayout(loopCount: number): RinkLayout {
  return createLayout(
    Array.from({ length: loopCount }, (_, index) => ({
      kind: SIDE_KINDS[Math.floor((index * SIDE_KINDS.length) / loopCount)]!,
      distanceM: (SIDE_KINDS.length * SIDE_LENGTH_M) / loopCount,
    })),
  );
}

/** A 400 m lap with sections of 10 to 58 m, and the finish in the middle of the home straight. */
export const TWELVE_LOOP_LAYOUT = createLayout([
  { name: 'Finish run-out', kind: 'straight', distanceM: 42 },
  { name: 'Turn 1 set-up', kind: 'straight', distanceM: 10 },
  { name: 'Turn 1 entry', kind: 'corner', distanceM: 26 },
  { name: 'Turn 1 apex', kind: 'corner', distanceM: 36 },
  { name: 'Turn 1 exit', kind: 'corner', distanceM: 26 },
  { name: 'Crossing', kind: 'straight', distanceM: 58 },
  { name: 'Back straight', kind: 'straight', distanceM: 54 },
  { name: 'Turn 2 entry', kind: 'corner', distanceM: 26 },
  { name: 'Turn 2 apex', kind: 'corner', distanceM: 36 },
  { name: 'Turn 2 exit', kind: 'corner', distanceM: 26 },
  { name: 'Home straight', kind: 'straight', distanceM: 24 },
  { name: 'Finish sprint', kind: 'straight', distanceM: 36 },
]);
