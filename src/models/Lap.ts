import type { Lane } from './RinkLayout';

export type InvalidReason = 'tooShort' | 'tooLong' | 'missedFinish' | 'excluded';

export interface SectionTime {
  sectionId: string;
  durationMs: number;
  distanceM: number;
  kmh: number;
}

export interface Lap {
  /** Starts at 1. Shifts when a late finish passing is inserted; `endMs` does not. */
  index: number;
  startMs: number;
  endMs: number;
  durationMs: number;
  lane: Lane;
  distanceM: number;
  avgKmh: number;
  isBest: boolean;
  invalidReason: InvalidReason | null;
  /** Timed sections only, in skating order from the finish loop. */
  sections: SectionTime[];
}
