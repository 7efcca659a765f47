import { Buffer } from 'buffer';
import { type DecodeOpts, decodeQR, type FinderPoints } from 'qr/decode.js';

import type { CameraFrame } from '../device/Camera';
import { rectifyCode } from './qrRectifier';

const DECODE_OPTIONS: DecodeOpts = {
  // The optional retries run against a time limit, so their result would depend on the device.
  effort: 1,
  // The default needs TextDecoder, which Hermes lacks.
  textDecoder: (bytes) => Buffer.from(bytes).toString('utf8'),
};

interface DecodeAttempt {
  payload: string | null;
  /** Set when a code was located, also when it could not be read. */
  finders: FinderPoints | null;
}

function attemptDecode(frame: CameraFrame): DecodeAttempt {
  const attempt: DecodeAttempt = { payload: null, finders: null };
  try {
    attempt.payload = decodeQR(frame, {
      ...DECODE_OPTIONS,
      pointsOnDetect(points) {
        attempt.finders = points;
      },
    });
  } catch {
    // decodeQR throws for every frame without a readable code.
  }
  return attempt;
}

/**
 * Returns the payload of the QR code in `frame`, or null. A code that is located but unreadable
 * gets a second attempt after rectification: one that holds only an ID has no alignment pattern,
 * which `qr` needs to correct perspective.
 */
export function decodeQrFrame(frame: CameraFrame): string | null {
  const { payload, finders } = attemptDecode(frame);
  return payload ?? (finders && attemptDecode(rectifyCode(frame, finders)).payload);
}
