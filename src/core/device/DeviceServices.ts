import type { TimingFeed } from '../feed/TimingFeed';
import type { AppStateMonitor } from './AppStateMonitor';
import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { DatabaseProvider } from './Database';
import type { Display } from './Display';
import type { FileService } from './FileService';
import type { ForegroundService } from './ForegroundService';
import type { KeyValueStore } from './KeyValueStore';
import type { Locale } from './Locale';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Permissions } from './Permissions';
import type { Speech } from './Speech';
import type { StrapAdapter } from './StrapAdapter';
import type { Vibration } from './Vibration';
import type { WatchTransport } from './WatchTransport';

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface DeviceServices {
  appState: AppStateMonitor;
  camera: Camera;
  clock: Clock;
  databases: DatabaseProvider;
  display: Display;
  files: FileService;
  foregroundService: ForegroundService;
  keyValueStore: KeyValueStore;
  locale: Locale;
  network: NetworkMonitor;
  permissions: Permissions;
  speech: Speech;
  strap: StrapAdapter;
  /** Null when `timingFeedUrl` is null. */
  timingFeed: TimingFeed | null;
  vibration: Vibration;
  watch: WatchTransport;
}
