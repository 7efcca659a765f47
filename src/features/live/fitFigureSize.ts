import { sum } from 'd3-array';

/** Advance widths in the figure font, in em. */
const DIGIT_WIDTH_EM = 0.52;
const SEPARATOR_WIDTH_EM = 0.26;
/** Android throws on a font size of 0. */
const MIN_SIZE = 1;

/** Returns the largest font size up to `maxSize` at which the formatted `time` fits in `width`. */
export function fitFigureSize(time: string, width: number, maxSize: number): number {
  const widthEm = sum(time, (character) =>
    /[.:]/.test(character) ? SEPARATOR_WIDTH_EM : DIGIT_WIDTH_EM,
  );
  return Math.max(MIN_SIZE, Math.floor(Math.min(maxSize, width / widthEm)));
}
