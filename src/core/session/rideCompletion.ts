import { Mutex } from 'async-mutex';

import type { Ride } from '../../models/Ride';
import type { FeedStatus } from '../feed/TimingFeed';
import type { CoreContext } from '../runtime';
import { selectIncompleteRideIds, selectRide } from '../storage/rideTable';
import { subscribeToForeground } from '../util/foreground';
import type { State } from '../util/state';
import { fetchRidePassings } from './rideFeed';
import type { RideWriter } from './rideWriter';

/** `incomplete`: the feed was unreachable, so the ride is kept and laps may still arrive. */
export type RideOutcome = 'saved' | 'discarded' | 'incomplete';

export async function backfillRide(
  { services }: CoreContext,
  writer: RideWriter,
  ride: Ride,
): Promise<RideOutcome> {
  const fetched = await fetchRidePassings(ride, services);
  return fetched ? writer.completeRide(ride.id, fetched) : 'incomplete';
}

/** A ride that fails here keeps `needsBackfill`, and is tried again at the next connection. */
async function backfillIncompleteRides(context: CoreContext, writer: RideWriter): Promise<void> {
  const { rides } = context;
  for (const rideId of await rides.read(selectIncompleteRideIds).catch(() => [])) {
    const ride = await rides.read((sql) => selectRide(sql, rideId)).catch(() => null);
    if (ride) {
      await backfillRide(context, writer, ride);
    }
  }
}

/** Backfills now, and again whenever the feed may have become reachable. */
export function startIncompleteRideBackfill(
  context: CoreContext,
  writer: RideWriter,
  feedStatus: State<FeedStatus | null>,
): void {
  const { appState, network } = context.services;
  // At launch the triggers coincide. In sequence, only the first run finds a ride to fetch.
  const mutex = new Mutex();
  const runBackfill = () => mutex.runExclusive(() => backfillIncompleteRides(context, writer));

  subscribeToForeground(appState, runBackfill);
  network.subscribe((isConnected) => isConnected && runBackfill());
  feedStatus.subscribe((status) => status === 'connected' && runBackfill());
  runBackfill();
}
