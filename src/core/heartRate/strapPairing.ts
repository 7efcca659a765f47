import { dequal } from 'dequal';

import type { ScanError, StrapAdvertisement } from '../device/StrapAdapter';
import type { CoreContext } from '../runtime';
import { createState, type State, type Unsubscribe } from '../util/state';
import { createTimer } from '../util/timer';
import { addAdvertisement, type DiscoveredStrap } from './discoveredStraps';
import type { StrapScanner } from './strapScanner';
import type { StrapSource } from './strapSource';

const SCAN_DURATION_MS = 20_000;
/** Long enough for a second attempt, since Android often fails the first. */
const PAIRING_TIMEOUT_MS = 20_000;

export type PairingStep =
  | { status: 'scanning' | 'scanFinished' | ScanError }
  | { status: 'connecting' | 'connectionFailed'; strap: DiscoveredStrap };

export interface StrapPairing {
  step: State<PairingStep>;
  straps: State<DiscoveredStrap[]>;
  /** Scans now and on each return to the foreground, until the result is called. */
  open(): Unsubscribe;
  /** Starts over with an empty list, and cancels a pairing in progress. */
  startScan(): void;
  /** Saves the strap and selects it as the source, once it has sent a measurement. */
  pairStrap(strap: DiscoveredStrap): void;
  removeStrap(): void;
}

export function createStrapPairing(
  { store, services, settings }: CoreContext,
  scanner: StrapScanner,
  strapSource: StrapSource,
): StrapPairing {
  const { appState, clock } = services;
  const step = createState<PairingStep>(store, { status: 'scanning' });
  const straps = createState<DiscoveredStrap[]>(store, []);
  const timer = createTimer(clock);
  /** Cancels the scan, or the wait for the first measurement. */
  let cancelOperation: Unsubscribe | undefined;

  function cancelPending(): void {
    timer.cancel();
    cancelOperation?.();
    cancelOperation = undefined;
    strapSource.setCandidate(null);
  }

  function enterStep(nextStep: PairingStep): void {
    cancelPending();
    step.set(nextStep);
  }

  function resetSearch(): void {
    enterStep({ status: 'scanning' });
    straps.set([]);
  }

  function handleAdvertisement(advertisement: StrapAdvertisement): void {
    const updated = addAdvertisement(straps.get(), advertisement);
    if (!dequal(updated, straps.get())) {
      straps.set(updated);
    }
  }

  function startScan(): void {
    resetSearch();
    if (appState.isForeground()) {
      cancelOperation = scanner.scan(
        { onAdvertisement: handleAdvertisement, onError: (status) => enterStep({ status }) },
        () => timer.start(SCAN_DURATION_MS, () => enterStep({ status: 'scanFinished' })),
      );
    }
  }

  function pairStrap(strap: DiscoveredStrap): void {
    enterStep({ status: 'connecting', strap });
    timer.start(PAIRING_TIMEOUT_MS, () => enterStep({ status: 'connectionFailed', strap }));
    strapSource.setCandidate(strap.deviceId);
    cancelOperation = strapSource.reading.subscribe(({ status }) => {
      if (status === 'live' || status === 'noPulse') {
        settings.update({
          hrSource: 'strap',
          strapDeviceId: strap.deviceId,
          strapName: strap.name,
        });
        cancelPending();
      }
    });
  }

  return {
    step,
    straps,
    startScan,
    pairStrap,
    open() {
      const unsubscribe = appState.subscribe(startScan);
      startScan();
      return () => {
        unsubscribe();
        resetSearch();
      };
    },
    removeStrap() {
      const { hrSource } = settings.get();
      settings.update({
        hrSource: hrSource === 'strap' ? 'none' : hrSource,
        strapDeviceId: null,
        strapName: null,
      });
    },
  };
}
