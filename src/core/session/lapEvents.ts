import type { Lap } from '../../models/Lap';
import type { CoreContext } from '../runtime';
import { computeDeltaMs } from '../timing/format';
import { isValidLap } from '../timing/laps';
import { createEmitter } from '../util/emitter';
import type { State, Unsubscribe } from '../util/state';
import { type DayBest, findReferenceLap } from './dayBest';
import type { Recorder } from './recorder';

const MAX_LAP_AGE_MS = 15_000;

export interface LapEvent {
  lap: Lap;
  /** The negative difference from the earlier best that `lap` beats; null when it beats none. */
  bestDeltaMs: number | null;
}

export interface LapEvents {
  subscribe(listener: (event: LapEvent) => void): Unsubscribe;
}

/** Reports each lap once, valid or not, if it is the newest lap and ended in the last 15 s. */
export function createLapEvents(
  { rides }: CoreContext,
  recorder: Recorder,
  dayBest: State<DayBest>,
): LapEvents {
  const emitter = createEmitter<LapEvent>();

  rides.sessionRecord.subscribe((record, previousRecord) => {
    const lap = record?.laps.at(-1);
    if (!record || !lap || record.ride.state !== 'active' || recorder.phase.get() === 'launching') {
      return;
    }
    // The closing passing is new unless the record held it, or a repeated read of it, before.
    const isNew = !previousRecord?.laps.some(({ endMs }) => endMs >= lap.endMs);
    if (!isNew || recorder.getFeedTimeMs() - lap.endMs > MAX_LAP_AGE_MS) {
      return;
    }
    const reference = findReferenceLap(record, dayBest.get(), lap.endMs);
    const deltaMs = reference ? computeDeltaMs(lap.durationMs, reference.durationMs) : 0;
    emitter.emit({ lap, bestDeltaMs: isValidLap(lap) && deltaMs < 0 ? deltaMs : null });
  });

  return { subscribe: emitter.subscribe };
}
