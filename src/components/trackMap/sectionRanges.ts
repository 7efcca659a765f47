import { sum } from 'd3-array';

import { orderSections } from '../../core/timing/layout';
import { splitIntoRuns } from '../../core/util/runs';
import { type RinkLayout, type Section, sortLoops } from '../../models/RinkLayout';
import { convertFractionToOffset, type Oval } from './oval';

const SIDE_COUNT = 4;

export interface SectionRange {
  section: Section;
  startOffset: number;
  endOffset: number;
}

/** Splits the ring into runs of one kind. The first run holds the layout's first corner section. */
function groupSectionsByKind(layout: RinkLayout): Section[][] {
  const sections = orderSections(layout, sortLoops(layout)[0]!.id);
  const runs = splitIntoRuns(sections, (previous, next) => next.kind !== previous.kind);

  const firstKind = sections[0]?.kind;
  const isFirstLoopInsideRun = runs.length > 1 && firstKind === sections.at(-1)?.kind;
  if (isFirstLoopInsideRun) {
    runs[0] = [...runs.pop()!, ...runs[0]!];
  }
  return firstKind === 'corner' ? runs : [...runs.slice(1), ...runs.slice(0, 1)];
}

function getDistanceM(section: Section): number {
  return section.distanceM.inner;
}

/**
 * Returns each section's part of the oval, in skating order from offset 0. With two corners and
 * two straights, each fills its own side. Any other layout divides the whole lap by distance.
 */
export function computeSectionRanges(layout: RinkLayout, oval: Oval): SectionRange[] {
  const runs = groupSectionsByKind(layout);
  const groups = runs.length === SIDE_COUNT ? runs : [runs.flat()];
  return groups.flatMap((sections, groupIndex) => {
    const getOffsetAfter = (sectionCount: number) => {
      const fraction =
        sum(sections.slice(0, sectionCount), getDistanceM) / sum(sections, getDistanceM);
      return convertFractionToOffset(oval, (groupIndex + fraction) / groups.length);
    };
    return sections.map((section, index) => ({
      section,
      startOffset: getOffsetAfter(index),
      endOffset: getOffsetAfter(index + 1),
    }));
  });
}
