import { atom } from 'jotai/vanilla';

import { findReferenceLap } from '../core/session/dayBest';
import { isSessionRunning } from '../core/session/recorder';
import { computeLiveProgress } from '../core/timing/liveProgress';
import type { Lap } from '../models/Lap';
import { createRuntimeAtom, settingsAtom } from './runtimeAtoms';

const NO_LAPS: Lap[] = [];

export const sessionPhaseAtom = createRuntimeAtom(({ recorder }) => recorder.phase);
export const feedStatusAtom = createRuntimeAtom(({ recorder }) => recorder.feedStatus);
export const idlePromptAtom = createRuntimeAtom(({ idleMonitor }) => idleMonitor.prompt);
const dayBestAtom = createRuntimeAtom(({ dayBest }) => dayBest);
const latestRecordAtom = createRuntimeAtom(({ rides }) => rides.sessionRecord);

export const isSessionRunningAtom = atom((get) => isSessionRunning(get(sessionPhaseAtom)));

/** The running session's ride, or the one just stopped. Changes with every passing. */
export const sessionRecordAtom = atom((get) => {
  const record = get(latestRecordAtom);
  const isCurrent =
    record?.ride.state === 'active' || ['stopping', 'stopped'].includes(get(sessionPhaseAtom));
  return isCurrent ? record : null;
});

export const sessionRideIdAtom = atom((get) => get(sessionRecordAtom)?.ride.id ?? null);

/** Changes only when a lap does. */
export const sessionLapsAtom = atom((get) => get(sessionRecordAtom)?.laps ?? NO_LAPS);

export const liveProgressAtom = atom((get) => {
  const record = get(sessionRecordAtom);
  return record?.ride.state === 'active' ? computeLiveProgress(record) : null;
});

/** The best lap of the day; in test mode, the test ride's own best. */
export const referenceLapAtom = atom((get) => {
  const record = get(sessionRecordAtom);
  return !record && get(settingsAtom).testMode ? null : findReferenceLap(record, get(dayBestAtom));
});
