import type { Section } from '../../models/RinkLayout';

export const LAP_COLUMN_WIDTH = 68;
const MIN_SECTION_COLUMN_WIDTH = 60;

/** An estimate for the header's font, at its largest scale. */
const CHARACTER_WIDTH = 7.5;

/** The width at which `name` takes about two lines and none of its words is broken. */
function estimateNameWidth(name: string): number {
  const wordLengths = name.split(' ').map((word) => word.length);
  return Math.max(name.length / 2, ...wordLengths) * CHARACTER_WIDTH;
}

/** The table's minimum width. All section columns are as wide as the longest name needs. */
export function computeTableWidth(sections: Section[]): number {
  const nameWidths = sections.map(({ name }) => estimateNameWidth(name));
  return LAP_COLUMN_WIDTH + sections.length * Math.max(MIN_SECTION_COLUMN_WIDTH, ...nameWidths);
}
