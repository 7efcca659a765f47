import type { HeadlessApp } from '../../dev/launchHeadlessApp';
import { SAMPLE_START_MS } from '../../dev/sampleData';
import { createWatchRide, encodeRideMessage } from '../../dev/sampleWatchMessages';
import { createRide } from '../../src/core/session/rideLifecycle';
import {
  insertHeartRateSamples,
  selectHeartRateSamples,
} from '../../src/core/storage/heartRateTable';
import { selectRideRecord } from '../../src/core/storage/rideRecords';
import type { PhoneMessage, WatchRide } from '../../src/core/watch/protocol';
import type { HeartRateSample } from '../../src/models/HeartRateSample';
import type { Ride, RideRecord } from '../../src/models/Ride';

export const MINUTE_MS = 60_000;

/** Five hours before the app's launch, on the same day. */
export const EARLIER_MS = SAMPLE_START_MS - 300 * MINUTE_MS;

export interface StoredRide extends RideRecord {
  samples: HeartRateSample[];
}

/** Stores a finished ride with the passings that `createWatchRide` has for the same arguments. */
export async function savePhoneRide(
  { runtime }: HeadlessApp,
  startedAt: number,
  lapCount: number,
  overrides: Partial<Ride> = {},
): Promise<string> {
  const { endedAt, passings } = createWatchRide(startedAt, lapCount);
  const ride: Ride = {
    ...createRide(runtime.settings.get(), runtime.rink.layout, startedAt),
    state: 'finished',
    endedAt,
    ...overrides,
  };
  await runtime.rides.write((transaction) => transaction.saveRide(ride, passings));
  return ride.id;
}

export function saveSamples(app: HeadlessApp, rideId: string, samples: HeartRateSample[]) {
  return app.runtime.rides.write(({ sql }) => insertHeartRateSamples(sql, rideId, samples));
}

/** Oldest first. */
export function readRides({ runtime }: HeadlessApp): Promise<StoredRide[]> {
  return runtime.rides.read(async (sql) => {
    const rows = await sql.execute<{ id: string }>('SELECT id FROM rides ORDER BY startedAt');
    return Promise.all(
      rows.map(async ({ id }) => ({
        ...(await selectRideRecord(sql, id))!,
        samples: await selectHeartRateSamples(sql, id),
      })),
    );
  });
}

export async function readLapCounts(app: HeadlessApp): Promise<number[]> {
  return (await readRides(app)).map(({ laps }) => laps.length);
}

export async function receivePayload({ services }: HeadlessApp, payload: string): Promise<void> {
  services.watch.receivePayload(payload);
  await services.clock.advance(0);
}

export function receiveRide(app: HeadlessApp, ride: WatchRide, revision = 1): Promise<void> {
  return receivePayload(app, encodeRideMessage(ride, revision));
}

/** Returns the messages of `type` that the phone has sent since the previous call, for any type. */
export function takeSentMessages({ services }: HeadlessApp, type: PhoneMessage['type']) {
  return services.watch
    .takeSentPayloads()
    .map((payload): PhoneMessage => JSON.parse(payload))
    .filter((message) => message.type === type);
}

/** A `prepare` option of `launchHeadlessApp`. */
export function pairWatch({ watch }: HeadlessApp['services']): void {
  watch.setPresence('nearby');
}
