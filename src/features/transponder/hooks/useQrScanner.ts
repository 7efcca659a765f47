import { useEffect, useState } from 'react';

import type { CameraFailure, CameraStream } from '../../../core/device/Camera';
import { startQrScanner } from '../../../core/transponder/qrScanner';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useRuntime } from '../../../hooks/useRuntime';

/** A camera that another app holds reports no error: it only delivers no image. */
export const CAMERA_START_TIMEOUT_MS = 8000;

export type QrScanner = ReturnType<typeof useQrScanner>;

/** `onTransponderId` must keep its identity between renders. */
export function useQrScanner(isPermitted: boolean, onTransponderId: (id: string) => void) {
  const { clock } = useRuntime().services;
  const isScreenActive = useIsScreenActive();
  const [stream, setStream] = useState<CameraStream | null>(null);
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const [isUnusableCodeInView, setIsUnusableCodeInView] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isCameraActive = isPermitted && isScreenActive && failure === null;

  useEffect(() => {
    if (!isCameraActive) {
      setStream(null);
      return;
    }
    if (!stream) {
      setIsTorchOn(false);
      return clock.startTimer(CAMERA_START_TIMEOUT_MS, () => setFailure('cameraError'));
    }
    return startQrScanner({
      stream,
      clock,
      onTransponderId,
      onUnusableCodeChange: setIsUnusableCodeInView,
      onCaptureFailure: () => setFailure('cameraError'),
    });
  }, [clock, isCameraActive, onTransponderId, stream]);

  return {
    isCameraActive,
    cameraViewProps: { onStreamChange: setStream, onFailure: setFailure },
    stream,
    failure,
    isUnusableCodeInView,
    isTorchOn,
    restartCamera: () => setFailure(null),
    toggleTorch(): void {
      stream?.setTorch(!isTorchOn);
      setIsTorchOn(!isTorchOn);
    },
  };
}
