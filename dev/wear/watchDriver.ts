import { once } from 'node:events';
import { createInterface } from 'node:readline';

import type { RidePassing } from '../../src/models/Passing';
import type { Ride } from '../../src/models/Ride';
import type { Lane } from '../../src/models/RinkLayout';
import { compileDevProgram, spawnProgram } from './kotlin';

interface Skating {
  passings: RidePassing[];
  heartRateSamples: { timestampMs: number; bpm: number }[];
}

/** Time is virtual. It passes only in `advanceBy`, `skate` and `recordRide`. */
type WatchCommand =
  /** A new watch with empty storage, the feed online and the phone nearby. */
  | { type: 'reset' }
  | { type: 'setClock'; epochMs: number }
  | { type: 'advanceBy'; durationMs: number }
  | { type: 'setTransponder'; transponderId: string | null }
  | { type: 'selectLane'; lane: Lane }
  | { type: 'selectFinishLoop'; loopId: string }
  | { type: 'setTestMode'; isEnabled: boolean }
  | { type: 'start' | 'stop' | 'syncNow' | 'restart' }
  /** Delivers each passing and sample at its own time. */
  | ({ type: 'skate' } & Skating)
  /** `start` at `startedAt`, `skate`, and `stop` at `endedAt`. */
  | ({ type: 'recordRide'; startedAt: number; endedAt: number } & Skating)
  | { type: 'setFeedOnline'; isOnline: boolean }
  | { type: 'setPhoneNearby'; isNearby: boolean }
  /** A message from the phone. */
  | { type: 'deliver'; payloadBase64: string };

type WatchRide = Skating & Pick<Ride, 'id' | 'startedAt' | 'endedAt' | 'isTest'>;

interface EditedValue<Value> {
  value: Value;
  editedAt: number;
}

/** The settings and rides are read back from the watch's files. */
interface WatchReply {
  epochMs: number;
  /** What the watch has sent to the phone since the previous reply. */
  sentPayloads: { path: string; payloadBase64: string }[];
  settings: {
    transponderId: EditedValue<string | null>;
    lane: EditedValue<Lane>;
    finishLoopId: EditedValue<string>;
  };
  activeRide: WatchRide | null;
  /** Finished rides, newest first. */
  rides: { ride: WatchRide; revision: number; isOnPhone: boolean }[];
}

/** Runs the real Kotlin core on a fake watch in a child process. */
export function startWatchDriver() {
  const child = spawnProgram(compileDevProgram('WatchDriver'));
  const replies = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  return {
    async sendCommand(command: WatchCommand): Promise<WatchReply> {
      child.stdin.write(`${JSON.stringify(command)}\n`);
      const reply = await replies.next();
      if (reply.done) {
        throw new Error(`The watch driver exited during the "${command.type}" command.`);
      }
      return JSON.parse(reply.value);
    },
    async close(): Promise<void> {
      child.stdin.end();
      if (child.exitCode === null) {
        await once(child, 'exit');
      }
    },
  };
}
