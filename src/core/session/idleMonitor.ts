import type { RideRecord } from '../../models/Ride';
import type { CoreContext } from '../runtime';
import { createState, type State } from '../util/state';
import { createTimer } from '../util/timer';
import type { Recorder } from './recorder';
import { getExpiryMs, getLastActivityMs } from './rideLifecycle';

const TRANSPONDER_CHECK_DELAY_MS = 2 * 60_000;
const END_PROMPT_DELAY_MS = 10 * 60_000;

export type IdlePrompt = 'checkTransponder' | 'endSession';

export interface IdleMonitor {
  prompt: State<IdlePrompt | null>;
  /** Hides the question whether to end the session, until the next passing. */
  dismissEndPrompt(): void;
}

/** Prompts while a session has no passings, and stops it when it expires. */
export function createIdleMonitor(
  { store, services, rides }: CoreContext,
  recorder: Recorder,
): IdleMonitor {
  const prompt = createState<IdlePrompt | null>(store, null);
  const timer = createTimer(services.clock);
  let dismissedActivityMs: number | null = null;

  function selectPrompt(record: RideRecord, idleMs: number): IdlePrompt | null {
    if (idleMs >= END_PROMPT_DELAY_MS && getLastActivityMs(record) !== dismissedActivityMs) {
      return 'endSession';
    }
    // One passing proves that the ID is right.
    const isIdUnconfirmed = record.passings.length === 0;
    return isIdUnconfirmed && idleMs >= TRANSPONDER_CHECK_DELAY_MS ? 'checkTransponder' : null;
  }

  function updatePrompt(): void {
    const record = rides.sessionRecord.get();
    if (record?.ride.state !== 'active' || recorder.phase.get() !== 'recording') {
      timer.cancel();
      prompt.set(null);
      return;
    }
    const nowMs = recorder.getFeedTimeMs();
    const lastActivityMs = getLastActivityMs(record);
    const expiryMs = getExpiryMs(record);
    if (nowMs >= expiryMs) {
      recorder.stop();
      return;
    }
    const deadlinesMs = [
      lastActivityMs + TRANSPONDER_CHECK_DELAY_MS,
      lastActivityMs + END_PROMPT_DELAY_MS,
      expiryMs,
    ];
    timer.start(Math.min(...deadlinesMs.filter((timeMs) => timeMs > nowMs)) - nowMs, updatePrompt);
    prompt.set(selectPrompt(record, nowMs - lastActivityMs));
  }

  rides.sessionRecord.subscribe(updatePrompt);
  recorder.phase.subscribe(updatePrompt);

  return {
    prompt,
    dismissEndPrompt() {
      const record = rides.sessionRecord.get();
      dismissedActivityMs = record && getLastActivityMs(record);
      updatePrompt();
    },
  };
}
