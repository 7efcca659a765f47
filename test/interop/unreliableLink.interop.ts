import assert from 'node:assert/strict';
import { it } from 'node:test';

import fc from 'fast-check';

import { startWatchDriver } from '../../dev/wear/watchDriver';
import { isSessionRunning } from '../../src/core/session/recorder';
import { updateRide } from '../../src/core/storage/rideEdits';
import { selectSharedSettings } from '../../src/core/watch/sharedSettings';
import { laneSchema } from '../../src/models/RinkLayout';
import { readRidesWithSamples } from '../support/storedRides';
import { createDevicePair, type DevicePair } from './devicePair';

const SEED = 20270109;
const RUN_COUNT = 60;
const WATCH_BACKFILL_INTERVAL_MS = 15 * 60_000;

/** What the phone must hold at the end, apart from the watch's rides. */
interface Expectations {
  passingIds: Set<string>;
  notesByRideId: Map<string, string>;
}

const stepArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('skate'),
      sectionCount: fc.integer({ min: 1, max: 12 }),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({ type: fc.constantFrom('togglePhoneSession', 'toggleWatchSession') }),
  },
  {
    weight: 10,
    arbitrary: fc.record({
      type: fc.constantFrom('deliver', 'drop', 'repeat', 'cut'),
      /** Any packet in transit can be chosen, which reorders them. */
      packetIndex: fc.nat(),
      byteCount: fc.nat(),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constantFrom('restartPhone', 'restartWatch', 'annotate', 'exchange', 'failCommit'),
    }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('pause'), durationMs: fc.nat(200_000) }) },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('setWatchFeed'), isOnline: fc.boolean() }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constantFrom('selectPhoneLane', 'selectWatchLane'),
      lane: fc.constantFrom(...laneSchema.options),
    }),
  },
);
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function stopPhoneSession(pair: DevicePair, expectations: Expectations): Promise<void> {
  await pair.getPhone().runtime.recorder.stop();
  for (const { passings } of await readRidesWithSamples(pair.getPhone())) {
    passings.forEach(({ passingId }) => expectations.passingIds.add(passingId));
  }
}

async function annotateRides(pair: DevicePair, { notesByRideId }: Expectations): Promise<void> {
  for (const { ride } of await readRidesWithSamples(pair.getPhone())) {
    if (ride.state === 'finished') {
      const note = `${ride.note}+`;
      await updateRide(pair.getPhone().runtime.rides, ride.id, () => ({ note }));
      notesByRideId.set(ride.id, note);
    }
  }
}

async function transmitPacket(pair: DevicePair, step: Extract<Step, { packetIndex: number }>) {
  const [packet] = pair.packets.splice(step.packetIndex % pair.packets.length, 1);
  if (!packet || step.type === 'drop') {
    return;
  }
  if (step.type === 'repeat') {
    pair.packets.push(packet);
  }
  const byteCount = step.type === 'cut' ? step.byteCount % packet.bytes.length : Infinity;
  await pair.deliverPacket({ ...packet, bytes: packet.bytes.subarray(0, byteCount) });
}

async function runStep(pair: DevicePair, step: Step, expectations: Expectations) {
  const { runtime, services } = pair.getPhone();
  switch (step.type) {
    case 'skate':
      return pair.skateSections(step.sectionCount);
    case 'pause':
      return pair.advanceClocks(step.durationMs);
    case 'togglePhoneSession':
      return isSessionRunning(runtime.recorder.phase.get())
        ? stopPhoneSession(pair, expectations)
        : runtime.recorder.start();
    case 'toggleWatchSession':
      return pair.commandWatch({ type: pair.getWatch().activeRide ? 'stop' : 'start' });
    case 'setWatchFeed':
      return pair.commandWatch({ type: 'setFeedOnline', isOnline: step.isOnline });
    case 'selectPhoneLane':
      return runtime.settings.update({ lane: step.lane });
    case 'selectWatchLane':
      return pair.commandWatch({ type: 'selectLane', lane: step.lane });
    case 'annotate':
      return annotateRides(pair, expectations);
    case 'restartPhone':
      return pair.restartPhone();
    case 'restartWatch':
      return pair.commandWatch({ type: 'restart' });
    case 'exchange':
      return pair.exchangePackets();
    case 'failCommit':
      services.databases.setFailure((statement) => statement === 'COMMIT');
      await pair.exchangePackets();
      return pair.restartPhone();
    default:
      return transmitPacket(pair, step);
  }
}

/** Ends both sessions, and lets the devices sync once over a link that works. */
async function finishAndSync(pair: DevicePair, expectations: Expectations): Promise<void> {
  await stopPhoneSession(pair, expectations);
  await pair.commandWatch({ type: 'stop' });
  await pair.commandWatch({ type: 'setFeedOnline', isOnline: true });
  await pair.advanceClocks(WATCH_BACKFILL_INTERVAL_MS);
  await pair.getPhone().runtime.watchSync.syncNow();
  await pair.exchangePackets();
}

function listDuplicates<Value>(values: Value[]): Value[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

async function assertConvergence(pair: DevicePair, expectations: Expectations): Promise<void> {
  const { rides: watchRides, settings: watchSettings } = pair.getWatch();
  const rides = await readRidesWithSamples(pair.getPhone());
  const passingIds = rides.flatMap(({ passings }) => passings.map(({ passingId }) => passingId));
  const sampleTimesMs = rides.flatMap(({ samples }) => samples.map((sample) => sample.timestampMs));
  const expectedIds = new Set([
    ...expectations.passingIds,
    ...watchRides.flatMap(({ ride }) => ride.passings.map(({ passingId }) => passingId)),
  ]);

  assert.deepEqual(passingIds.sort(), [...expectedIds].sort(), 'each passing is in one ride');
  assert.deepEqual(listDuplicates(sampleTimesMs), [], 'no sample is stored twice');
  for (const [rideId, note] of expectations.notesByRideId) {
    assert.equal(rides.find(({ ride }) => ride.id === rideId)?.ride.note, note);
  }
  assert.ok(
    watchRides.every(({ isOnPhone }) => isOnPhone),
    'every watch ride is acknowledged',
  );
  assert.deepEqual(selectSharedSettings(pair.getPhone().runtime.settings.get()), watchSettings);
}

it('ends with each passing in exactly one ride, whatever happens to the messages', async (test) => {
  const driver = startWatchDriver();
  test.after(driver.close);
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
  const hrSourceArbitrary = fc.constantFrom('none', 'watch');

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, hrSourceArbitrary, async (steps, hrSource) => {
      const pair = await createDevicePair(driver);
      const expectations: Expectations = { passingIds: new Set(), notesByRideId: new Map() };
      pair.getPhone().runtime.settings.update({ hrSource });
      await pair.exchangePackets();
      await pair.commandWatch({ type: 'start' });

      for (const step of steps) {
        await runStep(pair, step, expectations);
        await pair.collectPhonePackets();
      }
      await finishAndSync(pair, expectations);

      await assertConvergence(pair, expectations);
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
});
