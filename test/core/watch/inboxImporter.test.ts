import { launchHeadlessApp } from '../../../dev/launchHeadlessApp';
import {
  createWatchRide,
  encodeRideMessage,
  encodeSettingsMessage,
} from '../../../dev/sampleWatchMessages';
import { MAX_RIDE_BYTES } from '../../../src/core/watch/protocol';
import { readLapCounts } from '../../support/storedRides';
import {
  EARLIER_MS,
  pairWatch,
  receivePayload,
  receiveRide,
  takeSentMessages,
} from '../../support/watchSyncSupport';

const watchRide = createWatchRide(EARLIER_MS, 3);
const ridePayload = encodeRideMessage(watchRide);

let app;

beforeEach(async () => {
  app = await launchHeadlessApp({ prepare: pairWatch });
});

it('acknowledges the revision that it has stored', async () => {
  await receiveRide(app, watchRide, 4);

  expect(takeSentMessages(app, 'rideAck')).toEqual([
    { version: 1, type: 'rideAck', rideId: watchRide.id, revision: 4 },
  ]);
});

it('imports at launch what arrived while JavaScript was not running', async () => {
  const options = app.terminate();
  app.persistentState.watchInbox.set('1', ridePayload);

  app = await launchHeadlessApp(options);

  expect(await readLapCounts(app)).toEqual([3]);
  expect(app.persistentState.watchInbox.size).toBe(0);
});

it('keeps a ride whose acknowledgement cannot be sent', async () => {
  app.services.watch.setPresence('outOfRange');

  await receiveRide(app, watchRide);

  expect(await readLapCounts(app)).toEqual([3]);
  expect(app.runtime.watchSync.isImportFailing.get()).toBe(false);
});

it('accepts a ride of exactly the size limit', async () => {
  await receivePayload(app, ridePayload.padEnd(MAX_RIDE_BYTES));

  expect(await readLapCounts(app)).toEqual([3]);
});

it.each([
  ['corrupt', ridePayload.slice(0, -1)],
  ['newerVersion', ridePayload.replace('"version":1', '"version":2')],
  ['tooLarge', ridePayload.padEnd(MAX_RIDE_BYTES + 1)],
])('refuses a payload as %s, without an acknowledgement', async (reason, payload) => {
  await receivePayload(app, payload);

  expect(app.runtime.watchSync.record.get()).toMatchObject({
    rejectionReason: reason,
    lastSyncAt: null,
  });
  expect(takeSentMessages(app, 'rideAck')).toEqual([]);
  expect(app.persistentState.watchInbox.size).toBe(0);
});

it('still reports a refused ride after another ride of the same sync succeeds', async () => {
  await receivePayload(app, '{');

  await receiveRide(app, watchRide);

  expect(app.runtime.watchSync.record.get().rejectionReason).toBe('corrupt');
});

it('forgets a refused payload when the next sync begins', async () => {
  await receivePayload(app, '{');

  await receivePayload(app, encodeSettingsMessage());

  expect(app.runtime.watchSync.record.get().rejectionReason).toBeNull();
});

describe('when the commit fails', () => {
  beforeEach(async () => {
    app.services.databases.setFailure((statement) => statement === 'COMMIT');
    await receiveRide(app, watchRide);
  });

  it('reports the failure and does not acknowledge the ride', () => {
    expect(app.runtime.watchSync.isImportFailing.get()).toBe(true);
    expect(takeSentMessages(app, 'rideAck')).toEqual([]);
  });

  it('retries by itself', async () => {
    app.services.databases.setFailure(null);

    await app.services.clock.advance(15_000);

    expect(await readLapCounts(app)).toEqual([3]);
    expect(takeSentMessages(app, 'rideAck')).toHaveLength(1);
    expect(app.runtime.watchSync.isImportFailing.get()).toBe(false);
  });

  it('imports the ride after a restart', async () => {
    app = await launchHeadlessApp(app.terminate());

    expect(await readLapCounts(app)).toEqual([3]);
  });

  it('still handles the entries behind it', async () => {
    await receivePayload(app, encodeSettingsMessage({ lane: { value: 'outer', editedAt: 1 } }));

    expect(app.runtime.settings.get().lane).toBe('outer');
  });
});

it('reports an inbox that cannot be listed', async () => {
  app = await launchHeadlessApp({
    prepare: ({ watch }) => ({ watch: { ...watch, listInbox: () => Promise.reject(new Error()) } }),
  });

  expect(app.runtime.watchSync.isImportFailing.get()).toBe(true);
});
