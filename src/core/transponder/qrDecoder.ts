import { Buffer } from 'buffer';
import { decodeQR } from 'qr/decode.js';

import type { CameraFrame } from '../device/Camera';

export function decodeQrFrame(frame: CameraFrame): string | null {
  try {
    return decodeQR(frame, {
      effort: 4,
      timeLimit: Infinity,
      textDecoder: (bytes) => Buffer.from(bytes).toString(),
    });
  } catch {
    return null;
  }
}
