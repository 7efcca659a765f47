import type { SessionContext } from '../runtime';
import type { State } from '../util/state';
import { type BluetoothAccess, createBluetoothAccess } from './bluetoothAccess';
import { createReadingState, type HeartRateReading } from './reading';
import { createSimulatedSource } from './simulatedSource';
import { createStrapPairing, type StrapPairing } from './strapPairing';
import { createStrapScanner } from './strapScanner';
import { createStrapSource } from './strapSource';
import { createWatchSource, type WatchHeartRateUpdate } from './watchSource';

export interface HeartRateMonitor {
  /** What Live shows: the simulation while it runs, otherwise the selected source. */
  reading: State<HeartRateReading>;
  strapReading: State<HeartRateReading>;
  watchReading: State<HeartRateReading>;
  bluetooth: BluetoothAccess;
  pairing: StrapPairing;
  /** Call once, after the settings are loaded. */
  launch(): void;
  receiveWatchUpdate(update: WatchHeartRateUpdate): void;
}

export function createHeartRateMonitor(context: SessionContext): HeartRateMonitor {
  const { store, services, settings, recorder } = context;
  const reading = createReadingState(store, 'off');
  const bluetooth = createBluetoothAccess(context);
  const scanner = createStrapScanner(services);
  const strap = createStrapSource(context, bluetooth, scanner);
  const watch = createWatchSource(context);
  const simulation = createSimulatedSource(context);

  function selectReading(): HeartRateReading {
    const { hrSource } = settings.get();
    if (simulation.reading.get().status === 'live' || hrSource === 'none') {
      return simulation.reading.get();
    }
    return { strap, watch }[hrSource].reading.get();
  }

  function updateReading(): void {
    reading.set(selectReading());
  }

  /** A real strap replaces the simulation, so a skater can try the strap in a test session. */
  function storeStrapSample(bpm: number): void {
    simulation.stop();
    recorder.addHeartRateSample({ timestampMs: recorder.getFeedTimeMs(), bpm, source: 'strap' });
  }

  return {
    reading,
    strapReading: strap.reading,
    watchReading: watch.reading,
    bluetooth,
    pairing: createStrapPairing(context, scanner, strap),
    receiveWatchUpdate: watch.receiveUpdate,
    launch() {
      settings.subscribe(updateReading);
      [strap, watch, simulation].forEach((source) => source.reading.subscribe(updateReading));
      strap.subscribeToBpm(storeStrapSample);
      strap.launch();
      simulation.launch();
      updateReading();
    },
  };
}
