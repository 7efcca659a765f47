import type { Clock } from '../../src/core/device/Clock';
import type { StrapAdapter } from '../../src/core/device/StrapAdapter';

export function createFakeStrapAdapter(_options: {
  clock: Clock;
  bpm: number | null;
}): StrapAdapter {
  return { scan: () => () => undefined };
}
