import { setTimeout } from 'node:timers/promises';

import { generateTestPassings } from '../../src/core/feed/testSession';
import { resolveFinishLoop } from '../../src/core/timing/layout';
import type { Passing } from '../../src/models/Passing';
import type { RinkLayout } from '../../src/models/RinkLayout';

const START_DELAY_MS = 3000;

/** Skates laps in real time until the process exits. */
export async function startSimulatedSkater(
  transponderId: string,
  layout: RinkLayout,
  onPassing: (passing: Passing) => void,
): Promise<void> {
  const finishLoopId = resolveFinishLoop(layout, 'finish').id;
  let startedAt = Date.now() + START_DELAY_MS;
  for (;;) {
    for (const { loopId, timestampMs } of generateTestPassings({
      startedAt,
      layout,
      finishLoopId,
    })) {
      await setTimeout(timestampMs - Date.now(), undefined, { ref: false });
      onPassing({
        transponderId,
        loopId,
        timestampMs,
        passingId: `${transponderId}-${timestampMs}`,
      });
      startedAt = timestampMs;
    }
  }
}
