import { rollups } from 'd3-array';

import type { Passing } from '../../src/models/Passing';
import type { RinkLayout } from '../../src/models/RinkLayout';

/** As epoch seconds, the years 2001 to 2286; as epoch milliseconds, early 1970. */
const MIN_EPOCH_SECONDS = 1e9;
const MAX_EPOCH_SECONDS = 1e10;

function describeDroppedValues(field: string, values: string[], expectedValues: string[]) {
  const droppedValues = values.filter((value) => !expectedValues.includes(value));
  return rollups(
    droppedValues,
    (group) => group.length,
    (value) => value,
  ).map(
    ([value, count]) =>
      `Dropped ${count} of ${values.length} passings: ${field} is "${value}", expected ${expectedValues.join(' or ')}`,
  );
}

/** Describes the passings that are well-formed, but that the recorder drops or misreads. */
export function findRecordingWarnings(
  passings: Passing[],
  transponderId: string,
  layout: RinkLayout,
): string[] {
  const transponderIds = passings.map((passing) => passing.transponderId);
  const loopIds = passings.map((passing) => passing.loopId);
  const layoutLoopIds = layout.loops.map((loop) => loop.id);
  const hasEpochSeconds = passings.some(
    ({ timestampMs }) => timestampMs >= MIN_EPOCH_SECONDS && timestampMs < MAX_EPOCH_SECONDS,
  );
  return [
    ...describeDroppedValues('transponderId', transponderIds, [transponderId]),
    ...describeDroppedValues('loopId', loopIds, layoutLoopIds),
    ...(hasEpochSeconds ? ['timestampMs appears to be in seconds, expected milliseconds'] : []),
  ];
}
