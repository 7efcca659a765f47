import { extent, greatest } from 'd3-array';

import type { HeartRateSample } from '../../models/HeartRateSample';
import type { Ride, RideRecord } from '../../models/Ride';
import { insertHeartRateSamples, selectHeartRateSamples } from '../storage/heartRateTable';
import { isInRange, type RideRange } from '../storage/rideRanges';
import type { RideTransaction } from '../storage/rideTransaction';
import { resolveFinishLoop } from '../timing/layout';
import { mergePassings, selectNewPassings } from '../timing/passings';
import { selectNewSamples } from './heartRateMerge';
import type { WatchRide, WatchSample } from './protocol';
import { findDeletedRanges, findMatchingRides, type MatchingRide } from './rideMatching';

/** Returns the phone ride that takes what the watch recorded at `timestampMs`, if any does. */
type FindOwner = (timestampMs: number) => MatchingRide | undefined;

/** `provisional`: part of the watch ride is in a phone ride that may still be discarded. */
type MergeOutcome = 'final' | 'provisional';

function getTimestampMs(item: { timestampMs: number }): number {
  return item.timestampMs;
}

function extendRange(startedAt: number, endedAt: number, timestampsMs: number[]) {
  const [firstMs = startedAt, lastMs = endedAt] = extent(timestampsMs);
  return { startedAt: Math.min(startedAt, firstMs), endedAt: Math.max(endedAt, lastMs) };
}

/** Establishes that the range holds every passing, and that a test ride has no transponder. */
function normaliseWatchRide(ride: WatchRide): WatchRide {
  return {
    ...ride,
    ...extendRange(ride.startedAt, ride.endedAt, ride.passings.map(getTimestampMs)),
    transponderId: ride.isTest ? null : ride.transponderId,
  };
}

function isInAnyRange(ranges: RideRange[], timestampMs: number): boolean {
  return ranges.some((range) => isInRange(range, timestampMs));
}

function isMostlyDeleted({ id, passings }: WatchRide, deletedRanges: RideRange[]): boolean {
  const deleted = passings.filter(({ timestampMs }) => isInAnyRange(deletedRanges, timestampMs));
  return deleted.length > passings.length / 2 || deletedRanges.some((range) => range.id === id);
}

/** A time between two rides belongs to the earlier, and a time before all of them to the first. */
function findPrecedingRide(rides: MatchingRide[], timestampMs: number): MatchingRide | undefined {
  const startedRides = rides.filter((ride) => ride.startedAt <= timestampMs);
  return greatest(startedRides, (ride) => ride.endedAt) ?? rides[0];
}

function labelSamples(samples: WatchSample[], { isTest }: WatchRide): HeartRateSample[] {
  return samples.map((sample) => ({ ...sample, source: isTest ? 'simulated' : 'watch' }));
}

async function insertWatchRide(transaction: RideTransaction, watchRide: WatchRide): Promise<void> {
  const { passings, heartRateSamples, ...fields } = watchRide;
  const ride: Ride = {
    ...fields,
    finishLoopId: resolveFinishLoop(fields.layout, fields.finishLoopId).id,
    state: 'finished',
    excludedLapEndsMs: [],
    note: '',
    iceQuality: null,
    needsBackfill: false,
    recordedBy: 'watch',
  };
  const { laps } = await transaction.saveRide(ride, mergePassings([], passings, ride.layout));
  if (laps.length === 0) {
    await transaction.removeRide(ride.id);
  } else {
    await insertHeartRateSamples(
      transaction.sql,
      ride.id,
      labelSamples(heartRateSamples, watchRide),
    );
  }
}

/** Changes only the time range and `recordedBy`: every other field of the phone's ride wins. */
function extendPhoneRide(ride: Ride, timestampsMs: number[]): Ride {
  const range = extendRange(ride.startedAt, ride.endedAt ?? ride.startedAt, timestampsMs);
  return {
    ...ride,
    startedAt: range.startedAt,
    endedAt: ride.state === 'active' ? null : range.endedAt,
    recordedBy: ride.recordedBy === 'watch' ? 'watch' : 'both',
  };
}

/** The recorder discards a ride that has no laps once the feed has completed it. */
function canBeDiscarded({ ride, laps }: RideRecord): boolean {
  return laps.length === 0 && (ride.state === 'active' || ride.needsBackfill);
}

async function distributeWatchRide(
  transaction: RideTransaction,
  watchRide: WatchRide,
  rides: MatchingRide[],
  findOwner: FindOwner,
): Promise<MergeOutcome> {
  const { sql } = transaction;
  const storedPassings = rides.flatMap(({ record }) => record.passings);
  const storedSamples: HeartRateSample[][] = [];
  for (const { id } of rides) {
    storedSamples.push(await selectHeartRateSamples(sql, id));
  }

  const savedRecords: RideRecord[] = [];
  for (const owner of rides) {
    const isOwned = (timestampMs: number) => findOwner(timestampMs) === owner;
    const passings = watchRide.passings.filter(({ timestampMs }) => isOwned(timestampMs));
    const samples = watchRide.heartRateSamples.filter(({ timestampMs }) => isOwned(timestampMs));
    if (passings.length === 0 && samples.length === 0) {
      continue;
    }
    const { ride } = owner.record;
    const boundsMs = [watchRide.startedAt, watchRide.endedAt].filter(isOwned);
    const timestampsMs = [...passings, ...samples].map(getTimestampMs).concat(boundsMs);
    const newPassings = selectNewPassings(storedPassings, passings, ride.layout);
    const newSamples = selectNewSamples(storedSamples.flat(), samples);
    const record = await transaction.saveRide(
      extendPhoneRide(ride, timestampsMs),
      mergePassings(owner.record.passings, newPassings, ride.layout),
    );
    await insertHeartRateSamples(sql, ride.id, labelSamples(newSamples, watchRide));
    savedRecords.push(record);
  }
  return savedRecords.some(canBeDiscarded) ? 'provisional' : 'final';
}

/** Stores a watch ride as a ride of its own, or in the phone's rides that match it. Idempotent. */
export async function mergeWatchRide(
  transaction: RideTransaction,
  receivedRide: WatchRide,
): Promise<MergeOutcome> {
  const watchRide = normaliseWatchRide(receivedRide);
  const rides = await findMatchingRides(transaction, watchRide);
  const deletedRanges = await findDeletedRanges(transaction.sql, watchRide);

  if (isMostlyDeleted(watchRide, deletedRanges)) {
    // Nothing is restored, but a remaining ride still gains what lies within its own range.
    return distributeWatchRide(transaction, watchRide, rides, (timestampMs) =>
      rides.find((ride) => isInRange(ride, timestampMs)),
    );
  }
  if (rides.length === 0) {
    await insertWatchRide(transaction, watchRide);
    return 'final';
  }
  return distributeWatchRide(transaction, watchRide, rides, (timestampMs) =>
    isInAnyRange(deletedRanges, timestampMs) ? undefined : findPrecedingRide(rides, timestampMs),
  );
}
