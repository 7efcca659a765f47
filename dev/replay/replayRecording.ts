import { max } from 'd3-array';
import { z } from 'zod';

import { feedPassingSchema, feedTransponderIdSchema } from '../../src/core/feed/feedReply';
import { loadRinkConfig } from '../../src/core/rinkConfig';
import { selectLaps } from '../../src/core/storage/lapTable';
import { roundToTenths } from '../../src/core/timing/format';
import type { Lap } from '../../src/models/Lap';
import { parseOrThrow } from '../../src/models/parseOrThrow';
import { laneSchema, rinkLayoutSchema } from '../../src/models/RinkLayout';
import { transponderIdSchema } from '../../src/models/Settings';
import { launchHeadlessApp } from '../launchHeadlessApp';
import { findRecordingWarnings } from './recordingWarnings';

const recordingSchema = z
  .object({
    transponderId: feedTransponderIdSchema.pipe(transponderIdSchema),
    lane: laneSchema,
    finishLoopId: z.string(),
    layout: rinkLayoutSchema.default(() => loadRinkConfig().layout),
    passings: z.array(feedPassingSchema),
  })
  .refine(({ layout, finishLoopId }) => layout.loops.some((loop) => loop.id === finishLoopId), {
    path: ['finishLoopId'],
    message: 'Expected the ID of a loop in the layout',
  });

function formatLap({ lane: _lane, ...lap }: Lap) {
  return {
    ...lap,
    avgKmh: roundToTenths(lap.avgKmh),
    sections: lap.sections.map((section) => ({ ...section, kmh: roundToTenths(section.kmh) })),
  };
}

/** Sends the recording through the real recorder, and reads the laps back from SQLite. */
export async function replayRecording(input: unknown, onWarning?: (message: string) => void) {
  const { layout, passings, ...settings } = parseOrThrow(recordingSchema, input, 'The recording');
  for (const message of findRecordingWarnings(passings, settings.transponderId, layout)) {
    onWarning?.(message);
  }
  const startMs = max(passings, (passing) => passing.timestampMs);
  const { runtime, services } = await launchHeadlessApp({ layout, settings, startMs });

  services.timingFeed.send(passings);
  await services.clock.advance(0);
  const result = await runtime.recorder.stop();
  const laps = result ? await runtime.rides.read((sql) => selectLaps(sql, result.rideId)) : [];
  return { laps: laps.map(formatLap) };
}
