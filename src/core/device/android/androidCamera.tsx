import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Image } from 'react-native-nitro-image';
import {
  Camera as VisionCameraView,
  type CameraDevice,
  type CameraRef,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';

import type { Camera, CameraFrame, CameraStream, CameraViewProps, FrameRequest } from '../Camera';

/**
 * A chip's code is too small at the nearest distance at which a phone can focus. The factor stays
 * below 2, where phones change to a telephoto lens that focuses even farther away.
 */
const ZOOM_FACTOR = 1.8;

/** A snapshot is the view's content: upright, and cropped as it is on screen. */
async function captureFrame(camera: CameraRef, request: FrameRequest): Promise<CameraFrame> {
  // An operation that changes nothing returns the same bitmap, so none is disposed before the end.
  const images: Image[] = [];
  try {
    const snapshot = await camera.takeSnapshot();
    images.push(snapshot);

    const cropSizePx = Math.floor(Math.min(snapshot.width, snapshot.height) * request.cropFraction);
    const left = Math.floor((snapshot.width - cropSizePx) / 2);
    const top = Math.floor((snapshot.height - cropSizePx) / 2);
    const cropped = await snapshot.cropAsync(left, top, left + cropSizePx, top + cropSizePx);
    images.push(cropped);

    const sizePx = Math.min(cropSizePx, request.maxSizePx);
    const resized = await cropped.resizeAsync(sizePx, sizePx);
    images.push(resized);

    const { buffer, width, height, pixelFormat } = await resized.toRawPixelDataAsync();
    if (pixelFormat !== 'RGBA') {
      throw new Error(`Expected pixelFormat RGBA, received ${pixelFormat}`);
    }
    return { width, height, data: new Uint8ClampedArray(buffer) };
  } finally {
    images.forEach((image) => image.dispose());
  }
}

/**
 * CameraX rejects a zoom, torch or focus request that a newer one replaces, or that the camera
 * does not support. Scanning continues in both cases. The `zoom` and `torchMode` props would report
 * these rejections through `onError`, like a fatal error, so the controller is called directly.
 */
function ignoreRejection(request: Promise<void> | undefined): void {
  request?.catch(() => undefined);
}

function createStream(camera: CameraRef, device: CameraDevice): CameraStream {
  return {
    hasTorch: device.hasTorch,
    captureFrame: (request) => captureFrame(camera, request),
    setTorch: (isOn) => ignoreRejection(camera.controller?.setTorchMode(isOn ? 'on' : 'off')),
    focusAt: (point) => ignoreRejection(camera.focusTo(point)),
  };
}

function AndroidCameraView({ onStreamChange, onFailure }: CameraViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [device, setDevice] = useState<CameraDevice | null>(null);

  // `useCameraDevice` returns undefined both while it loads and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (backDevice) => (backDevice ? setDevice(backDevice) : onFailure('noCamera')),
      () => onFailure('cameraError'),
    );
  }, [onFailure]);

  if (!device) {
    return null;
  }

  const startStream = () => {
    const camera = cameraRef.current;
    if (camera) {
      ignoreRejection(camera.controller?.setZoom(ZOOM_FACTOR));
      onStreamChange(createStream(camera, device));
    }
  };

  return (
    <VisionCameraView
      ref={cameraRef}
      device={device}
      isActive
      // A TextureView, unlike the default SurfaceView, is clipped by its parent's round corners.
      implementationMode="compatible"
      orientationSource="interface"
      resizeMode="cover"
      onPreviewStarted={startStream}
      onPreviewStopped={() => onStreamChange(null)}
      onError={() => onFailure('cameraError')}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createAndroidCamera(): Camera {
  return { View: AndroidCameraView };
}
