import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import { SAMPLE_START_MS } from '../../../dev/sampleData';
import { createEvenLayout } from '../../../dev/sampleLayouts';
import { type GeneratedRide, generateRide } from '../../../dev/seed/generateRide';
import { saveGeneratedRide } from '../../../dev/seed/seedRides';
import { selectHeartRateSamples } from '../../../src/core/storage/heartRateTable';
import { selectRideRecord } from '../../../src/core/storage/rideRecords';
import { MAX_NOTE_LENGTH } from '../../../src/models/Ride';
import { laneSchema } from '../../../src/models/RinkLayout';
import { dumpTables, listIds, restoreBytes, saveBackup } from '../../support/backupSupport';

const laneArbitrary = fc.constantFrom(...laneSchema.options);

const noteArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme-composite', maxLength: 40 }),
  fc.constantFrom("'); DROP TABLE rides; --", ' 007\r\n', '⛸'.repeat(MAX_NOTE_LENGTH), '🥇👩‍👧'),
);

/** The starts lie within one hour, so that rides of one transponder often overlap. */
const rideArbitrary = fc
  .record({
    startMs: fc.integer({ min: SAMPLE_START_MS - 3_600_000, max: SAMPLE_START_MS }),
    lapCount: fc.nat(12),
    sampleCount: fc.nat(40),
    layout: fc.integer({ min: 1, max: 16 }).map(createEvenLayout),
    fastLapMs: fc.integer({ min: 15_000, max: 200_000 }),
    hasSections: fc.boolean(),
    randomSeed: fc.nat(),
    rideFields: fc.record({
      id: fc.string({ minLength: 1 }),
      lane: laneArbitrary,
      note: noteArbitrary,
      iceQuality: fc.option(fc.integer({ min: 1, max: 5 })),
      isTest: fc.boolean(),
      needsBackfill: fc.boolean(),
      recordedBy: fc.constantFrom('phone', 'watch', 'both'),
    }),
  })
  .map(generateRide)
  .chain(({ ride, passings, samples }) => {
    const timestampsMs = passings.map(({ timestampMs }) => timestampMs);
    const timestampMs = fc.constantFrom(...timestampsMs);
    return fc
      .record({
        excludedLapEndsMs: fc.subarray(timestampsMs),
        laneChanges: fc.array(fc.record({ timestampMs, lane: laneArbitrary }), { maxLength: 3 }),
      })
      .map((edits): GeneratedRide => ({ ride: { ...ride, ...edits }, passings, samples }));
  });

const ridesArbitrary = fc.uniqueArray(rideArbitrary, {
  selector: ({ ride }) => ride.id,
  maxLength: 5,
});

async function launchWithGeneratedRides(rides: GeneratedRide[]) {
  const app = await launchHeadlessApp();
  for (const ride of rides) {
    await app.runtime.rides.write((transaction) => saveGeneratedRide(transaction, ride));
  }
  return app;
}

it('gives identical rides when a backup is restored into an empty app', () =>
  fc.assert(
    fc.asyncProperty(ridesArbitrary, async (rides) => {
      const source = await launchWithGeneratedRides(rides);
      const target = await launchHeadlessApp();

      await restoreBytes(target, await saveBackup(source));

      expect(await dumpTables(target)).toEqual(await dumpTables(source));
    }),
    { numRuns: 40 },
  ));

it('changes nothing when a backup is restored a second time', () =>
  fc.assert(
    fc.asyncProperty(ridesArbitrary, ridesArbitrary, async (backedUpRides, storedRides) => {
      const bytes = await saveBackup(await launchWithGeneratedRides(backedUpRides));
      const target = await launchWithGeneratedRides(storedRides);
      await restoreBytes(target, bytes);
      const expected = await dumpTables(target);

      const state = await restoreBytes(target, bytes);

      expect(state).toMatchObject({ status: 'restored', addedCount: 0 });
      expect(await dumpTables(target)).toEqual(expected);
    }),
    { numRuns: 20 },
  ));

it('restores the version 1 fixture', async () => {
  const app = await launchHeadlessApp();

  await restoreBytes(app, readFileSync(join(__dirname, '../../fixtures/backup-v1.sqlite')));

  const record = await app.runtime.rides.read((sql) => selectRideRecord(sql, 'training'));
  const samples = await app.runtime.rides.read((sql) => selectHeartRateSamples(sql, 'training'));
  expect(await listIds(app)).toEqual(['test', 'training']);
  expect(await listIds(app, 'deletedRides')).toEqual(['deleted']);
  expect(record?.ride).toMatchObject({ note: 'Fresh ice ⛸', iceQuality: 4 });
  expect(record?.laps.map((lap) => [lap.durationMs, lap.lane, lap.invalidReason])).toEqual([
    [35_200, 'inner', null],
    [34_100, 'inner', 'excluded'],
    [36_000, 'outer', null],
  ]);
  expect(samples.map(({ bpm }) => bpm)).toEqual([120, 150, 171]);
});
