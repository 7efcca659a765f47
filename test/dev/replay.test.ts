import { replayRecording } from '../../dev/replay/replayRecording';
import { createSamplePassing } from '../../dev/scriptedSkater';

const recording = {
  transponderId: 'AB12345',
  lane: 'inner',
  finishLoopId: 'finish',
  passings: [
    createSamplePassing('finish', 40_000),
    createSamplePassing('finish', 0),
    createSamplePassing('corner1Exit', 9000),
  ],
};

it('prints the laps of passings in arrival order', async () => {
  expect(await replayRecording(recording)).toEqual({
    laps: [
      {
        index: 1,
        startMs: 0,
        endMs: 40_000,
        durationMs: 40_000,
        distanceM: 400,
        avgKmh: 36,
        isBest: true,
        invalidReason: null,
        sections: [{ sectionId: 'corner1', durationMs: 9000, distanceM: 100, kmh: 40 }],
      },
    ],
  });
});

it.each([
  ['lane', { lane: 'middle' }],
  ['finishLoopId', { finishLoopId: 'pitLane' }],
  ['passings', { passings: 'none' }],
])('names %s when it is invalid', async (field, changes) => {
  await expect(replayRecording({ ...recording, ...changes })).rejects.toThrow(`at ${field}`);
});
