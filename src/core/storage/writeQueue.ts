import { Mutex } from 'async-mutex';

import type { Clock } from '../device/Clock';
import { createState, type State, type Store } from '../util/state';

const RETRY_DELAY_MS = 2000;

/** Runs writes in order, and repeats a failed write until it succeeds. */
export interface WriteQueue {
  isFailing: State<boolean>;
  /** `write` may run more than once. The result never rejects. */
  enqueue<Result>(write: () => Promise<Result>): Promise<Result>;
}

export function createWriteQueue(store: Store, clock: Clock): WriteQueue {
  const mutex = new Mutex();
  const isFailing = createState(store, false);

  async function retryUntilWritten<Result>(write: () => Promise<Result>): Promise<Result> {
    for (;;) {
      try {
        const result = await write();
        isFailing.set(false);
        return result;
      } catch {
        isFailing.set(true);
        await new Promise<void>((resolve) => clock.startTimer(RETRY_DELAY_MS, resolve));
      }
    }
  }

  return { isFailing, enqueue: (write) => mutex.runExclusive(() => retryUntilWritten(write)) };
}
