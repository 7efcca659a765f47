import { sum } from 'd3-array';

/** Advance widths in the figure font, in em. */
const DIGIT_WIDTH_EM = 0.52;
const SEPARATOR_WIDTH_EM = 0.26;

/** Returns the largest font size up to `maxSize` at which the formatted `time` fits in `width`. */
export function fitFigureSize(time: string, width: number, maxSize: number): number {
  const widthEm = sum(time, (character) =>
    /[.:]/.test(character) ? SEPARATOR_WIDTH_EM : DIGIT_WIDTH_EM,
  );
  return Math.floor(Math.min(maxSize, width / widthEm));
}
