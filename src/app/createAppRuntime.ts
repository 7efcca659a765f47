import { createStore } from 'jotai/vanilla';

import { runtimeAtom } from '../atoms/runtimeAtoms';
import { startLapAnnouncer } from '../core/announcements/lapAnnouncer';
import { startServiceController } from '../core/background/serviceController';
import { createBackupController } from '../core/backup/backupController';
import type { DeviceServices } from '../core/device/DeviceServices';
import { createHeartRateMonitor } from '../core/heartRate/heartRateMonitor';
import { createAnnotationStore } from '../core/rides/annotationStore';
import type { AppRuntime, CoreContext, LaunchState, SessionContext } from '../core/runtime';
import { createDayBestTracker } from '../core/session/dayBest';
import { createIdleMonitor } from '../core/session/idleMonitor';
import { createLapEvents } from '../core/session/lapEvents';
import { createRecorder } from '../core/session/recorder';
import { createRideStore } from '../core/storage/rideStore';
import { createSettingsStore } from '../core/storage/settingsStore';
import { createState } from '../core/util/state';
import { createWatchSync } from '../core/watch/watchSync';
import type { RinkConfig } from '../models/RinkConfig';

function createSessionContext(core: CoreContext): SessionContext {
  const recorder = createRecorder(core);
  const dayBest = createDayBestTracker(core, recorder);
  return {
    ...core,
    recorder,
    dayBest,
    idleMonitor: createIdleMonitor(core, recorder),
    lapEvents: createLapEvents(core, recorder, dayBest),
  };
}

export function createAppRuntime(services: DeviceServices, rink: RinkConfig): AppRuntime {
  const store = createStore();
  const settings = createSettingsStore(store, services, rink.layout);
  const rides = createRideStore(store, services.databases);
  const session = createSessionContext({ store, services, rink, settings, rides });
  const annotations = createAnnotationStore(session);
  const backup = createBackupController(session);
  const heartRate = createHeartRateMonitor(session);
  const watchSync = createWatchSync(session, heartRate);
  const launchState = createState<LaunchState>(store, { status: 'loading' });

  async function launch(): Promise<void> {
    launchState.set({ status: 'loading' });
    try {
      await settings.load();
      await rides.open();
    } catch (error) {
      launchState.set({ status: 'failed', errorMessage: String(error) });
      return;
    }
    await session.dayBest.refresh();
    startLapAnnouncer(session);
    startServiceController(session);
    session.recorder.launch();
    heartRate.launch();
    watchSync.launch();
    backup.launch();
    launchState.set({ status: 'ready' });
  }

  const runtime = { ...session, annotations, backup, heartRate, watchSync, launchState, launch };
  store.set(runtimeAtom, runtime);
  return runtime;
}
