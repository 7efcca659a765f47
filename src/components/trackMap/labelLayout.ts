import type { Point } from '../../models/Point';
import { locateOffset, movePoint, type Oval } from './oval';
import type { SectionRange } from './sectionRanges';

/** The space that a speed such as `42.3` needs, with its margin, per unit of font size. */
const LABEL_WIDTH_RATIO = 2.2;
const LABEL_HEIGHT_RATIO = 1.15;
const TRACK_CLEARANCE = 4;
const STEP_LENGTH = 1;
const MAX_STEP_COUNT = 2000;

export interface LabelSize {
  fontSize: number;
  width: number;
  height: number;
}

export function getLabelSize(labelCount: number): LabelSize {
  const fontSize = labelCount <= 6 ? 18 : labelCount <= 12 ? 15 : 13;
  return { fontSize, width: fontSize * LABEL_WIDTH_RATIO, height: fontSize * LABEL_HEIGHT_RATIO };
}

function locateLabel(oval: Oval, offset: number, size: LabelSize): Point {
  const { point, inward } = locateOffset(oval, offset);
  const halfExtent = (Math.abs(inward.x) * size.width + Math.abs(inward.y) * size.height) / 2;
  return movePoint(point, inward, oval.strokeWidth / 2 + TRACK_CLEARANCE + halfExtent);
}

function areOverlapping(first: Point, second: Point, size: LabelSize): boolean {
  return Math.abs(first.x - second.x) < size.width && Math.abs(first.y - second.y) < size.height;
}

/**
 * Returns the centre of each range's label. A label starts in the infield beside the middle of its
 * range; overlapping neighbours then move apart along the track, one step at a time.
 */
export function computeLabelCenters(oval: Oval, ranges: SectionRange[], size: LabelSize): Point[] {
  const locateLabels = (labelOffsets: number[]) =>
    labelOffsets.map((offset) => locateLabel(oval, offset, size));
  let offsets = ranges.map(({ startOffset, endOffset }) => (startOffset + endOffset) / 2);
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT && ranges.length > 1; stepCount += 1) {
    const overlapsPrevious = locateLabels(offsets).map((center, index, centers) =>
      areOverlapping(center, centers.at(index - 1)!, size),
    );
    if (!overlapsPrevious.includes(true)) {
      break;
    }
    offsets = offsets.map((offset, index) => {
      const overlapsNext = overlapsPrevious[(index + 1) % ranges.length];
      return offset + (Number(overlapsPrevious[index]) - Number(overlapsNext)) * STEP_LENGTH;
    });
  }
  return locateLabels(offsets);
}
