import type { Point } from '../../models/Point';
import type { RinkLayout, Section } from '../../models/RinkLayout';
import { computeLabelCenters, getLabelSize, type LabelSize } from './labelLayout';
import { createCrossingPath, createOval, createTrackPath } from './oval';
import { computeSectionRanges } from './sectionRanges';

/** The gap between two sections, which marks a loop. */
const LOOP_GAP = 3;

interface SectionShape {
  section: Section;
  path: string;
  /** A line across the track at the loop where the section starts. */
  startLinePath: string;
  labelCenter: Point;
}

interface TrackGeometry {
  shapes: SectionShape[];
  labelSize: LabelSize;
}

/** Does not depend on the finish loop, so the rink keeps its position when that changes. */
export function computeTrackGeometry(layout: RinkLayout, strokeWidth: number): TrackGeometry {
  const oval = createOval(strokeWidth);
  const ranges = computeSectionRanges(layout, oval);
  const labelSize = getLabelSize(ranges.length);
  const labelCenters = computeLabelCenters(oval, ranges, labelSize);
  const shapes = ranges.map(({ section, startOffset, endOffset }, index) => {
    const inset = Math.min(LOOP_GAP / 2, (endOffset - startOffset) / 4);
    return {
      section,
      path: createTrackPath(oval, startOffset + inset, endOffset - inset),
      startLinePath: createCrossingPath(oval, startOffset),
      labelCenter: labelCenters[index]!,
    };
  });
  return { shapes, labelSize };
}
