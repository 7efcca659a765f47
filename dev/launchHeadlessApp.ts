import { setImmediate } from 'node:timers/promises';

import initSqlJs from 'sql.js';

import { createAppRuntime } from '../src/app/createAppRuntime';
import type { DeviceServices } from '../src/core/device/DeviceServices';
import { loadRinkConfig } from '../src/core/rinkConfig';
import type { AppRuntime } from '../src/core/runtime';
import type { RinkLayout } from '../src/models/RinkLayout';
import type { Settings } from '../src/models/Settings';
import {
  createFakeServices,
  createPersistentState,
  type FakeServices,
  type PersistentState,
} from '../test/fakes/createFakeServices';
import { createFakeClock, type FakeClock } from '../test/fakes/FakeClock';
import { LINKED_SETTINGS, SAMPLE_START_MS } from './sampleData';
import { createScriptedSkater, type ScriptedSkater } from './scriptedSkater';

export interface HeadlessAppOptions {
  /** Applied after launch. Defaults to a linked transponder; `{}` is a fresh install. */
  settings?: Partial<Settings>;
  layout?: RinkLayout;
  startMs?: number;
  persistentState?: PersistentState;
  qrText?: string;
  strapBpm?: number;
  /** Configures the fakes before launch, and may return services that replace them. */
  prepare?(services: FakeServices<FakeClock>): Partial<DeviceServices> | void;
}

export interface HeadlessApp {
  runtime: AppRuntime;
  services: FakeServices<FakeClock>;
  skater: ScriptedSkater;
  persistentState: PersistentState;
  /** Simulates process death. Returns the options that launch the same device `afterMs` later. */
  terminate(afterMs?: number): HeadlessAppOptions;
}

/** Launches the real runtime, without screens, on fake device services and a manual clock. */
export async function launchHeadlessApp(options: HeadlessAppOptions = {}): Promise<HeadlessApp> {
  const { settings = LINKED_SETTINGS, startMs = SAMPLE_START_MS, qrText, strapBpm } = options;
  const { layout = loadRinkConfig().layout, persistentState = createPersistentState() } = options;
  const clock = createFakeClock(startMs, () => setImmediate());
  const sqlJs = await initSqlJs();
  const services = createFakeServices({ sqlJs, clock, persistentState, qrText, strapBpm });
  const skater = createScriptedSkater(clock, services.timingFeed, layout);
  const replacements = options.prepare?.(services);
  const runtime = createAppRuntime(
    { ...services, ...replacements },
    { ...loadRinkConfig(), layout },
  );

  await runtime.launch();
  if (Object.keys(settings).length > 0) {
    runtime.settings.update(settings);
  }
  await clock.advance(0);

  function terminate(afterMs = 0): HeadlessAppOptions {
    services.databases.terminate();
    services.keyValueStore.setFailing(true);
    return { settings: {}, layout, persistentState, startMs: skater.getRinkTimeMs() + afterMs };
  }

  return { runtime, services, skater, persistentState, terminate };
}
