import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';

import { SAMPLE_TRANSPONDER_ID } from '../../dev/sampleData';
import { startWatchDriver } from '../../dev/wear/watchDriver';
import { deleteRide } from '../../src/core/storage/rideEdits';
import { readLapCounts, readRidesWithSamples } from '../support/storedRides';
import { createDevicePair, type DevicePair } from './devicePair';

describe('the Kotlin core and the TypeScript runtime', () => {
  const driver = startWatchDriver();
  let pair: DevicePair;

  beforeEach(async () => {
    pair = await createDevicePair(driver);
    // In the background, the phone does not start a session by itself.
    pair.getPhone().services.appState.setForeground(false);
    await pair.exchangePackets();
  });

  after(driver.close);

  async function recordWatchLaps(lapCount: number) {
    await pair.commandWatch({ type: 'start' });
    const passings = await pair.skateSections(lapCount * 4 + 1);
    await pair.commandWatch({ type: 'stop' });
    return passings;
  }

  function listAcknowledgements() {
    return pair.getWatch().rides.map(({ revision, isOnPhone }) => ({ revision, isOnPhone }));
  }

  it("give a new watch the phone's transponder", () => {
    assert.equal(pair.getWatch().settings.transponderId.value, SAMPLE_TRANSPONDER_ID);
  });

  it('import the passings and heart rate of a watch ride', async () => {
    const passings = await recordWatchLaps(3);

    await pair.exchangePackets();

    const [stored] = await readRidesWithSamples(pair.getPhone());
    assert.equal(stored?.ride.recordedBy, 'watch');
    assert.deepEqual(stored.passings, passings);
    assert.equal(stored.samples.length, 130);
  });

  it('mark a ride as on the phone only after its acknowledgement', async () => {
    await recordWatchLaps(1);
    assert.deepEqual(listAcknowledgements(), [{ revision: 1, isOnPhone: false }]);

    await pair.exchangePackets();

    assert.deepEqual(listAcknowledgements(), [{ revision: 1, isOnPhone: true }]);
  });

  it('sync a two-hour ride, which is larger than one message', async () => {
    await recordWatchLaps(180);
    assert.ok(pair.packets.some(({ bytes }) => bytes.length > 100_000));

    await pair.exchangePackets();

    assert.deepEqual(await readLapCounts(pair.getPhone()), [180]);
  });

  it('complete a ride with the revision that follows a backfill', async () => {
    await pair.commandWatch({ type: 'start' });
    await pair.skateSections(5);
    await pair.commandWatch({ type: 'setFeedOnline', isOnline: false });
    await pair.skateSections(8);
    await pair.commandWatch({ type: 'stop' });
    await pair.exchangePackets();
    assert.deepEqual(await readLapCounts(pair.getPhone()), [1]);

    await pair.commandWatch({ type: 'setFeedOnline', isOnline: true });
    await pair.advanceClocks(15 * 60_000);
    await pair.exchangePackets();

    assert.deepEqual(await readLapCounts(pair.getPhone()), [3]);
    assert.deepEqual(listAcknowledgements(), [{ revision: 2, isOnPhone: true }]);
  });

  it('acknowledge a ride that the phone deleted before its first send', async () => {
    const { recorder, rides } = pair.getPhone().runtime;
    recorder.start();
    await recordWatchLaps(2);
    await deleteRide(rides, (await recorder.stop())!.rideId);

    await pair.exchangePackets();

    assert.deepEqual(await readRidesWithSamples(pair.getPhone()), []);
    assert.deepEqual(listAcknowledgements(), [{ revision: 1, isOnPhone: true }]);
  });

  it('keep the test rides of both devices apart', async () => {
    pair.getPhone().runtime.settings.update({ testMode: true });
    await pair.commandWatch({ type: 'setTestMode', isEnabled: true });
    await pair.advanceClocks(120_000);
    await pair.getPhone().runtime.recorder.stop();
    await pair.commandWatch({ type: 'stop' });

    await pair.exchangePackets();

    const rides = await readRidesWithSamples(pair.getPhone());
    assert.deepEqual(rides.map(({ ride }) => [ride.recordedBy, ride.isTest]).sort(), [
      ['phone', true],
      ['watch', true],
    ]);
  });

  it('combine edits of different settings on both devices', async () => {
    pair.getPhone().runtime.settings.update({ lane: 'outer' });
    await pair.commandWatch({ type: 'selectFinishLoop', loopId: 'corner2Exit' });

    await pair.exchangePackets();

    assert.equal(pair.getWatch().settings.lane.value, 'outer');
    assert.equal(pair.getPhone().runtime.settings.get().finishLoopId, 'corner2Exit');
  });

  it('unlink the phone after an unlink on the watch', async () => {
    await pair.commandWatch({ type: 'setTransponder', transponderId: null });

    await pair.exchangePackets();

    assert.equal(pair.getPhone().runtime.settings.get().transponderId, null);
  });

  it('show live heart rate on the phone once it asks for it', async () => {
    const { settings, heartRate } = pair.getPhone().runtime;
    settings.update({ hrSource: 'watch' });
    await pair.exchangePackets();
    await pair.commandWatch({ type: 'start' });
    await pair.skateSections(1);

    await pair.exchangePackets();

    assert.equal(heartRate.reading.get().bpm, 150);
  });
});
