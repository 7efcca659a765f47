import { addDays, startOfDay } from 'date-fns';
import { dequal } from 'dequal';

import type { RideRecord } from '../../models/Ride';
import type { CoreContext } from '../runtime';
import { type LapReference, selectBestLapBetween } from '../storage/lapTable';
import { findBestLap, findFastest } from '../timing/laps';
import { subscribeToForeground } from '../util/foreground';
import { createState, type State } from '../util/state';
import { createTimer } from '../util/timer';
import type { Recorder } from './recorder';

export interface DayBest {
  dayStartMs: number;
  /** As last read from storage, which can be one commit behind the session's record. */
  storedLap: LapReference | null;
}

/**
 * Returns the lap that a session is measured against, among the laps that ended before `beforeMs`:
 * a test ride's own best, otherwise the best of the day.
 */
export function findReferenceLap(
  record: RideRecord | null,
  { dayStartMs, storedLap }: DayBest,
  beforeMs = Infinity,
): LapReference | null {
  const isTest = record?.ride.isTest ?? false;
  const ownLaps = (record?.laps ?? []).filter(
    ({ endMs }) => endMs < beforeMs && (isTest || endMs >= dayStartMs),
  );
  const ownBest = findBestLap(ownLaps);
  const candidates: LapReference[] = [];
  if (storedLap && !isTest && storedLap.rideId !== record?.ride.id) {
    candidates.push(storedLap);
  }
  if (record && ownBest) {
    const { index, endMs, durationMs } = ownBest;
    candidates.push({ rideId: record.ride.id, index, endMs, durationMs });
  }
  return findFastest(candidates) ?? null;
}

export interface DayBestTracker extends State<DayBest> {
  refresh(): Promise<void>;
}

/** Follows the best lap of the local day through every change to the rides, and through midnight. */
export function createDayBestTracker(
  { store, services, rides }: CoreContext,
  recorder: Recorder,
): DayBestTracker {
  const { set: setDayBest, ...state } = createState<DayBest>(store, {
    dayStartMs: 0,
    storedLap: null,
  });
  const midnightTimer = createTimer(services.clock);

  async function refresh(): Promise<void> {
    const nowMs = recorder.getFeedTimeMs();
    const dayStartMs = startOfDay(nowMs).getTime();
    const dayEndMs = addDays(dayStartMs, 1).getTime();
    midnightTimer.start(dayEndMs - nowMs, refresh);
    const storedLap = await rides
      .read((sql) => selectBestLapBetween(sql, dayStartMs, dayEndMs))
      // A failed read keeps the same day's last value; the next change reads again.
      .catch(() => (state.get().dayStartMs === dayStartMs ? state.get().storedLap : null));
    if (!dequal({ dayStartMs, storedLap }, state.get())) {
      setDayBest({ dayStartMs, storedLap });
    }
  }

  rides.sessionRecord.subscribe((record, previous) => record?.laps !== previous?.laps && refresh());
  rides.savedRidesRevision.subscribe(refresh);
  subscribeToForeground(services.appState, refresh);

  return { ...state, refresh };
}
