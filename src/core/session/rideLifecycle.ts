import { min, sort } from 'd3-array';
import { nanoid } from 'nanoid/non-secure';

import type { RidePassing } from '../../models/Passing';
import type { Ride, RideRecord } from '../../models/Ride';
import type { RinkLayout } from '../../models/RinkLayout';
import type { Settings } from '../../models/Settings';
import { TEST_SESSION_DURATION_MS } from '../feed/testSession';
import { deleteHeartRateSamplesAfter } from '../storage/heartRateTable';
import { isInRange, selectClosedRanges } from '../storage/rideRanges';
import type { RideTransaction } from '../storage/rideTransaction';
import { resolveFinishLoop } from '../timing/layout';
import { mergePassings, selectNewPassings } from '../timing/passings';

/** A ride is over after this long without a passing. */
export const RIDE_GAP_MS = 60 * 60_000;

const RIDE_ID_LENGTH = 12;

export function createRide(settings: Settings, layout: RinkLayout, startedAt: number): Ride {
  return {
    id: nanoid(RIDE_ID_LENGTH),
    transponderId: settings.testMode ? null : settings.transponderId,
    startedAt,
    endedAt: null,
    state: 'active',
    lane: settings.lane,
    laneChanges: [],
    finishLoopId: resolveFinishLoop(layout, settings.finishLoopId).id,
    layout,
    excludedLapEndsMs: [],
    note: '',
    iceQuality: null,
    isTest: settings.testMode,
    needsBackfill: false,
    recordedBy: 'phone',
  };
}

export function getLastActivityMs({ ride, passings }: RideRecord): number {
  return passings.at(-1)?.timestampMs ?? ride.startedAt;
}

/** Returns the feed time at which the ride ends by itself, unless another passing arrives. */
export function getExpiryMs(record: RideRecord): number {
  return record.ride.isTest
    ? record.ride.startedAt + TEST_SESSION_DURATION_MS
    : getLastActivityMs(record) + RIDE_GAP_MS;
}

/** Returns the passings of `incoming` that are new to the ride and belong to no other ride. */
export async function selectAcceptedPassings(
  { sql }: RideTransaction,
  { ride, passings }: RideRecord,
  incoming: RidePassing[],
): Promise<RidePassing[]> {
  const earliestMs = (passings[0]?.timestampMs ?? -Infinity) - RIDE_GAP_MS;
  const newPassings = selectNewPassings(passings, incoming, ride.layout).filter(
    ({ timestampMs }) => timestampMs > earliestMs,
  );
  const sinceMs = min(newPassings, (passing) => passing.timestampMs);
  if (ride.transponderId === null || sinceMs === undefined) {
    return newPassings;
  }
  const ranges = await selectClosedRanges(sql, ride.transponderId, sinceMs);
  const otherRanges = ranges.filter((range) => range.id !== ride.id);
  return newPassings.filter(
    ({ timestampMs }) => !otherRanges.some((range) => isInRange(range, timestampMs)),
  );
}

/** Drops the passings from the first 60-minute gap after the ride's last activity onwards. */
export function cutAtRideGap(record: RideRecord, fetched: RidePassing[]): RidePassing[] {
  const kept: RidePassing[] = [];
  let lastActivityMs = getLastActivityMs(record);
  for (const passing of sort(fetched, ({ timestampMs }) => timestampMs)) {
    if (passing.timestampMs - lastActivityMs >= RIDE_GAP_MS) {
      break;
    }
    kept.push(passing);
    lastActivityMs = Math.max(lastActivityMs, passing.timestampMs);
  }
  return kept;
}

/** `accepted` comes from `selectAcceptedPassings`. */
export async function appendPassings(
  transaction: RideTransaction,
  record: RideRecord,
  accepted: RidePassing[],
): Promise<void> {
  const { ride } = record;
  const passings = mergePassings(record.passings, accepted, ride.layout);
  const firstPassingMs = passings[0]?.timestampMs ?? ride.startedAt;
  // A start over an hour before the first passing was read from a clock in another time zone.
  const isStartPlausible = firstPassingMs - ride.startedAt < RIDE_GAP_MS;
  const startedAt = isStartPlausible ? Math.min(ride.startedAt, firstPassingMs) : firstPassingMs;
  await transaction.saveRide({ ...ride, startedAt }, passings);
}

/** Stores the active ride as finished but not yet complete. Returns it, or null without one. */
export async function finishActiveRide(
  transaction: RideTransaction,
  feedTimeMs: number,
): Promise<Ride | null> {
  const record = transaction.getActiveRide();
  if (!record) {
    return null;
  }
  const stopMs = record.ride.isTest ? Math.min(feedTimeMs, getExpiryMs(record)) : feedTimeMs;
  const endedAt = Math.max(stopMs, getLastActivityMs(record));
  const ride: Ride = { ...record.ride, state: 'finished', endedAt, needsBackfill: true };
  await transaction.saveRide(ride, record.passings);
  return ride;
}

/** Adds the feed's passings to a finished ride, and discards the ride when it still has no laps. */
export async function completeRide(
  transaction: RideTransaction,
  rideId: string,
  fetched: RidePassing[],
): Promise<'saved' | 'discarded'> {
  const record = await transaction.loadRide(rideId);
  if (!record) {
    return 'discarded';
  }
  const { ride } = record;
  const stoppedAt = ride.endedAt ?? getLastActivityMs(record);
  const beforeStop = fetched.filter(({ timestampMs }) => timestampMs <= stoppedAt);
  const accepted = await selectAcceptedPassings(transaction, record, beforeStop);
  const passings = mergePassings(record.passings, cutAtRideGap(record, accepted), ride.layout);
  const lastActivityMs = getLastActivityMs({ ...record, passings });
  const endedAt = stoppedAt - lastActivityMs >= RIDE_GAP_MS ? lastActivityMs : stoppedAt;

  const { laps } = await transaction.saveRide({ ...ride, endedAt, needsBackfill: false }, passings);
  if (laps.length === 0) {
    await transaction.removeRide(rideId);
    return 'discarded';
  }
  await deleteHeartRateSamplesAfter(transaction.sql, rideId, endedAt);
  return 'saved';
}
