import type { CameraStream } from '../device/Camera';
import type { Clock } from '../device/Clock';
import { createTimer } from '../util/timer';
import { decodeQrFrame } from './qrDecoder';
import { extractTransponderId } from './qrPayload';

export const FRAME_SIZE_PX = 360;

/** Leaves the JavaScript thread to the screen between two decodes. */
export const FRAME_INTERVAL_MS = 100;

/** An unusable code counts as gone after this time, so that one missed frame does not flicker. */
export const UNUSABLE_CODE_TIMEOUT_MS = 3000;

export const MAX_CAPTURE_FAILURE_COUNT = 10;

/** Frames alternate between the whole view and its centre, where a small code keeps its detail. */
const CROP_FRACTIONS = [1, 0.5];

interface QrScannerOptions {
  stream: CameraStream;
  clock: Clock;
  /** Called at most once, after which scanning has stopped. */
  onTransponderId(transponderId: string): void;
  /** Called when a code without an ID comes into view, and when it is gone. Scanning continues. */
  onUnusableCodeChange(isInView: boolean): void;
  /** Called when `MAX_CAPTURE_FAILURE_COUNT` captures in a row have failed. Scanning has stopped. */
  onCaptureFailure(): void;
}

/** Decodes frames of `stream`, one at a time. Returns the function that stops it. */
export function startQrScanner(options: QrScannerOptions): () => void {
  const { stream, clock, onTransponderId, onUnusableCodeChange, onCaptureFailure } = options;
  const frameTimer = createTimer(clock);
  const unusableCodeTimer = createTimer(clock);
  let isStopped = false;
  let isUnusableCodeInView = false;
  let captureFailureCount = 0;

  function stopScanning(): void {
    isStopped = true;
    frameTimer.cancel();
    unusableCodeTimer.cancel();
    setUnusableCodeInView(false);
  }

  function setUnusableCodeInView(isInView: boolean): void {
    if (isInView !== isUnusableCodeInView) {
      isUnusableCodeInView = isInView;
      onUnusableCodeChange(isInView);
    }
  }

  function handlePayload(payload: string): void {
    const transponderId = extractTransponderId(payload);
    if (transponderId === null) {
      setUnusableCodeInView(true);
      unusableCodeTimer.start(UNUSABLE_CODE_TIMEOUT_MS, () => setUnusableCodeInView(false));
    } else {
      stopScanning();
      onTransponderId(transponderId);
    }
  }

  async function scanFrame(frameIndex: number): Promise<void> {
    const cropFraction = CROP_FRACTIONS[frameIndex % CROP_FRACTIONS.length]!;
    const frame = await stream
      .captureFrame({ cropFraction, maxSizePx: FRAME_SIZE_PX })
      .catch(() => null);
    if (isStopped) {
      return;
    }
    captureFailureCount = frame ? 0 : captureFailureCount + 1;
    const payload = frame && decodeQrFrame(frame);
    if (payload !== null) {
      handlePayload(payload);
    } else if (captureFailureCount === MAX_CAPTURE_FAILURE_COUNT) {
      stopScanning();
      onCaptureFailure();
    }
    if (!isStopped) {
      frameTimer.start(FRAME_INTERVAL_MS, () => scanFrame(frameIndex + 1));
    }
  }

  scanFrame(0);
  return stopScanning;
}
