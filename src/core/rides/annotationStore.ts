import type { Ride } from '../../models/Ride';
import type { CoreContext } from '../runtime';
import { updateRide } from '../storage/rideEdits';
import { createWriteQueue } from '../storage/writeQueue';
import type { State } from '../util/state';
import { createTimer } from '../util/timer';

const DEBOUNCE_MS = 500;

export type AnnotationChanges = Partial<Pick<Ride, 'note' | 'iceQuality'>>;

/** Holds edits of a ride's note and ice quality until they are committed, whichever screen is open. */
export interface AnnotationStore {
  isSaveFailing: State<boolean>;
  getUnsavedChanges(rideId: string): AnnotationChanges;
  /** Saves after a pause in editing, or when the app leaves the foreground. Retries a failure. */
  edit(rideId: string, changes: AnnotationChanges): void;
  /** Saves all edits without waiting for the pause. */
  flush(): void;
}

export function createAnnotationStore({ store, services, rides }: CoreContext): AnnotationStore {
  const writeQueue = createWriteQueue(store, services.clock);
  const debounceTimer = createTimer(services.clock);
  const unsavedChangesByRideId = new Map<string, AnnotationChanges>();

  async function writeUnsavedChanges(): Promise<void> {
    for (const [rideId, changes] of unsavedChangesByRideId) {
      await updateRide(rides, rideId, () => changes);
      // An edit made during the write has replaced `changes`, and is still unsaved.
      if (unsavedChangesByRideId.get(rideId) === changes) {
        unsavedChangesByRideId.delete(rideId);
      }
    }
  }

  function flush(): void {
    debounceTimer.cancel();
    writeQueue.enqueue(writeUnsavedChanges);
  }

  function getUnsavedChanges(rideId: string): AnnotationChanges {
    return unsavedChangesByRideId.get(rideId) ?? {};
  }

  services.appState.subscribe((isForeground) => !isForeground && flush());

  return {
    isSaveFailing: writeQueue.isFailing,
    getUnsavedChanges,
    flush,
    edit(rideId, changes) {
      unsavedChangesByRideId.set(rideId, { ...getUnsavedChanges(rideId), ...changes });
      debounceTimer.start(DEBOUNCE_MS, flush);
    },
  };
}
