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

it.each(['AB-12345', 'ab 12345'])('reads the transponder ID %s', async (transponderId) => {
  const passings = recording.passings.map((passing) => ({ ...passing, transponderId }));

  const { laps } = await replayRecording({ ...recording, transponderId, passings });

  expect(laps).toMatchObject([{ durationMs: 40_000 }]);
});

it.each([
  ['transponderId', { transponderId: 'AB-123' }],
  ['passings[0].timestampMs', { passings: [{ ...recording.passings[0], timestampMs: '40' }] }],
  ['lane', { lane: 'middle' }],
  ['finishLoopId', { finishLoopId: 'pitLane' }],
  ['passings', { passings: 'none' }],
])('names %s when it is invalid', async (field, changes) => {
  await expect(replayRecording({ ...recording, ...changes })).rejects.toThrow(`at ${field}`);
});

it.each([
  ['Dropped 1 of 4 passings: loopId is "Finish"', { loopId: 'Finish' }],
  ['Dropped 1 of 4 passings: transponderId is "CD67890"', { transponderId: 'CD67890' }],
  ['timestampMs appears to be in seconds', { timestampMs: 1_799_521_200 }],
])('warns: %s', async (expectedText, changes) => {
  const passings = [
    ...recording.passings,
    { ...createSamplePassing('finish', 80_000), ...changes },
  ];
  const warnings = [];

  await replayRecording({ ...recording, passings }, (message) => warnings.push(message));

  expect(warnings).toEqual([expect.stringContaining(expectedText)]);
});
