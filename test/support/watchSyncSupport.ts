import type { HeadlessApp } from '../../dev/launchHeadlessApp';
import { SAMPLE_START_MS } from '../../dev/sampleData';
import { createWatchRide, encodeRideMessage } from '../../dev/sampleWatchMessages';
import { createRide } from '../../src/core/session/rideLifecycle';
import { insertHeartRateSamples } from '../../src/core/storage/heartRateTable';
import type { PhoneMessage, WatchRide } from '../../src/core/watch/protocol';
import type { HeartRateSample } from '../../src/models/HeartRateSample';
import type { Ride } from '../../src/models/Ride';

export const MINUTE_MS = 60_000;

/** Five hours before the app's launch, on the same day. */
export const EARLIER_MS = SAMPLE_START_MS - 300 * MINUTE_MS;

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
