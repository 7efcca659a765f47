import type { ComponentType } from 'react';

/** `data` holds four bytes per pixel in RGBA order, row by row. */
export interface CameraFrame {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

export interface FrameRequest {
  /** The side of the centred square to keep, as a fraction of the view's shorter side. */
  cropFraction: number;
  /** A larger square is scaled down to this side. */
  maxSizePx: number;
}

/** In dp from the view's top left corner. */
export interface ViewPoint {
  x: number;
  y: number;
}

/** Controls a camera that is streaming. */
export interface CameraStream {
  hasTorch: boolean;
  /** Rejects when the view has no image. */
  captureFrame(request: FrameRequest): Promise<CameraFrame>;
  setTorch(isOn: boolean): void;
  focusAt(point: ViewPoint): void;
}

export type CameraFailure = 'noCamera' | 'cameraError';

/** Both callbacks must keep their identity between renders. */
export interface CameraViewProps {
  /** Called with a stream when images start to arrive, and with null when they stop. */
  onStreamChange(stream: CameraStream | null): void;
  onFailure(failure: CameraFailure): void;
}

export interface Camera {
  /** Fills its parent with the back camera's image. The camera runs while the view is mounted. */
  View: ComponentType<CameraViewProps>;
}
