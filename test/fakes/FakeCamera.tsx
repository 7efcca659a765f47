import type { Camera } from '../../src/core/device/Camera';

export function createFakeCamera(_options: { qrText: string | null }): Camera {
  return { View: () => null };
}
