import type { AppRuntime } from '../../src/core/runtime';
import type { FakeServices } from '../../test/fakes/createFakeServices';
import type { FakeClock } from '../../test/fakes/FakeClock';
import type { ScriptedSkater } from '../scriptedSkater';
import type * as seed from '../seed/seedRides';

/** What screenshots, browser tests and benchmarks reach through `window.lapboard`. */
export interface PreviewHandle {
  runtime: AppRuntime;
  fakes: FakeServices;
  /** In use with `?feed=scripted`, as is `skater`. */
  clock: FakeClock;
  skater: ScriptedSkater;
  seed: typeof seed;
}

declare global {
  interface Window {
    lapboard: PreviewHandle;
  }
}
