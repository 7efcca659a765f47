import type { RinkConfig } from '../models/RinkConfig';
import type { BackupController } from './backup/backupController';
import type { DeviceServices } from './device/DeviceServices';
import type { HeartRateMonitor } from './heartRate/heartRateMonitor';
import type { AnnotationStore } from './rides/annotationStore';
import type { DayBestTracker } from './session/dayBest';
import type { IdleMonitor } from './session/idleMonitor';
import type { LapEvents } from './session/lapEvents';
import type { Recorder } from './session/recorder';
import type { RideStore } from './storage/rideStore';
import type { SettingsStore } from './storage/settingsStore';
import type { State, Store } from './util/state';
import type { WatchSync } from './watch/watchSync';

export interface CoreContext {
  store: Store;
  services: DeviceServices;
  rink: RinkConfig;
  settings: SettingsStore;
  rides: RideStore;
}

export interface SessionContext extends CoreContext {
  recorder: Recorder;
  idleMonitor: IdleMonitor;
  dayBest: DayBestTracker;
  lapEvents: LapEvents;
}

export type LaunchState =
  { status: 'loading' } | { status: 'failed'; errorMessage: string } | { status: 'ready' };

/** Everything that lives as long as the process, and so outlives the activity and its screens. */
export interface AppRuntime extends SessionContext {
  annotations: AnnotationStore;
  backup: BackupController;
  heartRate: HeartRateMonitor;
  watchSync: WatchSync;
  launchState: State<LaunchState>;
  /** Opens storage and starts the recorder. Never rejects; call it again after a failure. */
  launch(): Promise<void>;
}
