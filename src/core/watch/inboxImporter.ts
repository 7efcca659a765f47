import { Mutex } from 'async-mutex';

import type { SessionContext } from '../runtime';
import { createState, type State } from '../util/state';
import { createTimer } from '../util/timer';
import { type DecodedPayload, decodeWatchPayload, MAX_RIDE_BYTES } from './protocol';

const RETRY_DELAY_MS = 15_000;

export interface InboxImporter {
  isFailing: State<boolean>;
  /** Never rejects. Calls run one after another. */
  importEntries(): Promise<void>;
}

/** Passes each stored payload to `handlePayload`, and removes it only when that has succeeded. */
export function createInboxImporter(
  { store, services, recorder }: SessionContext,
  handlePayload: (payload: DecodedPayload) => Promise<void>,
): InboxImporter {
  const { watch, clock } = services;
  const mutex = new Mutex();
  const retryTimer = createTimer(clock);
  const isFailing = createState(store, false);

  async function importEntry(id: string, byteCount: number): Promise<void> {
    await handlePayload(
      byteCount > MAX_RIDE_BYTES
        ? { type: 'rejected', reason: 'tooLarge' }
        : decodeWatchPayload(await watch.readInboxEntry(id), byteCount),
    );
    await watch.removeInboxEntry(id);
  }

  /** Returns whether every entry was imported. One that fails does not block the later ones. */
  async function importListedEntries(): Promise<boolean> {
    let isComplete = true;
    for (const { id, byteCount } of await watch.listInbox()) {
      try {
        await importEntry(id, byteCount);
      } catch {
        isComplete = false;
      }
    }
    return isComplete;
  }

  function importEntries(): Promise<void> {
    return mutex.runExclusive(async () => {
      // Until its missed passings are fetched, the extent of a recovering ride is unknown.
      if (recorder.phase.get() === 'recovering') {
        return;
      }
      retryTimer.cancel();
      const isComplete = await importListedEntries().catch(() => false);
      isFailing.set(!isComplete);
      if (!isComplete) {
        retryTimer.start(RETRY_DELAY_MS, importEntries);
      }
    });
  }

  recorder.phase.subscribe((_phase, previous) => previous === 'recovering' && importEntries());

  return { isFailing, importEntries };
}
