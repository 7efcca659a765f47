import { cross, pairs, range } from 'd3-array';
import fc from 'fast-check';

import { createEvenLayout, createLayout, TWELVE_LOOP_LAYOUT } from '../../../dev/sampleLayouts';
import {
  createOval,
  createTrackPath,
  locateOffset,
  MAP_HEIGHT,
  MAP_WIDTH,
} from '../../../src/components/trackMap/oval';
import { computeSectionRanges } from '../../../src/components/trackMap/sectionRanges';
import { computeTrackGeometry } from '../../../src/components/trackMap/trackGeometry';
import { type RinkLayout, rinkLayoutSchema } from '../../../src/models/RinkLayout';

const STROKE_WIDTH = 18;
const oval = createOval(STROKE_WIDTH);

/** Short distances among long ones make labels crowd together. */
const distanceArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 5 }),
  fc.integer({ min: 1, max: 400 }),
);

const anyLayout = fc
  .array(fc.record({ kind: fc.constantFrom('corner', 'straight'), distanceM: distanceArbitrary }), {
    minLength: 1,
    maxLength: 16,
    size: 'max',
  })
  .map(createLayout);

/** Two corners and two straights of 1 to 4 sections each, with any of the loops as the first. */
const fourSidedLayout = fc
  .tuple(
    fc.array(fc.array(distanceArbitrary, { minLength: 1, maxLength: 4 }), {
      minLength: 4,
      maxLength: 4,
    }),
    fc.nat(),
  )
  .map(([sides, rotation]) => {
    const outlines = sides.flatMap((distancesM, sideIndex) =>
      distancesM.map(
        (distanceM) => ({ kind: sideIndex % 2 === 0 ? 'corner' : 'straight', distanceM }) as const,
      ),
    );
    return createLayout(
      outlines.map((_, index) => outlines[(index + rotation) % outlines.length]!),
    );
  });

function findOverlappingLabels(layout: RinkLayout) {
  const { shapes, labelSize } = computeTrackGeometry(layout, STROKE_WIDTH);
  const centers = shapes.map((shape) => shape.labelCenter);
  return cross(centers, centers).filter(
    ([first, second]) =>
      first !== second &&
      Math.abs(first.x - second.x) < labelSize.width &&
      Math.abs(first.y - second.y) < labelSize.height,
  );
}

function getSectionRange(layout: RinkLayout, sectionId: string) {
  return computeSectionRanges(layout, oval).find(({ section }) => section.id === sectionId)!;
}

describe('the oval', () => {
  it('runs anticlockwise: right, top, left, bottom', () => {
    const sideMiddles = pairs(
      oval.sideOffsets,
      (start, end) => locateOffset(oval, (start + end) / 2).point,
    );

    expect(sideMiddles.map(({ x, y }) => [Math.round(x), Math.round(y)])).toEqual([
      [341, 100],
      [175, 12],
      [9, 100],
      [175, 188],
    ]);
  });

  it('draws a path across two sides as an arc and a line', () => {
    const path = createTrackPath(oval, 0, oval.sideOffsets[2]!);

    expect(path).toBe('M253.00 188.00A88 88 0 0 0 253.00 12.00L97.00 12.00');
  });
});

describe('section ranges', () => {
  it('cover the oval once, in skating order, for any layout', () => {
    fc.assert(
      fc.property(anyLayout, (layout) => {
        const ranges = computeSectionRanges(layout, oval);

        expect(ranges).toHaveLength(layout.sections.length);
        expect(ranges[0]?.startOffset).toBe(0);
        expect(ranges.at(-1)?.endOffset).toBe(oval.perimeter);
        for (const [previous, next] of pairs(ranges)) {
          expect(next.startOffset).toBe(previous.endOffset);
          expect(next.section.fromLoopId).toBe(previous.section.toLoopId);
        }
      }),
    );
  });

  it('put corner sections on the corners and straight sections on the straights', () => {
    fc.assert(
      fc.property(fourSidedLayout, (layout) => {
        for (const { section, startOffset, endOffset } of computeSectionRanges(layout, oval)) {
          const commands = createTrackPath(oval, startOffset, endOffset).match(/[AL]/g);

          expect(commands).toEqual([section.kind === 'corner' ? 'A' : 'L']);
        }
      }),
    );
  });

  it('put a first loop in mid-straight on the bottom straight, in proportion', () => {
    const { point } = locateOffset(
      oval,
      getSectionRange(TWELVE_LOOP_LAYOUT, 'section1').startOffset,
    );

    expect(point.y).toBeCloseTo(188);
    expect(point.x).toBeCloseTo(97 + (oval.straightLength * 60) / 112);
  });

  it('divide the lap by distance when sections span several sides', () => {
    const layout = createLayout([
      { kind: 'straight', distanceM: 300 },
      { kind: 'corner', distanceM: 100 },
    ]);

    expect(getSectionRange(layout, 'section2')).toMatchObject({
      startOffset: 0,
      endOffset: oval.sideOffsets[1],
    });
  });
});

describe('labels', () => {
  it('never overlap, for any layout', () => {
    fc.assert(
      fc.property(fc.oneof(anyLayout, fourSidedLayout), (layout) => {
        expect(findOverlappingLabels(layout)).toEqual([]);
      }),
      { numRuns: 300 },
    );
  });

  it.each(range(1, 17))('do not overlap with %i evenly spaced loops', (loopCount) => {
    expect(findOverlappingLabels(rinkLayoutSchema.parse(createEvenLayout(loopCount)))).toEqual([]);
  });

  it.each(cross([6, 12, 16], [0, 30, 60, 90, 130, 180]))(
    'do not overlap when %i loops are bunched %i m after the first',
    (loopCount, leadingM) => {
      const bunch = range(loopCount - 2).map(() => 0.1);
      const distancesM = [leadingM + 0.1, ...bunch, 400 - leadingM];
      const layout = createLayout(distancesM.map((distanceM) => ({ kind: 'corner', distanceM })));

      expect(findOverlappingLabels(layout)).toEqual([]);
    },
  );

  it('stay clear of the track, for any layout', () => {
    fc.assert(
      fc.property(anyLayout, (layout) => {
        const { shapes, labelSize } = computeTrackGeometry(layout, STROKE_WIDTH);
        for (const { labelCenter } of shapes) {
          const outerX = Math.abs(labelCenter.x - MAP_WIDTH / 2) + labelSize.width / 2;
          const outerY = Math.abs(labelCenter.y - MAP_HEIGHT / 2) + labelSize.height / 2;
          const distance = Math.hypot(Math.max(0, outerX - oval.straightLength / 2), outerY);

          expect(distance).toBeLessThan(oval.radius - STROKE_WIDTH / 2);
        }
      }),
    );
  });

  it('stay beside the middle of their sections when there is room', () => {
    const [corner, straight] = computeTrackGeometry(createEvenLayout(4), STROKE_WIDTH).shapes;

    expect(corner?.labelCenter.y).toBeCloseTo(MAP_HEIGHT / 2);
    expect(straight?.labelCenter.x).toBeCloseTo(MAP_WIDTH / 2);
  });
});
