import type { SqlJsStatic } from 'sql.js';

import { createScriptedFeed } from '../../dev/scriptedFeed';
import type { Clock } from '../../src/core/device/Clock';
import type { DeviceServices } from '../../src/core/device/DeviceServices';
import type { Passing } from '../../src/models/Passing';
import { createFakeCamera } from './FakeCamera';
import { createFakeDatabases, type FakeFileSystem } from './FakeDatabases';
import { createFakeFileService } from './FakeFileService';
import {
  createFakeDisplay,
  createFakeForegroundService,
  createFakeSpeech,
  createFakeVibration,
} from './FakeOutputServices';
import { createFakeStrapAdapter } from './FakeStrapAdapter';
import {
  createFakeAppState,
  createFakeKeyValueStore,
  createFakeNetwork,
  createFakePermissions,
} from './FakeSystemServices';
import { createFakeWatchTransport } from './FakeWatchTransport';

/** What survives process death. */
export interface PersistentState {
  fileSystem: FakeFileSystem;
  storedItems: Map<string, string>;
  watchInbox: Map<string, string>;
  /** Every passing that the rink has recorded. */
  feedLog: Passing[];
}

export function createPersistentState(): PersistentState {
  return { fileSystem: new Map(), storedItems: new Map(), watchInbox: new Map(), feedLog: [] };
}

interface FakeServicesOptions<ClockType> {
  sqlJs: SqlJsStatic;
  clock: ClockType;
  persistentState: PersistentState;
  /** The payload of the QR code that the camera sees. */
  qrText?: string | null;
  /** The heart rate of a strap within range. */
  strapBpm?: number | null;
}

export function createFakeServices<ClockType extends Clock>(
  options: FakeServicesOptions<ClockType>,
) {
  const { sqlJs, clock, persistentState, qrText = null, strapBpm = null } = options;
  const appState = createFakeAppState();
  return {
    appState,
    camera: createFakeCamera({ qrText }),
    clock,
    databases: createFakeDatabases(sqlJs, persistentState.fileSystem),
    display: createFakeDisplay(),
    files: createFakeFileService(persistentState.fileSystem),
    foregroundService: createFakeForegroundService(appState.isForeground),
    keyValueStore: createFakeKeyValueStore(persistentState.storedItems),
    locale: { uses24HourClock: (): boolean => true, getDecimalSeparator: (): string => '.' },
    network: createFakeNetwork(),
    permissions: createFakePermissions(),
    speech: createFakeSpeech(),
    strap: createFakeStrapAdapter({ clock, bpm: strapBpm }),
    timingFeed: createScriptedFeed(persistentState.feedLog),
    vibration: createFakeVibration(),
    watch: createFakeWatchTransport(persistentState.watchInbox),
  } satisfies DeviceServices;
}

export type FakeServices<ClockType extends Clock = Clock> = ReturnType<
  typeof createFakeServices<ClockType>
>;
